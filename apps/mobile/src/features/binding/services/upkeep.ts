import { machineApi } from '@rigdeck/contract';
import { callApi } from '@/lib/api';
import { liveChanges } from '@/lib/live-changes';
import { queryCache } from '@/lib/query-cache';
import { queryKeys } from '@/lib/query-keys';

// Each change is also told as the live socket would tell it, so it shows while that is down too.

export async function renameMachine(id: string, name: string): Promise<void> {
  const renamed = await callApi(machineApi.rename, { params: { id }, body: { name } });
  liveChanges.emit({ machines: [renamed] });
}

export async function unbindMachine(id: string): Promise<void> {
  await callApi(machineApi.unbind, { params: { id } });
  liveChanges.emit({ removedMachineIds: [id] });
  void queryCache.invalidateQueries({ queryKey: queryKeys.relays });
}
