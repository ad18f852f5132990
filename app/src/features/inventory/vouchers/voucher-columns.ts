import { msg } from '@erp/domain/core/text';
import { itemFields } from '@erp/domain/inventory/items';
import { purposeText, voucherLabel, type VoucherRow } from '@erp/domain/inventory/vouchers';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useMember } from '../../../data/use-client';
import { useFormat } from '../../../kit/use-format';
import type { Status } from '../../../ui/badge';
import type { ColumnList } from '../../../ui/columns';
import { joined, words } from '../../../ui/language';
import { stockWords } from '../labels';
import { moveIcons } from '../moves/move-types';

const m = {
  party: msg('Đối tác', 'Party'),
  reversed: msg('Đã đảo', 'Reversed'),
  andMore: msg('{name} và {count} mặt hàng khác', '{name} and {count} more'),
};

const tones = { receipt: 'good', issue: 'accent', count_adjust: 'warning', transfer: 'quiet' } as const;

export function voucherStatus(voucher: VoucherRow): Status {
  if (voucher.reversedById) return { tone: 'bad', icon: Undo2, label: m.reversed };
  if (voucher.reversesId) return { tone: 'quiet', icon: Undo2, label: purposeText(voucher) };
  return { tone: tones[voucher.type], icon: moveIcons[voucher.type], label: purposeText(voucher) };
}

/** An issue's value is shown without its sign. A count's sign tells a surplus from a shortage. */
export const shownValue = ({ type, value }: Pick<VoucherRow, 'type' | 'value'>) =>
  type === 'transfer' ? undefined : type === 'issue' && value ? -value : value;

const goodsOf = ({ firstItemName: name, itemCount }: VoucherRow) =>
  name && itemCount > 1 ? m.andMore({ name, count: itemCount - 1 }) : name;

export function useVoucherColumns({ showsParty = true } = {}): ColumnList<VoucherRow> {
  const format = useFormat();
  return [
    {
      as: 'title',
      label: voucherLabel,
      width: 2.2,
      value: (voucher) => joined(voucher.number, purposeText(voucher), voucher.reversedById && m.reversed),
    },
    { as: 'detail', label: words.date, width: 1.1, value: (voucher) => format.date(voucher.date) },
    { as: 'detail', label: stockWords.items, width: 2.2, value: goodsOf },
    showsParty && { as: 'text', label: m.party, width: 1.8, value: (voucher) => voucher.partyName },
    useMember().sees(itemFields.cost) && {
      as: 'figure',
      label: stockWords.value,
      width: 1.4,
      value: (voucher) => format.money(shownValue(voucher)),
    },
    {
      as: 'status',
      label: '',
      width: 0.9,
      value: (voucher) => voucher.reversedById !== null && voucherStatus(voucher),
    },
  ];
}
