import { accountApi, HOUR } from '@rigdeck/contract';
import { findUser } from '../auth/users/users';
import type { Context } from '../platform/context';
import type { Api } from '../platform/http/api';
import { ApiError } from '../platform/http/api-error';
import { dropOldActivity, listActivity } from '../activity/activity';
import { serveDeletion } from './deletion';
import { finishReview, listChangesToReview } from './review';

export function installAccount(api: Api, ctx: Context): void {
  api.serve(accountApi.read, async ({ caller }) => {
    const user = await findUser(ctx.db, 'id', caller.userId);
    if (!user) throw new ApiError('invalid_token');
    const { id, email, locale, created_at, review_due } = user;
    return {
      id,
      email,
      locale,
      createdAt: created_at.toISOString(),
      deletionRequestedAt: null,
      reviewDue: review_due,
    };
  });

  api.serve(accountApi.setLocale, async ({ caller, body: { locale } }) => {
    await ctx.db.updateTable('users').set({ locale }).where('id', '=', caller.userId).execute();
  });

  api.serve(accountApi.listActivity, ({ caller, query }) =>
    listActivity(ctx.db, caller.userId, query.after),
  );

  api.serve(accountApi.listChangesToReview, ({ caller, query }) =>
    listChangesToReview(ctx, caller.userId, query.after),
  );

  api.serve(accountApi.finishReview, ({ caller }) => finishReview(ctx.db, caller.userId));

  serveDeletion(api, ctx);
  ctx.jobs.retention(HOUR, 'old activity', () => dropOldActivity(ctx));
}
