import type { WarrantyRecord } from '@rigdeck/contract';

export type WarrantyFacts = Pick<WarrantyRecord, 'model' | 'shipDate' | 'warrantyEnd'>;

declare module '../platform/db/database' {
  interface Tables {
    warranty_records: {
      serial: string;
      model: string | null;
      ship_date: string | null;
      warranty_end: string;
    };
    /** `facts` is null when the source did not know the serial. */
    warranty_cache: { serial: string; facts: WarrantyFacts | null; fetched_at: Date };
  }
}
