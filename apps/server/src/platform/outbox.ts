import { DAY, MINUTE, SECOND } from '@rigdeck/contract';
import { sql } from 'kysely';
import { after } from './clock';
import type { Context } from './context';
import type { Db } from './db/database';
import { publish } from './events';

const PARALLEL_DELIVERIES = 10;
/** Longer than any delivery may take. If its server dies, another tries after this. */
const LEASE_MS = 2 * MINUTE;

const retryDelayMs = (attempts: number): number => Math.min(2 ** attempts * SECOND, 5 * MINUTE);

interface Envelope {
  /** The message is erased with this account. */
  userId: string | null;
  /** How long it is worth trying. By default a day. */
  usefulForMs?: number;
}

/** Messages that leave the server: stored with the change that caused them, retried until sent. */
export class Outbox<Message> {
  constructor(private readonly kind: string) {}

  async enqueue(ctx: Context, db: Db, message: Message, envelope: Envelope): Promise<void> {
    const now = ctx.clock.now();
    await db
      .insertInto('outbox')
      .values({
        kind: this.kind,
        user_id: envelope.userId,
        // Mail holds sign-in codes.
        sealed: ctx.keys.seal(JSON.stringify(message), this.kind),
        due_at: now,
        expires_at: after(now, envelope.usefulForMs ?? DAY),
      })
      .execute();
    await publish(db, 'outbox', this.kind);
  }

  /** A message is sent at least once. `send` throws to have it tried again. */
  deliverWith(ctx: Context, send: (message: Message) => Promise<void>): void {
    const job = ctx.jobs.every(2 * SECOND, `${this.kind} outbox`, async () => {
      while ((await this.deliverSome(ctx, send)) === PARALLEL_DELIVERIES);
    });
    ctx.events.on('outbox', (kind) => kind === this.kind && job.run());
  }

  private async deliverSome(
    { db, clock, keys, log }: Context,
    send: (message: Message) => Promise<void>,
  ): Promise<number> {
    const now = clock.now();
    const leased = await db
      .with('due', (query) =>
        query
          .selectFrom('outbox')
          .select('id')
          .where('kind', '=', this.kind)
          .where('due_at', '<=', now)
          .orderBy('id')
          .limit(PARALLEL_DELIVERIES)
          .forUpdate()
          .skipLocked(),
      )
      .updateTable('outbox')
      .from('due')
      .whereRef('outbox.id', '=', 'due.id')
      .set({ due_at: after(now, LEASE_MS), attempts: sql`attempts + 1` })
      .returning(['outbox.id', 'sealed', 'attempts', 'expires_at'])
      .execute();
    leased.sort((a, b) => Number(a.id) - Number(b.id));
    await Promise.all(
      leased.map(async ({ id, sealed, attempts, expires_at }) => {
        try {
          if (expires_at > now) await send(JSON.parse(keys.unseal(sealed, this.kind)) as Message);
          else log.warn({ kind: this.kind, attempts }, 'gave up a delivery');
        } catch (error) {
          log.warn({ kind: this.kind, cause: (error as Error).message }, 'delivery failed');
          const due_at = after(clock.now(), retryDelayMs(attempts));
          return db.updateTable('outbox').set({ due_at }).where('id', '=', id).execute();
        }
        return db.deleteFrom('outbox').where('id', '=', id).execute();
      }),
    );
    return leased.length;
  }
}
