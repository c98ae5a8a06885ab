import {
  OFFLINE_AFTER_MS,
  statusOf,
  type AlertCause,
  type AlertKind,
  type MachineReading,
} from '@rigdeck/contract';
import { judge } from '../alerts/judge';
import { clearAlerts, raiseAlerts } from '../alerts/raise';
import type { Context } from '../platform/context';
import { idsByScope, publishEach } from '../platform/events';
import { groupBy } from '../platform/group-by';
import { isFresh, type Arrival } from './arrival';
import { isSameDoing, type KnownMachine, type KnownMachines } from './known-machines';
import type { RawReading } from './reading-blocks';
import { insertRaw, updateLatest } from './store';

export type Delivery = Arrival & { machineId: string; agentId: string };

type Latest = RawReading & { id: string } & Pick<KnownMachine, 'watch' | 'agentId' | 'rules'>;

function readingOf({ machineId, report, atMs, rules }: Latest): MachineReading {
  const ts = new Date(atMs).toISOString();
  const status = statusOf(report, 0, rules.maxTempC);
  return { id: machineId, status, mode: report.mode, lastSeenAt: ts, latest: { ...report, ts } };
}

/** Stores reports and the alerts that they cause, in one transaction. On a failure, forget `known`. */
export async function recordReports(
  ctx: Context,
  known: KnownMachines,
  deliveries: Delivery[],
): Promise<void> {
  await known.load(ctx.db, deliveries);
  const raw: RawReading[] = [];
  const latest = new Map<string, Latest>();
  const cameOnline: Latest[] = [];
  const raise: { userId: string; machineId: string; cause: AlertCause }[] = [];
  const clear: { machineId: string; type: AlertKind }[] = [];

  for (const delivery of deliveries) {
    const { machineId, agentId, report, atMs, agentMs } = delivery;
    const machine = known.get(machineId);
    if (machine?.agentId !== agentId) continue;
    const { userId, rules, orders } = machine;
    raw.push({ userId, agentId, machineId, atMs, agentMs, report });
    if (!isFresh(delivery, machine)) continue;

    const now = Math.max(atMs, machine.seenMs);
    const silentForMs = now - machine.seenMs;
    const judgement = judge(machine.watch, { report, now, silentForMs, rules, orders });
    // In place, since an object that lives until the next report is costly to collect.
    const watch = Object.assign(machine.watch, judgement.watch);
    machine.agentMs = agentMs;
    machine.seenMs = now;
    if (!isSameDoing(machine.doing, report))
      machine.doing = { mode: report.mode, pool: report.pool };
    const row = {
      id: machineId,
      userId,
      machineId,
      agentId,
      atMs: now,
      agentMs,
      report,
      watch,
      rules,
    };
    latest.set(machineId, row);
    for (const cause of judgement.raise) raise.push({ userId, machineId, cause });
    for (const type of judgement.clear) clear.push({ machineId, type });
    if (silentForMs < OFFLINE_AFTER_MS) continue;
    cameOnline.push(row);
    clear.push({ machineId, type: 'offline' });
  }

  const rows = [...latest.values()];
  const isOpen = ({ machineId, cause }: (typeof raise)[number]): boolean =>
    latest.get(machineId)?.watch.open?.[cause.type] !== undefined;
  await ctx.db.transaction().execute(async (trx) => {
    await updateLatest(trx, rows);
    await insertRaw(trx, raw);
    await clearAlerts(ctx, trx, clear);
    await raiseAlerts(ctx, trx, raise.filter(isOpen));

    await publishEach(
      trx,
      'came_online',
      idsByScope(cameOnline, (row) => row.agentId),
    );
  });
  for (const [userId, own] of groupBy(rows, (row) => row.userId)) {
    ctx.agents.emit('readingsStored', userId, () => own.map(readingOf));
  }
  // Afterwards: commits that notify take turns, so a tap's would wait for this one's sync too.
  await ctx.events.publishToOthers(
    ctx.db,
    'readings',
    idsByScope(rows, (row) => row.userId),
  );
}
