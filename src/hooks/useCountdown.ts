import { useEffect, useReducer } from 'react';

const TICK_INTERVAL_MS = 1000;

/**
 * Returns the whole seconds until `endsAtMs`. It reads the clock on each render,
 * because timers stop while the app is in the background.
 */
export function useCountdown(endsAtMs: number): number {
  const [, rerender] = useReducer((tickCount: number) => tickCount + 1, 0);
  const remainingS = Math.max(0, Math.ceil((endsAtMs - Date.now()) / 1000));
  const isRunning = remainingS > 0;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const timer = setInterval(rerender, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  return remainingS;
}
