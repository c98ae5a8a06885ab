import { defaultAlertRules, type AlertRules } from '@rigdeck/contract';
import type { Db } from '../platform/db/database';

export async function readAlertRules(db: Db, userId: string): Promise<AlertRules> {
  const row = await db
    .selectFrom('alert_rules')
    .select('rules')
    .where('user_id', '=', userId)
    .executeTakeFirst();
  return row?.rules ?? defaultAlertRules;
}
