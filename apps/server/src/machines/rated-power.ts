import type { Db } from '../platform/db/database';
import { publish } from '../platform/events';
import { notFound } from '../platform/http/api-error';

/** Watts by model. */
export async function readRatedPowers(db: Db, userId: string): Promise<Map<string, number>> {
  const rows = await db
    .selectFrom('rated_powers')
    .select(['model', 'watts'])
    .where('user_id', '=', userId)
    .execute();
  return new Map(rows.map(({ model, watts }) => [model, watts]));
}

export async function saveRatedPower(
  db: Db,
  userId: string,
  { model, watts }: { model: string; watts: number | null },
): Promise<void> {
  const key = { user_id: userId, model };
  await db.transaction().execute(async (trx) => {
    const machines = await trx
      .selectFrom('machines')
      .select('id')
      .where((eb) => eb.and(key))
      .execute();
    if (machines.length === 0) throw notFound();
    const change =
      watts === null
        ? trx.deleteFrom('rated_powers').where((eb) => eb.and(key))
        : trx
            .insertInto('rated_powers')
            .values({ ...key, watts })
            .onConflict((old) => old.columns(['user_id', 'model']).doUpdateSet({ watts }));
    await change.execute();
    const ids = machines.map(({ id }) => id);
    await publish(trx, 'machines', userId, ids);
  });
}
