import { accountApi } from '@rigdeck/contract';
import { listActivity } from '../activity/activity';
import { clearRefreshCookie } from '../auth/sessions/token-delivery';
import { findUser } from '../auth/users/users';
import type { Context } from '../platform/context';
import type { Api } from '../platform/http/api';
import { ApiError } from '../platform/http/api-error';
import type { Job } from '../platform/jobs';
import { requestDeletion } from './deletion';
import { finishReview, listChangesToReview } from './review';

export function serveAccount(api: Api, ctx: Context, erasure: Job): void {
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

  api.serve(accountApi.requestDeletion, async ({ caller, body, reply }) => {
    const requestedAt = await requestDeletion(ctx, caller, body.password);
    void erasure.run();
    clearRefreshCookie(reply);
    return { deletionRequestedAt: requestedAt.toISOString() };
  });
}
