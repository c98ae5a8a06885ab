import { onSignOut } from '@/lib/sign-out-hooks';
import { useFleet } from '@/stores/fleet';

/** What each machine drew when this phone last saw it hashing. A sleeping one does not tell. */
export const runningDraws = new Map<string, number>();

export function watchRunningDraws(): () => void {
  const note = (): void => {
    for (const { id, latest } of useFleet.getState().machines.values()) {
      if (latest?.mode === 'running' && latest.hashrateThs && latest.powerW && !latest.starting) {
        runningDraws.set(id, latest.powerW);
      }
    }
  };
  note();
  return useFleet.subscribe((fleet, before) => fleet.machines !== before.machines && note());
}

onSignOut(() => runningDraws.clear());
