import { contract } from '@erp/domain/contract';
import { keysOf } from '@erp/domain/core/collections';
import { msg } from '@erp/domain/core/text';
import { importKinds } from '@erp/domain/imports/kinds';
import FileCode from 'lucide-react-native/icons/file-code';
import FolderDown from 'lucide-react-native/icons/folder-down';
import { useState } from 'react';
import { useMember } from '../../data/use-client';
import { Screen } from '../../kit/screen';
import { useExportTool } from '../../kit/sheet-tools';
import { useDownload } from '../../kit/use-command';
import { useGo } from '../../kit/use-go';
import { Button } from '../../ui/button';
import { Group } from '../../ui/group';
import { TickBox } from '../../ui/inputs/choices';
import { Row } from '../../ui/row';
import { Txt } from '../../ui/txt';
import { kindGuides } from './kind-guides';
import { importRoutes, importWords } from './routes';

const m = {
  imports: msg('Nhập từ Excel hoặc CSV', 'Import from Excel or CSV'),
  order: msg('Khi mới bắt đầu, hãy nhập theo thứ tự từ trên xuống.', 'When you move in, work from the top down.'),
  eInvoice: msg('Tạo hóa đơn mua từ tệp XML của nhà cung cấp', 'Make a bill from a supplier’s XML file'),
  exports: msg('Xuất dữ liệu', 'Export'),
  everyList: msg(
    'Mỗi danh sách và báo cáo cũng có nút Xuất Excel riêng.',
    'Every list and report has its own Export to Excel too.',
  ),
  all: msg(
    'Toàn bộ dữ liệu của công ty nằm trong một tệp ZIP, mỗi loại một bảng Excel.',
    'All of the company’s data comes as one ZIP file, with a workbook for each kind of record.',
  ),
  withFiles: msg('Kèm ảnh chứng từ và hóa đơn gốc', 'Include receipts and original invoices'),
  soFar: msg(
    'Đã tải {megabytes} MB. Hãy để ứng dụng mở: dữ liệu nhiều năm cần vài phút.',
    '{megabytes} MB so far. Keep the app open: years of data take some minutes.',
  ),
  stock: msg('Xuất tồn kho theo lô', 'Export stock by lot'),
};

function AllData() {
  const [withFiles, setWithFiles] = useState(false);
  const { run, isBusy, megabytes } = useDownload('exports/all');
  return (
    <>
      <Txt color="quiet">{m.all}</Txt>
      <TickBox label={m.withFiles} value={withFiles} onChange={(ticked) => setWithFiles(Boolean(ticked))} />
      <Button
        label={contract['exports/all'].title}
        icon={FolderDown}
        isBusy={isBusy}
        onPress={() => run({ withFiles })}
      />
      {isBusy && <Txt kind="detail">{m.soFar({ megabytes })}</Txt>}
    </>
  );
}

export default function ImportAndExportScreen() {
  const go = useGo();
  const { may, mayCall } = useMember();
  const stock = useExportTool({ name: 'exports/stockLots', input: {} }, contract['exports/stockLots'].title);
  return (
    <Screen title={importWords.title}>
      <Group title={m.imports} footnote={m.order}>
        {keysOf(importKinds)
          .filter((kind) => may(importKinds[kind].access))
          .map((kind) => (
            <Row
              key={kind}
              icon={kindGuides[kind].icon}
              title={importKinds[kind].label}
              detail={kindGuides[kind].holds}
              {...go.to(importRoutes.kind({ kind }))}
            />
          ))}
      </Group>
      {mayCall('invoices/importXml') && (
        <Group>
          <Row icon={FileCode} title={importWords.eInvoice} detail={m.eInvoice} {...go.to(importRoutes.eInvoice())} />
        </Group>
      )}
      <Group padded title={m.exports}>
        {mayCall('exports/all') && <AllData />}
        {stock && mayCall('exports/stockLots') && <Button {...stock} label={m.stock} />}
        <Txt kind="detail" color="quiet">
          {m.everyList}
        </Txt>
      </Group>
    </Screen>
  );
}
