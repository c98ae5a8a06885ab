import type { BatchSummary } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import type { Tone } from '@/lib/theme';
import { Pill } from '@/shared/components';
import { progressStrings } from '../progress-strings';

export function BatchPill({
  batch,
  finishedTone = 'neutral',
}: {
  batch: BatchSummary;
  finishedTone?: Tone;
}): ReactElement {
  const { t } = useStrings(progressStrings);
  if (batch.pending > 0) return <Pill tone="info" label={t('underWay')} />;
  if (batch.restoredBy) return <Pill tone="neutral" label={t('restored')} />;
  return <Pill tone={finishedTone} label={t('finished')} />;
}
