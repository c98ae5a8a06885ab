import type { AlertCause, AlertKind } from '@rigdeck/contract';
import { OFFLINE_AFTER_MS } from '@rigdeck/contract';
import { judge } from '../alerts/judge';
import { clearAlerts, raiseAlerts } from '../alerts/raise';
import type { Context } from '../platform/context';
import { publishEach } from '../platform/events';
import { groupBy } from '../platform/group-by';
import { isFresh, type Arrival } from './arrival';
import type { KnownMachine, KnownMachines } from './known-machines';
import { insertRaw, upsertLatest, type RawReading } from './store';

export type Delivery = Arrival & { machineId: string; agentId: string };

type Latest = RawReading & Pick<KnownMachine, 'watch' | 'agentId'>;

const machineIdsBy = (rows: Latest[], key: 'userId' | 'agentId'): [string, string[]][] =>
  [...groupBy(rows, (row) => row[key])].map(([scope, own]) => [
    scope,
    own.map((row) => row.machineId),
  ]);

/** Stores reports and the alerts that they cause, in one transaction. On a failure, forget `known`. */
export async function recordReports(
  ctx: Context,
  known: KnownMachines,
  deliveries: Delivery[],
): Promise<void> {
  await known.load(
    ctx.db,
    deliveries.map(({ machineId, report }) => ({ machineId, mode: report.mode })),
  );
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
    raw.push({ userId, machineId, atMs, agentMs, report });
    if (!isFresh(delivery, machine)) continue;

    const now = Math.max(atMs, machine.seenMs);
    const silentForMs = now - machine.seenMs;
    const judgement = judge(machine.watch, { report, now, silentForMs, rules, orders });
    const { watch } = judgement;
    Object.assign(machine, { watch, agentMs, seenMs: now, mode: report.mode });
    const row = { userId, machineId, agentId, atMs: now, agentMs, report, watch };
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
    await upsertLatest(trx, rows);
    await insertRaw(trx, raw);
    await clearAlerts(ctx, trx, clear);
    await raiseAlerts(ctx, trx, raise.filter(isOpen));
    await publishEach(trx, 'readings', machineIdsBy(rows, 'userId'));
    await publishEach(trx, 'came_online', machineIdsBy(cameOnline, 'agentId'));
  });
}
