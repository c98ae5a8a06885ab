import { DAY } from '@rigdeck/contract';
import { after } from '../../platform/clock';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import { hashSecret, newSecret } from '../users/secrets';

const NEW_FOR_MS = 7 * DAY;

export interface Device {
  id: string;
  key: string;
  known: boolean;
  established_at: Date;
}

/** Only after a mailed code was accepted. */
export async function addDevice(
  ctx: Context,
  trx: Db,
  userId: string,
  { key = newSecret(), establishedAt }: { key?: string; establishedAt?: Date | null } = {},
): Promise<Device> {
  const now = ctx.clock.now();
  const device = await trx
    .insertInto('devices')
    .values({
      user_id: userId,
      key_hash: hashSecret(ctx, 'device key', key),
      signed_in_at: now,
      established_at: establishedAt ?? after(now, NEW_FOR_MS),
    })
    .returning(['id', 'known', 'established_at'])
    .executeTakeFirstOrThrow();
  return { ...device, key };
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
    .select(['id', 'known', 'established_at'])
    .where('user_id', '=', userId ?? null)
    .where('key_hash', '=', hashSecret(ctx, 'device key', key))
    .executeTakeFirst();
  return device && { ...device, key };
}

/** True for its first 7 days, unless the account was registered on it. */
export async function isNewDevice(ctx: Context, db: Db, deviceId: string): Promise<boolean> {
  const { established_at } = await db
    .selectFrom('devices')
    .select('established_at')
    .where('id', '=', deviceId)
    .executeTakeFirstOrThrow();
  return established_at > ctx.clock.now();
}
