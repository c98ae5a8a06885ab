import { randomUUID } from 'node:crypto';
import { coalesce, SECOND } from '@rigdeck/contract';
import { chunk } from 'es-toolkit';
import { after } from '../platform/clock';
import type { Context } from '../platform/context';
import { givenRows } from '../platform/db/bulk';
import { anyOf, type Db } from '../platform/db/database';
import { publishToOwners } from '../platform/events';
import type { Job } from '../platform/jobs';

const HEARTBEAT_MS = 10 * SECOND;
/** A server that has written no heartbeat for this long has crashed, and its links with it. */
export const SERVER_SILENCE_MS = 45 * SECOND;
const AGENTS_PER_TRANSACTION = 500;

export function tellOwners(
  db: Db,
  agents: { id: string; user_id: string | null }[],
): Promise<void> {
  const owned = agents.flatMap(({ id, user_id }) => (user_id ? { id, user_id } : []));
  return publishToOwners(db, 'agents', owned);
}

/**
 * Keeps `agents.server_id` true. An agent's row is written only when its link opens or closes. In
 * between, one heartbeat for the whole server vouches for all of its links.
 */
export class LinkState {
  private readonly serverId = randomUUID();
  /** Agents whose link changed, with when each was last heard. */
  private readonly unsaved = new Map<string, Date>();
  /** Stores the changes so far. */
  readonly job: Job;

  constructor(private readonly ctx: Context) {
    const save = coalesce(() => this.save());
    ctx.jobs.every(HEARTBEAT_MS, 'server heartbeat', () => this.checkServers());
    this.job = ctx.jobs.every(SECOND, 'agent links', save);
    ctx.jobs.onStop(() =>
      save()
        .then(() => this.releaseLinksOf({ id: this.serverId }))
        .catch((err: unknown) => ctx.log.warn({ err }, 'could not mark the agent links as closed')),
    );
  }

  /** This server's link to the agent has opened or closed. */
  changed(agentId: string, silentForMs = 0): void {
    this.unsaved.set(agentId, after(this.ctx.clock.now(), -silentForMs));
    void this.job.run();
  }

  private async save(): Promise<void> {
    for (const some of chunk([...this.unsaved], AGENTS_PER_TRANSACTION)) {
      await this.ctx.db.transaction().execute(async (trx) => {
        await this.writeHeartbeat(trx);
        await this.writeLinks(trx, some);
      });
      for (const [id, heardAt] of some)
        if (this.unsaved.get(id) === heardAt) this.unsaved.delete(id);
    }
  }

  private async writeLinks(trx: Db, changes: [id: string, heardAt: Date][]): Promise<void> {
    const rows = changes.map(([id, heardAt]) => ({
      id,
      server_id: this.ctx.agents.byAgentId.has(id) ? this.serverId : null,
      last_contact_at: heardAt,
    }));
    const changed = await trx
      .updateTable('agents')
      .from(givenRows('agents', ['id', 'server_id', 'last_contact_at'], rows))
      .set(({ ref }) => ({
        server_id: ref('given.server_id'),
        last_contact_at: ref('given.last_contact_at'),
      }))
      .whereRef('agents.id', '=', 'given.id')
      // A link that closed here says nothing of one that another server holds.
      .where((eb) =>
        eb('given.server_id', 'is not', null).or('agents.server_id', '=', this.serverId),
      )
      .returning(['agents.id', 'agents.user_id'])
      .execute();
    await tellOwners(trx, changed);
  }

  private async writeHeartbeat(db: Db): Promise<void> {
    const now = this.ctx.clock.now();
    const stored = await db
      .updateTable('servers')
      .set({ seen_at: now })
      .where('id', '=', this.serverId)
      .returning('id')
      .executeTakeFirst();
    if (stored) return;
    // This server is new, or another took it for dead and marked its links as closed.
    for (const id of this.ctx.agents.byAgentId.keys()) this.unsaved.set(id, now);
    await db
      .insertInto('servers')
      .values({ id: this.serverId, seen_at: now })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }

  private async checkServers(): Promise<void> {
    const { db, clock } = this.ctx;
    await this.writeHeartbeat(db);
    const others = await db
      .selectFrom('servers')
      .selectAll()
      .where('id', '!=', this.serverId)
      .execute();
    for (const server of others) {
      // A heartbeat far in the future was written under a wrong date.
      const gapMs = Math.abs(clock.now().getTime() - server.seen_at.getTime());
      if (gapMs > SERVER_SILENCE_MS) await this.releaseLinksOf(server);
    }
  }

  /** Its row goes last, so a server that was alive after all finds it missing and writes again. */
  private async releaseLinksOf(server: { id: string; seen_at?: Date }): Promise<void> {
    const { db, clock } = this.ctx;
    const releaseSome = async (trx: Db): Promise<boolean> => {
      await trx
        .selectFrom('servers')
        .select('id')
        .where('id', '=', server.id)
        .forUpdate()
        .execute();
      const held = await trx
        .selectFrom('agents')
        .select(['id', 'user_id'])
        .where('server_id', '=', server.id)
        .limit(AGENTS_PER_TRANSACTION)
        .forNoKeyUpdate()
        .execute();
      await trx
        .updateTable('agents')
        .set({ server_id: null, last_contact_at: server.seen_at ?? clock.now() })
        .where('id', '=', anyOf(held.map(({ id }) => id)))
        .execute();
      await tellOwners(trx, held);
      if (held.length === 0) await trx.deleteFrom('servers').where('id', '=', server.id).execute();
      return held.length > 0;
    };
    while (await db.transaction().execute(releaseSome));
  }
}
