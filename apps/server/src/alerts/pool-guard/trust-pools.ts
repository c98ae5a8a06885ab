import { accountOfWorker, type PoolsToTrust } from '@rigdeck/contract';
import { chunk, uniqBy } from 'es-toolkit';
import { lockFleets } from '../../machines/fleet-lock';
import type { Context } from '../../platform/context';
import { updateRows } from '../../platform/db/bulk';
import { anyOf, type Db } from '../../platform/db/database';
import { publish } from '../../platform/events';
import type { Caller } from '../../platform/http/api';
import { notFound } from '../../platform/http/api-error';
import { ALERTS_PER_TRANSACTION } from '../conditions';
import { clearAlerts } from '../raise';
import { isAmong } from '../rules/pools';
import { announceTrusted } from './mails';

async function trustSome(
  ctx: Context,
  trx: Db,
  userId: string,
  machines: PoolsToTrust[],
): Promise<void> {
  await lockFleets(trx, userId);
  const rows = machines.map(({ id, pools }) => ({
    id,
    applied_pools: pools,
    unconfirmed_pools: null,
    active_pool_profile_id: null,
  }));
  await updateRows(
    trx,
    'machines',
    'id',
    ['applied_pools', 'unconfirmed_pools', 'active_pool_profile_id'],
    rows,
  );

  const accepted = new Map(machines.map(({ id, pools }) => [id, pools]));
  const ids = [...accepted.keys()];
  const reported = await trx
    .selectFrom('machine_pools')
    .selectAll()
    .where('machine_id', '=', anyOf(ids))
    .execute();
  // A pool that came after the owner looked is still foreign.
  const settled = reported.filter(({ machine_id, seen }) =>
    seen.foreign.every((pool) => isAmong(accepted.get(machine_id) ?? [], pool)),
  );
  await clearAlerts(
    ctx,
    trx,
    settled.map(({ machine_id }) => ({ machine_id, type: 'poolChanged' })),
  );
  await publish(trx, 'machines', userId, ids);
}

/** Replaces each machine's trusted pools. Nothing changes if one of them is not the caller's. */
export async function trustPools(
  ctx: Context,
  caller: Caller,
  wanted: PoolsToTrust[],
): Promise<{ trusted: number }> {
  const machines = uniqBy(wanted, ({ id }) => id);
  const owned = await ctx.db
    .selectFrom('machines')
    .select('id')
    .where('user_id', '=', caller.userId)
    .where('id', '=', anyOf(machines.map(({ id }) => id)))
    .execute();
  if (owned.length < machines.length) throw notFound();

  // One worker of each account, so that a long list cannot push an account out of the mail.
  const pools = uniqBy(
    machines.flatMap(({ pools }) => pools),
    (pool) => `${pool.url} ${accountOfWorker(pool.worker)}`,
  );
  await ctx.db
    .transaction()
    .execute((trx) => announceTrusted(ctx, trx, caller, pools, machines.length));
  for (const some of chunk(machines, ALERTS_PER_TRANSACTION)) {
    await ctx.db.transaction().execute((trx) => trustSome(ctx, trx, caller.userId, some));
  }
  return { trusted: machines.length };
}
