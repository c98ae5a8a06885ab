import type { ScheduleRule } from '@rigdeck/contract';
import type { Generated } from 'kysely';

declare module '../platform/db/database' {
  interface Tables {
    schedules: {
      id: Generated<string>;
      machine_id: string;
      user_id: string;
      rule: ScheduleRule;
      /** Null while it is disabled. */
      next_run_at: Date | null;
    };
  }
}
