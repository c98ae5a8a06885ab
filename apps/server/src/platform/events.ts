import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { chunk } from 'es-toolkit';
import { sql } from 'kysely';
import type { Logger } from 'pino';
import { EVENT_CHANNEL, type Db, type Listener } from './db/database';
import { groupBy } from './group-by';

/** What changed. An event names rows and carries no data: its receivers read them. */
export type Topic =
  // Scope: a user. Ids: sessions that ended or lost their trust.
  | 'sessions'
  // Scope: a user. Ids: machines that were bound, unbound or changed other than by a report.
  | 'machines'
  // Scope: a user. Ids: agents that were claimed or freed, or whose name, link or hello changed.
  | 'agents'
  // Scope: an agent, whose owner or bound machines changed.
  | 'binding'
  // Scope: an agent. Ids: the time at which it opened a new link.
  | 'agent_link'
  // Scope: the mailbox of an erased account, as the spool names it.
  | 'mailbox_erased'
  // Scope: a user. Ids: machines with a new latest report, which another server stored.
  | 'readings'
  // Scope: an agent. Ids: its machines that were offline and have reported.
  | 'came_online'
  // Scope: a user. Ids: the commands, alerts or pushes that are new or changed.
  | 'commands'
  | 'alerts'
  | 'pushes'
  // Scope: a user, whose thresholds or toggles changed.
  | 'alert_rules'
  // No scope: an owner is to be told something.
  | 'notice_due'
  // Scope: an agent, for whose server a command waits.
  | 'command_ready'
  // Scope: the kind of message that waits.
  | 'outbox';

type Handler = (scope: string, ids: string[]) => unknown;

// NOTIFY takes 8,000 bytes.
const IDS_PER_MESSAGE = 180;

/** Reaches every server on the database, this one included, when `db`'s transaction commits. */
export async function publish(
  db: Db,
  topic: Topic,
  scope: string,
  ids: string[] = [],
): Promise<void> {
  await publishEach(db, topic, [[scope, ids]]);
}

/** Like `publish`, for many scopes in one statement. */
export async function publishEach(
  db: Db,
  topic: Topic,
  changes: Iterable<[string, string[]]>,
  exceptServer = '',
): Promise<void> {
  const messages = [...changes].flatMap(([scope, ids]) =>
    (ids.length > 0 ? chunk(ids, IDS_PER_MESSAGE) : [[]]).map(
      (some) => `${exceptServer} ${JSON.stringify([topic, scope, some])}`,
    ),
  );
  if (messages.length === 0) return;
  await sql`select pg_notify(${EVENT_CHANNEL}, message)
    from string_to_table(${messages.join('\n')}, chr(10)) as message`.execute(db);
}

/** What `publishEach` takes, out of rows. */
export function idsByScope<Row extends { id: string }>(
  rows: Row[],
  scopeOf: (row: Row) => string,
): [string, string[]][] {
  return [...groupBy(rows, scopeOf)].map(([scope, own]) => [scope, own.map(({ id }) => id)]);
}

/** Tells each account which of its rows changed. */
export function publishToOwners(
  db: Db,
  topic: Topic,
  rows: { id: string; user_id: string }[],
): Promise<void> {
  return publishEach(
    db,
    topic,
    idsByScope(rows, (row) => row.user_id),
  );
}

export class Events implements Listener {
  private readonly emitter = new EventEmitter();
  private readonly serverName = randomUUID();

  constructor(private readonly log: Logger) {}

  on(topic: Topic, handler: Handler): void {
    this.emitter.on(topic, this.guarded(topic, handler));
  }

  /** Events may have been missed: read again whatever is kept in memory. */
  onResync(handler: () => unknown): void {
    this.emitter.on('resync', this.guarded('resync', handler));
  }

  /** For a change that this server passes on by itself. */
  publishToOthers(db: Db, topic: Topic, changes: Iterable<[string, string[]]>): Promise<void> {
    return publishEach(db, topic, changes, this.serverName);
  }

  onMessage(payload: string): void {
    if (payload.startsWith(this.serverName)) return;
    const event = payload.slice(payload.indexOf(' '));
    const [topic, scope, ids] = JSON.parse(event) as [Topic, string, string[]];
    this.emitter.emit(topic, scope, ids);
  }

  onResumed(): void {
    this.emitter.emit('resync');
  }

  private guarded(topic: string, handler: Handler): Handler {
    return async (scope, ids) => {
      try {
        await handler(scope, ids);
      } catch (err) {
        this.log.error({ err, topic }, 'event handler failed');
      }
    };
  }
}
