// Anyone with an account picks a destination's URL, so it must not lead into the host's own network.
import type { LookupAddress } from 'node:dns';
import { lookup } from 'node:dns/promises';
import ipaddr from 'ipaddr.js';
import { isThisHost } from '../platform/config';

const GLOBAL_IPV6 = '2000::/3';

type Address = ipaddr.IPv4 | ipaddr.IPv6;

function isWithin(address: Address, entry: string): boolean {
  if (!entry.includes('/')) return address.toString() === ipaddr.process(entry).toString();
  const range = ipaddr.parseCIDR(entry);
  return address.kind() === range[0].kind() && address.match(range);
}

/** A public address, or one among the addresses and ranges that the host listed. */
export function isAllowedAddress(text: string, listed: string[]): boolean {
  const address = ipaddr.process(text);
  const isPublic =
    address.range() === 'unicast' && (address.kind() === 'ipv4' || isWithin(address, GLOBAL_IPV6));
  return isPublic || listed.some((entry) => isWithin(address, entry));
}

/** The addresses that may be connected to for this URL, or why there is none. */
export async function resolveAllowed(
  { protocol, hostname }: URL,
  listed: string[],
): Promise<LookupAddress[] | 'not_encrypted' | 'unknown_host' | 'not_allowed'> {
  if (protocol !== 'https:' && !isThisHost(hostname)) return 'not_encrypted';
  const found = await lookup(hostname.replace(/^\[|\]$/g, ''), { all: true }).catch(() => []);
  if (found.length === 0) return 'unknown_host';
  const allowed = found.filter(({ address }) => isAllowedAddress(address, listed));
  return allowed.length > 0 ? allowed : 'not_allowed';
}
