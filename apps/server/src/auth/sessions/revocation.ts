import { cancelCommandsOfSessions } from '../../commands/cancel';
import type { Context } from '../../platform/context';
import { anyOf, type Db } from '../../platform/db/database';
import { publish } from '../../platform/events';
import type { SessionRow } from '../users/tables';

// Every function here needs `lockUser`.

/** Push tokens are deleted with the rows, and every server closes the sockets on the event. */
async function deleteSessions(
  trx: Db,
  userId: string,
  { only, except }: { only?: string; except?: string },
): Promise<SessionRow[]> {
  let query = trx.deleteFrom('sessions').where('user_id', '=', userId);
  if (only) query = query.where('id', '=', only);
  if (except) query = query.where('id', '<>', except);
  const ended = await query.returningAll().execute();
  if (ended.length === 0) return ended;
  const ids = ended.map(({ id }) => id);
  await trx
    .updateTable('challenges')
    .set({ ended: true })
    .where('user_id', '=', userId)
    .where('session_id', '=', anyOf(ids))
    .execute();
  await publish(trx, 'sessions', userId, ids);
  return ended;
}

/** For a session that signed itself out or expired. Its device stays known. */
export async function endSession(
  trx: Db,
  userId: string,
  sessionId: string,
): Promise<SessionRow | undefined> {
  return (await deleteSessions(trx, userId, { only: sessionId }))[0];
}

/** For a session that may be an intruder's: also cancels its commands and forgets its device. */
export async function revokeSession(
  ctx: Context,
  trx: Db,
  userId: string,
  sessionId: string,
): Promise<SessionRow | undefined> {
  const ended = await endSession(trx, userId, sessionId);
  if (!ended) return undefined;
  await trx
    .updateTable('devices')
    .set({ known: false })
    .where('id', '=', ended.device_id)
    .execute();
  await cancelCommandsOfSessions(ctx, trx, [ended.id]);
  return ended;
}

/**
 * Ends every session, challenge and script token and forgets every device, except the `kept`
 * session and its device.
 */
export async function revokeCredentials(
  trx: Db,
  userId: string,
  kept?: SessionRow,
): Promise<Record<'sessions' | 'tokens', { id: string }[]>> {
  const sessions = await deleteSessions(trx, userId, { except: kept?.id });
  const tokens = await trx
    .deleteFrom('api_tokens')
    .where('user_id', '=', userId)
    .returning('id')
    .execute();
  await trx.updateTable('challenges').set({ ended: true }).where('user_id', '=', userId).execute();
  await trx
    .updateTable('devices')
    .set({ known: false })
    .where('user_id', '=', userId)
    .where('id', 'is distinct from', kept?.device_id ?? null)
    .execute();
  return { sessions, tokens };
}

/** The same, and cancels their commands. Returns the number of sessions that ended. */
export async function revokeAllAccess(
  ctx: Context,
  trx: Db,
  userId: string,
  kept?: SessionRow,
): Promise<number> {
  const { sessions, tokens } = await revokeCredentials(trx, userId, kept);
  const callerIds = [...sessions, ...tokens].map(({ id }) => id);
  await cancelCommandsOfSessions(ctx, trx, callerIds);
  return sessions.length;
}
