import type { Challenge } from '@rigdeck/contract';
import { recordActivity } from '../../activity/activity';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import { publish } from '../../platform/events';
import type { Location } from '../../platform/geo';
import { openChallenge } from '../challenges/challenges';
import { viewChallenge } from '../challenges/state';
import { firstRefreshToken } from './refresh-token';
import { isKnownOnlyLocally, knowsRegion } from '../location/known-regions';
import { hashSecret } from '../users/secrets';
import { actorOf, findSession, touchSession, type Grant, type SessionSecrets } from './sessions';
import type { SessionRow, UserRow } from '../users/tables';
import { warnOwner } from '../mail/warn-owner';

async function distrust(
  ctx: Context,
  trx: Db,
  user: UserRow,
  session: SessionRow,
  { place, region }: Location,
): Promise<Challenge> {
  await trx
    .updateTable('sessions')
    .set({ trusted: false, place, region, last_seen_at: ctx.clock.now() })
    .where('id', '=', session.id)
    .execute();
  await recordActivity(ctx, trx, actorOf({ ...session, place }), { kind: 'new_country' });
  await publish(trx, 'sessions', user.id, [session.id]);
  const { id: session_id, user_id, device_label, expires_at } = session;
  // The challenge lasts as long as the session, so background requests cause only one mail.
  const wanted = { session_id, user_id, device_label, expires_at, place, region };
  return openChallenge(ctx, trx, { ...wanted, email: user.email });
}

/** Records where a session is used. Returns a challenge if it needs a code there. Needs `lockUser`. */
export async function reviewTrust(
  ctx: Context,
  trx: Db,
  user: UserRow,
  session: SessionRow,
  location: Location,
): Promise<Challenge | undefined> {
  if (!session.trusted) {
    const waiting = await trx
      .selectFrom('challenges')
      .selectAll()
      .where('session_id', '=', session.id)
      .where('ended', '=', false)
      .executeTakeFirst();
    // A password change that the session had under way keeps it, but ends its challenge.
    return waiting ? viewChallenge(ctx, waiting) : distrust(ctx, trx, user, session, session);
  }
  if (!(await knowsRegion(ctx, trx, user.id, location.region))) {
    const adopts = location.place.kind === 'located' && (await isKnownOnlyLocally(trx, user.id));
    if (!adopts) return distrust(ctx, trx, user, session, location);
    const actor = actorOf({ ...session, place: location.place });
    await recordActivity(ctx, trx, actor, { kind: 'country_adopted' });
    await warnOwner(ctx, trx, user, 'countryAdopted', actor);
  }
  await touchSession(ctx, trx, session, location);
  return undefined;
}

/** After the right code. Both secrets are replaced, in case a thief's copy is what was seen abroad. */
export async function restoreTrust(
  ctx: Context,
  trx: Db,
  user: UserRow,
  sessionId: string,
  location: Location,
  { deviceKey, refreshSecret }: SessionSecrets,
): Promise<Grant | undefined> {
  const session = await findSession(ctx, trx, sessionId);
  if (!session) return undefined;
  const refreshToken = firstRefreshToken(ctx, sessionId, refreshSecret);
  const refresh_hash = hashSecret(ctx, 'refresh token', refreshToken);
  await trx
    .updateTable('sessions')
    .set({ trusted: true, refresh_hash, last_rotation: null })
    .where('id', '=', sessionId)
    .execute();
  await trx
    .updateTable('devices')
    .set({ key_hash: hashSecret(ctx, 'device key', deviceKey) })
    .where('id', '=', session.device_id)
    .execute();
  await touchSession(ctx, trx, session, location);
  await recordActivity(ctx, trx, actorOf(session), { kind: 'signed_in' });
  return { user, sessionId, refreshToken, deviceKey };
}
