import { once } from 'node:events';
import { createWriteStream, existsSync } from 'node:fs';
import { readFile, rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { RemedyError } from '@rigdeck/cli-kit';
import type { Config } from '../platform/config';
import type { Db } from '../platform/db/database';
import { loadKeys } from '../platform/keys';
import { readCa } from '../platform/tls';
import { FORMAT, type Entry } from './format';
import { readTables } from './read-tables';
import { appliedMigrations } from './schema';

/** Resolves with the number of rows. The file appears only once it is whole. */
export async function writeBackup(
  db: Db,
  config: Config,
  path: string,
  onProgress: (rows: number) => void,
): Promise<number> {
  if (existsSync(path)) {
    throw new RemedyError(
      `${path} exists. Give the backup another name.`,
      `${path} já existe. Dê outro nome ao backup.`,
    );
  }
  // A backup with the wrong key would restore to a server that cannot start.
  await loadKeys(db, config.masterKeyFile);
  const masterKey = await readFile(config.masterKeyFile, 'utf8');

  const draft = `${path}.${process.pid}.part`;
  const file = createWriteStream(draft, { mode: 0o600, flush: true });
  await once(file, 'open');
  const gzip = createGzip({ level: 3 });
  const written = pipeline(gzip, file);
  let rowCount = 0;
  async function write(entry: Entry): Promise<void> {
    if ('rows' in entry) onProgress((rowCount += entry.rows.length));
    if (gzip.errored) throw gzip.errored;
    if (!gzip.write(`${JSON.stringify(entry)}\n`)) await once(gzip, 'drain');
  }
  async function writeAll(): Promise<void> {
    const migrations = await appliedMigrations(db);
    await write({ format: FORMAT, migrations, masterKey, ca: await readCa(config) });
    await db.connection().execute(async (connection) => {
      for await (const entry of readTables(connection)) await write(entry);
    });
    await write({ rowCount });
    gzip.end();
  }
  try {
    await Promise.all([writeAll(), written]);
    await rename(draft, path);
    return rowCount;
  } finally {
    gzip.destroy();
    await rm(draft, { force: true });
  }
}
