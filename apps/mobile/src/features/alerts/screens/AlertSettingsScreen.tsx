import type { ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { ErrorState, LoadingState, Page, TopBar } from '@/shared/components';
import { RulesForm } from '../components/RulesForm';
import { useRereadRules } from '../hooks/use-alert-rules';
import { alertStrings } from '../strings';

export function AlertSettingsScreen(): ReactElement {
  const { t } = useStrings(alertStrings);
  const rules = useRereadRules();
  // A draft made from an old copy would, when saved, undo what another phone has changed since.
  const fresh = rules.isFetchedAfterMount ? rules.data : undefined;
  if (fresh) return <RulesForm rules={fresh} />;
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
