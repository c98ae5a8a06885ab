import type { ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { LeaveGuard, OfflineNotice, ScrollPage, TopBar } from '@/shared/components';
import { ConnectStep } from '../components/ConnectStep';
import { FailedStep } from '../components/FailedStep';
import { IdentifyStep } from '../components/IdentifyStep';
import { WaitStep } from '../components/WaitStep';
import { useAddMachine } from '../hooks/use-add-machine';
import { useAgents } from '../hooks/use-agents';
import { bindingStrings } from '../strings';

export function AddMachineScreen(): ReactElement {
  const { t } = useStrings(bindingStrings);
  const agents = useAgents();
  const ownsAgent = agents.length > 0;
  const flow = useAddMachine(ownsAgent);
  const { stage } = flow;
  return (
    // The key starts each step at its top.
    <ScrollPage key={stage.step} header={<TopBar title={t('title')} onBack={flow.stepBack} />}>
      <OfflineNotice />
      {stage.step === 1 && <IdentifyStep flow={flow} agents={agents} />}
      {stage.step === 2 && <ConnectStep flow={flow} lead={stage.lead} ownsAgent={ownsAgent} />}
      {stage.step === 3 &&
        (stage.claim.bindState === 'pending' ? (
          <WaitStep serial={stage.claim.serial} />
        ) : (
          <FailedStep flow={flow} claim={stage.claim} agents={agents} />
        ))}
      <LeaveGuard dirty={flow.form.dirty} onStepBack={flow.stepBack} />
    </ScrollPage>
  );
}
