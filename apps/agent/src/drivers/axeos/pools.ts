import { parsePoolUrl, type PoolSlot, type ReportedPool } from '@rigdeck/contract';
import { MinerError } from '../driver';
import { flagOf, numberOf, rowsOf, textOf, type Fields } from '../parsing/values';
import { fillSlots } from '../transport/write';

const PREFIXES = ['stratum', 'fallbackStratum'];
export const SLOTS = PREFIXES.length;

function poolIn(fields: Fields, prefix: string): ReportedPool {
  const host = textOf(fields[`${prefix}URL`]);
  const scheme = flagOf(fields[`${prefix}TLS`]) || fields[`${prefix}TLS`] === 2 ? 'ssl' : 'tcp';
  return {
    url: host && `stratum+${scheme}://${host}:${textOf(fields[`${prefix}Port`])}`,
    worker: textOf(fields[`${prefix}User`]),
  };
}

/** The primary and the fallback. An unused one has an empty URL. */
export function configuredPools(info: Fields): ReportedPool[] {
  if (!Array.isArray(info.pools)) return PREFIXES.map((prefix) => poolIn(info, prefix));
  const stored = rowsOf(info.pools);
  return [info.primaryPoolIndex, info.secondaryPoolIndex].map((chosen, slot) => {
    const id = numberOf(chosen) ?? slot;
    return poolIn(stored.find((pool, index) => (pool.id ?? index) === id) ?? {}, 'stratum');
  });
}

/** The PATCH that sets both pools, in the form that the firmware behind `info` reads. */
export function poolsPatch(wanted: PoolSlot[], info: Fields): Fields {
  const listed = Array.isArray(info.pools);
  const hasTls = listed || 'stratumTLS' in info;
  const entries = fillSlots(wanted, SLOTS).map(({ url, worker, password }, slot) => {
    const address = parsePoolUrl(url);
    if (!address || address.host.startsWith('[') || (address.encrypted && !hasTls)) {
      throw new MinerError('pool_field_rejected');
    }
    const prefix = listed ? 'stratum' : PREFIXES[slot];
    const tls = typeof info.stratumTLS === 'boolean' ? address.encrypted : +address.encrypted;
    return {
      [`${prefix}URL`]: address.host,
      [`${prefix}Port`]: address.port,
      [`${prefix}User`]: worker,
      [`${prefix}Password`]: password,
      ...(hasTls && { [`${prefix}TLS`]: tls }),
    };
  });
  if (!listed) return Object.assign({}, ...entries);
  const pools = entries.map((entry, id) => ({ id, ...entry }));
  return { pools, primaryPoolIndex: 0, secondaryPoolIndex: 1 };
}
