import type { Challenge } from '@rigdeck/contract';
import { recordActivity } from '../../activity/activity';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import { publish } from '../../platform/events';
import type { Location } from '../../platform/geo';
import { openChallenge, viewChallenge } from '../challenges/challenges';
import { firstRefreshToken } from './refresh-token';
import { isKnownOnlyLocally, knowsRegion } from '../location/known-regions';
import { hashSecret, newSecret } from '../users/secrets';
import { actorOf, findSession, touchSession, type Grant } from './sessions';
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
  // It lasts as long as the session, so a phone that polls in a pocket causes one mail.
  const wanted = { session_id, user_id, device_label, expires_at, place, region };
  return openChallenge(ctx, trx, { ...wanted, email: user.email });
}

/** Notes where a session turned up. Gives the challenge if it needs a code. Needs `lockUser`. */
export async function reviewTrust(
  ctx: Context,
  trx: Db,
  user: UserRow,
  session: SessionRow,
  location: Location,
): Promise<Challenge | undefined> {
  if (!session.trusted) {
    const waiting = trx.selectFrom('challenges').selectAll().where('session_id', '=', session.id);
    return viewChallenge(await waiting.executeTakeFirstOrThrow());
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

/** After the right code. Both lasting secrets are replaced, in case it was a copy that travelled. */
export async function restoreTrust(
  ctx: Context,
  trx: Db,
  user: UserRow,
  sessionId: string,
  location: Location,
): Promise<Grant | undefined> {
  const session = await findSession(ctx, trx, sessionId);
  if (!session) return undefined;
  const refreshToken = firstRefreshToken(ctx, sessionId);
  const refresh_hash = hashSecret(ctx, 'refresh token', refreshToken);
  await trx
    .updateTable('sessions')
    .set({ trusted: true, refresh_hash, last_rotation: null })
    .where('id', '=', sessionId)
    .execute();
  const deviceKey = newSecret();
  await trx
    .updateTable('devices')
    .set({ key_hash: hashSecret(ctx, 'device key', deviceKey) })
    .where('id', '=', session.device_id)
    .execute();
  await touchSession(ctx, trx, session, location);
  await recordActivity(ctx, trx, actorOf(session), { kind: 'signed_in' });
  return { user, sessionId, refreshToken, deviceKey };
}
