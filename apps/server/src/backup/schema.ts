import { sql } from 'kysely';
import type { Db } from '../platform/db/database';

export interface StoredTable {
  name: string;
  /** Set for a partition, as the partitioned table and the SQL of its bounds. */
  partition: { of: string; bounds: string } | null;
}

/** Every table that holds rows, each after those that it refers to. */
export async function storedTables(db: Db): Promise<StoredTable[]> {
  const { rows } = await sql<StoredTable & { refersTo: string[] }>`
    select relname as name,
      (select json_build_object('of', inhparent::regclass, 'bounds', pg_get_expr(relpartbound, oid))
        from pg_inherits where inhrelid = pg_class.oid) as partition,
      array(select confrelid::regclass::text from pg_constraint
        where conrelid = pg_class.oid and contype = 'f' and confrelid <> conrelid) as "refersTo"
    from pg_class
    where relnamespace = current_schema()::regnamespace and relkind = 'r'
      and relname not like 'kysely%'
    order by relname`.execute(db);
  const ordered = new Map<string, StoredTable>();
  const visit = ({ name, partition, refersTo }: (typeof rows)[number]): void => {
    rows.filter((row) => refersTo.includes(row.name)).forEach(visit);
    ordered.set(name, { name, partition });
  };
  rows.forEach(visit);
  return [...ordered.values()];
}

export async function appliedMigrations(db: Db): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    select name from kysely_migration order by name`.execute(db);
  return rows.map(({ name }) => name);
}

/** As `migrate` does, which cannot run inside a transaction. */
export async function applyMigrations(
  trx: Db,
  migrations: [name: string, text: string][],
): Promise<void> {
  for (const [name, text] of migrations) {
    await sql.raw(text).execute(trx);
    await sql`insert into kysely_migration values (${name}, ${new Date().toISOString()})`.execute(
      trx,
    );
  }
}

/** Moves each identity column's counter past the rows that were loaded with their own values. */
export async function advanceCounters(db: Db): Promise<void> {
  const { rows } = await sql<{ table_name: string; column_name: string }>`
    select table_name, column_name from information_schema.columns
    where table_schema = current_schema() and is_identity = 'YES'`.execute(db);
  for (const { table_name: table, column_name: column } of rows) {
    await sql`select setval(pg_get_serial_sequence(${table}, ${column}), max(${sql.id(column)}))
      from ${sql.id(table)}`.execute(db);
  }
}
