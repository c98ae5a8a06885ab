import { defaultAlertRules, type AlertRules, type AlertRulesChange } from '@rigdeck/contract';
import type { Context } from '../platform/context';
import type { Db } from '../platform/db/database';
import { publish } from '../platform/events';
import type { Caller } from '../platform/http/api';
import { announceGuardOff } from './pool-guard/mails';

export async function readAlertRules(db: Db, userId: string): Promise<AlertRules> {
  const row = await db
    .selectFrom('alert_rules')
    .select('rules')
    .where('user_id', '=', userId)
    .executeTakeFirst();
  return row?.rules ?? defaultAlertRules;
}

export function saveAlertRules(
  ctx: Context,
  caller: Caller,
  change: AlertRulesChange,
): Promise<AlertRules> {
  const { userId } = caller;
  return ctx.db.transaction().execute(async (trx) => {
    // Reads the row and locks it, so that two phones' changes both count.
    const { rules: before } = await trx
      .insertInto('alert_rules')
      .values({ user_id: userId, rules: defaultAlertRules })
      .onConflict((conflict) => conflict.column('user_id').doUpdateSet({ user_id: userId }))
      .returning('rules')
      .executeTakeFirstOrThrow();
    const rules = { ...before, ...change, enabled: { ...before.enabled, ...change.enabled } };
    await trx.updateTable('alert_rules').set({ rules }).where('user_id', '=', userId).execute();
    await publish(trx, 'alert_rules', userId);
    if (before.enabled.poolChanged && !rules.enabled.poolChanged) {
      await announceGuardOff(ctx, trx, caller);
    }
    return rules;
  });
}
