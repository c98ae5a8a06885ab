import { create } from 'zustand';
import type { Verification } from './verification';

export interface SignedInAccount {
  userId: string;
  sessionId: string;
  email: string;
}

export type SignedOutNotice = 'expired' | 'disowned' | 'passwordReset' | 'deleted';

interface SessionStanding {
  /** `verifying`: signed in, but shut out until the code for a new country is entered. */
  phase: 'signedOut' | 'signedIn' | 'verifying';
  account: SignedInAccount | null;
  /** The mailed code that the verification screen waits for. */
  pending: Verification | null;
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

export function carryEmail(typedEmail: string): void {
  useSession.setState({ typedEmail });
}
