import { chunk } from 'es-toolkit';
import { sql } from 'kysely';
import { jsonb, type Db } from '../platform/db/database';
import type { WarrantyFacts } from './tables';

export interface WarrantySource {
  /** Null for a serial that it does not know. Throws when it cannot be reached. */
  find(serial: string): Promise<WarrantyFacts | null>;
}

export type WarrantyRow = WarrantyFacts & { serial: string };

const ROWS_PER_STATEMENT = 5000;

/** The built-in source: a table that the host fills from a CSV file. */
export function importedWarranties(db: Db): WarrantySource {
  return {
    async find(serial) {
      const facts = await db
        .selectFrom('warranty_records')
        .select([
          'model',
          sql<string | null>`to_char(ship_date, 'YYYY-MM-DD')`.as('shipDate'),
          sql<string>`to_char(warranty_end, 'YYYY-MM-DD')`.as('warrantyEnd'),
        ])
        .where('serial', '=', serial)
        .executeTakeFirst();
      return facts ?? null;
    },
  };
}

/** Adds the rows or replaces those of the same serial, all or none. */
export function storeWarranties(db: Db, rows: WarrantyRow[]): Promise<void> {
  return db.transaction().execute(async (trx) => {
    for (const some of chunk(rows, ROWS_PER_STATEMENT)) {
      await sql`
        insert into warranty_records (serial, model, ship_date, warranty_end)
        select * from jsonb_to_recordset(${jsonb(some)})
          as row (serial text, model text, "shipDate" date, "warrantyEnd" date)
        on conflict (serial) do update set model = excluded.model,
          ship_date = excluded.ship_date, warranty_end = excluded.warranty_end`.execute(trx);
    }
    await trx.deleteFrom('warranty_cache').execute();
  });
}
