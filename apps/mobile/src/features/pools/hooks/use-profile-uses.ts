import { useIsFocused } from '@react-navigation/native';
import type { PoolProfile } from '@rigdeck/contract';
import { useFleet } from '@/stores/fleet';
import { countProfileUses, type ProfileUse } from '../rules/profile-use';

/** By profile id, how it stands with these machines (by default all), by what they report. */
export function useProfileUses(
  profiles: readonly PoolProfile[],
  machineIds?: readonly string[],
): Map<string, ProfileUse> {
  // A tab stays mounted, and need not count a large fleet at every report while it is hidden.
  const isShown = useIsFocused();
  const fleet = useFleet(({ machines }) => (isShown ? machines : undefined));
  const machines = machineIds?.flatMap((id) => fleet?.get(id) ?? []) ?? [
    ...(fleet?.values() ?? []),
  ];
  return countProfileUses(machines, profiles);
}
