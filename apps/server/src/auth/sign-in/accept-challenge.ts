import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import { addDevice } from '../sessions/devices';
import { firstRefreshToken } from '../sessions/refresh-token';
import { findSession, openSession, type Grant, type SessionSecrets } from '../sessions/sessions';
import { restoreTrust } from '../sessions/trust';
import { deriveSecret, hashSecret } from '../users/secrets';
import type { ChallengeRow, UserRow } from '../users/tables';
import { insertUser } from './create-account';

const secretsOf = (ctx: Context, seed: string): SessionSecrets => ({
  deviceKey: deriveSecret(ctx, 'device key', seed),
  refreshSecret: deriveSecret(ctx, 'refresh token', seed),
});

async function signInOnNewDevice(
  ctx: Context,
  trx: Db,
  user: UserRow,
  challenge: ChallengeRow,
  { deviceKey, refreshSecret }: SessionSecrets,
): Promise<Grant> {
  const establishedAt = challenge.registration ? ctx.clock.now() : challenge.device_established_at;
  return openSession(ctx, trx, user, {
    device: await addDevice(ctx, trx, user.id, { key: deviceKey, establishedAt }),
    deviceLabel: challenge.device_label,
    place: challenge.place,
    region: challenge.region,
    passwordGivenAt: challenge.created_at,
    refreshSecret,
  });
}

/** After the right codes. Returns nothing if the address was taken, or the account deleted, meanwhile. */
export async function acceptChallenge(
  ctx: Context,
  trx: Db,
  challenge: ChallengeRow,
  existing: UserRow | undefined,
  seed: string,
): Promise<Grant | undefined> {
  const { id, email, registration, session_id } = challenge;
  const user = registration ? await insertUser(ctx, trx, { email, ...registration }) : existing;
  if (!user) return undefined;
  const secrets = secretsOf(ctx, seed);
  const grant = session_id
    ? await restoreTrust(ctx, trx, user, session_id, challenge, secrets)
    : await signInOnNewDevice(ctx, trx, user, challenge, secrets);
  await trx
    .updateTable('challenges')
    .set({ ended: true, granted_session_id: grant?.sessionId })
    .where('id', '=', id)
    .execute();
  await trx.updateTable('users').set({ wrong_codes: 0 }).where('id', '=', user.id).execute();
  return grant;
}

/** What `acceptChallenge` gave for this very seed, as long as that refresh token is unused. */
export async function repeatAcceptance(
  ctx: Context,
  trx: Db,
  { email, granted_session_id: sessionId }: ChallengeRow,
  seed: string,
): Promise<Grant | undefined> {
  const session = sessionId && (await findSession(ctx, trx, sessionId));
  if (!session) return undefined;
  const { deviceKey, refreshSecret } = secretsOf(ctx, seed);
  const refreshToken = firstRefreshToken(ctx, sessionId, refreshSecret);
  if (hashSecret(ctx, 'refresh token', refreshToken) !== session.refresh_hash) return undefined;
  return { user: { id: session.user_id, email }, sessionId, refreshToken, deviceKey };
}
