import type { Expression, SqlBool } from 'kysely';
import type { Db } from '../../platform/db/database';
import type { CommandQueue } from '../rules/queue';
import { withdraw } from '../rules/requests';
import { isCancellable } from './commands';
import type { MachineRef } from './transaction';

interface Cancellation {
  /** Oldest command first, which is the order in which they would have started. */
  machines: MachineRef[];
  applyTo(queues: CommandQueue[]): void;
}

/** Finds the commands that match and are not acked, and gives the way to take them back. */
export async function planCancellation(
  db: Db,
  matches: Expression<SqlBool>,
): Promise<Cancellation> {
  const found = await db
    .selectFrom('commands')
    .select(['id', 'user_id', 'machine_id'])
    .where(isCancellable)
    .where(matches)
    .orderBy('seq')
    .execute();
  const ids = new Set(found.map(({ id }) => id));
  return {
    machines: found,
    applyTo(queues) {
      for (const queue of queues) {
        for (const command of queue.pending.toReversed())
          if (ids.has(command.id)) withdraw(queue, command);
      }
    },
  };
}
