import { once } from 'node:events';
import { createServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import {
  type AgentFrame,
  agentFrameSchema,
  limits,
  listedMachineSchema,
  type ServerFrame,
} from '@rigdeck/contract';
import { generate } from 'selfsigned';
import { WebSocketServer } from 'ws';

export const makeCertificate = () =>
  generate([{ name: 'commonName', value: 'localhost' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });

export interface FrameServerOptions {
  /** Binds whatever a hello lists. */
  bindAll?: boolean;
  /** Takes each frame instead of `frames`. */
  onFrame?(frame: AgentFrame): void;
}

/** The server's side of the frames and nothing more. A frame that breaks the contract throws. */
export async function startFrameServer({ bindAll, onFrame }: FrameServerOptions = {}) {
  const { cert, private: key } = await makeCertificate();
  const https = createServer({ cert, key });
  const sockets = new WebSocketServer({ server: https, maxPayload: limits.messageBytes });
  await once(https.listen(0, '127.0.0.1'), 'listening');

  const server = {
    url: `https://127.0.0.1:${(https.address() as AddressInfo).port}`,
    ca: cert,
    frames: [] as AgentFrame[],
    authorizations: [] as (string | undefined)[],
    bound: new Set<string>(),
    clients: sockets.clients,
    of: <T extends AgentFrame['type']>(type: T) =>
      server.frames.filter(
        (frame): frame is Extract<AgentFrame, { type: T }> => frame.type === type,
      ),
    send: (frame: ServerFrame) =>
      sockets.clients.forEach((client) => client.send(JSON.stringify(frame))),
    hangUp: () => sockets.clients.forEach((client) => client.terminate()),
    stop() {
      server.hangUp();
      https.close();
    },
  };

  sockets.on('connection', (socket, request) => {
    server.authorizations.push(request.headers.authorization);
    socket.on('message', (data) => {
      const frame = agentFrameSchema.parse(JSON.parse(String(data)));
      if (onFrame) onFrame(frame);
      else server.frames.push(frame);
      if (frame.type === 'reports') server.send({ type: 'stored', seq: frame.seq });
      if (frame.type !== 'hello') return;
      if (bindAll)
        for (const each of frame.machines) server.bound.add(listedMachineSchema.parse(each).serial);
      if (frame.more) return;
      server.send({ type: 'bound', serials: [...server.bound], claimed: server.bound.size > 0 });
    });
  });
  return server;
}
