import { DAY, MINUTE, SECOND } from '@rigdeck/contract';
import { chunk } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import { after } from '../platform/clock';
import type { Context } from '../platform/context';
import type { Db } from '../platform/db/database';
import { OLDEST_REPORT_MS } from './arrival';
import { BUCKET_MS, type Partitions } from './partitions';

const ROLLUPS_KEPT_MS = 30 * DAY;
/** A bucket's last reports are on their way for this long after its end. */
const SETTLE_MS = 20 * SECOND;
const ROLLED_AT_ONCE = 200;
const ERASED_AT_ONCE = 20;

export interface HistoryTables {
  raw: Partitions;
  rollups: Partitions;
}

const replacing = sql`do update set
  hashrate = excluded.hashrate, temp = excluded.temp, power = excluded.power`;

/** `rows` are (machine_id, ts, hashrate, temp, power). */
export async function storeMachineRollups(db: Db, rows: RawBuilder<unknown>): Promise<void> {
  await sql`insert into machine_rollups (machine_id, ts, hashrate, temp, power) ${rows}
    on conflict (machine_id, ts) ${replacing}`.execute(db);
}

/** Adds an account's machines up for one bucket. */
export async function storeFleetRollup(db: Db, userId: string, ts: Date): Promise<void> {
  await sql`
    insert into fleet_rollups (user_id, ts, hashrate, temp, power)
    select user_id, ${ts}, sum(hashrate::float8), avg(temp), sum(power::float8)
    from machines, lateral (
      select * from machine_rollups where machine_id = machines.id and ts = ${ts} limit 1) as rollup
    where user_id = ${userId} group by user_id
    on conflict (user_id, ts) ${replacing}`.execute(db);
}

/** In short statements, since the embedded database runs nothing beside them. */
async function rollOne(db: Db, partition: string, userId: string, ts: Date): Promise<void> {
  const machines = await db
    .selectFrom('machines')
    .select('id')
    .where('user_id', '=', userId)
    .orderBy('id')
    .execute();
  for (const some of chunk(machines, ROLLED_AT_ONCE)) {
    const ids = some.map(({ id }) => id);
    await storeMachineRollups(
      db,
      sql`select id, ${ts}, figures.* from unnest(${ids}::uuid[]) as id, lateral (
        select avg(hashrate), max(temp), avg(power) from (
          select distinct agent_ms, hashrate, temp, power from ${sql.id(partition)}
          where machine_id = id) as once_each
        having count(*) > 0) as figures`,
    );
  }
  await storeFleetRollup(db, userId, ts);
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
  for (const { ts, user_id, marks } of due) {
    const partition = await tables.raw.existingAt(ctx.db, ts.getTime());
    if (partition) await rollOne(ctx.db, partition, user_id, ts);
    await ctx.db
      .deleteFrom('unrolled_buckets')
      .where('ts', '=', ts)
      .where('user_id', '=', user_id)
      .where('marks', '=', marks)
      .execute();
  }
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
