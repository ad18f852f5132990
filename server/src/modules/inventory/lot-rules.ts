import { refused } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import Big from 'big.js';
import type { StockedItem } from './stock-book';

const m = {
  needsSerial: msg(
    '{name} theo dõi theo số sê-ri. Hãy nhập số sê-ri.',
    '{name} is tracked by serial. Enter its serial number.',
  ),
  oneAtATime: msg(
    'Mỗi số sê-ri là một đơn vị. Hãy nhập số lượng 1.',
    'A serial number is one unit. Enter a quantity of 1.',
  ),
};

export const lotLabel = msg('Lô', 'Lot');

export function requireOneSerial(item: StockedItem, isNamed: boolean, qty: string): void {
  if (item.tracking !== 'serial') return;
  if (!isNamed) throw refused('serial_required', m.needsSerial(item), { field: 'serialNo' });
  if (!Big(qty).eq(1)) throw refused('serial_quantity', m.oneAtATime, { field: 'qty' });
}
