import { resultLabels, type PunchResult } from '@erp/domain/attendance/punches';
import { shiftStateLabels, type Shift } from '@erp/domain/attendance/shifts';
import { weekdayLabels } from '@erp/domain/calendar/work-calendar';
import { weekday } from '@erp/domain/core/dates';
import { dateText, numberText } from '@erp/domain/core/format';
import { msg } from '@erp/domain/core/text';
import Big from 'big.js';
import { match } from 'ts-pattern';
import { useFormat } from '../../kit/use-format';
import type { Status } from '../../ui/badge';

export const reasonLabel = msg('Lý do', 'Reason');
export const metres = msg('{metres} m', '{metres} m');

const day = msg('{weekday}, {date}', '{weekday} {date}');
const resultTones = { accepted: 'good', review: 'warning', rejected: 'bad' } as const;

export const dayText = (date: string) => day({ weekday: weekdayLabels[weekday(date)] ?? '', date: dateText(date) });

/** Rounded down, so that a score under a band's edge never reads as on it. */
export const scoreText = (score: number) => numberText(Big(score).round(2, Big.roundDown), 2);

export const resultStatus = (result: PunchResult): Status => ({
  tone: resultTones[result],
  label: resultLabels[result],
});

/** A finished shift with nothing amiss has none. */
export const shiftStatus = (shift: Shift) =>
  match<Shift, Status | false>(shift)
    .with({ state: 'void' }, () => ({ tone: 'bad', label: shiftStateLabels.void }))
    .with({ state: 'forgotten' }, () => ({ tone: 'warning', label: shiftStateLabels.forgotten }))
    .with({ inReview: true }, () => resultStatus('review'))
    .with({ state: 'open' }, () => ({ tone: 'accent', label: shiftStateLabels.open }))
    .with({ state: 'closed' }, () => false)
    .exhaustive();

export function useTimesText() {
  const { time } = useFormat();
  return ({ startedAt, endedAt }: { startedAt: string | null; endedAt: string | null }) =>
    startedAt ? `${time(startedAt)} – ${time(endedAt) ?? '…'}` : undefined;
}
