import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@rigdeck/contract';
import pg from 'pg';
import { isThisHost } from '../config';
import { columnParsers } from './column-parsers';
import {
  EVENT_CHANNEL,
  kyselyOver,
  type Connection,
  type Database,
  type Listener,
} from './database';

/** A database on another computer is reached over verified TLS, whatever the URL says. */
export function securedUrl(databaseUrl: URL): string {
  const url = new URL(databaseUrl);
  // The driver's own reading, since a query or PGHOST can name the host too.
  const { host } = new pg.Client(url.href);
  if (!host.startsWith('/') && !isThisHost(host)) {
    url.searchParams.delete('ssl');
    url.searchParams.set('sslmode', 'verify-full');
  }
  return url.href;
}

const SESSION_SETTINGS = [
  // No query here is large enough to gain from these two, and both take cores away from taps.
  'set jit = off',
  'set max_parallel_workers_per_gather = 0',
  // The default is for spinning disks. With it, a join for a few thousand machines reads them all.
  'set random_page_cost = 1.1',
].join(';');

// A broken connection also fails its query, which is where it is handled.
const ignore = (): void => undefined;

async function keepListening(
  options: pg.ClientConfig,
  listener: Listener,
): Promise<() => Promise<void>> {
  let stopped = false;
  let client: pg.Client;

  async function start(): Promise<void> {
    client = new pg.Client({ ...options, query_timeout: 10 * SECOND });
    client.on('error', ignore);
    client.on('notification', ({ payload }) => listener.onMessage(payload ?? ''));
    await client.connect();
    await client.query(`listen ${EVENT_CHANNEL}`);
    client.once('end', () => void resume());
  }

  async function resume(): Promise<void> {
    while (!stopped) {
      try {
        await start();
        return listener.onResumed();
      } catch {
        void client.end();
        await sleep(SECOND);
      }
    }
  }

  await start();
  // A connection that died in silence would otherwise pass for a quiet one.
  const probe = setInterval(() => {
    const probed = client;
    probed.query('select 1').catch(() => probed.end());
  }, 15 * SECOND);
  return async () => {
    stopped = true;
    clearInterval(probe);
    await client.end();
  };
}

function openPool(options: pg.ClientConfig, max: number): pg.Pool {
  return new pg.Pool({
    ...options,
    max,
    // A tap that has to open a connection waits for a new process with cold caches.
    idleTimeoutMillis: 0,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- the pool awaits it
    onConnect: (client) => client.on('error', ignore).query(SESSION_SETTINGS),
  }).on('error', ignore);
}

export function openPostgres(databaseUrl: URL): Database {
  const options = {
    connectionString: securedUrl(databaseUrl),
    connectionTimeoutMillis: 5 * SECOND,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30 * SECOND,
    types: columnParsers,
    application_name: 'rigdeck',
  };
  const [pool, urgentPool] = [openPool(options, 10), openPool(options, 6)];
  const connect = (): Promise<Connection> => pool.connect();
  return {
    db: kyselyOver(connect),
    urgentDb: kyselyOver(() => urgentPool.connect()),
    connect,
    listen: (listener) => keepListening(options, listener),
    close: async () => void (await Promise.all([pool.end(), urgentPool.end()])),
  };
}
