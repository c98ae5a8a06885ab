import type { ReportedPool } from '@rigdeck/contract';
import { MinerError } from '../driver';
import { flagOf, numberOf, rowsOf, sumOf, textOf, type Fields } from './values';

/** Firmware that is built on Antminer's and takes a fee lists its own pools after the owner's. */
const OWNER_SLOTS = 3;

/** One of the owner's slots, as the firmware gave it. */
export interface RawSlot {
  url: unknown;
  worker: unknown;
  isActive?: boolean;
  accepted?: unknown;
  rejected?: unknown;
}

export interface PoolReading {
  pool?: ReportedPool;
  /** Undefined when the firmware lists no slots, as many do while asleep or starting. */
  pools?: ReportedPool[];
  sharesAccepted?: unknown;
  sharesRejected?: unknown;
}

function poolOf({ url, worker }: RawSlot): ReportedPool {
  const address = textOf(url).trim();
  return {
    url: !address || address.includes('://') ? address : `stratum+tcp://${address}`,
    worker: textOf(worker),
  };
}

/** The slots that are not empty. */
export const poolsIn = (slots: RawSlot[]): ReportedPool[] =>
  slots.map(poolOf).filter(({ url }) => url);

/** For reading back from a mining process, which lists no slots while it restarts. */
export function poolsOnceStarted(slots: RawSlot[]): ReportedPool[] {
  if (slots.length === 0) throw new MinerError('not_ready');
  return poolsIn(slots);
}

/** `slots` are in priority order. */
export function poolReading(slots: RawSlot[]): PoolReading {
  return {
    pool: poolsIn(slots.filter(({ isActive }) => isActive))[0],
    pools: slots.length > 0 ? poolsIn(slots) : undefined,
    sharesAccepted: sumOf(slots.map(({ accepted }) => accepted)),
    sharesRejected: sumOf(slots.map(({ rejected }) => rejected)),
  };
}

/** It goes by the row's place and type, never by its worker, which anyone can choose. */
const isFeePool = ({ POOL, Type, URL }: Fields): boolean =>
  (numberOf(POOL) ?? 0) >= OWNER_SLOTS || !!numberOf(Type) || URL === 'DevFee';

const priorityOf = ({ Priority, Status }: Fields): number =>
  Status === 'Disabled' ? Number.MAX_SAFE_INTEGER : (numberOf(Priority) ?? 0);

/** From the reply to `pools`, in priority order. */
export function cgminerSlots(reply: Fields | undefined, { listsFeePools = false } = {}): RawSlot[] {
  return rowsOf(reply?.POOLS)
    .filter((row) => !listsFeePools || !isFeePool(row))
    .sort((a, b) => priorityOf(a) - priorityOf(b))
    .map((row) => ({
      url: row.URL,
      worker: row.User,
      isActive: flagOf(row['Stratum Active']),
      accepted: row.Accepted,
      rejected: row.Rejected,
    }));
}
