import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import { createServer } from 'node:https';
import { isIP, isIPv6, type AddressInfo } from 'node:net';
import { hostname, networkInterfaces } from 'node:os';
import { RemedyError } from '@rigdeck/cli-kit';
import { localeOf, SECOND } from '@rigdeck/contract';
import type { DataFolder } from '../platform/data-folder';
import { pageCertificate } from './certificate';
import { renderPage, type PageFacts } from './render';
import { stylesheet } from './style';

const MAX_CONNECTIONS = 64;
const IDLE_MS = 10 * SECOND;

const commonHeaders = {
  'content-security-policy':
    "default-src 'none'; style-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
  'cache-control': 'no-store',
  'cross-origin-resource-policy': 'same-origin',
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
};

export interface PageOptions {
  host: string;
  port: number;
  folder: DataFolder;
  facts(): PageFacts;
}

export interface Page {
  urls: string[];
  fingerprint: string;
  close(): void;
}

type Answer = [status: number, mediaType?: string, body?: string];

function addressesServed(host: string): string[] {
  if (host !== '0.0.0.0' && host !== '::') return [host];
  const onLan = Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal);
  return [...onLan.map(({ address }) => address), '127.0.0.1'];
}

/** Serves the read-only local page over HTTPS. */
export async function startPage({ host, port, folder, facts }: PageOptions): Promise<Page> {
  const served = addressesServed(host.toLowerCase());
  const computer = hostname().toLowerCase();
  const ownNames = new Set(['localhost', computer, `${computer}.local`, ...served]);
  const pem = await pageCertificate(folder, ['localhost', ...served]);

  function answer({ method, url = '', headers }: IncomingMessage): Answer {
    // Another site can point a name of its own at this address. It cannot do so with a number.
    const asked = (headers.host ?? '')
      .toLowerCase()
      .replace(/:\d+$/, '')
      .replace(/^\[|\]$/g, '');
    if (!isIP(asked) && !ownNames.has(asked)) return [421];
    if (method !== 'GET' && method !== 'HEAD') return [405];
    const [path, query] = url.split('?');
    if (path === '/style.css') return [200, 'text/css', stylesheet];
    if (path !== '/') return [404];
    const locale = localeOf(headers['accept-language']);
    return [200, 'text/html', renderPage(facts(), new URLSearchParams(query), locale)];
  }

  const server = createServer(
    // An elliptic-curve key, so these are the forward-secret AEAD suites of TLS 1.2.
    {
      key: pem,
      cert: pem,
      minVersion: 'TLSv1.2',
      ciphers: 'ECDHE+AESGCM:ECDHE+CHACHA20',
      handshakeTimeout: IDLE_MS,
    },
    (request, response) => {
      const [status, mediaType = 'text/plain', body] = answer(request);
      const type = `${mediaType}; charset=utf-8`;
      response.writeHead(status, { ...commonHeaders, allow: 'GET, HEAD', 'content-type': type });
      response.end(body ?? response.statusMessage);
    },
  ).setTimeout(IDLE_MS);
  server.maxConnections = MAX_CONNECTIONS;
  await once(server.listen(port, host), 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    throw new RemedyError(
      `Cannot serve the local page on ${host}, port ${port} (${code}). Choose another --page-port or --page-host.`,
      `Não foi possível abrir a página local em ${host}, porta ${port} (${code}). Escolha outro --page-port ou --page-host.`,
    );
  });
  const chosenPort = (server.address() as AddressInfo).port;
  return {
    urls: served.map((name) => `https://${isIPv6(name) ? `[${name}]` : name}:${chosenPort}/`),
    fingerprint: new X509Certificate(pem).fingerprint256,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
