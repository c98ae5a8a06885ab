import type { ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { Banner } from '@/shared/components';
import { agentStrings } from '../agent-strings';
import { useAgents } from '../hooks/use-agents';

/** What is wrong with each agent that is connected, or only with this one. */
export function AgentTroubleBanners({ agentId }: { agentId?: string | null }): ReactElement[] {
  const { t } = useStrings(agentStrings);
  return useAgents()
    .filter(({ id, connected }) => connected && (agentId === undefined || id === agentId))
    .map(({ id, name, trouble }) => (
      <Banner
        key={id}
        tone={trouble === 'folder_unwritable' ? 'danger' : 'warning'}
        message={trouble && t(trouble, { name })}
      />
    ));
}
