import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { AppText, Button, Chip, TextField } from '@/shared/components';
import { FormFailure } from '@/shared/components/FormFailure';
import { useOnline } from '@/stores/connectivity';
import type { AddMachineFlow } from '../hooks/use-add-machine';
import { bindingStrings } from '../strings';
import { ClaimCodeField } from './ClaimCodeField';
import { ScanButton } from './ScanButton';
import { StartRelayCard } from './StartRelayCard';
import { StepHeading } from './StepHeading';
import { TaskCard } from './TaskCard';

const NETWORKS = ['ethernet', 'wifi'] as const;

function NetworkCard(): ReactElement {
  const { t } = useStrings(bindingStrings);
  const [network, setNetwork] = useState<(typeof NETWORKS)[number]>('ethernet');
  return (
    <TaskCard icon="wifi-outline" title={t('networkTask')}>
      <View role="radiogroup" style={styles.choices}>
        {NETWORKS.map((each) => (
          <Chip
            key={each}
            label={t(each)}
            selected={each === network}
            onPress={() => setNetwork(each)}
          />
        ))}
      </View>
      <AppText muted>{t(`${network}How`)}</AppText>
    </TaskCard>
  );
}

interface ConnectStepProps {
  flow: AddMachineFlow;
  scanned: boolean | undefined;
  ownsRelay: boolean;
}

export function ConnectStep({ flow, scanned, ownsRelay }: ConnectStepProps): ReactElement {
  const { t } = useStrings(bindingStrings);
  const online = useOnline();
  const { form } = flow;
  return (
    <>
      <StepHeading
        step={2}
        title={t('connectTitle')}
        intro={t(scanned ? 'scannedIntro' : 'connectIntro')}
      />
      {!scanned && <NetworkCard />}
      {!scanned && <StartRelayCard />}
      <TaskCard icon="key-outline" title={t(scanned ? 'confirmTask' : 'claimTask')}>
        {!scanned && <AppText muted>{t('claimHow')}</AppText>}
        {!scanned && <ScanButton onLabel={flow.takeLabel} />}
        <TextField label={t('serial')} kind="capitals" {...form.field('serial')} />
        <ClaimCodeField
          hint={ownsRelay && !scanned ? t('claimOptional') : undefined}
          onSubmitEditing={form.submit}
          {...form.field('claimCode')}
        />
        <FormFailure form={form} />
        <Button label={t('bind')} busy={form.busy} disabled={!online} onPress={form.submit} />
      </TaskCard>
    </>
  );
}

const styles = StyleSheet.create({ choices: { flexDirection: 'row', gap: space.sm } });
