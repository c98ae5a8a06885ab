import type { ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import {
  Button,
  EmptyState,
  LocationCredit,
  QueryView,
  RequestFailure,
  RowGroup,
  ScrollPage,
  TopBar,
} from '@/shared/components';
import { activityStrings } from '../activity-strings';
import { ActivityLine } from '../components/ActivityLine';
import { useActivity } from '../hooks/use-account-queries';
import { accountStrings } from '../strings';

export function ActivityScreen(): ReactElement {
  const { t, locale } = useStrings(activityStrings);
  const query = useActivity();
  return (
    <ScrollPage
      header={<TopBar title={accountStrings[locale]('activity')} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(activities) =>
          activities.length === 0 ? (
            <EmptyState
              icon="shield-checkmark-outline"
              title={t('emptyTitle')}
              message={t('emptyMessage')}
            />
          ) : (
            <>
              <RowGroup>
                {activities.map((activity) => (
                  <ActivityLine key={activity.id} activity={activity} />
                ))}
              </RowGroup>
              <RequestFailure error={query.error} />
              {query.hasNextPage && (
                <Button
                  variant="secondary"
                  label={t('showOlder')}
                  busy={query.isFetchingNextPage}
                  onPress={query.fetchNextPage}
                />
              )}
              <LocationCredit />
            </>
          )
        }
      </QueryView>
    </ScrollPage>
  );
}
