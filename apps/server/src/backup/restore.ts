import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { RemedyError, writeSecretFile } from '@rigdeck/cli-kit';
import { partition } from 'es-toolkit';
import { sql } from 'kysely';
import { migrations } from '../migrations';
import type { Config } from '../platform/config';
import type { Db } from '../platform/db/database';
import { migrate } from '../platform/db/migrate';
import { readCa, writeCa } from '../platform/tls';
import { readEntries, type Header } from './format';
import { advanceCounters, applyMigrations, storedTables } from './schema';

async function requireRoom(db: Db, config: Config, header: Header): Promise<void> {
  for (const { name } of await storedTables(db)) {
    const { rows } = await sql`select from ${sql.id(name)} limit 1`.execute(db);
    if (rows.length === 0) continue;
    throw new RemedyError(
      'The database already holds data, and a restore never overwrites. Restore into a new RIGDECK_DATA_DIR or an empty PostgreSQL database.',
      'O banco já tem dados, e a restauração nunca sobrescreve. Restaure em um novo RIGDECK_DATA_DIR ou em um banco PostgreSQL vazio.',
    );
  }
  const file = config.masterKeyFile;
  if (existsSync(file) && (await readFile(file, 'utf8')).trim() !== header.masterKey.trim()) {
    throw new RemedyError(
      `${file} is another key than the backup's. Restore into a new RIGDECK_DATA_DIR, or move that file away.`,
      `${file} é uma chave diferente da do backup. Restaure em um novo RIGDECK_DATA_DIR ou tire esse arquivo do lugar.`,
    );
  }
}

export async function loadRows(
  trx: Db,
  path: string,
  onProgress: (rows: number) => void,
): Promise<void> {
  let table = '';
  let isHistory = false;
  let loaded = 0;
  for await (const entry of readEntries(path)) {
    if ('name' in entry) [table, isHistory] = [entry.name, entry.partition !== null];
    if ('name' in entry && entry.partition) {
      await sql`create table if not exists ${sql.id(table)}
        partition of ${sql.id(entry.partition.of)} ${sql.raw(entry.partition.bounds)}`.execute(trx);
    }
    if (!('rows' in entry)) continue;
    // History is read while it is written, so a row that moved meanwhile can be there twice.
    const onRepeat = isHistory ? sql`on conflict do nothing` : sql``;
    await sql`insert into ${sql.id(table)} overriding system value
      select * from unnest(${entry.rows}::text[]::${sql.id(table)}[]) ${onRepeat}`.execute(trx);
    onProgress((loaded += entry.rows.length));
  }
  await advanceCounters(trx);
}

/** Loads a backup into an empty database, all or nothing. The caller has inspected the file. */
export async function restoreBackup(
  db: Db,
  config: Config,
  backup: Header & { path: string },
  onProgress: (rows: number) => void,
  beforeCommit?: (trx: Db) => Promise<void>,
): Promise<void> {
  if (backup.migrations.some((name) => !(name in migrations))) {
    throw new RemedyError(
      'The backup was made by a newer Rigdeck. Upgrade this program. Nothing was changed.',
      'O backup foi feito por um Rigdeck mais novo. Atualize este programa. Nada foi alterado.',
    );
  }
  await requireRoom(db, config, backup);
  // The rows fit the schema of their day. Later migrations then carry them forward.
  const [ofItsDay, later] = partition(Object.entries(migrations), ([name]) =>
    backup.migrations.includes(name),
  );
  await migrate(db, Object.fromEntries(ofItsDay));
  if (!existsSync(config.masterKeyFile)) {
    await writeSecretFile(config.masterKeyFile, backup.masterKey);
  }
  if (backup.ca && !(await readCa(config))) await writeCa(config, backup.ca);
  await db.transaction().execute(async (trx) => {
    await loadRows(trx, backup.path, onProgress);
    await applyMigrations(trx, later);
    await beforeCommit?.(trx);
  });
  await sql`analyze`.execute(db);
}
