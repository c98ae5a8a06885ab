import { OFFLINE_AFTER_MS, SECOND, type Report } from '@rigdeck/contract';
import { unpackReport } from '../../machines/packed-report';
import { after } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { insertRows } from '../../platform/db/bulk';
import { anyOf, type Db } from '../../platform/db/database';
import { answerWake } from '../rules/keep-asleep';
import { updateQueues } from '../store/transaction';

interface RunningReport {
  userId: string;
  machineId: string;
  atMs: number;
  report: Report;
}

function showsReboot({ report: { uptimeS }, atMs }: RunningReport, before: Report): boolean {
  if (uptimeS === null) return false;
  const silentForMs = atMs - Date.parse(before.ts);
  const startedWhileOffline = silentForMs >= OFFLINE_AFTER_MS && uptimeS * SECOND <= silentForMs;
  return uptimeS < (before.uptimeS ?? 0) || startedWhileOffline;
}

/** Notes which of these machines were last seen asleep. Ingest calls it before it stores the reports. */
export async function noteWakes(trx: Db, running: RunningReport[]): Promise<void> {
  if (running.length === 0) return;
  const byId = new Map(running.map((each) => [each.machineId, each]));
  const sleepers = await trx
    .selectFrom('latest_reports')
    .select(['machine_id', 'report', 'seen_at'])
    .where('machine_id', '=', anyOf([...byId.keys()]))
    .where('mode', '=', 'hibernating')
    .execute();
  const wakes = sleepers.flatMap(({ machine_id, report, seen_at }) => {
    const now = byId.get(machine_id);
    if (!now || !report || !seen_at) return [];
    const before = unpackReport(report, {
      serial: now.report.serial,
      mode: 'hibernating',
      ts: seen_at.toISOString(),
    });
    return { machine_id, user_id: now.userId, after_reboot: showsReboot(now, before) };
  });
  if (wakes.length === 0) return;
  await insertRows(trx, 'seen_wakes', ['machine_id', 'user_id', 'after_reboot'], wakes).execute();
}

export async function answerWakes(ctx: Context): Promise<void> {
  const machines = await ctx.db
    .selectFrom('seen_wakes')
    .select(['user_id', 'machine_id'])
    .execute();
  await updateQueues(ctx, machines, async (queues, tx) => {
    // Taken under the account's lock, so that only one server answers each.
    const wakes = await tx.trx
      .deleteFrom('seen_wakes')
      .where('machine_id', '=', anyOf(queues.map(({ machine }) => machine.id)))
      .returning(['machine_id', 'after_reboot'])
      .execute();
    for (const { machine_id, after_reboot } of wakes) {
      const queue = tx.queues.get(machine_id);
      if (queue) answerWake(queue, after_reboot);
    }
  });
}

/** Looks again at machines that were offline or failed to sleep. Saving a queue does the rest. */
export async function checkSleepers(ctx: Context): Promise<void> {
  const now = ctx.clock.now();
  const due = await ctx.db
    .selectFrom('machines')
    .innerJoin('latest_reports', 'machine_id', 'id')
    .select(['machines.user_id', 'machine_id'])
    .where('sleep_check_at', '<=', now)
    .where('seen_at', '>', after(now, -OFFLINE_AFTER_MS))
    .execute();
  await updateQueues(ctx, due);
}
