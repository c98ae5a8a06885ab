import type { ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { AppText, Button, FormFailure, TextField } from '@/shared/components';
import { useOnline } from '@/stores/connectivity';
import type { AddMachineFlow, ConnectLead } from '../hooks/use-add-machine';
import { bindingStrings } from '../strings';
import { ClaimCodeField } from './ClaimCodeField';
import { NetworkCard } from './NetworkCard';
import { ScanButton } from './ScanButton';
import { StartAgentCard } from './StartAgentCard';
import { StepHeading } from './StepHeading';
import { TaskCard } from './TaskCard';

interface ConnectStepProps {
  flow: AddMachineFlow;
  lead: ConnectLead;
  ownsAgent: boolean;
}

const setupCards = (
  <>
    <NetworkCard />
    <StartAgentCard />
  </>
);

export function ConnectStep({ flow, lead, ownsAgent }: ConnectStepProps): ReactElement {
  const { t } = useStrings(bindingStrings);
  const online = useOnline();
  const { form } = flow;
  const scanned = lead === 'scanned';
  return (
    <>
      <StepHeading step={2} title={t('connectTitle')} intro={t(`${lead}Intro`)} />
      {lead === 'setup' && setupCards}
      <TaskCard icon="key-outline" title={t(scanned ? 'confirmTask' : 'claimTask')}>
        {!scanned && <AppText muted>{t('claimHow')}</AppText>}
        <TextField label={t('serial')} kind="capitals" {...form.field('serial')} />
        <ClaimCodeField
          hint={ownsAgent && !scanned ? t('claimOptional') : undefined}
          onSubmitEditing={form.submit}
          {...form.field('claimCode')}
        />
        {(!ownsAgent || form.values.claimCode !== '') && (
          <TextField
            label={t('agentName')}
            placeholder={t('agentNameExample')}
            returnKeyType="go"
            onSubmitEditing={form.submit}
            {...form.field('agentName')}
          />
        )}
        <FormFailure form={form} />
        <Button label={t('bind')} busy={form.busy} disabled={!online} onPress={form.submit} />
        {!scanned && <ScanButton onLabel={flow.takeLabel} />}
      </TaskCard>
      {lead === 'code' && (
        <>
          <AppText variant="section">{t('noAgentYet')}</AppText>
          {setupCards}
        </>
      )}
    </>
  );
}
