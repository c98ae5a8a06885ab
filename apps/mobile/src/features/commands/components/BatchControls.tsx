import { holdRequestSchema, SECOND, type Batch } from '@rigdeck/contract';
import { useState, type ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { Button, ConfirmSheet } from '@/shared/components';
import { useServerNow } from '@/shared/hooks/use-server-now';
import { useOnline } from '@/stores/connectivity';
import { useCanSwitch, useFleet } from '@/stores/fleet';
import { useNewBatch, useStopBatch } from '../hooks/use-batches';
import { useHandledOutcomes } from '../hooks/use-handled-outcomes';
import { useSettled } from '../hooks/use-settled';
import { progressStrings } from '../progress-strings';
import { isRestorable, machinesToRetry } from '../rules/batches';
import { isCancellable } from '../rules/progress';
import { commandStrings } from '../strings';
import { BatchSheet } from './BatchSheet';

function StopButton({ batchId }: { batchId: string }): ReactElement {
  const { t } = useStrings(progressStrings);
  const online = useOnline();
  const settled = useSettled('stop', 'confirm');
  const stopping = useStopBatch();
  return (
    <Button
      compact
      variant="danger"
      icon="stop"
      label={t('stop')}
      busy={stopping.isPending}
      disabled={!online || !settled}
      onPress={() => stopping.mutate(batchId)}
    />
  );
}

interface RestoreSheetProps {
  hibernateBatchId: string;
  onStarted: (batchId: string) => void;
  onClose: () => void;
}

function RestoreSheet({ hibernateBatchId, onStarted, onClose }: RestoreSheetProps): ReactElement {
  const { t, locale } = useStrings(progressStrings);
  const canSwitch = useCanSwitch();
  const { restore } = useNewBatch();
  return (
    <ConfirmSheet
      title={t('restoreTitle')}
      message={t('restoreMessage')}
      confirmLabel={commandStrings[locale]('restore')}
      disabled={!canSwitch}
      onConfirm={() => restore(hibernateBatchId).then(onStarted)}
      onClose={onClose}
    />
  );
}

/** Stop, retry and restore. `onOpen` shows another batch. */
export function BatchControls({
  batch,
  onOpen,
}: {
  batch: Batch;
  onOpen: (batchId: string) => void;
}): ReactElement {
  const { t, locale } = useStrings(progressStrings);
  const canSwitch = useCanSwitch();
  const machines = useFleet((fleet) => fleet.machines);
  const now = useServerNow(10 * SECOND);
  const { isHandled, markHandled } = useHandledOutcomes();
  const [open, setOpen] = useState<'retry' | 'restore' | null>(null);
  const { id, restores, restoredBy } = batch;
  // Offered once, so only when every result is in.
  const retryIds = batch.pending > 0 || isHandled(id) ? [] : machinesToRetry(batch, machines, now);
  const onClose = (): void => setOpen(null);
  const onRetried = (retryId: string): void => {
    markHandled(id);
    onOpen(retryId);
  };
  return (
    <>
      {batch.results.some(isCancellable) && <StopButton batchId={id} />}
      {retryIds.length > 0 && (
        <Button
          label={t('retryFailed', { count: retryIds.length })}
          disabled={!canSwitch}
          onPress={() => setOpen('retry')}
        />
      )}
      {isRestorable(batch, now) && (
        <Button
          variant={retryIds.length > 0 ? 'secondary' : 'primary'}
          icon="arrow-undo"
          label={commandStrings[locale]('restore')}
          disabled={!canSwitch}
          onPress={() => setOpen('restore')}
        />
      )}
      {restoredBy && (
        <Button variant="secondary" label={t('openRestore')} onPress={() => onOpen(restoredBy)} />
      )}

      {open === 'restore' && (
        <RestoreSheet hibernateBatchId={id} onStarted={onOpen} onClose={onClose} />
      )}
      {open === 'retry' &&
        (restores ? (
          <RestoreSheet hibernateBatchId={restores} onStarted={onRetried} onClose={onClose} />
        ) : (
          <BatchSheet
            order={batch}
            machineIds={retryIds}
            earlierHold={holdRequestSchema.safeParse(batch.hold).data ?? null}
            onStarted={onRetried}
            onClose={onClose}
          />
        ))}
    </>
  );
}
