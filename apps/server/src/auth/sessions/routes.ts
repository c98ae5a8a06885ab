import { authApi, type DeviceSession } from '@rigdeck/contract';
import { recordActivity } from '../../activity/activity';
import type { Context } from '../../platform/context';
import type { Api, Caller } from '../../platform/http/api';
import { notFound } from '../../platform/http/api-error';
import { clearRefreshCookie } from './token-delivery';
import { endSession, revokeAllAccess, revokeSession } from './revocation';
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

/** Returns false if the caller has no such session. */
function signOut(ctx: Context, caller: Caller, sessionId: string): Promise<boolean> {
  return ctx.db.transaction().execute(async (trx) => {
    await lockUser(trx, caller.userId);
    const isOwn = sessionId === caller.sessionId;
    const ended = isOwn
      ? await endSession(trx, caller.userId, sessionId)
      : await revokeSession(ctx, trx, caller.userId, sessionId);
    if (!ended) return false;
    const subject = ended.device_label;
    await recordActivity(
      ctx,
      trx,
      caller,
      isOwn ? { kind: 'signed_out' } : { kind: 'session_revoked', subject },
    );
    return true;
  });
}

function signOutEverywhere(ctx: Context, caller: Caller): Promise<void> {
  return ctx.db.transaction().execute(async (trx) => {
    await lockUser(trx, caller.userId);
    await revokeAllAccess(ctx, trx, caller.userId);
    await recordActivity(ctx, trx, caller, { kind: 'session_revoked' });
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
    await signOutEverywhere(ctx, caller);
    clearRefreshCookie(reply);
  });

  api.serve(authApi.endSession, async ({ caller, params }) => {
    if (!(await signOut(ctx, caller, params.id))) throw notFound();
  });
}
