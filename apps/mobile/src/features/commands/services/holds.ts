import { machineApi, type HoldRequest } from '@rigdeck/contract';
import { callApi } from '@/lib/api';
import { queryCache } from '@/lib/query-cache';
import { queryKeys } from '@/lib/query-keys';
import { upsertMachines } from '@/stores/fleet';

/** Null ends the machine's hold, and wakes nothing. */
export async function saveHold(machineId: string, hold: HoldRequest | null): Promise<void> {
  const params = { id: machineId };
  const machine = await (hold
    ? callApi(machineApi.setHold, { params, body: hold })
    : callApi(machineApi.endHold, { params }));
  upsertMachines([machine]);
  void queryCache.invalidateQueries({ queryKey: queryKeys.commands(machineId) });
}
