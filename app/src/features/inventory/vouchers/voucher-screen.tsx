import type { RecordType } from '@erp/domain/core/records';
import { msg, type Text } from '@erp/domain/core/text';
import { nameOfLot } from '@erp/domain/inventory/lots';
import { purposeText, voucherFields, voucherLabel, type VoucherLine } from '@erp/domain/inventory/vouchers';
import { partyLabels } from '@erp/domain/parties/entities';
import Printer from 'lucide-react-native/icons/printer';
import { useRead } from '../../../data/use-read';
import { Loaded } from '../../../kit/loaded';
import { Screen } from '../../../kit/screen';
import { useDownload } from '../../../kit/use-command';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import { Badge } from '../../../ui/badge';
import { Group } from '../../../ui/group';
import { joined, words } from '../../../ui/language';
import { LongGroup } from '../../../ui/long-group';
import { Fact, Row } from '../../../ui/row';
import { stockWords } from '../labels';
import { lotText, placeText, signedQuantity } from '../lot-texts';
import { varianceStatus } from '../moves/variance';
import { useLabelPrinting } from '../use-label-printing';
import { shownValue, voucherStatus } from './voucher-columns';
import { VoucherCorrections } from './voucher-corrections';

const m = {
  print: msg('In phiếu', 'Print'),
  author: msg('Người lập', 'Posted by'),
  related: msg('Phiếu liên quan', 'Related vouchers'),
  open: msg('Xem', 'Open'),
  correction: msg('Điều chỉnh kiểm kê', 'Count correction'),
  expired: msg('Xuất hàng hết hạn: {reason}', 'Issued although expired: {reason}'),
};

const sourceLabels: Partial<Record<RecordType, Text>> = {
  order: msg('Đơn hàng', 'Sales order'),
  productionOrder: msg('Lệnh sản xuất', 'Production order'),
  invoice: msg('Hóa đơn', 'Invoice'),
};

function LineRow({ line }: { line: VoucherLine }) {
  const format = useFormat();
  const { qty, countedQty, unit, overrideReason: reason } = line;
  const isCorrection = line.type === 'count_adjust' && countedQty === null;
  const place = line.to ? `${line.locationCode} → ${line.to.locationCode}` : line.lotId && placeText(line);
  return (
    <Row
      title={line.itemName}
      detail={joined(
        nameOfLot(line) && lotText(line),
        place,
        format.money(shownValue(line) || undefined),
        reason && m.expired({ reason }),
      )}
      figure={isCorrection ? signedQuantity(qty, unit) : format.quantity(line.lotId && (countedQty ?? qty), unit)}
      status={isCorrection ? { tone: 'quiet', label: m.correction } : countedQty !== null && varianceStatus(qty, unit)}
      {...useGo().toRecord('item', line.itemId)}
    />
  );
}

export default function VoucherScreen({ id }: { id: string }) {
  const go = useGo();
  const format = useFormat();
  const pdf = useDownload('vouchers/pdf');
  const labels = useLabelPrinting({ of: 'voucher', id });
  return (
    <Loaded read={useRead('vouchers/get', { id })} title={voucherLabel}>
      {(voucher) => {
        const { sourceType, sourceId, partyId } = voucher;
        const partyKind = sourceType === 'order' ? 'customer' : 'supplier';
        return (
          <Screen
            title={voucher.number}
            subtitle={format.instant(voucher.at)}
            tools={[
              voucher.type === 'receipt' && labels.tool,
              { label: m.print, icon: Printer, isBusy: pdf.isBusy, onPress: () => pdf.run({ id }) },
            ]}
          >
            <Badge {...voucherStatus(voucher)} />
            <Group>
              {partyId && (
                <Fact label={partyLabels[partyKind]} value={voucher.partyName} {...go.toRecord(partyKind, partyId)} />
              )}
              {sourceType && sourceId && sourceLabels[sourceType] && (
                <Fact
                  label={sourceLabels[sourceType]}
                  value={go.toRecord(sourceType, sourceId).href && m.open}
                  {...go.toRecord(sourceType, sourceId)}
                />
              )}
              <Fact label={m.author} value={voucher.userName} />
              <Fact label={voucherFields.person.label} value={voucher.person} />
              <Fact label={voucherFields.note.label} value={voucher.note} />
            </Group>
            <LongGroup
              title={stockWords.items}
              items={voucher.lines}
              atFirst={20}
              rowOf={(line) => <LineRow line={line} />}
              footer={<Fact isStrong label={words.total} value={format.money(shownValue(voucher))} />}
            />
            {voucher.related.length > 0 && (
              <Group title={m.related}>
                {voucher.related.map((other) => (
                  <Row
                    key={other.id}
                    title={other.number}
                    detail={joined(purposeText(other), format.date(other.date))}
                    {...go.toRecord('voucher', other.id)}
                  />
                ))}
              </Group>
            )}
            <VoucherCorrections voucher={voucher} />
            {labels.sheet}
          </Screen>
        );
      }}
    </Loaded>
  );
}
