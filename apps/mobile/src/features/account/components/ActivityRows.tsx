import type { Activity } from '@rigdeck/contract';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { Button, LocationCredit, QueryView, RequestFailure, RowGroup } from '@/shared/components';
import { activityStrings } from '../activity-strings';
import { ActivityLine } from './ActivityLine';

interface ActivityRowsProps {
  query: UseInfiniteQueryResult<Activity[]>;
  title?: string;
  whenEmpty: ReactElement;
}

export function ActivityRows({ query, title, whenEmpty }: ActivityRowsProps): ReactElement {
  const { t } = useStrings(activityStrings);
  return (
    <QueryView query={query}>
      {(activities) =>
        activities.length === 0 ? (
          whenEmpty
        ) : (
          <>
            <RowGroup title={title}>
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
  );
}
