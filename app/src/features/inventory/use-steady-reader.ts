import { steadyReader } from '@erp/domain/inventory/steady-reader';
import { useEffect, useRef, useState } from 'react';

const TICK_MS = 250;

/**
 * Says whether a camera frame is a new scan. Time is counted in ticks, which stop while the app is busy just as
 * frames do: by the clock, a stall would look like the code leaving view, and it would be added twice.
 */
export function useSteadyReader(): (code: string) => boolean {
  const [isNewScan] = useState(steadyReader);
  const elapsed = useRef(0);
  useEffect(() => {
    const timer = setInterval(() => (elapsed.current += TICK_MS), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return (code) => isNewScan(code, elapsed.current);
}
