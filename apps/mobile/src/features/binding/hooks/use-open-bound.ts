import { StackActions, useNavigation } from '@react-navigation/native';
import type { Machine } from '@rigdeck/contract';
import { create } from 'zustand';
import { upsertMachines } from '@/stores/fleet';
import { refreshAgents } from '../services/agents';

export const useJustBound = create<{ machineId: string | null }>(() => ({ machineId: null }));

/** Puts a newly bound machine's own screen in the place of Add machine. */
export function useOpenBound(): (machine: Machine) => void {
  const navigation = useNavigation();
  return (machine) => {
    upsertMachines([machine]);
    refreshAgents();
    useJustBound.setState({ machineId: machine.id });
    if (!navigation.isFocused()) return;
    navigation.dispatch(StackActions.replace('MachineDetail', { machineId: machine.id }));
  };
}
