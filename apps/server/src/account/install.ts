import { HOUR, MINUTE } from '@rigdeck/contract';
import { dropOldActivity } from '../activity/activity';
import type { Context } from '../platform/context';
import type { Api } from '../platform/http/api';
import { eraseRequestedAccounts } from './erasure';
import { serveAccount } from './routes';

export function installAccount(api: Api, ctx: Context): void {
  const erasure = ctx.jobs.every(MINUTE, 'erasure', () => eraseRequestedAccounts(ctx));
  ctx.jobs.every(HOUR, 'old activity', () => dropOldActivity(ctx));
  serveAccount(api, ctx, erasure);
}
