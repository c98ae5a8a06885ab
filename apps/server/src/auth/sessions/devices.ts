import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import { hashSecret, newSecret } from '../users/secrets';

export interface Device {
  id: string;
  key: string;
}

/** Only after an email proof. */
export async function addDevice(ctx: Context, trx: Db, userId: string): Promise<Device> {
  const key = newSecret();
  const key_hash = hashSecret(ctx, 'device key', key);
  const { id } = await trx
    .insertInto('devices')
    .values({ user_id: userId, key_hash, signed_in_at: ctx.clock.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { id, key };
}

export async function findDevice(
  ctx: Context,
  db: Db,
  userId: string | undefined,
  key: string | undefined,
): Promise<Device | undefined> {
  if (key === undefined) return undefined;
  const device = await db
    .selectFrom('devices')
    .select('id')
    .where('user_id', '=', userId ?? null)
    .where('key_hash', '=', hashSecret(ctx, 'device key', key))
    .executeTakeFirst();
  return device && { id: device.id, key };
}
