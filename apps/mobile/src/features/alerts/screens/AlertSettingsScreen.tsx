import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { queryKeys } from '@/lib/query-keys';
import { ErrorState, LoadingState, Page, TopBar } from '@/shared/components';
import { RulesForm } from '../components/RulesForm';
import { fetchRules } from '../services/alerts';
import { alertStrings } from '../strings';

export function AlertSettingsScreen(): ReactElement {
  const { t } = useStrings(alertStrings);
  const rules = useQuery({
    queryKey: queryKeys.alertRules,
    queryFn: fetchRules,
    refetchOnMount: 'always',
  });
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
