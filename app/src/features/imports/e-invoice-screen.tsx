import { contract } from '@erp/domain/contract';
import { msg } from '@erp/domain/core/text';
import { invoiceFields } from '@erp/domain/finance/fields';
import { invoiceName, invoiceWords } from '@erp/domain/finance/invoices';
import type { EInvoice } from '@erp/domain/imports/contract';
import FileCode from 'lucide-react-native/icons/file-code';
import { Screen } from '../../kit/screen';
import { useCommand } from '../../kit/use-command';
import { useFormat } from '../../kit/use-format';
import { useGo } from '../../kit/use-go';
import { Banner } from '../../ui/banner';
import type { Action } from '../../ui/button';
import { Group } from '../../ui/group';
import { joined } from '../../ui/language';
import { LongGroup } from '../../ui/long-group';
import { Fact, Row } from '../../ui/row';
import { Empty } from '../../ui/states';
import { financeRoutes, financeWords } from '../finance/routes';
import { ChosenFile } from './chosen-file';
import { importWords } from './routes';
import { useFileReading } from './use-file-reading';

const m = {
  what: msg('Tệp XML nhà cung cấp gửi kèm hóa đơn', 'The XML file that came with a supplier’s invoice'),
  how: msg(
    'Tệp sẽ thành hóa đơn mua nháp, có sẵn nhà cung cấp, các dòng hàng, thuế và tệp gốc.',
    'It becomes a draft bill, with its supplier, lines and VAT, and the original attached.',
  ),
  newSupplier: msg('Sẽ thêm mới', 'Will be added'),
  net: msg('Tiền hàng', 'Before VAT'),
  vat: msg('Thuế GTGT', 'VAT'),
  lines: msg('Hàng hóa, dịch vụ', 'Lines'),
  unverified: msg('Ứng dụng không kiểm tra chữ ký số của hóa đơn.', 'The invoice’s digital signature is not checked.'),
  save: msg('Tạo hóa đơn nháp', 'Create a draft bill'),
  saved: msg('Đã tạo hóa đơn nháp', 'Draft bill created'),
  openOther: msg('Mở hóa đơn đã nhập', 'Open the one already entered'),
};

function Paper({ paper }: { paper: EInvoice }) {
  const format = useFormat();
  return (
    <>
      {paper.warnings.map((warning) => (
        <Banner key={warning} tone="warning" label={warning} />
      ))}
      <Group footnote={m.unverified}>
        <Row
          title={paper.sellerName}
          detail={paper.sellerTaxCode}
          status={!paper.supplierId && { label: m.newSupplier, tone: 'accent' }}
        />
        <Fact label={invoiceFields.number.label} value={invoiceName(paper)} />
        <Fact label={invoiceWords.date} value={format.date(paper.date)} />
        <Fact label={m.net} value={format.money(paper.net)} />
        <Fact label={m.vat} value={format.money(paper.vat)} />
        <Fact isStrong label={invoiceFields.amount.label} value={format.money(paper.amount)} />
      </Group>
      <LongGroup
        title={m.lines}
        items={paper.lines}
        rowOf={({ name, qty, unit, unitPrice, vatRate, amount }) => (
          <Row
            title={name}
            detail={joined(format.quantity(qty, unit ?? ''), format.money(unitPrice), format.percent(vatRate))}
            figure={format.money(amount)}
          />
        )}
      />
    </>
  );
}

export default function EInvoiceScreen() {
  const go = useGo();
  const reading = useFileReading('invoices/readXml', ['xml']);
  const saving = useCommand('invoices/importXml');
  const { read, isBusy } = reading;
  const choose = () => void reading.choose((fileId) => ({ fileId }));

  function nextStep(): Action {
    if (!read) return { label: reading.fileName ? importWords.chooseAnother : importWords.chooseFile, onPress: choose };
    const { duplicateId, amount, supplierId } = read.answer;
    if (duplicateId) return { label: m.openOther, ...go.toRecord('invoice', duplicateId) };
    if (amount < 0)
      return {
        label: financeWords.creditNote,
        ...go.to(financeRoutes.creditNote({ partyId: supplierId ?? undefined })),
      };
    const save = async () => {
      const bill = (await saving.run(read.input, { done: m.saved }))?.result;
      if (bill) go.replace(financeRoutes.invoice({ id: bill.id }));
    };
    return { label: m.save, onPress: () => void save() };
  }

  return (
    <Screen title={contract['invoices/importXml'].title} action={{ ...nextStep(), isBusy: isBusy || saving.isBusy }}>
      <ChosenFile reading={reading} onChange={choose} />
      {read && <Paper paper={read.answer} />}
      {!read && !isBusy && <Empty icon={FileCode} title={m.what} detail={m.how} />}
    </Screen>
  );
}
