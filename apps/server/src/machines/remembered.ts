// What an agent must know about a machine is also kept here, so that its replacement has it.
import { SECOND, type DriverNotes } from '@rigdeck/contract';
import { chunk } from 'es-toolkit';
import type { AgentLink } from '../platform/agent-links';
import type { Context } from '../platform/context';
import { updateRows } from '../platform/db/bulk';
import { anyOf } from '../platform/db/database';
import { inChunks } from '../platform/db/in-chunks';
import { describedColumns, toListedMachine } from './descriptions';
import { lockFleets } from './fleet-lock';

const MACHINES_PER_STATEMENT = 500;
/** With the longest notes, this many still fit a frame. */
const MACHINES_PER_FRAME = 50;

/** Stores the notes that agents send, many in one statement. */
export function storeDriverNotes(ctx: Context): void {
  const unsaved = new Map<string, { id: string; userId: string; driver_notes: DriverNotes }>();
  const job = ctx.jobs.every(SECOND, 'driver notes', async () => {
    for (const rows of chunk([...unsaved.values()], MACHINES_PER_STATEMENT)) {
      await ctx.db.transaction().execute(async (trx) => {
        await lockFleets(trx, ...new Set(rows.map(({ userId }) => userId)));
        await updateRows(trx, 'machines', 'id', ['driver_notes'], rows);
      });
      for (const row of rows) if (unsaved.get(row.id) === row) unsaved.delete(row.id);
    }
  });
  ctx.agents.on('notes', ({ machineIds, userId }, { serial, notes }) => {
    const id = machineIds.get(serial);
    if (!id || !userId) return;
    unsaved.set(id, { id, userId, driver_notes: notes });
    void job.run();
  });
}

/** Sends what is known of these machines of the agent's, and of any with notes or a light. */
export async function sendRemembered(
  { db, clock }: Context,
  link: AgentLink,
  serials: string[],
): Promise<void> {
  const query = db
    .selectFrom('machines')
    .select(['id', 'serial', ...describedColumns, 'driver_notes', 'locate_until'])
    .where('agent_id', '=', link.agentId)
    .where((eb) =>
      eb('serial', '=', anyOf(serials))
        .or('driver_notes', 'is not', null)
        .or('locate_until', 'is not', null),
    )
    .orderBy('id');
  const chunks = inChunks(MACHINES_PER_STATEMENT, (after, limit) =>
    query.where('id', '>', after).limit(limit).execute(),
  );
  for await (const rows of chunks) {
    const now = clock.now().getTime();
    const remembered = rows.map((row) => ({
      ...toListedMachine(row),
      notes: row.driver_notes ?? undefined,
      lightOffInMs: row.locate_until ? Math.max(row.locate_until.getTime() - now, 0) : undefined,
    }));
    for (const machines of chunk(remembered, MACHINES_PER_FRAME))
      link.send({ type: 'remembered', machines });
  }
}
