import type { Machine } from './machine';
import { parseRequest } from './servers';

export interface CgminerRequest {
  command: string;
  parameter: string;
  /** Asks an Antminer for the nested layout. */
  new_api: boolean;
}

export const unixTime = (): number => Math.floor(Date.now() / 1000);

/** In JSON, or in the text form `command|parameter`. */
export function parseCommand(text: string): Partial<CgminerRequest> {
  if (text.startsWith('{')) return parseRequest(text);
  const [command, ...parameter] = text.split('|');
  return { command, parameter: parameter.join('|') };
}

export function reply(letter: string, Code: number, Msg: string, lists: object = {}): object {
  const STATUS = [{ STATUS: letter, When: unixTime(), Code, Msg, Description: 'cgminer 4.11.1' }];
  return { STATUS, ...lists, id: 1 };
}

export const invalidCommand = (): object => reply('E', 14, 'Invalid command');

export function poolsReply(machine: Machine, ownFields?: (slot: number) => object): object {
  const POOLS = machine.poolStatuses.map(({ url, worker, active, accepted, rejected }, index) => ({
    POOL: index,
    URL: url,
    Status: 'Alive',
    Priority: index,
    Accepted: accepted,
    Rejected: rejected,
    User: worker,
    'Stratum Active': active,
    ...ownFields?.(index),
  }));
  return reply('S', 7, `${POOLS.length} Pool(s)`, { POOLS });
}

/** `{ fan1: a, fan2: b }` from `'fan'` and `[a, b]`. */
export function numbered(prefix: string, values: unknown[]): Record<string, unknown> {
  return Object.fromEntries(values.map((value, index) => [`${prefix}${index + 1}`, value]));
}
