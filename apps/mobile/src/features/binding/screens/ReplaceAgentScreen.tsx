import { groupInFours, machineApi, type ClaimLabel } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import type { RouteProps } from '@/lib/routes';
import { showToast } from '@/lib/toast';
import {
  AppText,
  Button,
  FormFailure,
  LeaveGuard,
  OfflineNotice,
  ScrollPage,
  TopBar,
} from '@/shared/components';
import { useForm } from '@/shared/hooks/use-form';
import { useOnline } from '@/stores/connectivity';
import { ClaimCodeField } from '../components/ClaimCodeField';
import { ScanButton } from '../components/ScanButton';
import { StartAgentCard } from '../components/StartAgentCard';
import { TaskCard } from '../components/TaskCard';
import { moveToAgent } from '../services/bind';
import { upkeepStrings } from '../upkeep-strings';

export function ReplaceAgentScreen({ navigation }: RouteProps<'ReplaceAgent'>): ReactElement {
  const { t } = useStrings(upkeepStrings);
  const online = useOnline();
  const form = useForm({
    schema: machineApi.moveToAgent.body,
    initial: { claimCode: '' },
    fieldOfError: { claim_code_unknown: 'claimCode' },
    onSubmit: async ({ claimCode }) => {
      showToast(t('moved', { count: await moveToAgent(claimCode) }));
      navigation.popTo('Tabs', { screen: 'Fleet' });
    },
  });
  const takeLabel = ({ claimCode }: ClaimLabel): void =>
    claimCode
      ? form.set('claimCode', groupInFours(claimCode))
      : showToast(t('noCodeInLabel'), { failed: true });

  return (
    <ScrollPage header={<TopBar title={t('replaceTitle')} />}>
      <OfflineNotice />
      <AppText muted>{t('replaceIntro')}</AppText>
      <StartAgentCard />
      <TaskCard icon="key-outline" title={t('replaceTask')}>
        <AppText muted>{t('replaceWait')}</AppText>
        <ScanButton onLabel={takeLabel} />
        <ClaimCodeField onSubmitEditing={form.submit} {...form.field('claimCode')} />
        <FormFailure form={form} />
        <Button label={t('move')} busy={form.busy} disabled={!online} onPress={form.submit} />
      </TaskCard>
      <LeaveGuard dirty={form.dirty} />
    </ScrollPage>
  );
}
