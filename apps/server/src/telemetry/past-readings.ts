import { sql } from 'kysely';
import { jsonb, type Db } from '../platform/db/database';
import { Partitions } from './partitions';
import { storeRollups } from './rollups';
import type { Figures } from './tables';

export type PastReading = Figures & { machine_id: string; ts: Date };

/** Gives machines a history, for the demo. Each `ts` starts five minutes, and comes with all of an account's machines. */
export async function storePastReadings(db: Db, readings: PastReading[]): Promise<void> {
  await Partitions.ofRollups().ensure(
    db,
    readings.map(({ ts }) => ts.getTime()),
  );
  await storeRollups(
    db,
    sql`select * from jsonb_to_recordset(${jsonb(readings)})
      as past (machine_id uuid, ts timestamptz, hashrate real, temp real, power real)`,
  );
}
