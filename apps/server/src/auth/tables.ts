import type { Locale, Place } from '@rigdeck/contract';
import type { Generated } from 'kysely';

declare module '../platform/db/database' {
  interface Tables {
    users: {
      id: Generated<string>;
      email: string;
      locale: Locale;
      created_at: Date;
      deletion_requested_at: Date | null;
    };
    sessions: {
      id: Generated<string>;
      user_id: string;
      device_label: string;
      place: Place;
      password_given_at: Date;
    };
  }
}
