import { msg } from '@erp/domain/core/text';
import type { Invoice } from '@erp/domain/finance/invoices';
import { paymentTitle } from '@erp/domain/finance/payments';
import { useRead } from '../../../data/use-read';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import { Group } from '../../../ui/group';
import { joined } from '../../../ui/language';
import { Stack } from '../../../ui/layout';
import { QrCode } from '../../../ui/qr-code';
import { Row } from '../../../ui/row';
import { Txt } from '../../../ui/txt';
import { ledgerWords } from '../../ledger/routes';

const m = {
  lines: msg('Nội dung hóa đơn', 'Lines on the invoice'),
  receipts: msg('Hàng đã nhập theo hóa đơn', 'Receipts covered'),
  payments: msg('Các lần thanh toán', 'Payments'),
  qr: msg('Quét VietQR để chuyển khoản', 'Scan the VietQR to pay'),
  notPayment: msg('Khi tiền về tài khoản, hãy ghi nhận thu tiền.', 'Record the payment once the money arrives.'),
};

export function InvoiceLines({ lines }: Pick<Invoice, 'lines'>) {
  const format = useFormat();
  if (!lines?.length) return null;
  return (
    <Group title={m.lines}>
      {lines.map(({ name, qty, unit, unitPrice, amount }, index) => (
        <Row
          key={index}
          title={name}
          detail={joined(format.quantity(qty, unit ?? ''), format.money(unitPrice))}
          figure={format.money(amount)}
        />
      ))}
    </Group>
  );
}

export function CoveredReceipts({ receipts }: Pick<Invoice, 'receipts'>) {
  const go = useGo();
  const format = useFormat();
  if (!receipts.length) return null;
  return (
    <Group title={m.receipts}>
      {receipts.map((line, index) => (
        <Row
          key={index}
          title={line.itemName}
          detail={joined(line.voucherNumber, format.quantity(line.qty, line.unit))}
          figure={format.money(line.amount)}
          {...go.toRecord('voucher', line.voucherId)}
        />
      ))}
    </Group>
  );
}

export function Settlements({ kind, settlements }: Pick<Invoice, 'kind' | 'settlements'>) {
  const go = useGo();
  const format = useFormat();
  if (!settlements.length) return null;
  return (
    <Group title={m.payments}>
      {settlements.map(({ paymentId, number, type, date, amount }, index) => (
        <Row
          key={index}
          title={paymentTitle({ kind, type })}
          detail={joined(number, format.date(date))}
          figure={format.money(amount)}
          status={(amount ?? 0) < 0 && { tone: 'quiet', label: ledgerWords.reversed }}
          {...go.toRecord('payment', paymentId)}
        />
      ))}
    </Group>
  );
}

export function VietQr({ id, unpaid }: Pick<Invoice, 'id' | 'unpaid'>) {
  const { money } = useFormat();
  const qr = useRead('invoices/vietQr', { id }).data?.qr;
  if (!qr) return null;
  return (
    <Group padded title={m.qr} footnote={m.notPayment}>
      <Stack style={{ alignItems: 'center' }}>
        <QrCode label="VietQR" squares={qr.squares} />
        <Txt kind="title">{money(unpaid ?? 0)}</Txt>
        <Txt color="quiet" align="center">
          {joined(qr.bankName, qr.bankNumber, qr.memo)}
        </Txt>
      </Stack>
    </Group>
  );
}
