import { historyApi, HOUR, machineApi, MINUTE, SECOND, totalsOf } from '@rigdeck/contract';
import { raiseOfflineAlerts } from '../alerts/offline';
import { countActiveAlerts } from '../alerts/view';
import { requireOwnMachine } from '../machines/owned';
import { readMachines } from '../machines/view';
import type { Context } from '../platform/context';
import type { Api } from '../platform/http/api';
import { fleetHistory, machineHistory } from './history';
import { Ingest } from './ingest';
import { Partitions } from './partitions';
import { dropOldFleetRollups, dropOldHistory, eraseUnbound, rollUp } from './rollups';

const PAGE_SIZE = 5000;

export function installTelemetry(api: Api, ctx: Context): void {
  const tables = { raw: Partitions.ofRawReadings(), rollups: Partitions.ofRollups() };
  const ingest = new Ingest(ctx, tables.raw);
  ctx.agents.on('reports', (link, frame) => ingest.receive(link, frame));
  ctx.jobs.onStop(() => ingest.finish());

  api.serve(machineApi.list, async ({ caller: { userId }, query }) => {
    const serverTime = ctx.clock.now().toISOString();
    // The first page reads every machine, for the totals.
    const later = query.after ? { after: query.after, limit: PAGE_SIZE + 1 } : undefined;
    const machines = await readMachines(ctx, userId, later);
    const items = machines.slice(0, PAGE_SIZE);
    return {
      items,
      next: machines.length > PAGE_SIZE ? (items.at(-1)?.id ?? null) : null,
      totals: later ? undefined : totalsOf(machines, await countActiveAlerts(ctx.db, userId)),
      serverTime,
    };
  });
  api.serve(historyApi.machine, async ({ caller, params }) => {
    await requireOwnMachine(ctx.db, caller.userId, params.id);
    return machineHistory(ctx, params.id);
  });
  api.serve(historyApi.fleet, ({ caller }) => fleetHistory(ctx, caller.userId));

  ctx.jobs.every(15 * SECOND, 'offline alerts', async () => {
    await ingest.accountForOutage();
    await raiseOfflineAlerts(ctx);
  });
  ctx.jobs.every(20 * SECOND, 'rollups', async () => {
    await rollUp(ctx, tables);
    await dropOldHistory(ctx, tables);
  });
  ctx.jobs.every(HOUR, 'old fleet rollups', () => dropOldFleetRollups(ctx));
  ctx.jobs.every(MINUTE, 'unbound history', () => eraseUnbound(ctx));
}
