import { randomUUID } from 'node:crypto';
import { signAccessToken } from '../auth/access-token';
import { ApiClient } from './client';
import type { StandIn } from './stand-in';

export type TestUser = Awaited<ReturnType<typeof newUser>>;

/** A signed-in account. Its access token is always fresh, however far the clock moves. */
export async function newUser(server: StandIn) {
  const { db, clock } = server.ctx;
  const email = `${randomUUID()}@example.com`;
  const { id: userId } = await db
    .insertInto('users')
    .values({ email, locale: 'en', created_at: clock.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  const { id: sessionId } = await db
    .insertInto('sessions')
    .values({
      user_id: userId,
      device_label: 'Test phone',
      place: { kind: 'local', city: null, country: null },
      password_given_at: clock.now(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  const accessToken = () => signAccessToken(server.ctx, { userId, sessionId });
  const clientOf = (other: StandIn) =>
    new ApiClient(other.url, other.ca, async () => ({
      authorization: `Bearer ${await accessToken()}`,
    }));
  return Object.assign(clientOf(server), {
    userId,
    sessionId,
    email,
    accessToken,
    /** The same session, calling another server on the same database. */
    through: clientOf,
    async stepUp() {
      await server.ctx.db
        .updateTable('sessions')
        .set({ password_given_at: clock.now() })
        .where('id', '=', sessionId)
        .execute();
    },
  });
}
