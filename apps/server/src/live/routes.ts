import {
  LIVE_HEARTBEAT_MS,
  liveAuthSchema,
  liveCloseCodes,
  SECOND,
  type LiveChanges,
  type LiveFrame,
} from '@rigdeck/contract';
import type { FastifyRequest } from 'fastify';
import type { RawData, WebSocket } from 'ws';
import { authenticate, trustOfSessions } from '../auth/authenticate';
import type { Context } from '../platform/context';
import type { Api, Caller } from '../platform/http/api';
import { ApiError } from '../platform/http/api-error';
import { changeKinds, FleetFeed } from './fleet-feed';

const AUTH_WITHIN_MS = 10 * SECOND;
const MAX_UNSENT_BYTES = 16 * 1024 * 1024;
const TRY_AGAIN_LATER = 1013;

interface Audience {
  feed: FleetFeed;
  /** Each socket's session. */
  phones: Map<WebSocket, string>;
}

function closeCodeOf(error: unknown): number {
  if (error instanceof ApiError && error.code === 'verification_required')
    return liveCloseCodes.verificationRequired;
  const isRefusal =
    error instanceof SyntaxError || (error instanceof ApiError && error.code === 'invalid_token');
  return isRefusal ? liveCloseCodes.unauthorized : TRY_AGAIN_LATER;
}

export function installLive({ app }: Api, ctx: Context): void {
  const audiences = new Map<string, Audience>();

  function send(sockets: Iterable<WebSocket>, what: LiveChanges | 'resync' | 'heartbeat'): void {
    const serverTime = ctx.clock.now().toISOString();
    const frame: LiveFrame =
      typeof what === 'string'
        ? { type: what, serverTime }
        : { type: 'changes', serverTime, ...what };
    const text = JSON.stringify(frame);
    for (const socket of sockets) {
      if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.close(liveCloseCodes.tooSlow);
      else socket.send(text);
    }
  }

  async function dropEndedSessions(those: Audience[]): Promise<void> {
    const phones = those.flatMap((audience) => [...audience.phones]);
    if (phones.length === 0) return;
    const trust = await trustOfSessions(
      ctx,
      phones.map(([, sessionId]) => sessionId),
    );
    for (const [socket, sessionId] of phones) {
      if (!trust.has(sessionId)) socket.close(liveCloseCodes.unauthorized);
      else if (!trust.get(sessionId)) socket.close(liveCloseCodes.verificationRequired);
    }
  }

  async function join(socket: WebSocket, { userId, sessionId }: Caller): Promise<void> {
    const phones = audiences.get(userId)?.phones ?? new Map<WebSocket, string>();
    const feed =
      audiences.get(userId)?.feed ??
      new FleetFeed(ctx, userId, (what) => send(phones.keys(), what));
    audiences.set(userId, { feed, phones });
    phones.set(socket, sessionId);
    socket.once(
      'close',
      () => phones.delete(socket) && phones.size === 0 && audiences.delete(userId),
    );
    if (feed.isReady) send([socket], 'resync');
    else feed.tick();
    // The session may have ended while it was being checked, when no event would have found it.
    await dropEndedSessions([{ feed, phones }]);
  }

  async function admit(socket: WebSocket, request: FastifyRequest, data: RawData): Promise<void> {
    const token = liveAuthSchema.safeParse(JSON.parse(data.toString())).data?.accessToken ?? '';
    const caller = await authenticate(ctx, request, 'session', token);
    if (socket.readyState === socket.OPEN) await join(socket, caller);
  }

  app.get('/live', { websocket: true }, (socket, request) => {
    const deadline = setTimeout(() => socket.terminate(), AUTH_WITHIN_MS);
    socket.once('close', () => clearTimeout(deadline));
    socket.once('message', (data) => {
      clearTimeout(deadline);
      admit(socket, request, data).catch((error: unknown) => socket.close(closeCodeOf(error)));
    });
  });

  const everyone = (): Audience[] => [...audiences.values()];
  for (const kind of changeKinds)
    ctx.events.on(kind, (userId, ids) => audiences.get(userId)?.feed.note(kind, ids));
  ctx.agents.on('readingsStored', (userId, read) => audiences.get(userId)?.feed.pass(read()));
  ctx.events.on('alert_rules', (userId) => audiences.get(userId)?.feed.reload());
  ctx.events.on('sessions', (userId) => dropEndedSessions([audiences.get(userId) ?? []].flat()));
  ctx.jobs.every(SECOND, 'silent machines', async () =>
    everyone().forEach(({ feed }) => feed.tick()),
  );
  const heartbeat = ctx.jobs.every(LIVE_HEARTBEAT_MS * 0.8, 'live heartbeat', async () => {
    // With the database down there is no heartbeat, so phones stop taking their figures for live.
    await dropEndedSessions(everyone());
    for (const { phones } of everyone()) send(phones.keys(), 'heartbeat');
  });
  ctx.events.onResync(async () => {
    await heartbeat.run();
    for (const { feed } of everyone()) feed.reload();
  });
}
