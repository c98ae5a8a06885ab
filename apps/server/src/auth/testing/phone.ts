import { once } from 'node:events';
import { WebSocket } from 'ws';
import type { StandIn } from '../../testing/stand-in';

export async function openPhone({ url, ca }: StandIn, accessToken: string, headers = {}) {
  const socket = new WebSocket(new URL('/live', url), { ca, headers });
  const frames: string[] = [];
  socket.on('message', (data) => frames.push(data.toString()));
  const closed = once(socket, 'close').then(([code]) => code as number);
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'auth', accessToken }));
  await Promise.race([once(socket, 'message'), closed]);
  return { closed, text: () => frames.join('\n') };
}
