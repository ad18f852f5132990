import { quantityText } from '@erp/domain/core/format';
import { quantity } from '@erp/domain/core/schemas';
import { msg } from '@erp/domain/core/text';
import Big from 'big.js';
import { Badge, type Status } from '../../../ui/badge';
import { Inline } from '../../../ui/layout';
import { Txt } from '../../../ui/txt';

const m = {
  book: msg('Theo sổ: {quantity}', 'In the system: {quantity}'),
  agrees: msg('Khớp sổ', 'No variance'),
  short: msg('Thiếu {quantity}', '{quantity} short'),
  over: msg('Thừa {quantity}', '{quantity} over'),
};

export function varianceStatus(variance: Big.BigSource, unit: string): Status {
  const size = { quantity: quantityText(Big(variance).abs(), unit) };
  if (Big(variance).eq(0)) return { tone: 'good', label: m.agrees };
  return Big(variance).lt(0) ? { tone: 'bad', label: m.short(size) } : { tone: 'warning', label: m.over(size) };
}

export function Variance({ book, typed, unit }: { book: Big; typed?: string; unit: string }) {
  const counted = quantity.safeParse(typed).data;
  return (
    <Inline wrap style={{ justifyContent: 'space-between' }}>
      <Txt>{m.book({ quantity: quantityText(book, unit) })}</Txt>
      {counted !== undefined && <Badge {...varianceStatus(Big(counted).minus(book), unit)} />}
    </Inline>
  );
}
