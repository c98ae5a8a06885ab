import { HOUR } from '@rigdeck/contract';
import type { Context } from '../platform/context';
import type { Api } from '../platform/http/api';
import { dropOldNotices } from './feed';
import { deliverPushes } from './pushes';
import { serveDelivery } from './routes';

export function installDelivery(api: Api, ctx: Context): void {
  serveDelivery(api, ctx);
  deliverPushes(ctx);
  ctx.jobs.every(HOUR, 'old notices', () => dropOldNotices(ctx));
}
