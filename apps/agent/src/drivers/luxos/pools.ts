import { isSamePoolUrl, type PoolSlot, type ReportedPool } from '@rigdeck/contract';
import { MinerError, type Controls, type WriteContext, type WriteOutcome } from '../driver';
import { cgminerSlots, poolsIn } from '../parsing/pools';
import { numberOf, rowsOf, textOf } from '../parsing/values';
import type { CgminerClient } from '../transport/cgminer';
import { followUp, outcomeOf, rejectFields, requireSlots } from '../transport/write';
import { judge } from './session';

const SLOTS = 3;

/**
 * No one call replaces the pools. The new ones are appended before any old one is removed, so it
 * always has a pool. Pools are removed by position, so the list is read again after each step.
 */
export function luxosPoolsControl(cgminer: CgminerClient): Controls['pools'] {
  const send = (command: string, parameter: string, startBy?: AbortSignal): Promise<WriteOutcome> =>
    outcomeOf(cgminer({ command, parameter }, { startBy }), judge);

  async function readByPosition(): Promise<ReportedPool[]> {
    const { POOLS } = await cgminer({ command: 'pools' });
    if (!POOLS) throw new MinerError('not_ready');
    const rows = rowsOf(POOLS).sort((a, b) => (numberOf(a.POOL) ?? 0) - (numberOf(b.POOL) ?? 0));
    // New pools go to the first group, and the others would be left with none.
    if (rows.some(({ GROUP }) => numberOf(GROUP))) throw new MinerError('refused');
    return rows.map(({ URL, User }) => ({ url: textOf(URL), worker: textOf(User) }));
  }

  async function shows(expected: ReportedPool[]): Promise<boolean> {
    const listed = await readByPosition();
    return (
      listed.length === expected.length &&
      listed.every(
        ({ url, worker }, position) =>
          worker === expected[position]?.worker && isSamePoolUrl(url, expected[position].url),
      )
    );
  }

  /** Removes the pools from `from` up to `to`, the last first, while the list reads as it should. */
  async function remove(listed: ReportedPool[], from: number, to: number): Promise<WriteOutcome> {
    const left = [...listed];
    for (let position = to - 1; position >= from; position--) {
      if (!(await shows(left))) return 'silent';
      await send('removepool', `${position}`);
      left.splice(position, 1);
    }
    return (await shows(left)) ? 'accepted' : 'silent';
  }

  async function write(wanted: PoolSlot[], { startBy }: WriteContext): Promise<WriteOutcome> {
    requireSlots(wanted, SLOTS);
    rejectFields(wanted, /[,\\]/);
    const old = await readByPosition();
    const listed = [...old];
    for (const [slot, pool] of wanted.entries()) {
      const parameter = [pool.url, pool.worker, pool.password].join(',');
      await (slot ? followUp(send('addpool', parameter)) : send('addpool', parameter, startBy));
      if (!(await shows([...listed, pool]).catch(() => false))) {
        await followUp(remove(listed, old.length, listed.length));
        return 'silent';
      }
      listed.push(pool);
    }
    return followUp(remove(listed, 0, old.length));
  }

  return {
    slots: SLOTS,
    write,
    read: async () => poolsIn(cgminerSlots(await cgminer({ command: 'pools' }))),
    needsReboot: false,
    keepsSleep: false,
  };
}
