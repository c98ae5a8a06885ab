import { DAY, OFFLINE_AFTER_MS } from '@rigdeck/contract';
import { after } from '../platform/clock';
import type { Context } from '../platform/context';
import type { Db } from '../platform/db/database';
import { OLDEST_REPORT_MS } from './arrival';
import { BUCKET_MS, type Partitions } from './partitions';

const ROLLUPS_KEPT_MS = 30 * DAY;
/** The oldest report has its own bucket and the one before it added up again. */
const RAW_KEPT_MS = OLDEST_REPORT_MS + BUCKET_MS + 3 * OFFLINE_AFTER_MS;
const MACHINES_ERASED_AT_ONCE = 100;
const ROWS_ERASED_AT_ONCE = 1000;

export async function dropOldHistory(
  { db, clock }: Context,
  tables: { raw: Partitions; rollups: Partitions },
): Promise<void> {
  const now = clock.now().getTime();
  const unrolled = await db
    .selectFrom('unrolled_buckets')
    .select('ts')
    .orderBy('ts')
    .limit(1)
    .executeTakeFirst();
  const neededFrom = (unrolled?.ts.getTime() ?? now) - OFFLINE_AFTER_MS;
  await tables.raw.dropBefore(db, Math.min(now - RAW_KEPT_MS, neededFrom));
  await tables.rollups.dropBefore(db, now - ROLLUPS_KEPT_MS);
}

export async function dropOldFleetRollups({ db, clock }: Context): Promise<void> {
  await db
    .deleteFrom('fleet_rollups')
    .where('ts', '<', after(clock.now(), -ROLLUPS_KEPT_MS))
    .execute();
}

async function untilNoneAreLeft(deletion: {
  executeTakeFirstOrThrow(): Promise<{ numDeletedRows: bigint }>;
}): Promise<void> {
  while ((await deletion.executeTakeFirstOrThrow()).numDeletedRows >= ROWS_ERASED_AT_ONCE);
}

/** Their raw readings stay for their hour, since the site's history counts them. */
export async function eraseUnbound({ db }: Context): Promise<void> {
  const next = db.selectFrom('unbound_machines').select('id').limit(MACHINES_ERASED_AT_ONCE);
  for (let gone = await next.execute(); gone.length > 0; gone = await next.execute()) {
    const ids = gone.map(({ id }) => id);
    const some = db
      .selectFrom('machine_rollups')
      .select(['machine_id', 'ts'])
      .where('machine_id', 'in', ids)
      .limit(ROWS_ERASED_AT_ONCE)
      .$asTuple('machine_id', 'ts');
    await untilNoneAreLeft(
      db
        .deleteFrom('machine_rollups')
        .where((eb) => eb(eb.refTuple('machine_id', 'ts'), 'in', some)),
    );
    await db.deleteFrom('unbound_machines').where('id', 'in', ids).execute();
  }
}

/** For an account that is being erased. A foreign key on these tables would slow every report. */
export async function eraseRawReadings(db: Db, userId: string): Promise<void> {
  await db.deleteFrom('unrolled_buckets').where('user_id', '=', userId).execute();
  const lastOfSome = db
    .selectFrom('raw_readings')
    .select('ts')
    .where('user_id', '=', userId)
    .orderBy('ts')
    .offset(ROWS_ERASED_AT_ONCE)
    .limit(1);
  const all = db.deleteFrom('raw_readings').where('user_id', '=', userId);
  await untilNoneAreLeft(all.where('ts', '<=', lastOfSome));
  await all.execute();
}
