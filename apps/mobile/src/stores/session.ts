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

interface SessionStanding {
  /** `verifying`: signed in, but shut out until the code for a new country is entered. */
  phase: 'signedOut' | 'signedIn' | 'verifying';
  account: SignedInAccount | null;
  pending: PendingChallenge | null;
  /** The server ended the last session, not the user. */
  expired: boolean;
}

export const useSession = create<SessionStanding>(() => ({
  phase: 'signedOut',
  account: null,
  pending: null,
  expired: false,
}));

export function awaitCode(pending: PendingChallenge): void {
  useSession.setState({ pending });
}
