import { useState, type ReactElement } from 'react';
import { SignOutSheet } from '@/features/account/components/SignOutSheet';
import { useStrings } from '@/lib/i18n';
import { Button, FormFailure } from '@/shared/components';
import { useSession, type PendingChallenge } from '@/stores/session';
import { AuthPage } from '../components/AuthPage';
import { ChallengeOrigin } from '../components/ChallengeOrigin';
import { CodeField } from '../components/CodeField';
import { NotMeButton } from '../components/NotMeButton';
import { ResendButton } from '../components/ResendButton';
import { SpoolNotice } from '../components/SpoolNotice';
import { useCodeEntry } from '../hooks/use-code-entry';
import { authStrings } from '../strings';

function CodeEntry({ pending }: { pending: PendingChallenge }): ReactElement {
  const { t } = useStrings(authStrings);
  const form = useCodeEntry(pending);
  const [leaving, setLeaving] = useState(false);
  const { challenge, email, reason } = pending;
  const registering = reason === 'register';
  const instruction = t('codeSent', { email });
  return (
    <AuthPage
      // With an icon, "Not me" would start below the edge of a small screen.
      icon={registering ? 'mail-outline' : undefined}
      title={t(registering ? 'confirmEmail' : 'confirmSignIn')}
      message={
        registering
          ? instruction
          : `${t(reason === 'signIn' ? 'newSignIn' : reason)} ${instruction}`
      }
      onBack={reason === 'newCountry' ? () => setLeaving(true) : undefined}
    >
      {!registering && <ChallengeOrigin challenge={challenge} />}
      <SpoolNotice email={email} />
      <CodeField label={t('code')} onSubmitEditing={form.submit} {...form.field('code')} />
      <FormFailure form={form} />
      <Button label={t('verify')} busy={form.busy} onPress={form.submit} />
      {!registering && <NotMeButton pending={pending} />}
      <ResendButton pending={pending} />
      {leaving && <SignOutSheet onClose={() => setLeaving(false)} />}
    </AuthPage>
  );
}

export function VerifyScreen(): ReactElement | null {
  const pending = useSession((session) => session.pending);
  return pending && <CodeEntry key={pending.challenge.challengeId} pending={pending} />;
}
