import { AGENT_PROTOCOL, type AgentFrameOf, limits, type ListedMachine } from '@rigdeck/contract';

/** Leaves room for the fields around the list. */
const MAX_LIST_BYTES = limits.messageBytes - 1024;

/** Splits items into lists that each fit a frame. There is always at least one. */
export function splitToFit<T>(items: T[], maxCount: number, bytesOf: (item: T) => number): T[][] {
  let list: T[] = [];
  const lists = [list];
  let listBytes = 0;
  for (const item of items) {
    const bytes = bytesOf(item) + 1;
    if (list.length === maxCount || listBytes + bytes > MAX_LIST_BYTES) {
      lists.push((list = []));
      listBytes = 0;
    }
    list.push(item);
    listBytes += bytes;
  }
  return lists;
}

/** A hello's fields besides its machines. */
type HelloHead = Pick<AgentFrameOf<'hello'>, 'claimCode' | 'version' | 'processId' | 'trouble'>;

export function helloFrames(listed: ListedMachine[], head?: HelloHead): string[] {
  const bytesOf = (machine: ListedMachine): number => Buffer.byteLength(JSON.stringify(machine));
  return splitToFit(listed, limits.machinesPerAgent, bytesOf).map((machines, position, all) => {
    const more = position < all.length - 1 || undefined;
    return JSON.stringify({ type: 'hello', protocol: AGENT_PROTOCOL, ...head, machines, more });
  });
}
