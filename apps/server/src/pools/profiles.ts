import {
  limits,
  type Locale,
  type PoolProfile,
  type PoolProfileInput,
  poolProfileInputSchema,
  type PoolSlot,
} from '@rigdeck/contract';
import { recordActivity } from '../activity/activity';
import { lockFleets } from '../machines/fleet-lock';
import type { Context } from '../platform/context';
import { jsonb, type Db } from '../platform/db/database';
import type { Caller } from '../platform/http/api';
import { ApiError, notFound, requireValid } from '../platform/http/api-error';
import { announceSaved } from './notices';
import { sealPools, unsealPools, withKeptPasswords } from './slots';

export function listProfiles(db: Db, userId: string): Promise<PoolProfile[]> {
  return db
    .selectFrom('pool_profiles')
    .select(['id', 'user_id as userId', 'label', 'pools'])
    .where('user_id', '=', userId)
    .orderBy('seq')
    .execute();
}

/** With its passwords, for applying it. */
export async function openProfile(
  ctx: Context,
  db: Db,
  userId: string,
  id: string,
): Promise<{ label: string; pools: PoolSlot[] }> {
  const profile = await db
    .selectFrom('pool_profiles')
    .select(['id', 'label', 'sealed_pools'])
    .where('id', '=', id)
    .where('user_id', '=', userId)
    .executeTakeFirstOrThrow(notFound);
  return { label: profile.label, pools: unsealPools(ctx.keys, profile) };
}

export function saveProfile(
  ctx: Context,
  caller: Caller,
  id: string,
  change: Partial<PoolProfileInput>,
  locale: Locale,
): Promise<PoolProfile> {
  const { userId } = caller;
  return ctx.db.transaction().execute(async (trx) => {
    await lockFleets(trx, userId);
    const own = await listProfiles(trx, userId);
    const isEdit = own.some((profile) => profile.id === id);
    if (!isEdit && own.length >= limits.poolProfilesPerAccount) {
      throw new ApiError('too_many_profiles');
    }
    const old = isEdit ? await openProfile(ctx, trx, userId, id) : undefined;
    const input = old
      ? { ...old, ...change }
      : requireValid(poolProfileInputSchema, change, locale);
    const slots = withKeptPasswords(input.pools, old?.pools ?? []);
    const pools = slots.map(({ password, ...pool }) => ({ ...pool, hasPassword: password !== '' }));
    const profile = { id, userId, label: input.label, pools };
    const values = {
      label: input.label,
      pools: jsonb(pools),
      sealed_pools: sealPools(ctx.keys, id, slots),
    };
    await trx
      .insertInto('pool_profiles')
      .values({ id, user_id: userId, ...values })
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet(values).where('pool_profiles.user_id', '=', userId),
      )
      .returning('id')
      .executeTakeFirstOrThrow(notFound);
    await announceSaved(ctx, trx, caller, profile);
    return profile;
  });
}

export function removeProfile(ctx: Context, caller: Caller, id: string): Promise<void> {
  return ctx.db.transaction().execute(async (trx) => {
    const { label } = await trx
      .deleteFrom('pool_profiles')
      .where('id', '=', id)
      .where('user_id', '=', caller.userId)
      .returning('label')
      .executeTakeFirstOrThrow(notFound);
    await recordActivity(ctx, trx, caller, { kind: 'pool_deleted', subject: label });
  });
}
