import { StackActions, useNavigation } from '@react-navigation/native';
import type { Machine } from '@rigdeck/contract';
import { create } from 'zustand';
import { liveChanges } from '@/lib/live-changes';
import { queryCache } from '@/lib/query-cache';
import { queryKeys } from '@/lib/query-keys';
import { useFleet } from '@/stores/fleet';

export const useJustBound = create<{ machineId: string | null }>(() => ({ machineId: null }));

/** Puts a newly bound machine's own screen in the place of Add machine. */
export function useOpenBound(): (machine: Machine) => void {
  const navigation = useNavigation();
  return (machine) => {
    // What the live socket has already brought is newer.
    if (!useFleet.getState().machines.has(machine.id)) liveChanges.emit({ machines: [machine] });
    void queryCache.invalidateQueries({ queryKey: queryKeys.relays });
    useJustBound.setState({ machineId: machine.id });
    if (!navigation.isFocused()) return;
    navigation.dispatch(StackActions.replace('MachineDetail', { machineId: machine.id }));
  };
}
