import { msg } from '@erp/domain/core/text';
import { itemFields } from '@erp/domain/inventory/items';
import { nameOfLot } from '@erp/domain/inventory/lots';
import { purposeText, voucherLabel, type CardLine } from '@erp/domain/inventory/vouchers';
import Equal from 'lucide-react-native/icons/equal';
import { use } from 'react';
import { useMember } from '../../../data/use-client';
import { useFormat } from '../../../kit/use-format';
import { HereContext } from '../../../kit/use-go';
import type { ColumnList } from '../../../ui/columns';
import { joined, words } from '../../../ui/language';
import { useLayout } from '../../../ui/theme';
import { stockWords } from '../labels';
import { signedQuantity } from '../lot-texts';

const m = {
  where: msg('Lô, vị trí', 'Lot and location'),
  balance: msg('Tồn sau đó', 'Balance'),
  valueAfter: msg('Giá trị tồn', 'Stock value'),
};

export function useCardColumns(unit: string, { showsValues = true } = {}): ColumnList<CardLine> {
  const format = useFormat();
  const hasValues = useMember().sees(itemFields.cost) && showsValues;
  const isInPane = use(HereContext)?.closePane !== undefined;
  const isRoomy = useLayout().hasTables && !isInPane;
  const balance = (line: CardLine) => format.quantity(line.onHandAfter, unit);
  return [
    { as: 'title', label: voucherLabel, value: (line) => joined(line.number, purposeText(line)) },
    { as: 'detail', label: words.date, value: (line) => format.date(line.date) },
    {
      as: 'detail',
      label: m.where,
      width: 1.5,
      value: (line) => line.lotId && joined(nameOfLot(line), line.locationCode),
    },
    { as: 'figure', label: words.quantity, value: (line) => line.lotId && signedQuantity(line.qty, unit) },
    isRoomy
      ? { as: 'figure', label: m.balance, value: balance }
      : {
          as: 'status',
          label: m.balance,
          width: 1.2,
          value: (line) => ({ tone: 'quiet', icon: Equal, label: balance(line) }),
        },
    hasValues && { as: 'number', label: stockWords.value, width: 1.2, value: (line) => format.money(line.value) },
    hasValues && { as: 'number', label: m.valueAfter, width: 1.2, value: (line) => format.money(line.valueAfter) },
  ];
}
