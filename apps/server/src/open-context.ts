import { join } from 'node:path';
import { lockFolder, RemedyError, type FolderLock } from '@rigdeck/cli-kit';
import type { Logger } from 'pino';
import { migrations } from './migrations';
import { AgentLinks } from './platform/agent-links';
import { systemClock, type Clock } from './platform/clock';
import type { Config } from './platform/config';
import type { Context } from './platform/context';
import type { Database } from './platform/db/database';
import { openEmbedded } from './platform/db/embedded';
import { migrate } from './platform/db/migrate';
import { openPostgres } from './platform/db/postgres';
import { Events } from './platform/events';
import { Jobs } from './platform/jobs';
import { loadKeys } from './platform/keys';

export interface Surroundings {
  log: Logger;
  clock?: Clock;
  /** Used in place of the configured one, and left open. */
  database?: Database;
}

export interface OpenContext {
  ctx: Context;
  database: Database;
  lock: FolderLock;
  close(): Promise<void>;
}

export async function lockDataDir({ dataDir }: Config): Promise<FolderLock> {
  const lock = await lockFolder(dataDir);
  if (lock) return lock;
  throw new RemedyError(
    `Another Rigdeck is using ${dataDir}. Stop it first, or give this one its own RIGDECK_DATA_DIR.`,
    `Outro Rigdeck está usando ${dataDir}. Pare-o primeiro ou dê a este o seu próprio RIGDECK_DATA_DIR.`,
  );
}

export function openDatabase({ databaseUrl, dataDir }: Config, log: Logger): Database {
  return databaseUrl ? openPostgres(databaseUrl) : openEmbedded(join(dataDir, 'database'), log);
}

/** Takes the data folder, and brings the database up to date. */
export async function openContext(config: Config, given: Surroundings): Promise<OpenContext> {
  const { log, clock = systemClock } = given;
  const lock = await lockDataDir(config);
  const database = given.database ?? openDatabase(config, log);
  const close = async (): Promise<void> => {
    if (!given.database) await database.close();
    await lock.release();
  };
  try {
    const { db } = database;
    await migrate(db, migrations);
    const keys = await loadKeys(db, config.masterKeyFile);
    const services = { events: new Events(log), jobs: new Jobs(log), agents: new AgentLinks() };
    return { ctx: { config, db, clock, log, keys, ...services }, database, lock, close };
  } catch (error) {
    await close();
    throw error;
  }
}
