import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { Banner } from '@/shared/components';
import { batchStrings } from '../batch-strings';
import { useActiveBatches } from '../hooks/use-batches';
import { nameOfOrder } from '../rules/orders';
import { commandStrings } from '../strings';

/** A banner for each batch that is under way, whichever phone started it. */
export function ActiveBatches(): ReactElement[] {
  const { t, locale } = useStrings(batchStrings);
  const navigation = useNavigation();
  return useActiveBatches().map((batch) => (
    <Banner
      key={batch.id}
      tone="info"
      icon="hourglass-outline"
      message={t('activeBatch', {
        order: commandStrings[locale](nameOfOrder(batch)),
        pending: batch.pending,
        total: batch.total,
      })}
      action={{
        label: t('view'),
        onPress: () => navigation.navigate('BatchProgress', { batchId: batch.id }),
      }}
    />
  ));
}
