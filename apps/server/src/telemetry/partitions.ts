import { DAY, MINUTE } from '@rigdeck/contract';
import { sql } from 'kysely';
import type { Db } from '../platform/db/database';

export const BUCKET_MS = 5 * MINUTE;

/** The start of the span that a time lies in. */
export const startOf = (time: number, span: number): number => time - (time % span);

/** History is split by time, so that retention drops a table and never deletes rows. */
export class Partitions {
  private readonly made = new Set<number>();

  private constructor(
    private readonly table: string,
    private readonly spanMs: number,
    private readonly isVacuumed: boolean,
  ) {}

  /** Written once and dropped after an hour, so a vacuum would be wasted on them. */
  static ofRawReadings = (): Partitions => new Partitions('raw_readings', BUCKET_MS, false);
  static ofRollups = (): Partitions => new Partitions('machine_rollups', DAY, true);

  private nameAt(ms: number): string {
    return `${this.table}_${startOf(ms, this.spanMs) / 1000}`;
  }

  /** Call it outside a transaction, before writing rows at these times. */
  async ensure(db: Db, times: Iterable<number>): Promise<void> {
    for (const ms of times) {
      const start = startOf(ms, this.spanMs);
      if (this.made.has(start)) continue;
      const bound = (at: number): unknown => sql.lit(new Date(at).toISOString());
      await this.alone(
        db,
        sql`create table if not exists ${sql.id(this.nameAt(start))}
        partition of ${sql.id(this.table)}
        for values from (${bound(start)}) to (${bound(start + this.spanMs)})
        with (autovacuum_enabled = ${sql.lit(this.isVacuumed)})`,
      );
      this.made.add(start);
    }
  }

  async dropBefore(db: Db, ms: number): Promise<void> {
    const { rows } = await sql<{ name: string }>`select inhrelid::regclass::text as name
      from pg_inherits where inhparent = ${this.table}::regclass`.execute(db);
    for (const { name } of rows) {
      const start = Number(name.slice(this.table.length + 1)) * 1000;
      if (start + this.spanMs > ms) continue;
      await this.alone(db, sql`drop table if exists ${sql.id(name)}`);
      this.made.delete(start);
    }
  }

  private alone(db: Db, statement: ReturnType<typeof sql>): Promise<void> {
    return db.transaction().execute(async (trx) => {
      // While this waits for its lock, reports wait behind it. Giving up is the lesser harm.
      await sql`set local lock_timeout = '1s'`.execute(trx);
      await sql`select pg_advisory_xact_lock(hashtext(${this.table}))`.execute(trx);
      await statement.execute(trx);
    });
  }
}
