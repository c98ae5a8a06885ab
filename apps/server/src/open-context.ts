import { join } from 'node:path';
import { connectToHolder, lockFolder, RemedyError } from '@rigdeck/cli-kit';
import type { Logger } from 'pino';
import { migrations } from './migrations';
import { AgentLinks } from './platform/agent-links';
import { Clock, systemTime, type TimeSource } from './platform/clock';
import type { Config } from './platform/config';
import type { Context } from './platform/context';
import type { Database, Db } from './platform/db/database';
import { openEmbedded } from './platform/db/embedded';
import { borrowDatabase, lendDatabase } from './platform/db/lending';
import { migrate } from './platform/db/migrate';
import { openPostgres } from './platform/db/postgres';
import { Events } from './platform/events';
import { Geo } from './platform/geo';
import { Jobs } from './platform/jobs';
import { loadKeys } from './platform/keys';

/** Takes the data folder for this process alone and opens its database. A `given` one stays open. */
export async function holdDatabase(
  config: Config,
  log: Logger,
  given?: Database,
): Promise<Database> {
  const { dataDir, databaseUrl } = config;
  const lock = await lockFolder(dataDir);
  if (!lock) {
    throw new RemedyError(
      `Another Rigdeck is using ${dataDir}. Stop it first, or give this one its own RIGDECK_DATA_DIR.`,
      `Outro Rigdeck está usando ${dataDir}. Pare-o primeiro ou dê a este o seu próprio RIGDECK_DATA_DIR.`,
    );
  }
  const database =
    given ??
    (databaseUrl
      ? openPostgres(databaseUrl)
      : openEmbedded({ folder: join(dataDir, 'database') }, log));
  const stopLending = lendDatabase(lock.server, database);
  return {
    ...database,
    async close() {
      stopLending();
      if (!given) await database.close();
      await lock.release();
    },
  };
}

/** The database for a host command, whether or not a server is running on it. */
export async function reachDatabase(
  config: Config,
  log: Logger,
): Promise<Pick<Database, 'db' | 'close'>> {
  if (config.databaseUrl) return openPostgres(config.databaseUrl);
  const holder = await connectToHolder(config.dataDir);
  return holder ? borrowDatabase(holder) : holdDatabase(config, log);
}

/** Brings the database up to date and loads its keys. */
export async function createContext(
  config: Config,
  db: Db,
  log: Logger,
  time: TimeSource = systemTime,
): Promise<Context> {
  await migrate(db, migrations);
  return contextOver(config, db, log, time);
}

/** For a database that is up to date. */
export async function contextOver(
  config: Config,
  db: Db,
  log: Logger,
  time: TimeSource = systemTime,
): Promise<Context> {
  const keys = await loadKeys(db, config.masterKeyFile);
  const clock = new Clock(time);
  const services = {
    events: new Events(log),
    jobs: new Jobs(log, clock),
    agents: new AgentLinks(),
  };
  return {
    config,
    db,
    urgentDb: db,
    clock,
    log,
    keys,
    geo: new Geo(config.geoFolder, log),
    ...services,
  };
}
