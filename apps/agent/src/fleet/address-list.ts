import { isIPv6 } from 'node:net';
import { usualPorts, type MinerAddress } from '../drivers/driver';
import { MAX_ADDRESSES, parseHosts, tooManyAddresses } from './hosts';

/** One address that the owner allowed the agent to talk to. */
export interface AddressEntry {
  address: MinerAddress;
  name?: string;
  /** Most addresses of a range hold nothing, and that is not a problem to show. */
  inRange: boolean;
}

export interface EntryDetails {
  name?: string;
  username?: string;
  password?: string;
  httpPort?: number;
  cgminerPort?: number;
  whatsminerPort?: number;
}

export function entriesOf(hostText: string, details: EntryDetails = {}): AddressEntry[] {
  const { hosts, isRange, httpPort } = parseHosts(hostText);
  const { username, password } = details;
  const ports = {
    http: httpPort ?? details.httpPort ?? usualPorts.http,
    cgminer: details.cgminerPort ?? usualPorts.cgminer,
    whatsminer: details.whatsminerPort ?? usualPorts.whatsminer,
  };
  return hosts.map((host) => ({
    address: { host, ports, username, password },
    name: isRange ? undefined : details.name,
    inRange: isRange,
  }));
}

export const addressKey = ({ host, ports }: MinerAddress): string =>
  `${host} ${ports.http} ${ports.cgminer} ${ports.whatsminer}`;

export function addressLabel({ host, ports }: MinerAddress): string {
  if (ports.http === usualPorts.http) return host;
  return `${isIPv6(host) ? `[${host}]` : host}:${ports.http}`;
}

/** By address. One listed by itself wins over a range that also covers it; otherwise the later. */
export class AddressList {
  readonly byKey = new Map<string, AddressEntry>();

  add(entries: Iterable<AddressEntry>): this {
    for (const entry of entries) {
      const key = addressKey(entry.address);
      if (entry.inRange && this.byKey.get(key)?.inRange === false) continue;
      this.byKey.set(key, entry);
      if (this.byKey.size > MAX_ADDRESSES) throw tooManyAddresses();
    }
    return this;
  }
}
