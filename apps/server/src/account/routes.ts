import { accountApi, HOUR } from '@rigdeck/contract';
import { findUser } from '../auth/users/users';
import type { Context } from '../platform/context';
import type { Api } from '../platform/http/api';
import { ApiError } from '../platform/http/api-error';
import { dropOldActivity, listActivity } from '../activity/activity';
import { serveDeletion } from './deletion';

export function installAccount(api: Api, ctx: Context): void {
  api.serve(accountApi.read, async ({ caller }) => {
    const user = await findUser(ctx.db, 'id', caller.userId);
    if (!user) throw new ApiError('invalid_token');
    const { id, email, locale, created_at } = user;
    return { id, email, locale, createdAt: created_at.toISOString(), deletionRequestedAt: null };
  });

  api.serve(accountApi.setLocale, async ({ caller, body: { locale } }) => {
    await ctx.db.updateTable('users').set({ locale }).where('id', '=', caller.userId).execute();
  });

  api.serve(accountApi.listActivity, ({ caller, query }) =>
    listActivity(ctx.db, caller.userId, query.after),
  );

  serveDeletion(api, ctx);
  ctx.jobs.every(HOUR, 'old activity', () => dropOldActivity(ctx));
}
