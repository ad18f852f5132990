import { monthOf } from '@erp/domain/core/dates';
import { monthText } from '@erp/domain/core/format';
import { msg } from '@erp/domain/core/text';
import { month } from '@erp/domain/finance/budgets';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useFormat } from '../../../kit/use-format';
import { IconButton } from '../../../ui/button';
import { Inline } from '../../../ui/layout';
import { Txt } from '../../../ui/txt';

const m = { earlier: msg('Tháng trước', 'Month before'), later: msg('Tháng sau', 'Month after') };

/** The `YYYY-MM` in a screen's parameter, or else this month. */
export function useMonth(period?: string): string {
  const { today } = useFormat();
  return month.safeParse(period).data ?? today.slice(0, 7);
}

export function MonthStepper({ period, onChange }: { period: string; onChange(period: string): void }) {
  const step = (by: number) => onChange(monthOf(period, by).from.slice(0, 7));
  return (
    <Inline style={{ justifyContent: 'space-between' }}>
      <IconButton label={m.earlier} icon={ChevronLeft} onPress={() => step(-1)} />
      <Txt kind="strong">{monthText(period)}</Txt>
      <IconButton label={m.later} icon={ChevronRight} onPress={() => step(1)} />
    </Inline>
  );
}
