import type { ActivityKind, Place } from '@rigdeck/contract';
import type { Generated } from 'kysely';

declare module '../platform/db/database' {
  interface Tables {
    activity: {
      id: Generated<string>;
      seq: Generated<string>;
      user_id: string;
      kind: ActivityKind;
      subject: string | null;
      count: number | null;
      device_label: string | null;
      place: Place | null;
      created_at: Date;
    };
  }
}
