import type { Destination, Locale } from '@rigdeck/contract';
import { formats } from '@/lib/format';
import type { Tone } from '@/lib/theme';
import { destinationStrings } from '../destination-strings';

/** Its last delivery or failure, as a word and as a sentence. */
export function healthOf(
  { lastFailure, lastDeliveredAt }: Destination,
  locale: Locale,
): { tone: Tone; label: string; message: string } {
  const [t, format] = [destinationStrings[locale], formats[locale]];
  if (lastFailure) {
    const { at, reason, status } = lastFailure;
    const message = `${t('failedAt', { when: format.dateTime(at) })} ${t(reason, { status: String(status) })}`;
    return { tone: 'danger', label: t('failing'), message };
  }
  if (!lastDeliveredAt) return { tone: 'neutral', label: t('untested'), message: t('neverUsed') };
  return {
    tone: 'good',
    label: t('working'),
    message: t('deliveredAt', { when: format.dateTime(lastDeliveredAt) }),
  };
}
