import { HOUR } from '@rigdeck/contract';
import type { Context } from '../platform/context';
import type { Api } from '../platform/http/api';
import { dropStaleUnknowns } from './look-up';
import { serveWarranty } from './routes';

export function installWarranty(api: Api, ctx: Context): void {
  serveWarranty(api, ctx);
  ctx.jobs.every(HOUR, 'warranty cache', () => dropStaleUnknowns(ctx));
}
