import { useEffect, useState } from 'react';

const TICK_MS = 30_000;

/** The current time in epoch milliseconds, refreshed often enough for deadlines and countdowns. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(interval);
  }, []);
  return now;
}
