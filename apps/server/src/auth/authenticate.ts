import { MINUTE, type Access } from '@rigdeck/contract';
import type { FastifyRequest } from 'fastify';
import { after } from '../platform/clock';
import type { Context } from '../platform/context';
import { anyOf } from '../platform/db/database';
import type { Caller } from '../platform/http/api';
import { ApiError } from '../platform/http/api-error';
import { readAccessToken } from './access-token';

const STEP_UP_MS = 10 * MINUTE;

/** A socket passes its token. For a route it is the bearer header. */
export async function authenticate(
  ctx: Context,
  request: FastifyRequest,
  access: Exclude<Access, 'public'>,
  token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '',
): Promise<Caller> {
  const subject = await readAccessToken(ctx, token);
  const session = await ctx.db
    .selectFrom('sessions')
    .selectAll()
    .where('id', '=', subject.sessionId)
    .executeTakeFirstOrThrow(() => new ApiError('invalid_token'));
  if (access === 'stepUp' && after(session.password_given_at, STEP_UP_MS) < ctx.clock.now()) {
    throw new ApiError('step_up_required');
  }
  return { ...subject, deviceLabel: session.device_label, place: session.place };
}

/** Whether each session that has not ended is still trusted. Open sockets are held against this. */
export async function trustOfSessions(ctx: Context, ids: string[]): Promise<Map<string, boolean>> {
  const sessions = await ctx.db
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', anyOf(ids))
    .execute();
  return new Map(sessions.map(({ id }) => [id, true]));
}
