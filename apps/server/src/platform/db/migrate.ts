import { RemedyError } from '@rigdeck/cli-kit';
import { Migrator, sql, type Migration } from 'kysely';
import type { Db } from './database';

/** SQL by name, applied in the order of the names. A released one never changes. */
export type Migrations = Record<string, string>;

/** In another encoding, a name or a worker with an emoji could not be stored. */
async function requireUtf8(db: Db): Promise<void> {
  const { encoding } = await db
    .selectNoFrom(({ fn }) => fn<string>('getdatabaseencoding').as('encoding'))
    .executeTakeFirstOrThrow();
  if (encoding === 'UTF8') return;
  const create = 'createdb --encoding=UTF8 --locale=C --template=template0 NAME';
  throw new RemedyError(
    `The database's encoding is ${encoding}, and Rigdeck needs UTF8. Make one with "${create}". To take data along, use "rigdeck backup" and "rigdeck restore --move".`,
    `A codificação do banco é ${encoding}, e o Rigdeck precisa de UTF8. Crie um com "${create}". Para levar os dados, use "rigdeck backup" e "rigdeck restore --move".`,
  );
}

export async function migrate(db: Db, migrations: Migrations): Promise<void> {
  await requireUtf8(db);
  const steps = Object.entries(migrations).map(([name, text]): [string, Migration] => [
    name,
    { up: async (trx) => void (await sql.raw(text).execute(trx)) },
  ]);
  const provider = { getMigrations: () => Promise.resolve(Object.fromEntries(steps)) };
  // Otherwise it checks their order by the dates at which they ran, and a date can be wrong.
  const migrator = new Migrator({ db, provider, allowUnorderedMigrations: true });
  const { error } = await migrator.migrateToLatest();
  if (!error) return;
  if (/previously executed migration .* is missing/.test(String(error))) {
    throw new RemedyError(
      'The database was written by a newer Rigdeck. Upgrade this program. Nothing was changed.',
      'O banco de dados foi gravado por um Rigdeck mais novo. Atualize este programa. Nada foi alterado.',
    );
  }
  throw error;
}
