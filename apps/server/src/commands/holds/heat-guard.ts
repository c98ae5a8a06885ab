import { MINUTE, OFFLINE_AFTER_MS } from '@rigdeck/contract';
import { after } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { stopForHeat } from '../rules/keep-asleep';
import { updateQueues } from '../store/transaction';

const AT_LIMIT_FOR_MS = 2 * MINUTE;

export async function guardAgainstHeat(ctx: Context): Promise<void> {
  const now = ctx.clock.now();
  const hot = await ctx.db
    .selectFrom('alert_states')
    // One look-up for each hot machine. With outdated statistics, a plain join reads the whole fleet.
    .crossJoinLateral(({ selectFrom }) =>
      selectFrom('machines')
        .innerJoin('latest_reports', 'latest_reports.machine_id', 'machines.id')
        .innerJoin('alert_rules', 'alert_rules.user_id', 'machines.user_id')
        .select(['machines.user_id', 'seen_at'])
        .whereRef('machines.id', '=', 'alert_states.machine_id')
        .where((eb) => eb.cast<boolean>(eb.ref('rules', '->>').key('heatGuard'), 'boolean'))
        .where('seen_at', '>', after(now, -OFFLINE_AFTER_MS))
        .where('mode', '=', 'running')
        .where('hold_reason', 'is distinct from', 'heat')
        .limit(1)
        .as('guarded'),
    )
    .select(['user_id', 'machine_id', 'hot_since', 'seen_at'])
    .where('hot_since', '<=', after(now, -AT_LIMIT_FOR_MS))
    .$narrowType<{ hot_since: Date; seen_at: Date }>()
    .execute();
  // It may have cooled since its last report, so only the time up to that counts.
  const tooHot = hot.filter((row) => +row.seen_at - +row.hot_since >= AT_LIMIT_FOR_MS);
  await updateQueues(ctx, tooHot, (queues) => queues.forEach(stopForHeat));
}
