import {useEffect, useReducer} from 'react';

/** Counts down to `endTime`, in epoch milliseconds. It reads the clock, since timers pause in the background. */
export function useRemainingSeconds(endTime: number): number {
  const [, rerender] = useReducer((count: number) => count + 1, 0);
  const remainingSeconds = Math.max(
    0,
    Math.ceil((endTime - Date.now()) / 1000),
  );
  const isRunning = remainingSeconds > 0;
  useEffect(() => {
    if (isRunning) {
      const timer = setInterval(rerender, 1000);
      return () => clearInterval(timer);
    }
  }, [isRunning]);
  return remainingSeconds;
}

/** Formats 892 as "14:52", and 3725 as "1:02:05". */
export function formatCountdown(totalSeconds: number): string {
  const padNumber = (value: number) => String(value).padStart(2, '0');
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padNumber(totalSeconds % 60);
  return hours > 0
    ? `${hours}:${padNumber(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}
