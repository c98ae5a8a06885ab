import { cancelCommandsOfSessions } from '../../commands/cancel';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import { publish } from '../../platform/events';

interface Revocation {
  /** With neither `only` nor `except`, every session of the account ends. */
  only?: string;
  except?: string;
  /** The session did not end by its own wish, so what it asked of machines is taken back. */
  forced: boolean;
}

/**
 * The one way in which sessions end. Their push tokens and challenges go with their rows, and every
 * server closes their sockets on the event. Needs `lockUser`.
 */
export async function revokeSessions(
  ctx: Context,
  trx: Db,
  userId: string,
  { only, except, forced }: Revocation,
): Promise<{ id: string; device_label: string }[]> {
  let query = trx.deleteFrom('sessions').where('user_id', '=', userId);
  if (only) query = query.where('id', '=', only);
  if (except) query = query.where('id', '<>', except);
  const ended = await query.returning(['id', 'device_label']).execute();
  if (ended.length === 0) return ended;
  const ids = ended.map(({ id }) => id);
  if (forced) await cancelCommandsOfSessions(ctx, trx, ids);
  await publish(trx, 'sessions', userId, ids);
  return ended;
}

/** Leaves nobody signed in or half signed in, and no device known. Needs `lockUser`. */
export async function revokeAllAccess(ctx: Context, trx: Db, userId: string): Promise<number> {
  const ended = await revokeSessions(ctx, trx, userId, { forced: true });
  await trx.deleteFrom('challenges').where('user_id', '=', userId).execute();
  await trx.deleteFrom('devices').where('user_id', '=', userId).execute();
  return ended.length;
}
