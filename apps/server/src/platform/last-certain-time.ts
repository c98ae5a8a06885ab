import { MINUTE } from '@rigdeck/contract';
import type { Context } from './context';

const name = 'last_certain_time';

/** Keeps the time in the database, by which a server can tell that it started with a wrong date. */
export async function keepLastCertainTime({ db, clock, jobs }: Context): Promise<void> {
  const stored = await db
    .selectFrom('server_values')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirst();
  if (stored) clock.resumeFrom(new Date(stored.value));
  jobs.every(MINUTE, 'last certain time', async () => {
    if (!clock.isCertain()) return;
    const value = clock.now().toISOString();
    await db
      .insertInto('server_values')
      .values({ name, value })
      .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
      .execute();
  });
}
