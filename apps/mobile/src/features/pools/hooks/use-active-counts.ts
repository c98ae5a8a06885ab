import { useShallow } from 'zustand/react/shallow';
import { useFleet } from '@/stores/fleet';

/** By profile id, how many of these machines (by default all) have it. */
export function useActiveCounts(machineIds?: readonly string[]): Record<string, number> {
  return useFleet(
    useShallow(({ machines }) => {
      const counts: Record<string, number> = {};
      for (const machine of machineIds?.map((id) => machines.get(id)) ?? machines.values()) {
        const profileId = machine?.activePoolProfileId;
        if (profileId) counts[profileId] = (counts[profileId] ?? 0) + 1;
      }
      return counts;
    }),
  );
}
