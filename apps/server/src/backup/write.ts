import { once } from 'node:events';
import { createWriteStream, existsSync } from 'node:fs';
import { readFile, rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { RemedyError } from '@rigdeck/cli-kit';
import { sql } from 'kysely';
import type { Config } from '../platform/config';
import type { Db } from '../platform/db/database';
import { loadKeys } from '../platform/keys';
import { readCa } from '../platform/tls';
import { FORMAT, type Entry } from './format';
import { appliedMigrations, storedTables, type StoredTable } from './schema';

const PAGES_PER_READ = 64;
const UNDEFINED_TABLE = '42P01';

/** A few pages at a time, so that neither memory nor a statement grows with the table. */
async function* entriesOf(db: Db, table: StoredTable): AsyncGenerator<Entry> {
  const { rows: sizes } = await sql<{ pages: number }>`
    select (pg_relation_size(${table.name}) / current_setting('block_size')::int)::int as pages
  `.execute(db);
  yield table;
  for (let page = 0; page < (sizes[0]?.pages ?? 0); page += PAGES_PER_READ) {
    const { rows } = await sql<{ text: string }>`
      select whole::text as text from ${sql.id(table.name)} as whole
      where ctid >= ${`(${page},0)`}::tid and ctid < ${`(${page + PAGES_PER_READ},0)`}::tid
    `.execute(db);
    if (rows.length > 0) yield { rows: rows.map(({ text }) => text) };
  }
}

async function copyTables(db: Db, write: (entry: Entry) => Promise<void>): Promise<void> {
  const tables = await storedTables(db);
  await db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (trx) => {
      for (const table of tables.filter(({ partition }) => !partition)) {
        for await (const entry of entriesOf(trx, table)) await write(entry);
      }
    });
  // Partitions hold history: it is large and nothing refers to it, so the server need not wait.
  for (const table of tables.filter(({ partition }) => partition)) {
    try {
      for await (const entry of entriesOf(db, table)) await write(entry);
    } catch (error) {
      const droppedByRetention = (error as { code?: string }).code === UNDEFINED_TABLE;
      if (!droppedByRetention) throw error;
    }
  }
}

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
    await copyTables(db, write);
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
