import { RemedyError } from '@rigdeck/cli-kit';
import { Migrator, sql, type Migration } from 'kysely';
import type { Db } from './database';

/** SQL by name, applied in the order of the names. A released one never changes. */
export type Migrations = Record<string, string>;

export async function migrate(db: Db, migrations: Migrations): Promise<void> {
  const steps = Object.entries(migrations).map(([name, text]): [string, Migration] => [
    name,
    { up: async (trx) => void (await sql.raw(text).execute(trx)) },
  ]);
  const provider = { getMigrations: () => Promise.resolve(Object.fromEntries(steps)) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (!error) return;
  if (/previously executed migration .* is missing/.test(String(error))) {
    throw new RemedyError(
      'The database was written by a newer Rigdeck. Upgrade this program. Nothing was changed.',
      'O banco de dados foi gravado por um Rigdeck mais novo. Atualize este programa. Nada foi alterado.',
    );
  }
  throw error;
}
