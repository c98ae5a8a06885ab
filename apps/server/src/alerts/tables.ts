import type { AlertCause, AlertKind, AlertRules } from '@rigdeck/contract';
import { expressionBuilder, type Generated } from 'kysely';
import type { Tables } from '../platform/db/database';

/** Few enough that a tap gets its turn on the embedded database between two transactions. */
export const ALERTS_PER_TRANSACTION = 500;

const alert = expressionBuilder<Tables, 'alerts'>();
export const isActive = alert.and([
  alert('alerts.cleared_at', 'is', null),
  alert.not('alerts.acknowledged').$castTo<boolean>(),
]);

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
