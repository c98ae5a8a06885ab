import type { Locale, PushToken } from '@rigdeck/contract';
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
