import { useShallow } from 'zustand/react/shallow';
import { useStrings } from '@/lib/i18n';
import { useFleet } from '@/stores/fleet';
import { poolStrings } from '../strings';

/** By profile id, a badge that says how many of these machines (by default all) have it. */
export function useActiveBadges(machineIds?: readonly string[]): Record<string, string> {
  const { t } = useStrings(poolStrings);
  const counts = useFleet(
    useShallow(({ machines }) => {
      const tally: Record<string, number> = {};
      for (const machine of machineIds?.map((id) => machines.get(id)) ?? machines.values()) {
        const profileId = machine?.activePoolProfileId;
        if (profileId) tally[profileId] = (tally[profileId] ?? 0) + 1;
      }
      return tally;
    }),
  );
  return Object.fromEntries(
    Object.entries(counts).map(([id, count]) => [id, t('activeOn', { count })]),
  );
}
