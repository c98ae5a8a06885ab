import {
  commandApi,
  orderSchema,
  type Command,
  type ListPage,
  type Order,
} from '@rigdeck/contract';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { callApi } from '@/lib/api';
import { failedWith } from '@/lib/api-error';
import { queryCache } from '@/lib/query-cache';
import { queryKeys } from '@/lib/query-keys';
import { mergeCommands } from '../rules/progress';
import { noticeEnds } from './own-commands';
import { sendSafely } from './send-safely';

/** A request that the server is not known to hold. With no `error` it is still on its way. */
export interface Attempt {
  id: string;
  order: Order;
  error?: unknown;
}

interface CommandNews {
  /** By machine: what replies and live frames told, to lay over the fetched list. */
  heard: Record<string, Command[] | undefined>;
  attempts: Record<string, Attempt | undefined>;
  dismissedIds: string[];
}

const HEARD_PER_MACHINE = 50;

export const useCommandNews = create<CommandNews>(() => ({
  heard: {},
  attempts: {},
  dismissedIds: [],
}));

const attemptOn = (machineId: string): Attempt | undefined =>
  useCommandNews.getState().attempts[machineId];

function setAttempt(machineId: string, attempt: Attempt | undefined): void {
  useCommandNews.setState(({ attempts }) => ({ attempts: { ...attempts, [machineId]: attempt } }));
}

/** Keeps the news of machines that were opened. The others are fetched when they are. */
export function hearCommands(commands: readonly Command[]): void {
  noticeEnds(commands);
  for (const command of commands) {
    const { machineId } = command;
    const { heard } = useCommandNews.getState();
    const known = heard[machineId];
    if (!known) continue;
    const merged = mergeCommands(known, [command]).slice(0, HEARD_PER_MACHINE);
    useCommandNews.setState({ heard: { ...heard, [machineId]: merged } });
    if (attemptOn(machineId)?.id === command.id) setAttempt(machineId, undefined);
  }
}

function listenTo(machineId: string): void {
  useCommandNews.setState(({ heard }) => ({ heard: { [machineId]: [], ...heard } }));
}

export async function fetchCommands(machineId: string, after?: string): Promise<ListPage<Command>> {
  listenTo(machineId);
  const page = await callApi(commandApi.list, { params: { id: machineId }, query: { after } });
  noticeEnds(page.items);
  hearCommands(page.items.filter(({ id }) => id === attemptOn(machineId)?.id));
  return page;
}

/** Never throws: how it went shows in `useCommandNews`. */
export async function sendOrder(machineId: string, wish: Order): Promise<void> {
  const order = orderSchema.parse(wish);
  const before = attemptOn(machineId);
  if (before && !before.error) return;
  const mayBeStored =
    failedWith(before?.error, 'network') && JSON.stringify(before.order) === JSON.stringify(order);
  const id = mayBeStored ? before.id : randomUUID();
  listenTo(machineId);
  setAttempt(machineId, { id, order });
  try {
    const input = { params: { id: machineId }, body: { id, ...order } };
    hearCommands([await sendSafely(id, () => callApi(commandApi.send, input))]);
  } catch (error) {
    // Unless a live frame has shown meanwhile that it arrived.
    if (attemptOn(machineId)?.id === id) setAttempt(machineId, { id, order, error });
  }
  // It may have replaced another command, or been refused because of one.
  void queryCache.invalidateQueries({ queryKey: queryKeys.commands(machineId) });
}

export async function cancelCommand({ id, machineId }: Command): Promise<void> {
  hearCommands([await callApi(commandApi.cancel, { params: { id: machineId, commandId: id } })]);
}

export function dismissOutcome(id: string): void {
  useCommandNews.setState(({ dismissedIds }) => ({ dismissedIds: [...dismissedIds, id] }));
}

export const forgetCommandNews = (): void =>
  useCommandNews.setState(useCommandNews.getInitialState());
