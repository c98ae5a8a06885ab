import { DAY, type Challenge } from '@rigdeck/contract';
import { randomUUID } from 'expo-crypto';
import { useSession } from '@/stores/session';
import { startVerification, type Verification } from '@/stores/verification';
import { vault } from './vault';

const RESUMED_WITHIN_MS = DAY;

/** Brings up the verification screen. */
export function awaitCode(
  challenge: Challenge,
  email: string,
  reason: Verification['reason'],
): void {
  if (useSession.getState().pending?.challenge.challengeId === challenge.challengeId) return;
  useSession.setState({
    phase: reason === 'newCountry' ? 'verifying' : 'signedOut',
    pending: startVerification({ challenge, email, reason, attemptId: randomUUID() }, Date.now()),
    notice: null,
  });
}

/**
 * The system may close the app while its user reads the mail. This resumes a sign-in or registration
 * that waited for its code, and saves later ones. A session needs neither: the server asks it again.
 */
export async function restoreVerification(): Promise<void> {
  useSession.subscribe(({ pending }, before) => {
    if (pending === before.pending) return;
    const isResumable = pending && pending.reason !== 'newCountry' && !pending.ending;
    // If this fails, the only cost is giving the password again after a restart.
    vault.writeVerification(isResumable ? pending : null).catch(() => {});
  });
  const saved = await vault.readVerification();
  if (!saved) return;
  if (useSession.getState().account || Date.now() > saved.codeExpiresAt + RESUMED_WITHIN_MS) {
    return vault.writeVerification(null);
  }
  // The mailed code was not saved, so it is asked for first.
  useSession.setState({
    pending: { ...saved, needsAuthenticator: false },
    typedEmail: saved.email,
  });
}
