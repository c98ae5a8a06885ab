import type { MinerAddress } from '../driver';
import { parseLeniently } from '../parsing/lenient-json';
import { fieldsOf, type Fields } from '../parsing/values';
import { exchange, GarbledReply, type Bounds } from '../transport/connection';

const PREFIX_BYTES = 4;

function isWhole(chunks: Buffer[], length: number): boolean {
  const prefix = Buffer.concat(chunks.slice(0, PREFIX_BYTES), PREFIX_BYTES);
  return length >= PREFIX_BYTES + prefix.readUInt32LE();
}

/** JSON behind its length, both ways. */
export async function askV3(
  { host, ports }: MinerAddress,
  request: Fields,
  bounds: Bounds = {},
): Promise<Fields> {
  const json = Buffer.from(JSON.stringify(request));
  const frame = Buffer.concat([Buffer.alloc(PREFIX_BYTES), json]);
  frame.writeUInt32LE(json.length);
  const received = await exchange(host, ports.whatsminer, frame, isWhole, bounds);
  const reply = fieldsOf(parseLeniently(received.subarray(PREFIX_BYTES).toString()));
  if (typeof reply.code !== 'number') throw new GarbledReply();
  return reply;
}
