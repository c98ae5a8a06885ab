import type { ServerInfo } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { AppText, Banner, CopyButton, QueryView } from '@/shared/components';
import { useServerInfoQuery } from '@/shared/hooks/use-server-info';
import {
  agentCommand,
  installCommand,
  saveCaCommand,
  servesOnlyItself,
} from '../rules/agent-command';
import { agentStrings } from '../agent-strings';
import { ShellCommand } from './ShellCommand';
import { TaskCard } from './TaskCard';

function Instructions({ server }: { server: ServerInfo }): ReactElement {
  const { t } = useStrings(agentStrings);
  const placeholder = t('addressPlaceholder');
  const install = installCommand(server);
  const run = agentCommand(server, placeholder);
  return (
    <>
      {servesOnlyItself(server) && (
        <Banner tone="accent" message={t('localOnly', { placeholder })} />
      )}
      <AppText muted>{t('install')}</AppText>
      <ShellCommand parts={install} />
      <CopyButton label={t('copyInstall')} text={saveCaCommand(server) + install.join(' ')} />
      {server.privateCa && (
        <AppText variant="caption" muted>
          {t('copyCa')}
        </AppText>
      )}
      <AppText muted>{t('run', { placeholder })}</AppText>
      <ShellCommand parts={run} />
      <CopyButton label={t('copy')} text={run.join(' ')} />
    </>
  );
}

export function StartAgentCard(): ReactElement {
  const { t } = useStrings(agentStrings);
  return (
    <TaskCard icon="terminal-outline" title={t('title')}>
      <QueryView query={useServerInfoQuery()}>
        {(server) => <Instructions server={server} />}
      </QueryView>
    </TaskCard>
  );
}
