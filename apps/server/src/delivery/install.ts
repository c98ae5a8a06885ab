import { HOUR, MINUTE } from '@rigdeck/contract';
import type { Context } from '../platform/context';
import type { Api } from '../platform/http/api';
import { deliverToDestinations } from './destination-delivery';
import { dropOldNotices } from './feed';
import { sendHeartbeat } from './heartbeat';
import { deliverPushes } from './pushes';
import { serveDelivery } from './routes';

export function installDelivery(api: Api, ctx: Context): void {
  serveDelivery(api, ctx);
  deliverPushes(ctx);
  deliverToDestinations(ctx);
  ctx.jobs.retention(HOUR, 'old notices', () => dropOldNotices(ctx));
  const { heartbeatUrl } = ctx.config;
  if (heartbeatUrl) ctx.jobs.every(MINUTE, 'heartbeat', () => sendHeartbeat(ctx, heartbeatUrl));
}
