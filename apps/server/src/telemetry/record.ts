import { OFFLINE_AFTER_MS, statusOf, type MachineReading } from '@rigdeck/contract';
import { AlertBatch } from '../alerts/alert-batch';
import { noteWakes } from '../commands/holds/put-back';
import type { Context } from '../platform/context';
import { idsByScope, publishEach } from '../platform/events';
import { groupBy } from '../platform/group-by';
import { isFresh, type Arrival } from './arrival';
import { noteSetup, type KnownMachines } from './known-machines';
import type { RawReading } from './reading-blocks';
import { insertRaw, updateLatest } from './store';

export type Delivery = Arrival & { machineId: string; agentId: string };

type Latest = RawReading & { id: string; maxTempC: number };

function readingOf({ id, report, atMs, maxTempC }: Latest): MachineReading {
  const ts = new Date(atMs).toISOString();
  const latest = { ...report };
  latest.ts = ts;
  if (latest.pools) latest.pools = undefined;
  return { id, status: statusOf(report, 0, maxTempC), mode: report.mode, lastSeenAt: ts, latest };
}

/** Stores reports and the alerts that they cause, in one transaction. On a failure, forget `known`. */
export async function recordReports(
  ctx: Context,
  known: KnownMachines,
  deliveries: Delivery[],
): Promise<void> {
  const alerts = new AlertBatch();
  await known.load(ctx.db, alerts, deliveries);
  const clockMs = ctx.clock.now().getTime();
  const raw: RawReading[] = [];
  const latest = new Map<string, Latest>();
  const cameOnline: Latest[] = [];
  const newlyRunning: Latest[] = [];

  for (const delivery of deliveries) {
    const { machineId, agentId, report, atMs, agentMs } = delivery;
    const machine = known.get(machineId);
    if (machine?.agentId !== agentId) continue;
    const { userId, rules } = machine;
    raw.push({ userId, agentId, machineId, atMs, agentMs, report });
    // A report that a wrong clock dated in the future must not outrank those that follow it.
    if (machine.seenMs > clockMs + OFFLINE_AFTER_MS) machine.seenMs = machine.agentMs = -Infinity;
    if (!isFresh(delivery, machine)) continue;

    const now = Math.max(atMs, machine.seenMs);
    const silentForMs = now - machine.seenMs;
    alerts.check(machineId, machine, { report, now, silentForMs, rules });
    machine.agentMs = agentMs;
    machine.seenMs = now;
    const wasAsleep = machine.mode === 'hibernating';
    noteSetup(machine, report);
    const { maxTempC } = rules;
    const row = { id: machineId, userId, machineId, agentId, atMs: now, agentMs, report, maxTempC };
    latest.set(machineId, row);
    if (report.mode === 'running' && wasAsleep) newlyRunning.push(row);
    if (silentForMs >= OFFLINE_AFTER_MS) cameOnline.push(row);
  }

  const rows = [...latest.values()];
  await ctx.db.transaction().execute(async (trx) => {
    await noteWakes(trx, newlyRunning);
    await updateLatest(trx, rows);
    await insertRaw(trx, raw);
    await alerts.save(ctx, trx);
    await publishEach(
      trx,
      'came_online',
      idsByScope(cameOnline, (row) => row.agentId),
    );
  });
  for (const [userId, own] of groupBy(rows, (row) => row.userId)) {
    ctx.agents.emit('readingsStored', userId, () => own.map(readingOf));
  }
  // Outside the transaction: PostgreSQL runs commits that notify one at a time, so a tap's commit
  // would otherwise wait for this one to reach the disk.
  await ctx.events.publishToOthers(
    ctx.db,
    'readings',
    idsByScope(rows, (row) => row.userId),
  );
}
