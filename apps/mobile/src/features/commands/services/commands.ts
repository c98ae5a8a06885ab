import {
  commandApi,
  orderSchema,
  type Command,
  type CommandRequest,
  type ListPage,
} from '@rigdeck/contract';
import { randomUUID } from 'expo-crypto';
import { callApi } from '@/lib/api';
import { failedWith } from '@/lib/api-error';
import { queryCache } from '@/lib/query-cache';
import { queryKeys } from '@/lib/query-keys';
import type { Attempt, OrderRequest } from '../rules/orders';
import { mergeCommands } from '../rules/progress';
import { noticeEnds } from './own-commands';
import { sendSafely } from './send-safely';

const RECENT_COMMANDS_KEPT = 50;

const attemptOn = (machineId: string): Attempt | null | undefined =>
  queryCache.getQueryData(queryKeys.attempt(machineId));

function setAttempt(machineId: string, attempt: Attempt | null): void {
  queryCache.setQueryData(queryKeys.attempt(machineId), attempt);
}

/** Merges, since replies and live frames overtake each other. */
function keepRecent(machineId: string, commands: readonly Command[]): Command[] {
  const key = queryKeys.commands(machineId);
  const known = queryCache.getQueryData<Command[]>(key) ?? [];
  const recent = mergeCommands(known, commands).slice(0, RECENT_COMMANDS_KEPT);
  queryCache.setQueryData(key, recent);
  const attemptId = attemptOn(machineId)?.request.id;
  if (commands.some(({ id }) => id === attemptId)) setAttempt(machineId, null);
  return recent;
}

/** Updates the machines that were opened. The others are fetched when they are. */
export function hearCommands(commands: readonly Command[]): void {
  noticeEnds(commands);
  for (const command of commands) {
    const { machineId } = command;
    if (queryCache.getQueryState(queryKeys.commands(machineId))) keepRecent(machineId, [command]);
  }
}

export const fetchCommands = (machineId: string, after?: string): Promise<ListPage<Command>> =>
  callApi(commandApi.list, { params: { id: machineId }, query: { after } });

export async function fetchRecentCommands(machineId: string): Promise<Command[]> {
  const { items } = await fetchCommands(machineId);
  noticeEnds(items);
  return keepRecent(machineId, items);
}

/** The same order again after a lost reply keeps its id, so that it cannot run twice. */
function requestFor(order: OrderRequest, before: Attempt | null | undefined): CommandRequest {
  const request = { id: randomUUID(), ...orderSchema.parse(order), endHold: order.endHold };
  const mayBeStored =
    failedWith(before?.error, 'network') &&
    JSON.stringify({ ...before.request, id: request.id }) === JSON.stringify(request);
  return mayBeStored ? before.request : request;
}

/** Never throws: how it went shows in the machine's attempt, and then in its commands. */
export async function sendOrder(machineId: string, order: OrderRequest): Promise<void> {
  const before = attemptOn(machineId);
  if (before && !before.error) return;
  const request = requestFor(order, before);
  setAttempt(machineId, { request });
  try {
    const input = { params: { id: machineId }, body: request };
    const command = await sendSafely(request.id, () => callApi(commandApi.send, input));
    noticeEnds([command]);
    keepRecent(machineId, [command]);
  } catch (error) {
    // Unless a live frame has shown meanwhile that it arrived.
    if (attemptOn(machineId)?.request.id === request.id) setAttempt(machineId, { request, error });
  }
  // It may have replaced another command, or been refused because of one.
  void queryCache.invalidateQueries({ queryKey: queryKeys.commands(machineId) });
}

export async function cancelCommand({ id, machineId }: Command): Promise<void> {
  hearCommands([await callApi(commandApi.cancel, { params: { id: machineId, commandId: id } })]);
}
