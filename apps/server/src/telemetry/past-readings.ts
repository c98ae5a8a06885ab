import { sql } from 'kysely';
import { jsonb, type Db } from '../platform/db/database';
import { Partitions } from './partitions';
import { storeFleetRollup, storeMachineRollups } from './rollups';
import type { Figures } from './tables';

/** Gives an account's machines five minutes of history from `ts` on, for the demo. */
export async function storePastReadings(
  db: Db,
  userId: string,
  ts: Date,
  readings: (Figures & { id: string })[],
): Promise<void> {
  await Partitions.ofRollups().ensure(db, [ts.getTime()]);
  await storeMachineRollups(
    db,
    sql`select id, ${ts}, hashrate, temp, power from jsonb_to_recordset(${jsonb(readings)})
      as past (id uuid, hashrate real, temp real, power real)`,
  );
  await storeFleetRollup(db, userId, ts);
}
