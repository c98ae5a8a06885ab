import type { ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { ErrorState, LoadingState, Page, TopBar } from '@/shared/components';
import { RulesForm } from '../components/RulesForm';
import { useRereadRules } from '../hooks/use-alert-rules';
import { alertStrings } from '../strings';

export function AlertSettingsScreen(): ReactElement {
  const { t } = useStrings(alertStrings);
  const rules = useRereadRules();
  if (rules.data) return <RulesForm rules={rules.data} />;
  return (
    <Page header={<TopBar title={t('settings')} />}>
      {rules.error && !rules.isFetching ? (
        <ErrorState error={rules.error} onRetry={rules.refetch} />
      ) : (
        <LoadingState />
      )}
    </Page>
  );
}
