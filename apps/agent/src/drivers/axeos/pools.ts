import { parsePoolUrl, type PoolSlot, type ReportedPool } from '@rigdeck/contract';
import { MinerError } from '../driver';
import { flagOf, numberOf, rowsOf, textOf, type Fields } from '../parsing/values';
import { fillSlots } from '../transport/write';
import { isNerd } from './nerd';

const PREFIXES = ['stratum', 'fallbackStratum'];
export const SLOTS = PREFIXES.length;
const HIDDEN_PASSWORD = '*****';

function poolIn(fields: Fields, prefix: string): ReportedPool {
  const host = textOf(fields[`${prefix}URL`]);
  const scheme = flagOf(fields[`${prefix}TLS`]) || fields[`${prefix}TLS`] === 2 ? 'ssl' : 'tcp';
  return {
    url: host && `stratum+${scheme}://${host}:${textOf(fields[`${prefix}Port`])}`,
    worker: textOf(fields[`${prefix}User`]),
  };
}

/** From v2.15 it keeps a list of pools, of which two are in use. */
function listedPoolsInUse(info: Fields): Fields[] {
  const stored = rowsOf(info.pools);
  return [info.primaryPoolIndex, info.secondaryPoolIndex].map((chosen, slot) => {
    const id = numberOf(chosen) ?? slot;
    return { ...stored.find((pool, index) => (pool.id ?? index) === id), id };
  });
}

/** The primary and the fallback. An unused one has an empty URL. */
export function configuredPools(info: Fields): ReportedPool[] {
  if (!Array.isArray(info.pools)) return PREFIXES.map((prefix) => poolIn(info, prefix));
  return listedPoolsInUse(info).map((pool) => poolIn(pool, 'stratum'));
}

function slotFields({ url, worker, password }: PoolSlot, prefix: string, info: Fields): Fields {
  const isListed = Array.isArray(info.pools);
  const hasTls = isListed || 'stratumTLS' in info;
  const address = parsePoolUrl(url);
  const keepsOldPassword = isListed && password === HIDDEN_PASSWORD;
  if (
    !address ||
    address.host.startsWith('[') ||
    (address.encrypted && !hasTls) ||
    keepsOldPassword
  ) {
    throw new MinerError('pool_field_rejected');
  }
  const tls = typeof info.stratumTLS === 'boolean' ? address.encrypted : +address.encrypted;
  return {
    [`${prefix}URL`]: address.host,
    [`${prefix}Port`]: address.port,
    [`${prefix}User`]: worker,
    [`${prefix}Password`]: password,
    // A slot that was set to Stratum V2 would stay so. Builds without it ignore the key.
    [`${prefix}Protocol`]: isNerd(info) ? 0 : 'SV1',
    ...(hasTls && { [`${prefix}TLS`]: tls }),
  };
}

/** The PATCH that sets both pools, in the form that the firmware behind `info` reads. */
export function poolsPatch(wanted: PoolSlot[], info: Fields): Fields {
  const slots = fillSlots(wanted, SLOTS);
  // The owner may have pinned the fallback, which would leave the new primary unused.
  const unpinned = { useFallbackStratum: 0 };
  if (!Array.isArray(info.pools)) {
    return Object.assign(
      unpinned,
      ...slots.map((pool, slot) => slotFields(pool, PREFIXES[slot] ?? '', info)),
    );
  }
  const sharesOneEntry = info.primaryPoolIndex === info.secondaryPoolIndex;
  const inUse = listedPoolsInUse(sharesOneEntry ? { pools: info.pools } : info);
  // An entry is replaced whole, so its other settings are sent back.
  const pools = slots.map((pool, slot) => ({
    ...inUse[slot],
    ...slotFields(pool, 'stratum', info),
  }));
  return { ...unpinned, pools, primaryPoolIndex: inUse[0]?.id, secondaryPoolIndex: inUse[1]?.id };
}
