import { machineApi } from '@rigdeck/contract';
import { callApi } from '@/lib/api';
import { applyChanges, upsertMachines } from '@/stores/fleet';
import { refreshAgents } from './agents';

export async function renameMachine(id: string, name: string): Promise<void> {
  const renamed = await callApi(machineApi.rename, { params: { id }, body: { name } });
  upsertMachines([renamed]);
}

export async function unbindMachine(id: string): Promise<void> {
  await callApi(machineApi.unbind, { params: { id } });
  applyChanges([{ removedMachineIds: [id] }]);
  refreshAgents();
}
