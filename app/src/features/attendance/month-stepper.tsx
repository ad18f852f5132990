import { month as monthSchema } from '@erp/domain/attendance/timesheet';
import { monthOf } from '@erp/domain/core/dates';
import { monthText } from '@erp/domain/core/format';
import { msg } from '@erp/domain/core/text';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useFormat } from '../../kit/use-format';
import { useGo } from '../../kit/use-go';
import { IconButton } from '../../ui/button';
import { Inline } from '../../ui/layout';
import { Txt } from '../../ui/txt';

const m = { previous: msg('Tháng trước', 'Previous month'), next: msg('Tháng sau', 'Next month') };

/** The month in a screen's `month` parameter, or else this one. */
export function useMonth(given?: string): string {
  const { today } = useFormat();
  return monthSchema.safeParse(given).data ?? today.slice(0, 7);
}

export function MonthStepper({ month }: { month: string }) {
  const go = useGo();
  const step = (months: number) => () => go.setParams({ month: monthOf(month, months).from.slice(0, 7) });
  return (
    <Inline style={{ justifyContent: 'space-between' }}>
      <IconButton label={m.previous} icon={ChevronLeft} onPress={step(-1)} />
      <Txt kind="strong">{monthText(month)}</Txt>
      <IconButton label={m.next} icon={ChevronRight} isDisabled={month >= useMonth()} onPress={step(1)} />
    </Inline>
  );
}
