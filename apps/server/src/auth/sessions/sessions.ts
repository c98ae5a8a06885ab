import { randomUUID } from 'node:crypto';
import { DAY } from '@rigdeck/contract';
import { recordActivity, type Actor } from '../../activity/activity';
import { after } from '../../platform/clock';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import type { Location } from '../../platform/geo';
import { ApiError } from '../../platform/http/api-error';
import { lockUser } from '../users/users';
import type { TokenSubject } from './access-token';
import type { Device } from './devices';
import { firstRefreshToken } from './refresh-token';
import { rememberRegion } from '../location/known-regions';
import { hashSecret } from '../users/secrets';
import type { SessionRow, UserRow } from '../users/tables';

const IDLE_MS = 30 * DAY;
const LIFETIME_MS = 90 * DAY;

/** What a sign-in, an accepted code or a refresh hands to a device. */
export interface Grant {
  user: Pick<UserRow, 'id' | 'email'>;
  sessionId: string;
  refreshToken: string;
  deviceKey: string;
}

export interface SessionSecrets {
  deviceKey: string;
  refreshSecret: string;
}

interface SignIn extends Location {
  device: Device;
  deviceLabel: string;
  passwordGivenAt: Date;
  refreshSecret?: string;
}

export function actorOf(row: Pick<SessionRow, 'user_id' | 'device_label' | 'place'>): Actor {
  return { userId: row.user_id, deviceLabel: row.device_label, place: row.place };
}

export function findSession(ctx: Context, db: Db, id: string): Promise<SessionRow | undefined> {
  return db
    .selectFrom('sessions')
    .selectAll()
    .where('id', '=', id)
    .where('expires_at', '>', ctx.clock.now())
    .executeTakeFirst();
}

/** `lockUser` for a signed-in caller. Throws if the session has ended since the request began. */
export async function lockSession(
  ctx: Context,
  trx: Db,
  { userId, sessionId }: TokenSubject,
): Promise<{ user: UserRow; session: SessionRow }> {
  const user = await lockUser(trx, userId);
  const session = await findSession(ctx, trx, sessionId);
  if (!user || !session) throw new ApiError('invalid_token');
  return { user, session };
}

export async function openSession(
  ctx: Context,
  trx: Db,
  user: Grant['user'],
  { device, deviceLabel, place, region, passwordGivenAt, refreshSecret }: SignIn,
): Promise<Grant> {
  const now = ctx.clock.now();
  const sessionId = randomUUID();
  const refreshToken = firstRefreshToken(ctx, sessionId, refreshSecret);
  await trx
    .insertInto('sessions')
    .values({
      id: sessionId,
      user_id: user.id,
      device_id: device.id,
      device_label: deviceLabel,
      place,
      region,
      refresh_hash: hashSecret(ctx, 'refresh token', refreshToken),
      password_given_at: passwordGivenAt,
      created_at: now,
      last_seen_at: now,
      expires_at: after(now, IDLE_MS),
    })
    .execute();
  await trx.updateTable('devices').set({ signed_in_at: now }).where('id', '=', device.id).execute();
  await rememberRegion(ctx, trx, user.id, region);
  await recordActivity(ctx, trx, { userId: user.id, deviceLabel, place }, { kind: 'signed_in' });
  return { user, sessionId, refreshToken, deviceKey: device.key };
}

/** Records a use in an allowed region, which renews both the session and that region. */
export async function touchSession(
  ctx: Context,
  trx: Db,
  session: SessionRow,
  { place, region }: Location,
): Promise<void> {
  const now = ctx.clock.now();
  const renewed = Math.min(now.getTime() + IDLE_MS, session.created_at.getTime() + LIFETIME_MS);
  const expires_at = new Date(Math.max(session.expires_at.getTime(), renewed));
  await trx
    .updateTable('sessions')
    .set({ place, region, last_seen_at: now, expires_at })
    .where('id', '=', session.id)
    .execute();
  await rememberRegion(ctx, trx, session.user_id, region);
}
