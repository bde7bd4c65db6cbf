import { useEffect, useState } from 'react';

const SETTLING_DURATION_MS = 2_000;

/** True for a moment after a list item's `index` changes, while a tap may be meant for another. */
export function useHasJustMoved(index: number): boolean {
  const [settledIndex, setSettledIndex] = useState(index);

  useEffect(() => {
    const timer = setTimeout(() => setSettledIndex(index), SETTLING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [index]);

  return index !== settledIndex;
}
