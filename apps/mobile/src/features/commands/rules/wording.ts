import { type BatchResult, type Command, commandErrors, type Locale } from '@rigdeck/contract';
import type { Tone } from '@/lib/theme';
import { reasonStrings } from '../reason-strings';
import { commandStrings } from '../strings';
import { wasSetAside, type Progress } from './progress';

/** Text that some other firmware sent is shown as it came. */
function explainError(error: string, locale: Locale): string {
  const code = commandErrors.find((known) => known === error);
  return code ? reasonStrings[locale](code) : error;
}

const endTones: Partial<Record<BatchResult['state'], Tone>> = {
  done: 'good',
  failed: 'danger',
  expired: 'warning',
  skipped: 'warning',
};

export interface ProgressWords {
  /** The current step, or how it ended. */
  step: string;
  reason: string | null;
  tone: Tone;
}

export function wordProgress(progress: Progress, locale: Locale): ProgressWords {
  const { state, waitingFor, error } = progress;
  const reason = error && explainError(error, locale);
  const t = commandStrings[locale];
  if (wasSetAside(progress))
    return { step: t(error === 'cancelled' ? error : 'skipped'), reason, tone: 'neutral' };
  return {
    step: t(state === 'queued' ? (waitingFor ?? state) : state),
    reason,
    tone: endTones[state] ?? 'info',
  };
}

/** Who or what asked for a command or a batch. */
export function wordAsker(
  { source, requestedBy }: Pick<Command, 'source' | 'requestedBy'>,
  locale: Locale,
): string {
  return requestedBy ?? commandStrings[locale](`${source}Source`);
}
