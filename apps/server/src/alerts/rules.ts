import { defaultAlertRules, type AlertRules } from '@rigdeck/contract';
import type { Db } from '../platform/db/database';
import { publish } from '../platform/events';

export async function readAlertRules(db: Db, userId: string): Promise<AlertRules> {
  const row = await db
    .selectFrom('alert_rules')
    .select('rules')
    .where('user_id', '=', userId)
    .executeTakeFirst();
  return row?.rules ?? defaultAlertRules;
}

export function saveAlertRules(
  db: Db,
  userId: string,
  wanted: Omit<AlertRules, 'enabled'> & { enabled: Partial<AlertRules['enabled']> },
): Promise<AlertRules> {
  return db.transaction().execute(async (trx) => {
    const { enabled } = await readAlertRules(trx, userId);
    const rules = { ...wanted, enabled: { ...enabled, ...wanted.enabled } };
    await trx
      .insertInto('alert_rules')
      .values({ user_id: userId, rules })
      .onConflict((conflict) => conflict.column('user_id').doUpdateSet({ rules }))
      .execute();
    await publish(trx, 'alert_rules', userId);
    return rules;
  });
}
