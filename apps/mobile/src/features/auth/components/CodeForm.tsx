import type { ReactElement } from 'react';
import { AuthenticatorCodeField } from '@/features/account/components/AuthenticatorCodeField';
import { CodeField } from '@/features/account/components/CodeField';
import { useStrings } from '@/lib/i18n';
import { Button, FormFailure } from '@/shared/components';
import type { Verification, VerificationStep } from '@/stores/verification';
import { useCodeEntry } from '../hooks/use-verification';
import { verifyStrings } from '../verify-strings';

/** It stays when the code has expired: a resend whose reply was lost may have mailed a good one. */
export function CodeForm({
  pending,
  step,
}: {
  pending: Verification;
  step: VerificationStep;
}): ReactElement {
  const { t } = useStrings(verifyStrings);
  const form = useCodeEntry(pending);
  return (
    <>
      {step === 'authenticator' ? (
        <AuthenticatorCodeField
          onSubmitEditing={form.submit}
          {...form.field('authenticatorCode')}
        />
      ) : (
        <CodeField label={t('code')} onSubmitEditing={form.submit} {...form.field('code')} />
      )}
      <FormFailure form={form} />
      <Button
        variant={step === 'codeExpired' ? 'secondary' : 'primary'}
        label={t('verify')}
        busy={form.busy}
        // Sending a refused code again would only cost another try.
        disabled={Object.keys(form.errors).length > 0}
        onPress={form.submit}
      />
    </>
  );
}
