import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import type { Context } from '../../platform/context';
import { networkOf, UNKNOWN_PLACE, type Location } from '../../platform/geo';

export interface CallerLocation extends Location {
  /** What throttles count by. One IPv6 subscriber has a whole /64. */
  network: string;
  /** A proxy that is not listed stands in the way, so the caller may be anywhere. */
  hidden: boolean;
}

const OTHER_FORWARDING_HEADERS = [
  'forwarded',
  'via',
  'x-real-ip',
  'x-forwarded-host',
  'x-forwarded-proto',
  'cf-connecting-ip',
];

/** `request.ips` is the peer, and then each hop for which a listed proxy vouches. */
function hasUnvouchedHop({ headers, ips }: FastifyRequest): boolean {
  const chain = headers['x-forwarded-for'];
  if (!chain) return OTHER_FORWARDING_HEADERS.some((name) => name in headers);
  return String(chain).split(',').length >= (ips?.length ?? 1);
}

export async function locateCaller(ctx: Context, request: FastifyRequest): Promise<CallerLocation> {
  if (!ipaddr.isValid(request.ip)) {
    return { place: UNKNOWN_PLACE, region: 'unreadable', network: 'unreadable', hidden: true };
  }
  const address = ipaddr.process(request.ip);
  const location = await ctx.geo.locate(address);
  return {
    ...location,
    network: networkOf(address, { ipv4: 32, ipv6: 64 }),
    hidden: location.place.kind === 'local' && hasUnvouchedHop(request),
  };
}
