import { setsMode, type CommandError } from '@rigdeck/contract';
import type { Selectable } from 'kysely';
import { anyOf, type Tables } from '../../platform/db/database';
import { unsealPools } from '../../pools/slots';
import { loneOrigin, type QueuedCommand } from '../rules/command';
import { isHeld } from '../rules/intent';
import type { CommandQueue } from '../rules/queue';
import { placeRequest } from '../rules/requests';
import { endTimedHold, followRule, isTooLate, restore } from '../rules/scheduled';
import { orderOf } from '../store/commands';
import type { CommandTransaction } from '../store/transaction';

export type BatchRow = Selectable<Tables['batches']>;
export type BatchPlan = NonNullable<BatchRow['plan']>;

/** Gives the machine's command, or the reason why it gets none. */
type Step = (queue: CommandQueue) => QueuedCommand | CommandError;

/** What the batch does to each of its machines in this range. */
export async function stepOf(
  { ctx, trx, now }: CommandTransaction,
  batch: BatchRow,
  plan: BatchPlan,
  range: [from: number, to: number],
): Promise<Step> {
  const { created_at: dueAt, hold } = batch;
  const order = orderOf(batch);
  const origin = { ...loneOrigin(batch), batch_id: batch.id, group_size: batch.total };
  // A tap that was made after the batch, and reached the machine first, is not undone by a wake.
  const isOvertaken = ({ machine: { intent } }: CommandQueue): boolean =>
    setsMode(order, 'running') && (intent.askedAt ?? 0) > +dueAt && (intent.askedAt ?? 0) <= +now;

  switch (plan.kind) {
    case 'request': {
      const isOver = hold ? !!hold.until && Date.parse(hold.until) <= +now : isTooLate(dueAt, now);
      if (isOver) return () => 'not_started';
      const { sealedPools: sealed_pools, ...options } = plan;
      const pools = sealed_pools
        ? unsealPools(ctx.keys, { id: batch.id, sealed_pools })
        : undefined;
      const request = { ...options, order, origin, hold, pools, askedAt: dueAt };
      return (queue) => (isOvertaken(queue) ? 'cancelled' : placeRequest(queue, request));
    }
    case 'rule': {
      const enabled = await trx
        .selectFrom('schedules')
        .select(['id', 'machine_id'])
        .where('id', '=', anyOf(plan.scheduleIds.slice(...range)))
        .where('next_run_at', 'is not', null)
        .execute();
      const scheduleIds = new Map(enabled.map((row) => [row.machine_id, row.id]));
      return (queue) => {
        const { id, intent } = queue.machine;
        const schedule_id = scheduleIds.get(id);
        if (!schedule_id || (isOvertaken(queue) && !isHeld(intent, +now))) return 'cancelled';
        return followRule(
          queue,
          plan.rule.action,
          { ...origin, schedule_id, scheduled_as: plan.rule },
          dueAt,
        );
      };
    }
    case 'holdEnd':
      return (queue) => endTimedHold(queue, origin);
    case 'restore': {
      const rows = await trx
        .selectFrom('commands')
        .select(['id', 'machine_id', 'replaced_intent'])
        .where('machine_id', '=', anyOf(batch.machine_ids.slice(...range)))
        .where('batch_id', '=', batch.restores)
        .execute();
      const hibernates = new Map(rows.map((row) => [row.machine_id, row]));
      return (queue) => {
        const hibernate = hibernates.get(queue.machine.id);
        return hibernate ? restore(queue, hibernate, origin, dueAt) : 'not_needed';
      };
    }
  }
}
