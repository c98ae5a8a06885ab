import { useEffect } from 'react';
import { liveChanges } from '@/lib/live-changes';
import { hearBatchCommands } from '../services/batches';
import { hearCommands } from '../services/commands';
import { watchRunningDraws } from '../services/running-draws';

/** Follows commands for as long as the user is signed in, whichever screen is open. */
export function useFollowCommands(): void {
  useEffect(watchRunningDraws, []);
  useEffect(
    () =>
      liveChanges.subscribe(({ commands = [] }) => {
        hearCommands(commands);
        hearBatchCommands(commands);
      }),
    [],
  );
}
