import { fileURLToPath } from 'node:url';
import { sql } from 'kysely';
import ts from 'typescript';
import { expect, test } from 'vitest';
import { onPostgres, startTestServer } from '../testing';

/** What the driver makes of each PostgreSQL type. JSON and arrays are objects. */
const kindOfColumn = {
  uuid: 'string',
  text: 'string',
  int8: 'string',
  numeric: 'string',
  int2: 'number',
  int4: 'number',
  float4: 'number',
  float8: 'number',
  bool: 'boolean',
  timestamptz: 'Date',
  date: 'string',
};

function kindOfType(checker, type) {
  const isA = (other) => checker.isTypeAssignableTo(type, other);
  if (isA(checker.getStringType())) return 'string';
  if (isA(checker.getNumberType())) return 'number';
  if (isA(checker.getBooleanType())) return 'boolean';
  return type.symbol?.name === 'Date' ? 'Date' : 'object';
}

/** Every column of the `Tables` interface, as the compiler sees it. */
function declaredColumns() {
  const source = fileURLToPath(new URL('..', import.meta.url));
  const program = ts.createProgram(ts.sys.readDirectory(source, ['.ts'], [], ['**/tables.ts']), {
    strict: true,
    module: ts.ModuleKind.Preserve,
  });
  const checker = program.getTypeChecker();
  const database = checker.getSymbolAtLocation(
    program.getSourceFile(`${source}platform/db/database.ts`),
  );
  const tables = checker.getDeclaredTypeOfSymbol(
    checker.tryGetMemberInModuleExports('Tables', database),
  );
  return tables.getProperties().flatMap((table) =>
    checker
      .getTypeOfSymbol(table)
      .getProperties()
      .map((column) => {
        const declared = checker.getTypeOfSymbol(column);
        // Kysely's `Generated` and `ColumnType` keep what a select gives in this property.
        const selected = declared.getProperty('__select__');
        const type = selected ? checker.getTypeOfSymbol(selected) : declared;
        const orNull = checker.isTypeAssignableTo(checker.getNullType(), type) ? ' | null' : '';
        return `${table.name}.${column.name}: ${kindOfType(checker, type.getNonNullableType())}${orNull}`;
      }),
  );
}

test.skipIf(onPostgres)('the table types agree with the migrated schema', async () => {
  const { ctx } = await startTestServer();
  const { rows } = await sql`
    select relname, attname, typname, attnotnull from pg_class
    join pg_attribute on attrelid = pg_class.oid and attnum > 0
    join pg_type on pg_type.oid = atttypid
    where relnamespace = current_schema()::regnamespace and relkind in ('r', 'p')
      and not relispartition and relname not like 'kysely%'`.execute(ctx.db);
  const stored = rows.map(
    ({ relname, attname, typname, attnotnull }) =>
      `${relname}.${attname}: ${kindOfColumn[typname] ?? 'object'}${attnotnull ? '' : ' | null'}`,
  );
  expect(stored).toContain('machines.serial: string');
  expect(declaredColumns().sort()).toEqual(stored.sort());
});
