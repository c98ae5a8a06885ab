import {
  type EndpointReply,
  type NextSwitch,
  type Schedule,
  scheduleApi,
  type ScheduleRule,
} from '@rigdeck/contract';
import { callApi } from '@/lib/api';
import { queryCache } from '@/lib/query-cache';
import { queryKeys } from '@/lib/query-keys';

export type AddedToMany = EndpointReply<typeof scheduleApi.addToMany>;

const refresh = (machineId: string): Promise<void> =>
  queryCache.invalidateQueries({ queryKey: queryKeys.schedules(machineId) });

export async function fetchSchedules(machineId: string): Promise<Schedule[]> {
  const { items } = await callApi(scheduleApi.list, { params: { id: machineId } });
  return items.sort((a, b) => a.time.localeCompare(b.time));
}

export async function saveSchedule({ id, machineId, ...body }: Schedule): Promise<void> {
  await callApi(scheduleApi.save, { params: { id: machineId, scheduleId: id }, body });
  await refresh(machineId);
}

export async function removeSchedule({ id, machineId }: Schedule): Promise<void> {
  await callApi(scheduleApi.remove, { params: { id: machineId, scheduleId: id } });
  await refresh(machineId);
}

export async function addToMachines(
  machineIds: string[],
  rule: ScheduleRule,
): Promise<AddedToMany> {
  const outcome = await callApi(scheduleApi.addToMany, { body: { machineIds, rule } });
  await queryCache.invalidateQueries({ queryKey: queryKeys.allSchedules });
  return outcome;
}

export async function fetchNextSwitch(machineId: string): Promise<NextSwitch | null> {
  return (await callApi(scheduleApi.nextSwitch, { params: { id: machineId } })).next;
}
