import type { ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { EmptyState, ScrollPage, TopBar } from '@/shared/components';
import { activityStrings } from '../activity-strings';
import { ActivityRows } from '../components/ActivityRows';
import { useActivity } from '../hooks/use-account-queries';
import { accountStrings } from '../strings';

export function ActivityScreen(): ReactElement {
  const { t, locale } = useStrings(activityStrings);
  const query = useActivity('all');
  return (
    <ScrollPage
      header={<TopBar title={accountStrings[locale]('activity')} />}
      onRefresh={query.refetch}
    >
      <ActivityRows
        query={query}
        whenEmpty={
          <EmptyState
            icon="shield-checkmark-outline"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          />
        }
      />
    </ScrollPage>
  );
}
