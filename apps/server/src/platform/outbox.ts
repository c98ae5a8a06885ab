import { DAY, MINUTE, SECOND } from '@rigdeck/contract';
import { after } from './clock';
import type { Context } from './context';
import type { Db } from './db/database';
import { publish } from './events';

const PARALLEL_DELIVERIES = 10;
/** Longer than any delivery may take. If its server dies, another tries after this. */
const LEASE_MS = 2 * MINUTE;

interface OutboxOptions<Message> {
  /** Each queue is sent apart, so that a slow one delays no other. By default there is one. */
  queueOf?: (message: Message) => string;
  /** A message waits until the earlier ones of its queue are sent or given up. */
  inOrder?: boolean;
  longestRetryDelayMs?: number;
}

/** Throws to have the message tried again. `attempt` counts from 1. */
type Send<Message> = (message: Message, attempt: number) => Promise<void>;

interface Envelope {
  /** The message is erased with this account. */
  userId: string | null;
  /** How long it is worth trying. By default a day. */
  usefulForMs?: number;
}

/** Messages that leave the server: stored with the change that caused them, retried until sent. */
export class Outbox<Message> {
  constructor(
    private readonly kind: string,
    private readonly options: OutboxOptions<Message> = {},
  ) {}

  async enqueue(ctx: Context, db: Db, message: Message, envelope: Envelope): Promise<void> {
    const now = ctx.clock.now();
    await db
      .insertInto('outbox')
      .values({
        kind: this.kind,
        queue: this.options.queueOf?.(message),
        user_id: envelope.userId,
        // Mail holds sign-in codes.
        sealed: ctx.keys.seal(JSON.stringify(message), this.kind),
        due_at: now,
        expires_at: after(now, envelope.usefulForMs ?? DAY),
      })
      .execute();
    await publish(db, 'outbox', this.kind);
  }

  /** A message is sent at least once. */
  deliverWith(ctx: Context, send: Send<Message>): void {
    const due = new Set<string>();
    const sending = new Map<string, Promise<void>>();
    const drain = async (queue: string): Promise<void> => {
      try {
        while (due.delete(queue)) while ((await this.deliverSome(ctx, queue, send)) > 0);
      } catch (err) {
        ctx.log.error({ err, kind: this.kind }, 'outbox failed');
      }
      sending.delete(queue);
    };
    const start = ctx.jobs.every(2 * SECOND, `${this.kind} outbox`, async () => {
      for (const { queue } of await this.dueQueues(ctx)) {
        due.add(queue);
        if (!sending.has(queue)) sending.set(queue, drain(queue));
      }
    });
    ctx.events.on('outbox', (kind) => kind === this.kind && start.run());
    ctx.jobs.afterClockSetBack(`${this.kind} outbox times`, () => {
      const now = ctx.clock.now();
      return ctx.db
        .updateTable('outbox')
        .set({ due_at: now })
        .where('kind', '=', this.kind)
        .where('due_at', '>', after(now, LEASE_MS))
        .execute();
    });
    ctx.jobs.alsoAwait(() => Promise.all(sending.values()));
  }

  private dueQueues({ db, clock }: Context): Promise<{ queue: string }[]> {
    return db
      .selectFrom('outbox')
      .select('queue')
      .distinct()
      .where('kind', '=', this.kind)
      .where('due_at', '<=', clock.now())
      .execute();
  }

  private async deliverSome(
    { db, clock, keys, log }: Context,
    queue: string,
    send: Send<Message>,
  ): Promise<number> {
    const { inOrder = false, longestRetryDelayMs = 5 * MINUTE } = this.options;
    const queued = db
      .selectFrom('outbox')
      .select('id')
      .where('kind', '=', this.kind)
      .where('queue', '=', queue)
      .orderBy('id');
    const now = clock.now();
    const leased = await db
      .with('due', () =>
        queued
          .where('due_at', '<=', now)
          .$if(inOrder, (query) => query.where('id', '=', queued.limit(1)))
          .limit(PARALLEL_DELIVERIES)
          .forUpdate()
          .skipLocked(),
      )
      .updateTable('outbox')
      .from('due')
      .whereRef('outbox.id', '=', 'due.id')
      .set((eb) => ({ due_at: after(now, LEASE_MS), attempts: eb('attempts', '+', 1) }))
      .returning(['outbox.id', 'sealed', 'attempts', 'expires_at'])
      .execute();
    leased.sort((a, b) => Number(a.id) - Number(b.id));
    await Promise.all(
      leased.map(async ({ id, sealed, attempts, expires_at }) => {
        try {
          if (expires_at > now || !clock.isCertain())
            await send(JSON.parse(keys.unseal(sealed, this.kind)) as Message, attempts);
          else log.warn({ kind: this.kind, attempts }, 'gave up a delivery');
        } catch (error) {
          log.warn({ kind: this.kind, cause: (error as Error).message }, 'delivery failed');
          const due_at = after(clock.now(), Math.min(2 ** attempts * SECOND, longestRetryDelayMs));
          return db.updateTable('outbox').set({ due_at }).where('id', '=', id).execute();
        }
        return db.deleteFrom('outbox').where('id', '=', id).execute();
      }),
    );
    return leased.length;
  }
}
