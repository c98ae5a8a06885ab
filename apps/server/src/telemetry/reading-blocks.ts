// Raw readings are only ever read by the thousand, so they are stored as blocks of fixed-size
// records: a row and an index entry for each would cost more than all the rest of a report.
import { highest, REPORT_INTERVAL_MS, type Mode, type Report } from '@rigdeck/contract';
import { sql } from 'kysely';
import type { Db } from '../platform/db/database';
import { LOWEST_ID } from '../platform/db/in-chunks';

/** A block's readings all lie within this span from its `ts`. */
export const BLOCK_SPAN_MS = REPORT_INTERVAL_MS;
/** Two full blocks fill a database page. */
export const READINGS_PER_BLOCK = 84;
const BLOCKS_READ_AT_ONCE = 100;
/** Bounds the memory for putting readings in order, however fast an agent sent them. */
const MOST_SORTED = 100_000;

/** Where each field begins in a record. Numbers are big-endian, and an unknown one is NaN. */
const at = {
  machineId: 0,
  offsetMs: 16,
  agentMs: 18,
  hashrateThs: 26,
  boardTempC: 30,
  chipTempC: 34,
  chipLimitC: 38,
  powerW: 42,
  isAsleep: 46,
} as const;
export const RECORD_BYTES = 47;

export interface RawReading {
  userId: string;
  agentId: string;
  machineId: string;
  /** When it was made, by the server's clock and by the agent's. */
  atMs: number;
  agentMs: number;
  report: Report;
}

export interface StoredReading extends Pick<RawReading, 'agentId' | 'atMs' | 'agentMs'> {
  /** See `machineKeyOf`. */
  machineKey: string;
  mode: Mode;
  hashrateThs: number | null;
  boardTempC: number | null;
  chipTempC: number | null;
  chipLimitC: number | null;
  powerW: number | null;
}

/** A machine's id without its dashes. */
export const machineKeyOf = (machineId: string): string => machineId.replaceAll('-', '');

export function encodeReadings(readings: RawReading[]): Buffer {
  const block = Buffer.allocUnsafe(readings.length * RECORD_BYTES);
  readings.forEach(({ machineId, atMs, agentMs, report }, index) => {
    const start = index * RECORD_BYTES;
    block.write(machineKeyOf(machineId), start + at.machineId, 'hex');
    block.writeUInt16BE(atMs % BLOCK_SPAN_MS, start + at.offsetMs);
    block.writeDoubleBE(agentMs, start + at.agentMs);
    block.writeFloatBE(report.hashrateThs ?? NaN, start + at.hashrateThs);
    block.writeFloatBE(highest(report.tempsC) ?? NaN, start + at.boardTempC);
    block.writeFloatBE(highest(report.chipTempsC) ?? NaN, start + at.chipTempC);
    block.writeFloatBE(report.chipLimitC ?? NaN, start + at.chipLimitC);
    block.writeFloatBE(report.powerW ?? NaN, start + at.powerW);
    block.writeUInt8(Number(report.mode === 'hibernating'), start + at.isAsleep);
  });
  return block;
}

function figureAt(block: Buffer, offset: number): number | null {
  const value = block.readFloatBE(offset);
  return Number.isNaN(value) ? null : value;
}

function decodeBlock(block: Buffer, ts: Date, agentId: string): StoredReading[] {
  const readings: StoredReading[] = [];
  for (let start = 0; start < block.length; start += RECORD_BYTES) {
    readings.push({
      agentId,
      machineKey: block.toString('hex', start + at.machineId, start + at.offsetMs),
      atMs: ts.getTime() + block.readUInt16BE(start + at.offsetMs),
      agentMs: block.readDoubleBE(start + at.agentMs),
      mode: block[start + at.isAsleep] ? 'hibernating' : 'running',
      hashrateThs: figureAt(block, start + at.hashrateThs),
      boardTempC: figureAt(block, start + at.boardTempC),
      chipTempC: figureAt(block, start + at.chipTempC),
      chipLimitC: figureAt(block, start + at.chipLimitC),
      powerW: figureAt(block, start + at.powerW),
    });
  }
  return readings;
}

/** An account, or one of its sites, or one machine of that site. */
export interface Scope {
  userId: string;
  agentId?: string;
  machineId?: string;
}

/** Hands over the readings of the blocks that begin in this time, oldest first. */
export async function eachStoredReading(
  db: Db,
  { userId, agentId, machineId }: Scope,
  { fromMs, toMs }: { fromMs: number; toMs: number },
  take: (reading: StoredReading) => void,
): Promise<void> {
  const onlyKey = machineId && machineKeyOf(machineId);
  let blocks = db
    .selectFrom('raw_readings')
    .select(['ts', 'id', 'agent_id', 'readings'])
    .where('user_id', '=', userId)
    .where('ts', '<', new Date(toMs))
    .orderBy('ts')
    .orderBy('id')
    .limit(BLOCKS_READ_AT_ONCE);
  if (agentId) blocks = blocks.where('agent_id', '=', agentId);
  if (onlyKey) {
    blocks = blocks.where(
      ({ ref }) => sql<boolean>`position(decode(${onlyKey}, 'hex') in ${ref('readings')}) > 0`,
    );
  }

  const unsorted: StoredReading[] = [];
  function handOver(): void {
    for (const reading of unsorted.splice(0).sort((a, b) => a.atMs - b.atMs)) {
      if (!onlyKey || reading.machineKey === onlyKey) take(reading);
    }
  }
  let last: { ts: Date; id: string } = { ts: new Date(fromMs), id: LOWEST_ID };
  for (let count = BLOCKS_READ_AT_ONCE; count === BLOCKS_READ_AT_ONCE;) {
    const rows = await blocks
      .where('ts', '>=', last.ts)
      .where((eb) => eb(eb.refTuple('ts', 'id'), '>', eb.tuple(last.ts, last.id)))
      .execute();
    for (const row of rows) {
      if (row.ts > last.ts || unsorted.length > MOST_SORTED) handOver();
      unsorted.push(...decodeBlock(Buffer.from(row.readings), row.ts, row.agent_id));
      last = row;
    }
    count = rows.length;
  }
  handOver();
}
