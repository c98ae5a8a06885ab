import {
  DAY,
  MINUTE,
  OFFLINE_AFTER_MS,
  REPORT_INTERVAL_MS,
  type HistoryPoint,
  type ReadingHistory,
} from '@rigdeck/contract';
import { sql, type RawBuilder } from 'kysely';
import { after } from '../platform/clock';
import type { Context } from '../platform/context';
import { BUCKET_MS } from './partitions';
import type { Figures } from './tables';

/** Figures that stand for the time from `ts` on, and for how long before the next ones are overdue. */
type Stretch = Figures & { ts: Date; lastsMs: number };

function withGaps(stretches: Stretch[]): HistoryPoint[] {
  return stretches.flatMap(({ ts, hashrate, temp, power, lastsMs }, index) => {
    const point = { ts: ts.toISOString(), hashrateThs: hashrate, tempC: temp, powerW: power };
    const overdueAt = after(ts, lastsMs);
    const next = stretches[index + 1];
    if (!next || next.ts <= overdueAt) return [point];
    return [point, { ts: overdueAt.toISOString(), hashrateThs: null, tempC: null, powerW: null }];
  });
}

/** The day's rollups, and then `recent` for the time that they do not cover yet. */
async function readDay(
  { db, clock }: Context,
  rollups: RawBuilder<unknown>,
  recent: (since: Date, now: Date, rolledCount: number) => RawBuilder<Stretch> | null,
): Promise<ReadingHistory> {
  const now = clock.now();
  const from = after(now, -DAY);
  const { rows: rolled } = await sql<Stretch>`
    select ts, hashrate, temp, power, ${BUCKET_MS + OFFLINE_AFTER_MS}::int as "lastsMs"
    from ${rollups} and ts >= ${from} order by ts`.execute(db);
  const last = rolled.at(-1);
  const tail = await recent(last ? after(last.ts, BUCKET_MS) : from, now, rolled.length)?.execute(
    db,
  );
  const points = withGaps([...rolled, ...(tail?.rows ?? [])]);
  return { from: from.toISOString(), to: now.toISOString(), points };
}

export function machineHistory(ctx: Context, machineId: string): Promise<ReadingHistory> {
  return readDay(
    ctx,
    sql`machine_rollups where machine_id = ${machineId}`,
    (since) => sql`
      select * from (
        select distinct on (agent_ms) ts, hashrate, temp, power, ${OFFLINE_AFTER_MS}::int as "lastsMs"
        from raw_readings where machine_id = ${machineId} and ts >= ${since} order by agent_ms, ts
      ) as once_each order by ts`,
  );
}

/** Until a fleet has a line of rollups, whole minutes counted back from now make one. */
export function fleetHistory(ctx: Context, userId: string): Promise<ReadingHistory> {
  return readDay(ctx, sql`fleet_rollups where user_id = ${userId}`, (since, now, rolledCount) =>
    rolledCount >= 2
      ? null
      : sql`
        select max(ts) as ts, sum(hashrate) as hashrate, avg(temp) as temp, sum(power) as power,
          ${MINUTE + REPORT_INTERVAL_MS * 2}::int as "lastsMs"
        from (
          select floor(extract(epoch from ${now} - ts) / 60) as minutes_ago, max(ts) as ts,
            avg(hashrate) as hashrate, max(temp) as temp, avg(power) as power
          from raw_readings join machines on machines.id = machine_id
          where user_id = ${userId} and ts >= ${since} group by minutes_ago, machine_id
        ) as each_machine group by minutes_ago order by 1`,
  );
}
