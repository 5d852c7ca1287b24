import { useEffect, useState } from 'react';
import { useRuntime } from '../../context/runtime';

const TICK_MS = 60_000;

/** The time, renewed each minute and whenever the app comes back to the front. */
export function useNow(): Date {
  const { device } = useRuntime();
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const tick = (): void => setNow(new Date());
    const timer = setInterval(tick, TICK_MS);
    const unsubscribe = device.onForeground(tick);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [device]);
  return now;
}
