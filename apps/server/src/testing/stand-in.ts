import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pino } from 'pino';
import { distrustRestoredData } from '../backup/after-restore';
import { inspect } from '../backup/format';
import { restoreBackup } from '../backup/restore';
import { writeBackup } from '../backup/write';
import { contextOver, holdDatabase } from '../open-context';
import { readConfig } from '../platform/config';
import { MailSpool } from '../platform/mail/spool';
import { caFileOf } from '../platform/tls';
import { startServer } from '../server';
import { ApiClient } from './client';
import { freePort } from './free-port';
import { borrowMemoryDatabase, emptyDatabase, returnMemoryDatabase } from './memory-databases';

/** Real time plus an offset or, once frozen, only what `jump` adds. */
export function movableClock() {
  let offsetMs = 0;
  let frozenAt: number | undefined;
  const now = () => new Date((frozenAt ?? Date.now()) + offsetMs);
  let errorMs = 0;
  return {
    now,
    /** The server's own computer, whose date `setWrongBy` can falsify. */
    ofServer: { now: () => new Date(+now() + errorMs), uptimeMs: () => +now() },
    setWrongBy: (spanMs: number) => void (errorMs = spanMs),
    jump: (spanMs: number) => void (offsetMs += spanMs),
    jumpTo: (instant: string | Date) => void (offsetMs += +new Date(instant) - +now()),
    freeze: () => void (frozenAt ??= Date.now()),
  };
}

export interface StandInOptions {
  /** RIGDECK_ settings. Without a database URL, the database lives in memory. */
  env?: Record<string, string>;
  /** Uses the data folder's embedded database. */
  onDisk?: boolean;
  webRoot?: string;
  clock?: ReturnType<typeof movableClock>;
}

export type StandIn = Awaited<ReturnType<typeof startStandIn>>;

/** The real server on a free loopback port, with a throwaway data folder and a movable clock. */
export async function startStandIn({
  env,
  onDisk,
  webRoot,
  clock = movableClock(),
}: StandInOptions = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'rigdeck-test-'));
  const port = String(await freePort());
  const config = readConfig({ RIGDECK_DATA_DIR: dataDir, RIGDECK_PORT: port, ...env });
  const logs: string[] = [];
  const log = pino(
    {},
    {
      write(line) {
        logs.push(line);
        if (line.startsWith('{"level":50')) console.error(line);
      },
    },
  );
  let database = config.databaseUrl || onDisk ? undefined : await borrowMemoryDatabase(log);
  const start = () => startServer(config, { log, time: clock.ofServer, database, webRoot });

  let running = await start();
  const url = `https://localhost:${config.port}`;
  const ca = await readFile(config.ownCertificate?.certFile ?? caFileOf(config), 'utf8');
  return {
    url,
    ca,
    config,
    clock,
    logs,
    /** Calls with no token. */
    anonymous: new ApiClient(url, ca),
    get ctx() {
      return running.ctx;
    },
    /** Moves the clock, then runs every job once. */
    async advance(spanMs: number) {
      clock.jump(spanMs);
      await running.ctx.jobs.runAll();
    },
    /** What was mailed to an address so far, newest first. */
    async mailTo(address: string) {
      await running.ctx.jobs.runAll();
      return new MailSpool(config.dataDir).read(address);
    },
    /** Keeps only the database and the data folder. Sockets must connect again. */
    async restart(downForMs = 0) {
      await running.close();
      clock.jump(downForMs);
      running = await start();
    },
    /** Backs up, and gives the way to lose the database and restore that backup without `--move`. */
    async backUp() {
      const path = join(dataDir, `${randomUUID()}.backup`);
      await writeBackup(running.ctx.db, config, path, () => {});
      return async (downForMs = 0) => {
        await running.close();
        clock.jump(downForMs);
        const { db, close } = await holdDatabase(config, log, database);
        await emptyDatabase({ db });
        await restoreBackup(
          db,
          config,
          { path, ...(await inspect(path)) },
          () => {},
          async (trx) =>
            distrustRestoredData(await contextOver(config, trx, log, clock.ofServer), trx),
        ).finally(close);
        running = await start();
      };
    },
    async stop() {
      await running.close();
      if (database) await returnMemoryDatabase(database);
      database = undefined;
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
