import type { Locale, Place, TokenScope } from '@rigdeck/contract';
import type { Generated, Selectable } from 'kysely';
import type { Tables } from '../../platform/db/database';
import type { Location } from '../../platform/geo';

declare module '../../platform/db/database' {
  interface Tables {
    users: {
      id: Generated<string>;
      email: string;
      locale: Locale;
      password_hash: string;
      /** Set by "Not me", until a reset. */
      password_disabled: Generated<boolean>;
      /** Passwords that "Not me" showed to be in other hands. They cannot be chosen again. */
      disowned_hashes: Generated<string[]>;
      /** Since the last lock or accepted code. */
      wrong_codes: Generated<number>;
      /** Epoch milliseconds of those of the last 30 days. */
      wrong_code_times: Generated<number[]>;
      locked_until: Date | null;
      /** Until the password changes. */
      sign_in_closed: Generated<boolean>;
      review_due: Generated<boolean>;
      created_at: Date;
      deletion_requested_at: Date | null;
    };
    devices: {
      id: Generated<string>;
      user_id: string;
      key_hash: string;
      /** Once false, signing in needs a code. Any session that it still has goes on. */
      known: Generated<boolean>;
      signed_in_at: Date;
      /** Until then, "Not me" can undo an authenticator that was enrolled on it. */
      established_at: Date;
    };
    known_regions: { user_id: string; region: string; known_until: Date };
    sessions: {
      id: string;
      user_id: string;
      device_id: string;
      device_label: string;
      place: Place;
      region: string;
      trusted: Generated<boolean>;
      refresh_hash: string;
      /** The token before the current one: when it was spent (epoch ms), and by which attempts. */
      last_rotation: { spentHash: string; at: number; attemptIds: string[] } | null;
      password_given_at: Date;
      /** The password that this session last replaced, and when (epoch ms). */
      last_password_change: { replacedHash: string; at: number } | null;
      created_at: Date;
      last_seen_at: Date;
      expires_at: Date;
    };
    challenges: {
      id: Generated<string>;
      email: string;
      /** Null for a registration, also of an address that is taken. */
      user_id: string | null;
      /** The session that waits for it in a new country. */
      session_id: string | null;
      registration: { passwordHash: string; locale: Locale } | null;
      device_label: string;
      place: Place;
      region: string;
      code_hash: string | null;
      code_sent_at: Date;
      wrong_codes: Generated<number>;
      /** It was accepted or cancelled. */
      ended: Generated<boolean>;
      granted_session_id: string | null;
      /** Set for a known device in a new country, which gets a new key but keeps its age. */
      device_established_at: Date | null;
      created_at: Date;
      expires_at: Date;
    };
    reset_codes: { code_hash: string; user_id: string; used: Generated<boolean>; expires_at: Date };
    not_me_links: {
      token_hash: string;
      user_id: string;
      /** The password when the link was mailed. */
      password_hash: string;
      /** The enrolment that this link also undoes. */
      authenticator_id: string | null;
      expires_at: Date;
    };
    authenticators: {
      id: Generated<string>;
      user_id: string;
      sealed_secret: string;
      /** Null until its first code is accepted. */
      enrolled_at: Date | null;
      /** The last 30-second steps whose codes were used. */
      used_steps: Generated<number[]>;
      /** Of the unused recovery codes. */
      recovery_hashes: Generated<string[]>;
      /** Epoch milliseconds of the last wrong codes given at a reset. */
      wrong_reset_times: Generated<number[]>;
    };
    api_tokens: {
      id: Generated<string>;
      user_id: string;
      label: string;
      scope: TokenScope;
      token_hash: string;
      /** Where it may be used besides the account's known regions. */
      approved_regions: Generated<string[]>;
      /** Where it was refused, and waits for the owner's approval. */
      blocked_in: Generated<Location[]>;
      created_at: Date;
      last_used_at: Date | null;
      last_used_from: Location | null;
    };
  }
}

export type UserRow = Selectable<Tables['users']>;
export type SessionRow = Selectable<Tables['sessions']>;
export type ChallengeRow = Selectable<Tables['challenges']>;
export type AuthenticatorRow = Selectable<Tables['authenticators']>;
export type ApiTokenRow = Selectable<Tables['api_tokens']>;
