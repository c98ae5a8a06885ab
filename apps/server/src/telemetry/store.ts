import { headlineTempC, type Report } from '@rigdeck/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../platform/db/database';
import { groupBy } from '../platform/group-by';
import { packKeyFigures, packReport } from '../machines/packed-report';
import { BUCKET_MS } from './partitions';

export interface RawReading {
  userId: string;
  agentId: string;
  machineId: string;
  atMs: number;
  agentMs: number;
  report: Report;
}

// One joined string costs a fraction of the driver's escaping of each element. JSON has no raw newline.
function column<T>(
  rows: T[],
  type: string,
  cell: (row: T) => string | number | null,
): RawBuilder<unknown> {
  const lines = rows.map((row) => cell(row) ?? 'null').join('\n');
  return sql`string_to_array(${lines}, E'\n', 'null')::${sql.raw(type)}[]`;
}

// A `real` refuses a number that is too close to zero.
const rounded = (value: number | null): number | null => value && Math.round(value * 1e6) / 1e6;

export async function insertRaw(trx: Db, rows: RawReading[]): Promise<void> {
  if (rows.length === 0) return;
  await sql`
    insert into raw_readings (machine_id, ts, agent_ms, hashrate, temp, power)
    select id, to_timestamp(at / 1000), agent_ms, hashrate, temp, power from unnest(
      ${column(rows, 'uuid', (row) => row.machineId)},
      ${column(rows, 'float8', (row) => row.atMs)},
      ${column(rows, 'int8', (row) => row.agentMs)},
      ${column(rows, 'real', (row) => rounded(row.report.hashrateThs))},
      ${column(rows, 'real', (row) => rounded(headlineTempC(row.report)))},
      ${column(rows, 'real', (row) => rounded(row.report.powerW))}
    ) as reading (id, at, agent_ms, hashrate, temp, power)`.execute(trx);

  const buckets = groupBy(rows, ({ atMs }) => atMs - (atMs % BUCKET_MS));
  const marks = [...buckets].flatMap(([start, own]) =>
    [...new Set(own.map(({ userId }) => userId))].map((userId) => ({ start, userId })),
  );
  // The count tells a rollup that is under way that it may have missed these readings.
  await sql`
    insert into unrolled_buckets (ts, user_id)
    select to_timestamp(start / 1000), user_id from unnest(
      ${column(marks, 'float8', (row) => row.start)},
      ${column(marks, 'uuid', (row) => row.userId)}
    ) as bucket (start, user_id) order by 1, 2
    on conflict (ts, user_id) do update set marks = unrolled_buckets.marks + 1`.execute(trx);
}

export async function updateLatest(
  trx: Db,
  rows: (RawReading & { watch: object })[],
): Promise<void> {
  if (rows.length === 0) return;
  await sql`
    update latest_reports set (seen_at, mode, report, key_figures, agent_ms, watch)
      = (to_timestamp(at / 1000), new.mode, new.report, new.key_figures, new.agent_ms, new.watch)
    from unnest(
      ${column(rows, 'uuid', (row) => row.machineId)},
      ${column(rows, 'float8', (row) => row.atMs)},
      ${column(rows, 'text', (row) => row.report.mode)},
      ${column(rows, 'text', (row) => packReport(row.report))},
      ${column(rows, 'text', (row) => packKeyFigures(row.report))},
      ${column(rows, 'float8', (row) => row.agentMs)},
      ${column(rows, 'text', (row) => JSON.stringify(row.watch))}
    ) as new (id, at, mode, report, key_figures, agent_ms, watch)
    where machine_id = id`.execute(trx);
}
