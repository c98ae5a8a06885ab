import type { Agent, Machine } from '@rigdeck/contract';

/** Fewer silent miners than this are their own trouble, and not their site's. */
const LEAST_SILENT_MINERS = 3;

export type SiteSilence = 'agentSilent' | 'minersSilent';

/** The agents whose machines have reported before, and are all offline now. */
export function silentAgentIds(machines: Iterable<Machine>): string[] {
  const [silent, heard] = [new Set<string>(), new Set<string>()];
  for (const { agentId, status, lastSeenAt } of machines) {
    if (agentId && lastSeenAt) (status === 'offline' ? silent : heard).add(agentId);
  }
  return [...silent].filter((id) => !heard.has(id));
}

/** A link that drops and is back before its machines go offline is no trouble. */
export function silenceOf(agent: Agent, silentIds: readonly string[]): SiteSilence | null {
  if (!silentIds.includes(agent.id)) return null;
  if (!agent.connected) return 'agentSilent';
  return agent.boundCount >= LEAST_SILENT_MINERS ? 'minersSilent' : null;
}
