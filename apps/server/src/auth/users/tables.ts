import type { Locale, Place } from '@rigdeck/contract';
import type { Generated, Selectable } from 'kysely';
import type { Tables } from '../../platform/db/database';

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
      created_at: Date;
      deletion_requested_at: Date | null;
    };
    devices: { id: Generated<string>; user_id: string; key_hash: string; signed_in_at: Date };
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
      created_at: Date;
      expires_at: Date;
    };
    reset_codes: { code_hash: string; user_id: string; expires_at: Date };
    not_me_links: {
      token_hash: string;
      user_id: string;
      /** The password when the link was mailed. */
      password_hash: string;
      expires_at: Date;
    };
  }
}

export type UserRow = Selectable<Tables['users']>;
export type SessionRow = Selectable<Tables['sessions']>;
export type ChallengeRow = Selectable<Tables['challenges']>;
