import {useEffect, useState} from 'react';

const MINUTE_MS = 60_000;

/** Returns the current time in epoch milliseconds, and renders again when the minute changes. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setTimeout(
      () => setNow(Date.now()),
      MINUTE_MS - (now % MINUTE_MS),
    );
    return () => clearTimeout(timer);
  }, [now]);
  return now;
}
