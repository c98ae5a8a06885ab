import type { Challenge } from '@rigdeck/contract';
import { create } from 'zustand';

export interface SignedInAccount {
  userId: string;
  sessionId: string;
  email: string;
}

/** A mailed code that the verification screen waits for. */
export interface PendingChallenge {
  challenge: Challenge;
  email: string;
  reason: 'signIn' | 'register' | 'newCountry';
}

export type SignedOutNotice = 'expired' | 'disowned' | 'passwordReset' | 'deleted';

interface SessionStanding {
  /** `verifying`: signed in, but shut out until the code for a new country is entered. */
  phase: 'signedOut' | 'signedIn' | 'verifying';
  account: SignedInAccount | null;
  pending: PendingChallenge | null;
  /** What the signed-out screens explain. `expired`: the server ended the session. */
  notice: SignedOutNotice | null;
  /** Carried from one signed-out screen to the next, since a route's params show in the URL. */
  typedEmail: string;
}

export const useSession = create<SessionStanding>(() => ({
  phase: 'signedOut',
  account: null,
  pending: null,
  notice: null,
  typedEmail: '',
}));

export function awaitCode(pending: PendingChallenge): void {
  useSession.setState({ pending });
}

export function carryEmail(typedEmail: string): void {
  useSession.setState({ typedEmail });
}
