import { DAY } from '@rigdeck/contract';
import { after } from '../platform/clock';
import type { Context } from '../platform/context';
import { anyOf } from '../platform/db/database';
import { isPending } from './store/commands';
import { MACHINES_PER_TRANSACTION } from './store/transaction';

const KEPT_FOR_MS = 90 * DAY;

export async function dropOldCommands({ db, clock }: Context): Promise<void> {
  const cutoff = after(clock.now(), -KEPT_FOR_MS);
  await db.deleteFrom('batches').where('created_at', '<', cutoff).execute();
  for (;;) {
    const old = await db
      .selectFrom('commands')
      .select('id')
      .where('created_at', '<', cutoff)
      .where(({ not }) => not(isPending))
      .limit(MACHINES_PER_TRANSACTION)
      .execute();
    if (old.length === 0) return;
    await db
      .deleteFrom('commands')
      .where('id', '=', anyOf(old.map(({ id }) => id)))
      .execute();
  }
}
