import type { Agent } from '@rigdeck/contract';
import { useShallow } from 'zustand/react/shallow';
import { useAgents } from '@/features/binding/hooks/use-agents';
import { useFleet } from '@/stores/fleet';
import { silenceOf, silentAgentIds, type SiteSilence } from '../rules/sites';
import { useListEntries } from './use-list-entries';

export interface FleetSite extends Agent {
  silence: SiteSilence | null;
}

/** The sites that have machines. A saved picture names no silent one, since it may be old or partial. */
export function useFleetSites(): FleetSite[] {
  const confirmed = useFleet((fleet) => fleet.confirmed);
  const silentIds = useListEntries(useShallow(({ sample }) => silentAgentIds(sample.values())));
  return useAgents()
    .filter(({ boundCount }) => boundCount > 0)
    .map((agent) => ({ ...agent, silence: confirmed ? silenceOf(agent, silentIds) : null }));
}
