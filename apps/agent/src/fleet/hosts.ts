import { isIP, isIPv4 } from 'node:net';
import { RemedyError } from '@rigdeck/cli-kit';
import ipaddr from 'ipaddr.js';

/** All that the listed addresses and ranges may add up to: a /18. */
export const MAX_ADDRESSES = 16_384;

export interface HostList {
  hosts: string[];
  isRange: boolean;
  /** From `host:port`. */
  httpPort?: number;
}

const NAME = /^(?=.{1,253}$)(?![\d.-]+$)(?!0x)\w[\w-]*(\.\w[\w-]*)*\.?$/;

/** The error does not quote the text: in a row with a stray comma, it is part of a password. */
export function parsePort(text: string): number {
  const port = /^\d{1,5}$/.test(text) ? Number(text) : 0;
  if (port >= 1 && port <= 65_535) return port;
  throw new RemedyError(
    'A port is a whole number from 1 to 65535.',
    'Uma porta é um número inteiro de 1 a 65535.',
  );
}

/** An address, a name, `10.0.0.0/24`, `10.0.0.5-10.0.0.40` or `10.0.0.5-40`, with any `:port`. */
export function parseHosts(typed: string): HostList {
  // People copy a miner's address from the browser's bar.
  const text = typed
    .trim()
    .toLowerCase()
    .replace(/^http:\/\/|\/$/g, '')
    .replace(/\s*[-–]\s*/, '-');
  const [, bracketed, plain, port] = /^(?:\[(.+)\]|([^:]+))(?::(.*))?$/.exec(text) ?? [];
  const host = bracketed ?? plain ?? text;
  const httpPort = port === undefined ? undefined : parsePort(port);
  if (isIP(host) || NAME.test(host)) return { hosts: [host], isRange: false, httpPort };
  const [first, last] = rangeEnds(host) ?? [];
  if (first === undefined || last === undefined || last < first) {
    // The local page shows this error, and what follows the address may be a login.
    const shown = typed.replace(/(?<=\S)[\s,;|].*/s, '…');
    throw new RemedyError(
      `"${shown}" is not an address, a name or a range. Write it like 192.168.1.50, 192.168.1.0/24 or 192.168.1.50-99.`,
      `"${shown}" não é um endereço, um nome nem uma faixa. Escreva como 192.168.1.50, 192.168.1.0/24 ou 192.168.1.50-99.`,
    );
  }
  if (last - first >= MAX_ADDRESSES) throw tooManyAddresses();
  const hosts = Array.from({ length: last - first + 1 }, (_, offset) => toAddress(first + offset));
  return { hosts, isRange: true, httpPort };
}

export function tooManyAddresses(): RemedyError {
  return new RemedyError(
    `A relay watches at most ${MAX_ADDRESSES.toLocaleString('en')} addresses. List narrower ranges, or add a relay.`,
    `Um relay acompanha no máximo ${MAX_ADDRESSES.toLocaleString('pt-BR')} endereços. Use faixas menores ou acrescente um relay.`,
  );
}

function rangeEnds(text: string): [number, number] | undefined {
  if (ipaddr.IPv4.isValidCIDRFourPartDecimal(text)) {
    const first = toNumber(ipaddr.IPv4.networkAddressFromCIDR(text).toString());
    const last = toNumber(ipaddr.IPv4.broadcastAddressFromCIDR(text).toString());
    // A subnet's two ends are not machines, unless they are all that it has.
    return last - first > 1 ? [first + 1, last - 1] : [first, last];
  }
  const [from = '', to = '', ...rest] = text.split('-');
  const end = to.includes('.') ? to : from.replace(/\d+$/, to);
  return rest.length === 0 && isIPv4(from) && isIPv4(end)
    ? [toNumber(from), toNumber(end)]
    : undefined;
}

const toNumber = (address: string): number =>
  Buffer.from(ipaddr.parse(address).toByteArray()).readUInt32BE();

const toAddress = (value: number): string =>
  [24, 16, 8, 0].map((shift) => (value >>> shift) & 255).join('.');
