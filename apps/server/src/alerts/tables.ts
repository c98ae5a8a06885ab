import type { AlertRules } from '@rigdeck/contract';

declare module '../platform/db/database' {
  interface Tables {
    alert_rules: { user_id: string; rules: AlertRules };
  }
}
