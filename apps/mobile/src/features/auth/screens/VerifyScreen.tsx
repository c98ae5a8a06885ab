import { MINUTE } from '@rigdeck/contract';
import { useState, type ReactElement } from 'react';
import { SignOutSheet } from '@/features/account/components/SignOutSheet';
import { useStrings } from '@/lib/i18n';
import { AppText, Banner, Button, type IconName } from '@/shared/components';
import { useSession } from '@/stores/session';
import type { Ending, Verification, VerificationStep } from '@/stores/verification';
import { AuthPage } from '../components/AuthPage';
import { ChallengeOrigin } from '../components/ChallengeOrigin';
import { CodeForm } from '../components/CodeForm';
import { NotMeButton } from '../components/NotMeButton';
import { ResendButton } from '../components/ResendButton';
import { SpoolNotice } from '../components/SpoolNotice';
import { useVerification, type VerificationView } from '../hooks/use-verification';
import { useLeaveVerification, type WayOn } from '../hooks/use-verification-navigation';
import { verifyStrings } from '../verify-strings';

type Stop = Ending | 'locked';

/** The steps that take no code, each with its ways on. The first is the main one. */
const stops: Record<Stop, { icon: IconName; waysOn: WayOn[]; offersNotMe?: true }> = {
  locked: { icon: 'lock-closed-outline', waysOn: ['ForgotPassword'], offersNotMe: true },
  signInEnded: { icon: 'time-outline', waysOn: ['SignIn'], offersNotMe: true },
  sessionRevoked: {
    icon: 'log-out-outline',
    waysOn: ['SignIn', 'ForgotPassword'],
    offersNotMe: true,
  },
  resetRequired: { icon: 'key-outline', waysOn: ['ForgotPassword'], offersNotMe: true },
  registrationEnded: { icon: 'time-outline', waysOn: ['Register', 'SignIn'] },
  registrationFailed: { icon: 'close-circle-outline', waysOn: ['Register'] },
  notMeFailed: { icon: 'warning-outline', waysOn: ['ForgotPassword'] },
};

const isStop = (step: VerificationStep): step is Stop => step in stops;

interface PageProps {
  pending: Verification;
  view: VerificationView;
}

function StopPage({
  stop,
  view,
  onLeave,
}: {
  stop: Stop;
  view: VerificationView;
  onLeave: (to: WayOn) => void;
}): ReactElement {
  const { t, format } = useStrings(verifyStrings);
  const { icon, waysOn, offersNotMe } = stops[stop];
  const wait = format.duration(Math.ceil(view.lockedForMs / MINUTE) * MINUTE);
  return (
    <AuthPage icon={icon} title={t(`${stop}Title`)} message={t(stop)}>
      {view.lockedForMs > 0 && <Banner icon="time" message={t('lockedFor', { wait })} />}
      {waysOn.map((to, index) => (
        <Button
          key={to}
          variant={index === 0 ? 'primary' : 'secondary'}
          label={t(to)}
          onPress={() => onLeave(to)}
        />
      ))}
      {offersNotMe && <NotMeButton onConfirm={view.notMe} />}
    </AuthPage>
  );
}

function useHeading(
  { email, reason }: Verification,
  step: VerificationStep,
): { title: string; message: string; icon?: IconName } {
  const { t } = useStrings(verifyStrings);
  const instruction = t('codeSent', { email });
  if (step === 'authenticator') {
    return { icon: 'shield-checkmark-outline', title: t('authenticatorTitle'), message: t(step) };
  }
  if (reason === 'register')
    return { icon: 'mail-outline', title: t('confirmEmail'), message: instruction };
  // With an icon, "Not me" would start below the edge of a small screen.
  const why = t(reason === 'signIn' ? 'newSignIn' : reason);
  return { title: t('confirmSignIn'), message: `${why} ${instruction}` };
}

function CodePage({ pending, view }: PageProps): ReactElement {
  const { t } = useStrings(verifyStrings);
  const [signingOut, setSigningOut] = useState(false);
  const { reason } = pending;
  const { step } = view;
  const heading = useHeading(pending, step);
  return (
    <AuthPage {...heading} onBack={reason === 'newCountry' ? () => setSigningOut(true) : undefined}>
      {reason !== 'register' && step !== 'authenticator' && (
        <ChallengeOrigin challenge={pending.challenge} />
      )}
      {step === 'code' && <SpoolNotice email={pending.email} />}
      {step === 'code' && view.resend.data && <Banner tone="good" message={t('resent')} />}
      {step === 'codeExpired' && (
        <>
          <Banner tone="warning" icon="time" message={t(step)} />
          <ResendButton view={view} />
        </>
      )}
      {/* A new code gets an empty form. */}
      <CodeForm key={pending.codeExpiresAt} pending={pending} step={step} />
      {reason !== 'register' && <NotMeButton onConfirm={view.notMe} />}
      {step === 'code' && <ResendButton view={view} />}
      {reason === 'register' && (
        <AppText variant="caption" muted centered>
          {t('takenHint')}
        </AppText>
      )}
      {signingOut && <SignOutSheet onClose={() => setSigningOut(false)} />}
    </AuthPage>
  );
}

function Steps({ pending }: { pending: Verification }): ReactElement {
  const view = useVerification(pending);
  const leave = useLeaveVerification(pending.email);
  if (isStop(view.step)) return <StopPage stop={view.step} view={view} onLeave={leave} />;
  return <CodePage pending={pending} view={view} />;
}

export function VerifyScreen(): ReactElement | null {
  const pending = useSession((session) => session.pending);
  return pending && <Steps key={pending.challenge.challengeId} pending={pending} />;
}
