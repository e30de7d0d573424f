import { useEffect, useState } from 'react';

const BATCH_SIZE = 10;
const BATCH_INTERVAL_MS = 50;

/** Returns how many of `totalCount` rows to mount. It grows in batches, so a long list never blocks input. */
export function useIncrementalCount(totalCount: number): number {
  const [count, setCount] = useState(BATCH_SIZE);

  useEffect(() => {
    if (count >= totalCount) return;
    const timeout = setTimeout(
      () => setCount(count + BATCH_SIZE),
      BATCH_INTERVAL_MS,
    );
    return () => clearTimeout(timeout);
  }, [count, totalCount]);

  return Math.min(count, totalCount);
}
