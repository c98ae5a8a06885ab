import {
  type ErrorCode,
  LIVE_HEARTBEAT_MS,
  liveAuthSchema,
  liveCloseCodes,
  type LiveFrame,
  type Locale,
  type Localized,
  SECOND,
} from '@rigdeck/contract';
import type { FastifyRequest } from 'fastify';
import type { RawData, WebSocket } from 'ws';
import { accountLocale } from '../activity/account-locale';
import { authenticate, trustOfSessions } from '../auth/authenticate';
import type { Context } from '../platform/context';
import type { Api } from '../platform/http/api';
import { ApiError } from '../platform/http/api-error';
import { changeKinds, FleetFeed, type FeedChanges } from './fleet-feed';

const AUTH_WITHIN_MS = 10 * SECOND;
const MAX_UNSENT_BYTES = 16 * 1024 * 1024;
const TRY_AGAIN_LATER = 1013;
const REFUSALS: ErrorCode[] = ['invalid_token', 'token_not_allowed', 'token_blocked'];

interface Phone {
  sessionId: string;
  locale: Locale;
}

interface Audience {
  feed: FleetFeed;
  phones: Map<WebSocket, Phone>;
}

type FrameContent = FeedChanges | 'resync' | 'heartbeat';

function frameOf(what: FrameContent, serverTime: string, locale: Locale): LiveFrame {
  if (typeof what === 'string') return { type: what, serverTime };
  const { worded, ...changes } = what;
  return { type: 'changes', serverTime, ...changes, ...worded?.[locale] };
}

function closeCodeOf(error: unknown): number {
  if (error instanceof ApiError && error.code === 'verification_required')
    return liveCloseCodes.verificationRequired;
  const isRefusal =
    error instanceof SyntaxError || (error instanceof ApiError && REFUSALS.includes(error.code));
  return isRefusal ? liveCloseCodes.unauthorized : TRY_AGAIN_LATER;
}

export function installLive({ app }: Api, ctx: Context): void {
  const audiences = new Map<string, Audience>();

  function send(phones: Iterable<[WebSocket, Phone]>, what: FrameContent): void {
    const serverTime = ctx.clock.now().toISOString();
    const texts: Partial<Localized> = {};
    for (const [socket, { locale }] of phones) {
      if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.close(liveCloseCodes.tooSlow);
      else socket.send((texts[locale] ??= JSON.stringify(frameOf(what, serverTime, locale))));
    }
  }

  async function dropEndedSessions(those: Audience[]): Promise<void> {
    const phones = those.flatMap((audience) => [...audience.phones]);
    if (phones.length === 0) return;
    const trust = await trustOfSessions(
      ctx,
      phones.map(([, { sessionId }]) => sessionId),
    );
    for (const [socket, { sessionId }] of phones) {
      if (!trust.has(sessionId)) socket.close(liveCloseCodes.unauthorized);
      else if (!trust.get(sessionId)) socket.close(liveCloseCodes.verificationRequired);
    }
  }

  async function join(socket: WebSocket, userId: string, phone: Phone): Promise<void> {
    const phones = audiences.get(userId)?.phones ?? new Map<WebSocket, Phone>();
    const feed =
      audiences.get(userId)?.feed ?? new FleetFeed(ctx, userId, (what) => send(phones, what));
    audiences.set(userId, { feed, phones });
    phones.set(socket, phone);
    socket.once(
      'close',
      () => phones.delete(socket) && phones.size === 0 && audiences.delete(userId),
    );
    if (feed.isReady) send([[socket, phone]], 'resync');
    else feed.tick();
    // The session may have ended while it was being checked, when no event would have found it.
    await dropEndedSessions([{ feed, phones }]);
  }

  async function admit(socket: WebSocket, request: FastifyRequest, data: RawData): Promise<void> {
    const auth = liveAuthSchema.safeParse(JSON.parse(data.toString())).data;
    const token = auth?.accessToken ?? '';
    const { userId, sessionId } = await authenticate(ctx, request, 'session', token);
    const locale = auth?.locale ?? (await accountLocale(ctx.db, userId));
    if (socket.readyState === socket.OPEN) await join(socket, userId, { sessionId, locale });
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
    for (const { feed, phones } of everyone()) if (feed.isReady) send(phones, 'heartbeat');
  });
  ctx.jobs.afterClockSetBack('live figures', async () =>
    everyone().forEach(({ feed }) => feed.reload()),
  );
  ctx.events.onResync(async () => {
    await heartbeat.run();
    for (const { feed } of everyone()) feed.reload();
  });
}
