import { commandErrors, type BatchResult, type Locale } from '@rigdeck/contract';
import type { Tone } from '@/lib/theme';
import { reasonStrings } from '../reason-strings';
import { commandStrings } from '../strings';
import { wasCancelled, type Progress } from './progress';

/** Text that some other firmware sent is shown as it came. */
function explainError(error: string, locale: Locale): string {
  const code = commandErrors.find((known) => known === error);
  return code ? reasonStrings[locale](code) : error;
}

const endTones: Partial<Record<BatchResult['state'] | 'cancelled', Tone>> = {
  done: 'good',
  failed: 'danger',
  expired: 'warning',
  skipped: 'warning',
  cancelled: 'neutral',
};

export interface ProgressWords {
  /** The current step, or how it ended. */
  step: string;
  reason: string | null;
  tone: Tone;
}

export function wordProgress(progress: Progress, locale: Locale): ProgressWords {
  const { waitingFor, error } = progress;
  const state = wasCancelled(progress) ? 'cancelled' : progress.state;
  return {
    step: commandStrings[locale](state === 'queued' ? (waitingFor ?? state) : state),
    reason: error && explainError(error, locale),
    tone: endTones[state] ?? 'info',
  };
}
