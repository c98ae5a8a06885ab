// Many rows in one statement and one parameter. PostgreSQL reads them with the table's own types.
import {
  sql,
  type AliasedRawBuilder,
  type InsertQueryBuilder,
  type InsertResult,
  type RawBuilder,
  type Selectable,
} from 'kysely';
import { jsonb, type Db, type Tables } from './database';

type Column<Table extends keyof Tables> = keyof Selectable<Tables[Table]> &
  keyof Tables[Table] &
  string;
type Row<Table extends keyof Tables, Name extends Column<Table>> = Pick<
  Selectable<Tables[Table]>,
  Name
>;

const columnList = (columns: readonly string[], prefix = ''): RawBuilder<unknown> =>
  sql.join(columns.map((column) => sql.ref(prefix + column)));

/** These columns of the rows as a table named `given`, for `from`, `using` or a join. */
export function givenRows<Table extends keyof Tables, Name extends Column<Table>>(
  table: Table,
  columns: readonly Name[],
  rows: readonly Row<Table, NoInfer<Name>>[],
): AliasedRawBuilder<Row<Table, Name>, 'given'> {
  const values = rows.map((row) => {
    const value: Record<string, unknown> = {};
    // A key that is left out reads as null, and costs nothing to send.
    for (const column of columns) value[column] = row[column] ?? undefined;
    return value;
  });
  return sql<
    Row<Table, Name>
  >`jsonb_populate_recordset(null::${sql.table(table)}, ${jsonb(values)})`.as('given');
}

/** Inserts the rows in their order. Add `onConflict` or `returning`, then execute it. */
export function insertRows<Table extends keyof Tables, Name extends Column<Table>>(
  db: Db,
  table: Table,
  columns: readonly Name[],
  rows: readonly Row<Table, NoInfer<Name>>[],
): InsertQueryBuilder<Tables, Table, InsertResult> {
  return db
    .insertInto(table)
    .columns(columns)
    .expression(sql`select ${columnList(columns)} from ${givenRows(table, columns, rows)}`);
}

/** Sets these columns on the stored rows that have the same `key`. */
export async function updateRows<
  Table extends keyof Tables,
  Key extends Column<Table>,
  Name extends Column<Table>,
>(
  db: Db,
  table: Table,
  key: Key,
  columns: readonly Name[],
  rows: readonly Row<Table, NoInfer<Key | Name>>[],
): Promise<void> {
  if (rows.length === 0) return;
  await sql`update ${sql.table(table)} as stored
    set (${columnList(columns)}) = row(${columnList(columns, 'given.')})
    from ${givenRows<Table, Key | Name>(table, [key, ...columns], rows)}
    where ${sql.ref(`stored.${key}`)} = ${sql.ref(`given.${key}`)}`.execute(db);
}
