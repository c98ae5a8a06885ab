import { SECOND } from '@rigdeck/contract';
import { useEffect, useState } from 'react';

/** Counts down to a moment by this device's clock, and then stays at zero. */
export function useSecondsUntil(momentMs: number): number {
  const [now, setNow] = useState(Date.now);
  const secondsLeft = Math.max(0, Math.ceil((momentMs - now) / SECOND));
  const counting = secondsLeft > 0;
  useEffect(() => {
    if (!counting) return;
    const timer = setInterval(() => setNow(Date.now()), SECOND);
    return () => clearInterval(timer);
  }, [counting]);
  return secondsLeft;
}
