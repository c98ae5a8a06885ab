import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type RequestListener } from 'node:http';
import { createServer as createTlsServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

/** A loopback web server that keeps what it is sent. With a null `status` it never answers. */
export async function startListener(tls?: { cert: string; key: string }) {
  const state = {
    status: 200 as number | null,
    requests: [] as {
      path?: string;
      headers: IncomingHttpHeaders;
      body: string;
      status: number | null;
    }[],
  };
  const answer: RequestListener = async (request, response) => {
    const { status } = state;
    state.requests.push({
      path: request.url,
      headers: request.headers,
      body: await text(request),
      status,
    });
    if (status) response.writeHead(status, { location: '/moved' }).end('marker-reply-body');
  };
  const server = tls ? createTlsServer(tls, answer) : createServer(answer);
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  const host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return Object.assign(state, {
    host,
    url: `${tls ? 'https' : 'http'}://${host}`,
    /** The JSON bodies that were answered with 200. */
    accepted: () =>
      state.requests.filter(({ status }) => status === 200).map(({ body }) => JSON.parse(body)),
    stop() {
      server.close();
      server.closeAllConnections();
    },
  });
}
