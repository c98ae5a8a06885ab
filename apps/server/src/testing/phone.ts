import { once } from 'node:events';
import type { LiveChanges, LiveFrame, Locale } from '@rigdeck/contract';
import { WebSocket } from 'ws';

/** A client of the live socket. Resolves once it is subscribed, or refused. */
export async function openPhone(
  { url, ca }: { url: string; ca: string },
  accessToken: string,
  headers = {},
  locale?: Locale,
) {
  const socket = new WebSocket(new URL('/live', url), { ca, headers });
  const frames: LiveFrame[] = [];
  socket.on('message', (data) => frames.push(JSON.parse(data.toString())));
  const closed = new Promise<number>((resolve) => socket.once('close', resolve));
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'auth', accessToken, locale }));
  await Promise.race([once(socket, 'message'), closed]);
  return {
    socket,
    frames,
    /** Resolves with the close code. */
    closed,
    text: () => JSON.stringify(frames),
    /** All of one kind of change so far, oldest first. */
    all: (kind: keyof LiveChanges) =>
      frames.flatMap((frame): unknown => (frame.type === 'changes' ? (frame[kind] ?? []) : [])),
  };
}
