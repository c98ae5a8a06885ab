import type { Destination, Locale, PushToken } from '@rigdeck/contract';
import type { Generated } from 'kysely';
import type { Notice } from './notice';

declare module '../platform/db/database' {
  interface Tables {
    push_tokens: {
      session_id: string;
      user_id: string;
      token: string;
      platform: PushToken['platform'];
      locale: Locale;
    };
    destinations: {
      id: string;
      user_id: string;
      host: string;
      /** Its URL and token. */
      sealed: string;
      format: Destination['format'];
      min_severity: Destination['minSeverity'];
      created_at: Date;
      delivered_at: Date | null;
      last_failure: Destination['lastFailure'];
    };
    pushes: {
      id: Generated<string>;
      user_id: string;
      severity: Notice['severity'];
      words: Notice['words'];
      data: Notice['data'];
      created_at: Date;
    };
  }
}
