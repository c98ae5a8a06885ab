import { machineApi, type Agent } from '@rigdeck/contract';
import { callApi } from '@/lib/api';
import { queryCache } from '@/lib/query-cache';
import { queryKeys } from '@/lib/query-keys';

export async function fetchAgents(): Promise<Agent[]> {
  return (await callApi(machineApi.listAgents)).items;
}

export function refreshAgents(): void {
  void queryCache.invalidateQueries({ queryKey: queryKeys.agents });
}

export async function renameAgent(id: string, name: string): Promise<void> {
  const renamed = await callApi(machineApi.renameAgent, { params: { id }, body: { name } });
  queryCache.setQueryData<Agent[]>(queryKeys.agents, (agents) =>
    agents?.map((agent) => (agent.id === id ? renamed : agent)),
  );
}
