import { SECOND } from '@rigdeck/contract';
import { useEffect, useState } from 'react';

/**
 * False for a second after a button changes its meaning, so that a tap aimed at the old meaning
 * does nothing. `before` is what stood in its place when it appeared.
 */
export function useSettled(meaning: string, before = meaning): boolean {
  const [settled, setSettled] = useState(before);
  useEffect(() => {
    if (settled === meaning) return;
    const timer = setTimeout(() => setSettled(meaning), SECOND);
    return () => clearTimeout(timer);
  }, [meaning, settled]);
  return settled === meaning;
}
