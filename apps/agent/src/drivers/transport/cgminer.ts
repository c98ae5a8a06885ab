import { KeyedQueue } from '../../platform/keyed-queue';
import type { MinerAddress } from '../driver';
import { parseCgminerReply } from '../parsing/cgminer-reply';
import type { Fields } from '../parsing/values';
import { exchange, GarbledReply, type Bounds } from './connection';

/** An object goes as JSON, and a string in the protocol's text form. */
export type CgminerClient = (request: Fields | string, bounds?: Bounds) => Promise<Fields>;

const endsReply = (chunks: Buffer[]): boolean => chunks.at(-1)?.includes(0) ?? false;

export function cgminerClient({ host, ports }: MinerAddress): CgminerClient {
  return async (request, bounds = {}) => {
    const sent = typeof request === 'string' ? request : JSON.stringify(request);
    const received = await exchange(host, ports.cgminer, sent, endsReply, bounds);
    const reply = parseCgminerReply(received.toString());
    if (!reply) throw new GarbledReply();
    return reply;
  };
}

const lines = new KeyedQueue();

/** For firmware that takes one connection at a time. All such clients of an address share a line. */
export function queuedCgminerClient(address: MinerAddress): CgminerClient {
  const client = cgminerClient(address);
  const line = `${address.host} ${address.ports.cgminer}`;
  return (request, bounds) => lines.run(line, () => client(request, bounds));
}
