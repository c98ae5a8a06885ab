import { DAY, MINUTE, SECOND } from '@rigdeck/contract';
import { sql, type RawBuilder } from 'kysely';
import { after } from '../platform/clock';
import type { Context } from '../platform/context';
import { anyOf, type Db } from '../platform/db/database';
import { OLDEST_REPORT_MS } from './arrival';
import { BUCKET_MS, type Partitions } from './partitions';

const ROLLUPS_KEPT_MS = 30 * DAY;
/** A bucket's last reports are on their way for this long after its end. */
const SETTLE_MS = 20 * SECOND;
const ERASED_AT_ONCE = 20;

export interface HistoryTables {
  raw: Partitions;
  rollups: Partitions;
}

/**
 * Stores machines' rollups, from rows of (machine_id, ts, hashrate, temp, power) that hold all of an
 * account's for each time, and from them the accounts'.
 */
export async function storeRollups(db: Db, rows: RawBuilder<unknown>): Promise<void> {
  const replace = sql`do update set hashrate = excluded.hashrate, temp = excluded.temp, power = excluded.power`;
  await sql`
    with owned as (
      select user_id, given.* from (${rows}) as given join machines on machines.id = machine_id),
    each_machine as (
      insert into machine_rollups (machine_id, ts, hashrate, temp, power)
      select machine_id, ts, hashrate, temp, power from owned order by machine_id, ts
      on conflict (machine_id, ts) ${replace})
    insert into fleet_rollups (user_id, ts, hashrate, temp, power)
    select user_id, ts, sum(hashrate::float8), avg(temp), sum(power::float8) from owned
    group by user_id, ts
    on conflict (user_id, ts) ${replace}`.execute(db);
}

/** One account's bucket at a time, so that no statement holds the embedded database for long. */
function rollOne(ctx: Context, { raw }: HistoryTables, ts: Date, userIds: string[]): Promise<void> {
  return ctx.db.transaction().execute(async (trx) => {
    const taken = await trx
      .deleteFrom('unrolled_buckets')
      .where('ts', '=', ts)
      .where('user_id', '=', anyOf(userIds))
      .returning('user_id')
      .execute();
    if (taken.length === 0) return;
    await storeRollups(
      trx,
      sql`select machines.id as machine_id, ${ts}::timestamptz as ts, figures.*
        from machines, lateral (
          select avg(hashrate) as hashrate, max(temp) as temp, avg(power) as power from (
            select distinct agent_ms, hashrate, temp, power from ${sql.id(raw.nameAt(ts.getTime()))}
            where machine_id = machines.id) as once_each
          having count(*) > 0) as figures
        where user_id = any(${taken.map(({ user_id }) => user_id)})`,
    );
  });
}

export async function rollUp(ctx: Context, tables: HistoryTables): Promise<void> {
  const due = await ctx.db
    .selectFrom('unrolled_buckets')
    .selectAll()
    .where('ts', '<=', after(ctx.clock.now(), -BUCKET_MS - SETTLE_MS))
    .orderBy('ts')
    .execute();
  await tables.rollups.ensure(
    ctx.db,
    due.map(({ ts }) => ts.getTime()),
  );
  for (const { ts, user_id } of due) await rollOne(ctx, tables, ts, [user_id]);
}

/** Call it after `rollUp`, since raw readings that were not rolled up would be lost. */
export async function dropOldHistory({ db, clock }: Context, tables: HistoryTables): Promise<void> {
  const now = clock.now().getTime();
  await tables.raw.dropBefore(db, now - OLDEST_REPORT_MS - MINUTE);
  await tables.rollups.dropBefore(db, now - ROLLUPS_KEPT_MS);
}

export async function dropOldFleetRollups({ db, clock }: Context): Promise<void> {
  await db
    .deleteFrom('fleet_rollups')
    .where('ts', '<', after(clock.now(), -ROLLUPS_KEPT_MS))
    .execute();
}

export async function eraseUnbound({ db }: Context): Promise<void> {
  for (let erased = ERASED_AT_ONCE; erased === ERASED_AT_ONCE;) {
    const { rows } = await sql`
      with gone as (
        delete from unbound_machines where id = any(array(
          select id from unbound_machines limit ${ERASED_AT_ONCE} for update skip locked))
        returning id),
      raw as (delete from raw_readings where machine_id = any(array(select id from gone))),
      rolled as (delete from machine_rollups where machine_id = any(array(select id from gone)))
      select from gone`.execute(db);
    erased = rows.length;
  }
}
