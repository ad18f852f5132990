import { durationText } from '@erp/domain/attendance/shifts';
import type { Output } from '@erp/domain/contract';
import { MINUTE } from '@erp/domain/core/dates';
import { msg } from '@erp/domain/core/text';
import { useEffect, useReducer } from 'react';
import { useFormat } from '../../kit/use-format';

const m = {
  notIn: msg('Chưa vào ca', 'Not clocked in'),
  since: msg('Vào lúc {time}', 'In since {time}'),
  left: msg('Ra lúc {time}', 'Out at {time}'),
  worked: msg('Đã làm {duration}', '{duration} worked'),
};

/** Where the caller's day stands, with a running shift counted up each minute. */
export function useStanding(shifts: Output<'attendance/today'>['shifts'] = []) {
  const { now, time } = useFormat();
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, MINUTE);
    return () => clearInterval(timer);
  }, []);

  const last = shifts.at(-1);
  if (!last) return { headline: m.notIn };
  const running = last.endedAt ? 0 : Math.max(0, Math.floor((Date.parse(now) - Date.parse(last.startedAt)) / MINUTE));
  const minutes = shifts.reduce((total, shift) => total + shift.minutes, running);
  return {
    headline: last.endedAt ? m.left({ time: time(last.endedAt) }) : m.since({ time: time(last.startedAt) }),
    worked: minutes ? m.worked({ duration: durationText(minutes) }) : undefined,
    isIn: !last.endedAt,
  };
}
