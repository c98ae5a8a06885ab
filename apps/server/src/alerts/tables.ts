import type { AlertCause, AlertKind, AlertRules } from '@rigdeck/contract';
import type { Generated } from 'kysely';

declare module '../platform/db/database' {
  interface Tables {
    alert_rules: { user_id: string; rules: AlertRules };
    /** An alert is open until `cleared_at`, and a machine has one open alert of a type. */
    alerts: {
      id: Generated<string>;
      seq: Generated<string>;
      machine_id: string;
      user_id: string;
      type: AlertKind;
      params: AlertCause['params'];
      created_at: Date;
      acknowledged: Generated<boolean>;
      cleared_at: Date | null;
    };
    /** Alerts that came too soon after a push of their type, and wait to become one. */
    alert_groups: { user_id: string; type: AlertKind; quiet_until: Date; held: string[] };
  }
}
