import { chunk } from 'es-toolkit';
import { insertRows } from '../platform/db/bulk';
import type { Db } from '../platform/db/database';
import type { WarrantyFacts } from './tables';

export interface WarrantySource {
  /** Null for a serial that it does not know. Throws when it cannot be reached. */
  find(serial: string): Promise<WarrantyFacts | null>;
}

export type WarrantyRow = WarrantyFacts & { serial: string; warrantyEnd: string };

const ROWS_PER_STATEMENT = 1000;

/** The built-in source: a table that the host fills from a CSV file. */
export function importedWarranties(db: Db): WarrantySource {
  return {
    async find(serial) {
      const facts = await db
        .selectFrom('warranty_records')
        .select(['model', 'ship_date as shipDate', 'warranty_end as warrantyEnd'])
        .where('serial', '=', serial)
        .executeTakeFirst();
      return facts ?? null;
    },
  };
}

/**
 * Adds the rows or replaces those of the same serial. A column that no row fills keeps what is
 * stored. There is no transaction around it, since a long one would hold up every command.
 */
export async function storeWarranties(db: Db, rows: WarrantyRow[]): Promise<void> {
  const hasModels = rows.some(({ model }) => model);
  const hasShipDates = rows.some(({ shipDate }) => shipDate);
  for (const some of chunk(rows, ROWS_PER_STATEMENT)) {
    const records = some.map(({ serial, model, shipDate, warrantyEnd }) => ({
      serial,
      model,
      ship_date: shipDate,
      warranty_end: warrantyEnd,
    }));
    await insertRows(
      db,
      'warranty_records',
      ['serial', 'model', 'ship_date', 'warranty_end'],
      records,
    )
      .onConflict((conflict) =>
        conflict.column('serial').doUpdateSet(({ ref }) => ({
          warranty_end: ref('excluded.warranty_end'),
          ...(hasModels && { model: ref('excluded.model') }),
          ...(hasShipDates && { ship_date: ref('excluded.ship_date') }),
        })),
      )
      .execute();
  }
  await db.deleteFrom('warranty_cache').execute();
}
