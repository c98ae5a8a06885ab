import { useNavigation } from '@react-navigation/native';
import type { Agent } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { commonStrings } from '@/lib/strings';
import { space } from '@/lib/theme';
import { Button, Card, FormFailure, GroupRow, RowGroup, TextField } from '@/shared/components';
import { useOnline } from '@/stores/connectivity';
import type { AddMachineFlow } from '../hooks/use-add-machine';
import { bindingStrings } from '../strings';
import { AgentOffer } from './AgentOffer';
import { ScanButton } from './ScanButton';
import { StepHeading } from './StepHeading';

interface IdentifyStepProps {
  flow: AddMachineFlow;
  agents: Agent[];
}

export function IdentifyStep({ flow, agents }: IdentifyStepProps): ReactElement {
  const { t } = useStrings(bindingStrings);
  const { t: common } = useStrings(commonStrings);
  const navigation = useNavigation();
  const online = useOnline();
  const { form } = flow;
  return (
    <>
      <StepHeading step={1} title={t('identifyTitle')} intro={t('identifyIntro')} />
      {agents.map((agent) => (
        <AgentOffer key={agent.id} agent={agent} />
      ))}
      <Card style={styles.card}>
        <ScanButton onLabel={flow.takeLabel} />
        <TextField
          label={t('serial')}
          kind="capitals"
          hint={t('serialHint')}
          returnKeyType="next"
          onSubmitEditing={form.submit}
          {...form.field('serial')}
        />
        <FormFailure form={form} />
        <Button
          label={common('continue')}
          busy={form.busy}
          disabled={!online}
          onPress={form.submit}
        />
      </Card>
      <RowGroup>
        <GroupRow
          icon="compass-outline"
          title={t(agents.length > 0 ? 'anotherAgent' : 'noAgent')}
          subtitle={t('noAgentHint')}
          onPress={() => flow.connect('setup')}
        />
        {agents.length > 0 && (
          <GroupRow
            icon="swap-horizontal-outline"
            title={t('replaceAgent')}
            subtitle={t('replaceAgentHint')}
            onPress={() => navigation.navigate('ReplaceAgent')}
          />
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: space.lg } });
