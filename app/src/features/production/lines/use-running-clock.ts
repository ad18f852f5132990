import { useEffect, useReducer } from 'react';
import { useFormat } from '../../../kit/use-format';

const TICK_MS = 20_000;

/** The time now, for a screen that nobody touches. */
export function useRunningClock(): string {
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return useFormat().now;
}
