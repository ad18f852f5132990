import { msg } from '@erp/domain/core/text';
import type { OrderRow } from '@erp/domain/sales/orders';
import { useFormat } from '../../kit/use-format';
import { Group } from '../../ui/group';
import { Fact } from '../../ui/row';

const m = {
  subtotal: msg('Tiền hàng', 'Subtotal'),
  discount: msg('Chiết khấu', 'Discount'),
  total: msg('Tổng trước thuế', 'Total'),
  vat: msg('Thuế GTGT', 'VAT'),
  grandTotal: msg('Tổng thanh toán', 'Total with VAT'),
};

export function OrderTotals({ totals }: { totals: Pick<OrderRow, keyof typeof m> }) {
  const { money } = useFormat();
  if (totals.total === undefined) return null;
  return (
    <Group>
      <Fact label={m.subtotal} value={money(totals.subtotal)} />
      <Fact label={m.discount} value={money(totals.discount)} />
      <Fact label={m.total} value={money(totals.total)} />
      <Fact label={m.vat} value={money(totals.vat)} />
      <Fact label={m.grandTotal} value={money(totals.grandTotal)} isStrong />
    </Group>
  );
}
