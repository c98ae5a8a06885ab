import { authApi } from '@rigdeck/contract';
import { recordActivity } from '../../activity/activity';
import { mailNotice } from '../../activity/mail-notice';
import type { Context } from '../../platform/context';
import { jsonb, type Db } from '../../platform/db/database';
import type { Api } from '../../platform/http/api';
import { ApiError, notFound } from '../../platform/http/api-error';
import { findAuthenticator } from '../authenticator/codes';
import { deleteAuthenticator } from '../authenticator/removal';
import { lockChallenge } from '../challenges/challenges';
import { allowsNotMe } from '../challenges/state';
import { wordMail } from '../mail/wording';
import { revokeAllAccess } from '../sessions/revocation';
import { hashSecret } from '../users/secrets';
import type { UserRow } from '../users/tables';
import { lockUser } from '../users/users';

const REMEMBERED_PASSWORDS = 6;

/** An intruder may be the one who presses it, so it only ever takes access away. */
async function applyNotMe(ctx: Context, trx: Db, user: UserRow, leakedHash: string): Promise<void> {
  const disowned = new Set([leakedHash, user.password_hash, ...user.disowned_hashes]);
  await trx
    .updateTable('users')
    .set({
      password_disabled: true,
      review_due: true,
      disowned_hashes: jsonb([...disowned].slice(0, REMEMBERED_PASSWORDS)),
    })
    .where('id', '=', user.id)
    .execute();
  await revokeAllAccess(ctx, trx, user.id);
  if (user.password_disabled) return;
  await recordActivity(ctx, trx, { userId: user.id }, { kind: 'not_me' });
  await mailNotice(ctx, trx, user.id, (locale) => wordMail('disowned', locale, {}));
}

export function serveNotMe(api: Api, ctx: Context): void {
  api.serve(authApi.notMe, ({ body }) =>
    ctx.db.transaction().execute(async (trx) => {
      const { challenge, user } = await lockChallenge(trx, body.challengeId);
      if (!challenge || !user || !allowsNotMe(ctx, challenge))
        throw new ApiError('challenge_ended');
      await applyNotMe(ctx, trx, user, user.password_hash);
    }),
  );

  api.serve(authApi.notMeByLink, ({ body }) =>
    ctx.db.transaction().execute(async (trx) => {
      const link = await trx
        .deleteFrom('not_me_links')
        .where('token_hash', '=', hashSecret(ctx, 'not-me link', body.token))
        .where('expires_at', '>', ctx.clock.now())
        .returningAll()
        .executeTakeFirstOrThrow(notFound);
      const user = await lockUser(trx, link.user_id);
      if (!user) throw notFound();
      const authenticator = await findAuthenticator(trx, user.id);
      if (authenticator?.id === link.authenticator_id) await deleteAuthenticator(ctx, trx, user);
      await applyNotMe(ctx, trx, user, link.password_hash);
    }),
  );
}
