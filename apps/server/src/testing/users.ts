import { randomUUID } from 'node:crypto';
import { signAccessToken } from '../auth/sessions/access-token';
import { insertUser } from '../auth/sign-in/create-account';
import { addDevice } from '../auth/sessions/devices';
import { hashPassword } from '../auth/passwords/hashing';
import { openSession } from '../auth/sessions/sessions';
import { notePasswordGiven } from '../auth/passwords/step-up';
import { LOCAL_NETWORK } from '../platform/geo';
import { ApiClient } from './client';
import type { StandIn } from './stand-in';

export type TestUser = Awaited<ReturnType<typeof newUser>>;

export const PASSWORD = 'plum anchor violet kettle';
const NEVER = new Date('2999-01-01');
let passwordHash: Promise<string> | undefined;

/** A signed-in account. Neither its session nor its access token lapses as the clock moves. */
export async function newUser(server: StandIn) {
  const { ctx } = server;
  const email = `${randomUUID()}@example.com`;
  const account = { email, passwordHash: await (passwordHash ??= hashPassword(PASSWORD)) };
  return signIn(server, (await insertUser(ctx, ctx.db, { ...account, locale: 'en' }))!.id);
}

/** Another such session of an account. */
export async function signIn(server: StandIn, userId: string) {
  const { ctx } = server;
  const { user, sessionId, refreshToken, deviceKey } = await ctx.db
    .transaction()
    .execute(async (trx) => {
      const made = await trx
        .selectFrom('users')
        .selectAll()
        .where('id', '=', userId)
        .executeTakeFirstOrThrow();
      const grant = await openSession(ctx, trx, made, {
        ...LOCAL_NETWORK,
        device: await addDevice(ctx, trx, made.id),
        deviceLabel: 'Test phone',
        passwordGivenAt: ctx.clock.now(),
      });
      await trx
        .updateTable('sessions')
        .set({ expires_at: NEVER })
        .where('user_id', '=', made.id)
        .execute();
      await trx
        .updateTable('known_regions')
        .set({ known_until: NEVER })
        .where('user_id', '=', made.id)
        .execute();
      return grant;
    });
  const accessToken = () => signAccessToken(server.ctx, { userId: user.id, sessionId });
  const clientOf = (other: StandIn) =>
    new ApiClient(other.url, other.ca, async () => ({
      authorization: `Bearer ${await accessToken()}`,
    }));
  return Object.assign(clientOf(server), {
    userId: user.id,
    sessionId,
    email: user.email,
    password: PASSWORD,
    refreshToken,
    deviceKey,
    accessToken,
    /** The same session, calling another server on the same database. */
    through: clientOf,
    stepUp: () => notePasswordGiven(server.ctx, server.ctx.db, sessionId),
  });
}
