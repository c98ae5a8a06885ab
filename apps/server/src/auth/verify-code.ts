import { authApi } from '@rigdeck/contract';
import { recordActivity } from '../account/activity';
import type { Context } from '../platform/context';
import type { Db } from '../platform/db/database';
import type { Api } from '../platform/http/api';
import { ApiError } from '../platform/http/api-error';
import { codeFits, hasLiveCode, lockChallenge } from './challenges';
import { countWrongCode, lockedUntil, refuseIfLocked, WRONG_CODES_TO_LOCK } from './code-lock';
import { insertUser } from './create-account';
import { addDevice } from './devices';
import { handOver } from './handover';
import { refuseIfRegistrationClosed } from './register';
import { revokeSessions } from './revocation';
import { restoreTrust } from './session-trust';
import { actorOf, openSession, type Grant } from './sessions';
import type { ChallengeRow, UserRow } from './tables';

/** The account's lock spares a session that waits in a new country: it has five tries of its own. */
function refuseIfBarred(ctx: Context, challenge: ChallengeRow, user?: UserRow): void {
  if (challenge.registration) {
    refuseIfRegistrationClosed(ctx);
    if (challenge.wrong_codes >= WRONG_CODES_TO_LOCK) throw lockedUntil(ctx, challenge.expires_at);
  } else if (user && !challenge.session_id) {
    refuseIfLocked(ctx, user);
  }
}

async function reject(
  ctx: Context,
  trx: Db,
  challenge: ChallengeRow,
  user?: UserRow,
): Promise<void> {
  const wrong_codes = challenge.wrong_codes + 1;
  await trx.updateTable('challenges').set({ wrong_codes }).where('id', '=', challenge.id).execute();
  if (!user) return;
  await countWrongCode(ctx, trx, user, challenge);
  if (challenge.session_id && wrong_codes >= WRONG_CODES_TO_LOCK) {
    await revokeSessions(ctx, trx, user.id, { only: challenge.session_id, forced: true });
    const actor = actorOf({ ...challenge, user_id: user.id });
    await recordActivity(ctx, trx, actor, { kind: 'session_revoked' });
  }
}

async function accept(
  ctx: Context,
  trx: Db,
  challenge: ChallengeRow,
  existing?: UserRow,
): Promise<Grant | undefined> {
  const { email, registration, session_id, place, region } = challenge;
  const user = registration ? await insertUser(ctx, trx, { email, ...registration }) : existing;
  if (!user) return undefined;
  await trx.deleteFrom('challenges').where('id', '=', challenge.id).execute();
  await trx.updateTable('users').set({ wrong_codes: 0 }).where('id', '=', user.id).execute();
  if (session_id) return restoreTrust(ctx, trx, user, session_id, challenge);
  return openSession(ctx, trx, user, {
    device: await addDevice(ctx, trx, user.id),
    deviceLabel: challenge.device_label,
    place,
    region,
    passwordGivenAt: challenge.created_at,
  });
}

export function serveVerifyCode(api: Api, ctx: Context): void {
  api.serve(authApi.verifyCode, async ({ body, reply }) => {
    // A wrong code is refused after the transaction, which must commit its count.
    const grant = await ctx.db.transaction().execute(async (trx) => {
      const { challenge, user } = await lockChallenge(ctx, trx, body.challengeId);
      if (!challenge) return undefined;
      refuseIfBarred(ctx, challenge, user);
      if (!hasLiveCode(ctx, challenge)) return undefined;
      if (codeFits(ctx, challenge, body.code)) return accept(ctx, trx, challenge, user);
      await reject(ctx, trx, challenge, user);
      return undefined;
    });
    if (!grant) throw new ApiError('wrong_code');
    return handOver(ctx, reply, grant);
  });
}
