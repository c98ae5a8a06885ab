// No transaction stays open while the file is written, so a slow disk never holds up the server.
import { randomBytes } from 'node:crypto';
import { sql, type RawBuilder } from 'kysely';
import type { Db, Tables } from '../platform/db/database';
import type { Entry } from './format';
import { storedTables, type StoredTable } from './schema';

const ROWS_PER_READ = 1000;
const PAGES_PER_READ = 32;
const UNDEFINED_TABLE = '42P01';

/** History and warranties are large and nothing refers to them, so they need not be of one instant. */
const standsAlone = ({ name, partition }: StoredTable): boolean =>
  partition !== null || name === ('warranty_records' satisfies keyof Tables);

/** The tables as they are at one instant. A cursor `with hold` keeps its rows after the commit. */
async function* readTogether(db: Db, tables: StoredTable[]): AsyncGenerator<Entry> {
  const run = randomBytes(4).toString('hex');
  const cursorOf = ({ name }: StoredTable): RawBuilder<unknown> => sql.id(`${name}_${run}`);
  const declarations = tables.map(
    (table) => sql`declare ${cursorOf(table)} no scroll cursor with hold
      for select whole from ${sql.id(table.name)} as whole`,
  );
  // Statements that are sent together are one transaction.
  await sql`set transaction isolation level repeatable read; ${sql.join(declarations, sql`;`)}`.execute(
    db,
  );
  for (const table of tables) {
    yield table;
    const fetch = sql<{ whole: string }>`fetch ${sql.lit(ROWS_PER_READ)} from ${cursorOf(table)}`;
    for (
      let { rows } = await fetch.execute(db);
      rows.length > 0;
      { rows } = await fetch.execute(db)
    ) {
      yield { rows: rows.map(({ whole }) => whole) };
    }
    await sql`close ${cursorOf(table)}`.execute(db);
  }
}

/** A few pages at a time, so that neither memory nor a statement grows with the table. */
async function* readByPages(db: Db, table: StoredTable): AsyncGenerator<Entry> {
  const { rows: sizes } = await sql<{ pages: number }>`
    select (pg_relation_size(${table.name}) / current_setting('block_size')::int)::int as pages
  `.execute(db);
  yield table;
  for (let page = 0; page < (sizes[0]?.pages ?? 0); page += PAGES_PER_READ) {
    const { rows } = await sql<{ whole: string }>`
      select whole from ${sql.id(table.name)} as whole
      where ctid >= ${`(${page},0)`}::tid and ctid < ${`(${page + PAGES_PER_READ},0)`}::tid
    `.execute(db);
    if (rows.length > 0) yield { rows: rows.map(({ whole }) => whole) };
  }
}

/** Every table with its rows. `connection` must be a single one, since it holds cursors. */
export async function* readTables(connection: Db): AsyncGenerator<Entry> {
  const tables = await storedTables(connection);
  yield* readTogether(
    connection,
    tables.filter((table) => !standsAlone(table)),
  );
  for (const table of tables.filter(standsAlone)) {
    try {
      yield* readByPages(connection, table);
    } catch (error) {
      const droppedByRetention = (error as { code?: string }).code === UNDEFINED_TABLE;
      if (!droppedByRetention) throw error;
    }
  }
}
