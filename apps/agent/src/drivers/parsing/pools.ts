import type { Reading } from '../driver';
import { flagOf, numberOf, rowsOf, sumOf, textOf, type Fields } from './values';

export interface Pool {
  url: string;
  worker: string;
}

export function poolOf(url: unknown, worker: unknown): Pool {
  const address = textOf(url).trim();
  return {
    url: !address || address.includes('://') ? address : `stratum+tcp://${address}`,
    worker: textOf(worker),
  };
}

const isOwners = ({ URL, User }: Fields): boolean =>
  textOf(URL).trim() !== '' && ![URL, User].some((name) => /^devfee$/i.test(textOf(name)));

function ownersPools(reply: Fields | undefined): Fields[] {
  return rowsOf(reply?.POOLS)
    .filter(isOwners)
    .sort((a, b) => (numberOf(a.Priority) ?? 0) - (numberOf(b.Priority) ?? 0));
}

/** From the reply to `pools`, in priority order. */
export function cgminerPoolList(reply: Fields): Pool[] {
  return ownersPools(reply).map(({ URL, User }) => poolOf(URL, User));
}

export function cgminerPoolReading(
  reply: Fields | undefined,
): Pick<Reading, 'pool' | 'acceptedShares'> {
  const pools = ownersPools(reply);
  const active = pools.find((pool) => flagOf(pool['Stratum Active']));
  return {
    pool: active ? poolOf(active.URL, active.User) : null,
    acceptedShares: sumOf(pools.map((pool) => pool.Accepted)),
  };
}
