import type { ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import {
  AppText,
  Button,
  FormFailure,
  LeaveGuard,
  OfflineNotice,
  ScrollPage,
  TopBar,
} from '@/shared/components';
import { useOnline } from '@/stores/connectivity';
import { ClaimCodeField } from '../components/ClaimCodeField';
import { ScanButton } from '../components/ScanButton';
import { StartAgentCard } from '../components/StartAgentCard';
import { TaskCard } from '../components/TaskCard';
import { useReplaceAgent } from '../hooks/use-replace-agent';
import { upkeepStrings } from '../upkeep-strings';

export function ReplaceAgentScreen(): ReactElement {
  const { t } = useStrings(upkeepStrings);
  const online = useOnline();
  const { form, takeLabel } = useReplaceAgent();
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
