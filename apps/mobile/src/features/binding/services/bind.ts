import {
  BIND_TIMEOUT_MS,
  machineApi,
  SECOND,
  type ClaimLabel,
  type Machine,
} from '@rigdeck/contract';
import { callApi } from '@/lib/api';
import { refreshAgents } from './agents';

const ASK_EVERY_MS = 1.5 * SECOND;

export type BindRequest = ClaimLabel & { agentName?: string };

export function requestBinding(body: BindRequest): Promise<Machine> {
  return callApi(machineApi.bind, { body });
}

/** Asks until the server has decided. A lost reply ends the wait only once its time is up. */
export async function awaitBinding(pending: Machine, signal: AbortSignal): Promise<Machine> {
  const deadline = Date.now() + BIND_TIMEOUT_MS;
  const lapsed: Machine = { ...pending, bindState: 'failed', bindError: 'timeout' };
  let latest = pending;
  while (latest.bindState === 'pending') {
    await new Promise((resolve) => setTimeout(resolve, ASK_EVERY_MS));
    if (signal.aborted) break;
    latest = await callApi(machineApi.read, { params: { id: pending.id } }).catch(() =>
      Date.now() < deadline ? pending : lapsed,
    );
  }
  return latest;
}

export async function bindAllOffered(agentId: string): Promise<number> {
  const { bound } = await callApi(machineApi.bindAll, { params: { id: agentId } });
  refreshAgents();
  return bound;
}

export async function moveToAgent(claimCode: string): Promise<number> {
  const { moved } = await callApi(machineApi.moveToAgent, { body: { claimCode } });
  refreshAgents();
  return moved;
}
