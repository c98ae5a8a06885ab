import { randomUUID } from 'node:crypto';
import { OFFLINE_AFTER_MS } from '@rigdeck/contract';
import { sql, type RawBuilder } from 'kysely';
import { packKeyFigures, packReport } from '../machines/packed-report';
import type { Db } from '../platform/db/database';
import { BUCKET_MS, startOf } from './partitions';
import {
  BLOCK_SPAN_MS,
  encodeReadings,
  READINGS_PER_BLOCK,
  RECORD_BYTES,
  type RawReading,
} from './reading-blocks';

// One joined string costs a fraction of the driver's escaping of each element. JSON has no raw newline.
function column<T>(
  rows: T[],
  type: string,
  cell: (row: T) => string | number | null,
): RawBuilder<unknown> {
  const lines = rows.map((row) => cell(row) ?? 'null').join('\n');
  return sql`string_to_array(${lines}, E'\n', 'null')::${sql.raw(type)}[]`;
}

interface Block extends Pick<RawReading, 'userId' | 'agentId'> {
  startMs: number;
  readings: RawReading[];
}

function blocksOf(rows: RawReading[]): Block[] {
  const blocks: Block[] = [];
  const openByAgent = new Map<string, Block>();
  for (const row of rows) {
    const { userId, agentId } = row;
    const startMs = startOf(row.atMs, BLOCK_SPAN_MS);
    let block = openByAgent.get(agentId);
    const hasRoom = block?.startMs === startMs && block.readings.length < READINGS_PER_BLOCK;
    if (!hasRoom || block?.userId !== userId) {
      block = { userId, agentId, startMs, readings: [] };
      openByAgent.set(agentId, block);
      blocks.push(block);
    }
    block.readings.push(row);
  }
  return blocks;
}

export async function insertRaw(trx: Db, rows: RawReading[]): Promise<void> {
  if (rows.length === 0) return;
  const blocks = blocksOf(rows);
  await sql`
    insert into raw_readings (ts, id, user_id, agent_id, readings)
    select to_timestamp(start / 1000), id, user_id, agent_id, substring(
      ${encodeReadings(blocks.flatMap((block) => block.readings))}::bytea
      from (sum(bytes) over (order by place))::int - bytes + 1 for bytes)
    from unnest(
      ${column(blocks, 'float8', (block) => block.startMs)},
      ${column(blocks, 'uuid', () => randomUUID())},
      ${column(blocks, 'uuid', (block) => block.userId)},
      ${column(blocks, 'uuid', (block) => block.agentId)},
      ${column(blocks, 'int', (block) => block.readings.length * RECORD_BYTES)}
    ) with ordinality as block (start, id, user_id, agent_id, bytes, place)`.execute(trx);

  // A report decides how long the one before it stands, and may itself stand into the next bucket.
  const marks = blocks.flatMap(({ startMs, userId }) => [
    { userId, start: startOf(startMs - OFFLINE_AFTER_MS, BUCKET_MS) },
    { userId, start: startOf(startMs + OFFLINE_AFTER_MS, BUCKET_MS) },
  ]);
  // The count tells a rollup that is under way that it may have missed these readings.
  await sql`
    insert into unrolled_buckets (ts, user_id)
    select distinct to_timestamp(start / 1000), user_id from unnest(
      ${column(marks, 'float8', (row) => row.start)},
      ${column(marks, 'uuid', (row) => row.userId)}
    ) as bucket (start, user_id) order by 1, 2
    on conflict (ts, user_id) do update set marks = unrolled_buckets.marks + 1`.execute(trx);
}

export async function updateLatest(trx: Db, rows: RawReading[]): Promise<void> {
  if (rows.length === 0) return;
  await sql`
    update latest_reports set (seen_at, mode, report, key_figures, agent_ms)
      = (to_timestamp(at / 1000), new.mode, new.report, new.key_figures, new.agent_ms)
    from unnest(
      ${column(rows, 'uuid', (row) => row.machineId)},
      ${column(rows, 'float8', (row) => row.atMs)},
      ${column(rows, 'text', (row) => row.report.mode)},
      ${column(rows, 'text', (row) => packReport(row.report))},
      ${column(rows, 'text', (row) => packKeyFigures(row.report))},
      ${column(rows, 'float8', (row) => row.agentMs)}
    ) as new (id, at, mode, report, key_figures, agent_ms)
    where machine_id = id`.execute(trx);
}
