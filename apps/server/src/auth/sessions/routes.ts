import { authApi, type DeviceSession } from '@rigdeck/contract';
import { recordActivity } from '../../activity/activity';
import type { Context } from '../../platform/context';
import type { Api, Caller } from '../../platform/http/api';
import { notFound } from '../../platform/http/api-error';
import { clearRefreshCookie } from './token-delivery';
import { revokeSessions } from './revocation';
import type { SessionRow } from '../users/tables';
import { lockUser } from '../users/users';

const viewSession = (session: SessionRow, caller: Caller): DeviceSession => ({
  id: session.id,
  userId: session.user_id,
  deviceLabel: session.device_label,
  ipCountry: session.place.country,
  ipCity: session.place.city,
  location: session.place,
  createdAt: session.created_at.toISOString(),
  lastSeenAt: session.last_seen_at.toISOString(),
  trusted: session.trusted,
  current: session.id === caller.sessionId,
});

/** Ends one of the caller's sessions or all of them, and says how many that was. */
function signOut(ctx: Context, caller: Caller, only?: string): Promise<number> {
  const forced = only !== caller.sessionId;
  return ctx.db.transaction().execute(async (trx) => {
    await lockUser(trx, caller.userId);
    const ended = await revokeSessions(ctx, trx, caller.userId, { only, forced });
    if (ended.length === 0) return 0;
    const subject = only && ended[0]?.device_label;
    await recordActivity(
      ctx,
      trx,
      caller,
      forced ? { kind: 'session_revoked', subject } : { kind: 'signed_out' },
    );
    return ended.length;
  });
}

export function serveSessions(api: Api, ctx: Context): void {
  api.serve(authApi.listSessions, async ({ caller }) => {
    const sessions = await ctx.db
      .selectFrom('sessions')
      .selectAll()
      .where('user_id', '=', caller.userId)
      .where('expires_at', '>', ctx.clock.now())
      .orderBy('last_seen_at', 'desc')
      .execute();
    return { items: sessions.map((session) => viewSession(session, caller)), next: null };
  });

  api.serve(authApi.logout, async ({ caller, reply }) => {
    await signOut(ctx, caller, caller.sessionId);
    clearRefreshCookie(reply);
  });

  api.serve(authApi.logoutAll, async ({ caller, reply }) => {
    await signOut(ctx, caller);
    clearRefreshCookie(reply);
  });

  api.serve(authApi.endSession, async ({ caller, params }) => {
    if ((await signOut(ctx, caller, params.id)) === 0) throw notFound();
  });
}
