import type { RowOf } from '@erp/domain/contract';
import { msg } from '@erp/domain/core/text';
import { reasonText } from '@erp/domain/production/reasons';
import { useFormat } from '../../../kit/use-format';
import type { ColumnList } from '../../../ui/columns';
import { words } from '../../../ui/language';
import { lineLooks, productionWords, timeBetween } from '../labels';

const m = { from: msg('Từ lúc', 'From'), by: msg('Người đổi', 'Changed by'), length: msg('Kéo dài', 'Lasted') };

export function useSpellColumns(): ColumnList<RowOf<'productionLines/history'>> {
  const format = useFormat();
  return [
    { as: 'title', label: m.from, width: 1.2, value: (spell) => format.instant(spell.startedAt) },
    {
      as: 'detail',
      label: productionWords.reason,
      width: 1.4,
      value: (spell) => spell.reason && reasonText(spell.reason),
    },
    { as: 'detail', label: m.by, width: 1.2, value: (spell) => spell.userName },
    { as: 'figure', label: m.length, value: (spell) => timeBetween(spell.startedAt, spell.endedAt ?? format.now) },
    { as: 'status', label: words.status, value: (spell) => lineLooks[spell.status] },
  ];
}
