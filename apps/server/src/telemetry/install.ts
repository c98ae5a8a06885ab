import { HOUR, MINUTE, SECOND } from '@rigdeck/contract';
import { checkSilence, redateFutureReports } from '../alerts/offline';
import type { Context } from '../platform/context';
import { unhurried } from '../platform/db/unhurried';
import type { Api } from '../platform/http/api';
import { Ingest } from './ingest';
import { Partitions } from './partitions';
import { dropOldFleetRollups, dropOldHistory, eraseUnbound } from './retention';
import { ROLL_UP_EVERY_MS, rollUp } from './rollups/rollups';
import { serveTelemetry } from './routes';

export function installTelemetry(api: Api, ctx: Context): void {
  const tables = { raw: Partitions.ofRawReadings(), rollups: Partitions.ofRollups() };
  const ingest = new Ingest(ctx, tables.raw);
  ctx.agents.on('reports', (link, frame) => ingest.receive(link, frame));
  ctx.jobs.onStop(() => ingest.finish());

  serveTelemetry(api, ctx);

  ctx.jobs.afterClockSetBack('misdated reports', async () => {
    await redateFutureReports(ctx.db, ctx.clock.now());
    // Phones and their feeds hold the wrong dates too, and would take no reading from before them.
    ctx.events.onResumed();
  });
  ctx.jobs.every(15 * SECOND, 'offline alerts', async () => {
    await ingest.accountForOutage();
    await checkSilence(ctx);
  });
  ctx.jobs.every(ROLL_UP_EVERY_MS, 'rollups', () =>
    rollUp({ ...ctx, db: unhurried(ctx.db) }, tables.rollups),
  );
  ctx.jobs.retention(MINUTE, 'old history', () => dropOldHistory(ctx, tables));
  ctx.jobs.retention(HOUR, 'old fleet rollups', () => dropOldFleetRollups(ctx));
  ctx.jobs.every(MINUTE, 'unbound history', () => eraseUnbound(ctx));
}
