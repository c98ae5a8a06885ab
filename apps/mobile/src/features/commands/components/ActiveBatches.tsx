import { useNavigation } from '@react-navigation/native';
import { MINUTE } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { Banner, type IconName } from '@/shared/components';
import { useServerNow } from '@/shared/hooks/use-server-now';
import { useFleet } from '@/stores/fleet';
import { useBatch, useBatchList } from '../hooks/use-batches';
import { progressStrings } from '../progress-strings';
import { countStillHeld, isRestorable, wordBatch } from '../rules/batches';

function BatchBanner({
  batchId,
  ...banner
}: {
  batchId: string;
  icon: IconName;
  message: string;
}): ReactElement {
  const { t } = useStrings(progressStrings);
  const navigation = useNavigation();
  const onPress = (): void => navigation.navigate('BatchProgress', { batchId });
  return <Banner tone="info" action={{ label: t('view'), onPress }} {...banner} />;
}

function KeptAsleepBanner({ batchId }: { batchId: string }): ReactElement | null {
  const { t, format } = useStrings(progressStrings);
  const batch = useBatch(batchId).data;
  const count = useFleet(({ machines }) => (batch ? countStillHeld(batch, machines) : 0));
  if (count === 0) return null;
  const until = batch?.hold?.until;
  const message = t(until ? 'keptUntil' : 'kept', { count, when: format.dateTime(until) });
  return <BatchBanner batchId={batchId} icon="lock-closed" message={message} />;
}

/** Leads to each batch under way, and to the newest that keeps machines asleep, whichever phone started it. */
export function ActiveBatches(): ReactElement {
  const { t, locale } = useStrings(progressStrings);
  const now = useServerNow(MINUTE);
  const batches = useBatchList().data ?? [];
  const holding = batches.find(
    (batch) => batch.hold?.reason === 'manual' && isRestorable(batch, now),
  );
  return (
    <>
      {batches
        .filter(({ pending }) => pending > 0)
        .map((batch) => (
          <BatchBanner
            key={batch.id}
            batchId={batch.id}
            icon="hourglass-outline"
            message={t('activeBatch', {
              order: wordBatch(batch, locale),
              pending: batch.pending,
              total: batch.total,
            })}
          />
        ))}
      {holding?.pending === 0 && <KeptAsleepBanner batchId={holding.id} />}
    </>
  );
}
