import type { MachineAlert } from '@rigdeck/contract';
import { useState } from 'react';

const NEAR_TOP = 40;

interface SteadyList {
  shown: MachineAlert[];
  waitingCount: number;
  noteScroll: (offset: number) => void;
  /** Lets the waiting alerts in, and starts the list again from its top. */
  showWaiting: () => void;
  /** The list's React key. */
  listKey: string;
}

/** While the reader is further down, newer alerts wait, so that no row moves under a finger. */
export function useSteadyList(newestFirst: MachineAlert[], view: string): SteadyList {
  const [restarts, setRestarts] = useState(0);
  const listKey = `${view} ${restarts}`;
  const [hold, setHold] = useState<{ listKey: string; upTo: string | undefined }>();
  if (hold && hold.listKey !== listKey) setHold(undefined);
  const held = newestFirst.filter(({ createdAt }) => createdAt <= (hold?.upTo ?? ''));
  const shown = held.length > 0 ? held : newestFirst;
  const upTo = shown[0]?.createdAt;
  return {
    shown,
    waitingCount: newestFirst.length - shown.length,
    noteScroll: (offset) =>
      setHold((before) => (offset < NEAR_TOP ? undefined : (before ?? { listKey, upTo }))),
    showWaiting: () => setRestarts(restarts + 1),
    listKey,
  };
}
