import { keysOf } from '@erp/domain/core/collections';
import { monthOf, type Period } from '@erp/domain/core/dates';
import { dateText } from '@erp/domain/core/format';
import { period as periodSchema } from '@erp/domain/core/schemas';
import { msg } from '@erp/domain/core/text';
import { wordedIn } from '@erp/domain/core/validation';
import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { Button } from '../ui/button';
import { Group } from '../ui/group';
import { Icon } from '../ui/icon';
import { DateBox } from '../ui/inputs/date-box';
import { useLanguage } from '../ui/language';
import { Columns, Inline } from '../ui/layout';
import { Row } from '../ui/row';
import { Sheet } from '../ui/sheet';
import { useFormat } from './use-format';
import { useGo } from './use-go';

const m = {
  title: msg('Kỳ báo cáo', 'Period'),
  from: msg('Từ ngày', 'From'),
  to: msg('Đến ngày', 'To'),
  show: msg('Xem kỳ này', 'Show this period'),
  range: msg('{from} – {to}', '{from} – {to}'),
};

const months = (date: string, first: number, last: number): Period => ({
  from: monthOf(date, first).from,
  to: monthOf(date, last).to,
});
const monthIndex = (date: string) => Number(date.slice(5, 7)) - 1;

const presets = {
  thisMonth: { label: msg('Tháng này', 'This month'), at: (today: string) => monthOf(today) },
  lastMonth: { label: msg('Tháng trước', 'Last month'), at: (today: string) => monthOf(today, -1) },
  thisQuarter: {
    label: msg('Quý này', 'This quarter'),
    at: (today: string) => months(today, -(monthIndex(today) % 3), 2 - (monthIndex(today) % 3)),
  },
  sixMonths: { label: msg('6 tháng gần đây', 'Last 6 months'), at: (today: string) => months(today, -5, 0) },
  thisYear: {
    label: msg('Năm nay', 'This year'),
    at: (today: string) => months(today, -monthIndex(today), 11 - monthIndex(today)),
  },
  lastYear: {
    label: msg('Năm trước', 'Last year'),
    at: (today: string) => months(today, -monthIndex(today) - 12, -1 - monthIndex(today)),
  },
};

export const periodText = ({ from, to }: Period) => m.range({ from: dateText(from), to: dateText(to) });

/** The period in a screen's `from` and `to` parameters, or else a preset. */
export function usePeriod({ from, to }: Partial<Period>, fallback: keyof typeof presets = 'thisMonth'): Period {
  const { today } = useFormat();
  return periodSchema.safeParse({ from, to }).data ?? presets[fallback].at(today);
}

function OwnPeriod({ initial, onChange }: { initial: Period; onChange: (period: Period) => void }) {
  const [typed, setTyped] = useState<Record<keyof Period, string | null>>(initial);
  const [hasTried, setTried] = useState(false);
  const { data, error } = periodSchema.safeParse(typed, wordedIn(useLanguage()));
  const box = (end: keyof Period) => (
    <DateBox
      label={m[end]}
      value={typed[end]}
      onChange={(date) => setTyped({ ...typed, [end]: date })}
      error={hasTried ? error?.issues.find(({ path }) => path[0] === end)?.message : undefined}
    />
  );
  return (
    <Group padded>
      <Columns least={190}>
        {box('from')}
        {box('to')}
      </Columns>
      <Button label={m.show} onPress={() => (data ? onChange(data) : setTried(true))} />
    </Group>
  );
}

/** Writes the chosen period to the screen's `from` and `to` parameters. */
export function PeriodPicker({ period }: { period: Period }) {
  const go = useGo();
  const { today } = useFormat();
  const [isOpen, setOpen] = useState(false);
  const options = keysOf(presets).map((key) => ({ key, label: presets[key].label, ...presets[key].at(today) }));
  const chosen = options.find(({ from, to }) => from === period.from && to === period.to);

  function choose({ from, to }: Period) {
    setOpen(false);
    go.setParams({ from, to });
  }

  return (
    <Inline>
      <Button icon={Calendar} label={chosen?.label ?? periodText(period)} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={m.title} onClose={() => setOpen(false)}>
          <Group>
            {options.map((option) => (
              <Row
                key={option.key}
                title={option.label}
                onPress={() => choose(option)}
                end={option === chosen && <Icon glyph={Check} color="accent" />}
              />
            ))}
          </Group>
          <OwnPeriod initial={period} onChange={choose} />
        </Sheet>
      )}
    </Inline>
  );
}
