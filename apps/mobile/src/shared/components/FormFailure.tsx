import { MINUTE, SECOND } from '@rigdeck/contract';
import type { ComponentProps, ReactElement } from 'react';
import { ApiError, describeError } from '@/lib/api-error';
import { useLocale, useStrings } from '@/lib/i18n';
import { commonStrings } from '@/lib/strings';
import type { Form } from '../hooks/use-form';
import { useSecondsUntil } from '../hooks/use-seconds-until';
import { Banner } from './Banner';

function WaitBanner({ message, until }: { message: string; until: number }): ReactElement | null {
  const { t, format } = useStrings(commonStrings);
  const leftMs = useSecondsUntil(until) * SECOND;
  if (leftMs === 0) return null;
  // Whole minutes, since a screen reader reads out every change.
  const wait = format.duration(leftMs > MINUTE ? Math.ceil(leftMs / MINUTE) * MINUTE : leftMs);
  return <Banner icon="time" message={`${message} ${t('tryAgainIn', { wait })}`} />;
}

/** Why a request failed. A throttle or a lock counts down, and goes away when it is over. */
export function RequestFailure({ error }: { error: Error | null }): ReactElement | null {
  const locale = useLocale();
  if (!error) return null;
  if (!(error instanceof ApiError && error.retryAfterS))
    return <Banner message={describeError(error, locale)} />;
  const until = error.receivedAt + error.retryAfterS * SECOND;
  return <WaitBanner key={until} message={error.message} until={until} />;
}

/** The same for a form, unless a field shows it. */
export function FormFailure({
  form: { failure, formError },
  action,
}: {
  form: Pick<Form<unknown>, 'failure' | 'formError'>;
  action?: ComponentProps<typeof Banner>['action'];
}): ReactElement {
  if (failure instanceof ApiError && failure.retryAfterS) return <RequestFailure error={failure} />;
  return <Banner message={formError} action={action} />;
}
