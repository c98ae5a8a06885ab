import { useEffect } from 'react';
import { liveChanges } from '@/lib/live-changes';
import { hearBatchCommands } from '../services/batches';
import { hearCommands } from '../services/commands';

/** Follows commands for as long as the user is signed in, whichever screen is open. */
export function useFollowCommands(): void {
  useEffect(
    () =>
      liveChanges.subscribe(({ commands = [] }) => {
        hearCommands(commands);
        hearBatchCommands(commands);
      }),
    [],
  );
}
