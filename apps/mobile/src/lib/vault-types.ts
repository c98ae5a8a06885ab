import type { Verification } from '@/stores/verification';

export interface HeldTokens {
  accessToken?: string;
  /** By this device's clock. */
  expiresAt?: number;
  refreshToken?: string;
  deviceKey?: string;
  /** Set from just before a refresh until its reply is saved. */
  attemptId?: string;
}

/** Signed out here, while the server may not know yet. */
export type AbandonedSession = Pick<HeldTokens, 'refreshToken' | 'deviceKey'> & {
  attemptId: string;
};

/** Where a session's secrets are kept. */
export interface Vault {
  read(): Promise<HeldTokens>;
  write(tokens: HeldTokens): Promise<void>;
  /** Device keys stay, so that the next sign-in needs no code. */
  clear(): Promise<void>;
  readAbandoned(): Promise<AbandonedSession[]>;
  writeAbandoned(sessions: AbandonedSession[]): Promise<void>;
  readVerification(): Promise<Verification | null>;
  writeVerification(pending: Verification | null): Promise<void>;
  /** Keeps a browser's other tabs, which share its cookies, from refreshing at the same time. */
  exclusively<T>(work: () => Promise<T>): Promise<T>;
  readDeviceKey(email: string): Promise<string | undefined>;
  writeDeviceKey(email: string, deviceKey: string): Promise<void>;
}
