import { DAY, warrantyStatusOn, type WarrantyRecord } from '@rigdeck/contract';
import { after } from '../platform/clock';
import type { Context } from '../platform/context';
import { ApiError } from '../platform/http/api-error';
import type { WarrantySource } from './source';
import type { WarrantyFacts } from './tables';

const CACHE_MS = DAY;

const unknownFacts: WarrantyFacts = { model: null, shipDate: null, warrantyEnd: null };

export async function lookUpWarranty(
  { db, clock, log }: Context,
  source: WarrantySource,
  serial: string,
): Promise<WarrantyRecord> {
  const now = clock.now();
  let entry = await db
    .selectFrom('warranty_cache')
    .select(['facts', 'fetched_at'])
    .where('serial', '=', serial)
    .executeTakeFirst();
  let stale = false;
  if (!entry || after(entry.fetched_at, CACHE_MS) <= now) {
    try {
      const fresh = { facts: await source.find(serial), fetched_at: now };
      entry = fresh;
      await db
        .insertInto('warranty_cache')
        .values({ serial, ...fresh })
        .onConflict((conflict) => conflict.column('serial').doUpdateSet(fresh))
        .execute();
    } catch (err) {
      log.warn({ err }, 'warranty lookup failed');
      if (!entry) throw new ApiError('unavailable');
      stale = entry.fetched_at < now;
    }
  }
  const facts = entry.facts ?? unknownFacts;
  const status = warrantyStatusOn(now.toISOString().slice(0, 10), facts.warrantyEnd);
  return { serial, ...facts, status, fetchedAt: entry.fetched_at.toISOString(), stale };
}

/** Anyone can type endless unknown serials, and their entries are no use once stale. */
export async function dropStaleUnknowns({ db, clock }: Context): Promise<void> {
  await db
    .deleteFrom('warranty_cache')
    .where('facts', 'is', null)
    .where('fetched_at', '<', after(clock.now(), -CACHE_MS))
    .execute();
}
