import {
  claimCodeSchema,
  errorCatalog,
  groupInFours,
  type Machine,
  type Agent,
} from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { commonStrings } from '@/lib/strings';
import { Button, GroupRow, RowGroup } from '@/shared/components';
import { useOnline } from '@/stores/connectivity';
import type { AddMachineFlow } from '../hooks/use-add-machine';
import { bindingStrings } from '../strings';
import { AgentOffer } from './AgentOffer';
import { StepHeading } from './StepHeading';

interface FailedStepProps {
  flow: AddMachineFlow;
  claim: Machine;
  agents: Agent[];
}

export function FailedStep({ flow, claim, agents }: FailedStepProps): ReactElement {
  const { t, locale } = useStrings(bindingStrings);
  const { t: common } = useStrings(commonStrings);
  const online = useOnline();
  const wording = {
    timeout: { title: t('timeoutTitle'), intro: t('timeoutIntro') },
    not_listed: {
      title: t('notListedTitle'),
      intro: t('notListedIntro', { serial: claim.serial }),
    },
    already_bound: { title: t('takenTitle'), intro: errorCatalog.already_bound[locale] },
  };
  const typedCode = claimCodeSchema.safeParse(flow.form.values.claimCode).data;
  const agent = agents.find(({ id }) => id === claim.agentId);
  return (
    <>
      <StepHeading step={3} {...wording[claim.bindError ?? 'timeout']} />
      {agent && <AgentOffer agent={agent} />}
      {claim.bindError === 'timeout' && (
        <RowGroup>
          <GroupRow icon="barcode-outline" title={claim.serial} subtitle={t('serial')} />
          {typedCode && (
            <GroupRow
              icon="key-outline"
              title={groupInFours(typedCode)}
              subtitle={t('claimCode')}
            />
          )}
        </RowGroup>
      )}
      {claim.bindError !== 'already_bound' && (
        <Button
          variant={agent?.offered.length ? 'secondary' : 'primary'}
          icon="refresh"
          label={common('retry')}
          busy={flow.form.busy}
          disabled={!online}
          onPress={flow.form.submit}
        />
      )}
      <Button variant="secondary" label={t('edit')} onPress={() => flow.connect('code')} />
    </>
  );
}
