import { DAY, HOUR, SECOND } from '@rigdeck/contract';
import { after } from '../platform/clock';
import type { Context } from '../platform/context';
import type { Api } from '../platform/http/api';
import { releaseHeldGroups } from './notify';
import { serveAlerts } from './routes';

const ALERTS_KEPT_MS = 30 * DAY;

async function dropOld({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  await db.deleteFrom('alerts').where('cleared_at', '<', after(now, -ALERTS_KEPT_MS)).execute();
}

export function installAlerts(api: Api, ctx: Context): void {
  serveAlerts(api, ctx);
  ctx.jobs.every(SECOND, 'held alerts', () => releaseHeldGroups(ctx));
  ctx.jobs.retention(HOUR, 'old alerts', () => dropOld(ctx));
}
