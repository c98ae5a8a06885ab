import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { DestinationList } from '@/features/alerts/components/DestinationList';
import { useStrings } from '@/lib/i18n';
import {
  Banner,
  Button,
  GroupRow,
  RequestFailure,
  RowGroup,
  ScrollPage,
  TopBar,
} from '@/shared/components';
import { ActivityRows } from '../components/ActivityRows';
import { useActivity } from '../hooks/use-account-queries';
import { useFinishReview } from '../hooks/use-review';
import { reviewStrings } from '../review-strings';

/** After "Not me" or a reset: what an intruder may have left behind. */
export function ReviewScreen(): ReactElement {
  const { t } = useStrings(reviewStrings);
  const { navigate } = useNavigation();
  const changes = useActivity('toReview');
  const finish = useFinishReview();
  return (
    <ScrollPage header={<TopBar title={t('title')} />} onRefresh={changes.refetch}>
      <Banner tone="warning" message={t('intro')} />
      <DestinationList />
      <ActivityRows
        query={changes}
        title={t('changes')}
        whenEmpty={
          <RowGroup title={t('changes')}>
            <GroupRow icon="checkmark-circle-outline" title={t('noChanges')} />
          </RowGroup>
        }
      />
      <RowGroup>
        <GroupRow
          icon="layers-outline"
          title={t('openPools')}
          onPress={() => navigate('Tabs', { screen: 'Pools' }, { pop: true })}
        />
        <GroupRow
          icon="calendar-outline"
          title={t('openSchedules')}
          onPress={() => navigate('AllSchedules')}
        />
      </RowGroup>
      <RequestFailure error={finish.error} />
      <Button
        label={t('done')}
        busy={finish.isPending}
        disabled={!changes.data}
        onPress={finish.mutate}
      />
    </ScrollPage>
  );
}
