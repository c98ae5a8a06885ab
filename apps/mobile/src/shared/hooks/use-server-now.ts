import { SECOND } from '@rigdeck/contract';
import { useEffect, useState } from 'react';
import { serverNow } from '@/stores/fleet';

/** The time by the server's clock, renewed every `everyMs`: for ages and countdowns. */
export function useServerNow(everyMs = SECOND): number {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}
