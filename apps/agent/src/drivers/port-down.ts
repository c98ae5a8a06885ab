import type { Limitation } from '@rigdeck/contract';
import { MinerError, type Miner } from './driver';
import { unlessForeign } from './transport/connection';

/** `reply` is undefined too when the port answered in a way that makes no sense. */
type PortAnswer<T> = { isDown: boolean; reply?: T };

async function askOnce<T>(ask: () => Promise<T>): Promise<PortAnswer<T>> {
  try {
    return { isDown: false, reply: await ask().catch(unlessForeign) };
  } catch (error) {
    if (error instanceof MinerError) return { isDown: true };
    throw error;
  }
}

/** Asks a second time, so that one lost reply does not cost a machine its controls. */
export async function askPort<T>(ask: () => Promise<T>): Promise<PortAnswer<T>> {
  const first = await askOnce(ask);
  return first.isDown ? askOnce(ask) : first;
}

/** Each read also tries the missing port, and has the machine recognised afresh once it is back. */
export function untilPortIsBack(
  miner: Miner,
  limitation: Limitation,
  isBack: () => Promise<boolean>,
): Miner {
  return {
    ...miner,
    limitation,
    async read(notes) {
      const [reading, back] = await Promise.all([miner.read(notes), isBack()]);
      if (back) throw new MinerError('unknown_firmware');
      return reading;
    },
  };
}

/** `miner` reads port 4028 alone, where a sleeping machine may look like a broken one. */
export function untilWebIsBack(miner: Miner, askWeb: () => Promise<unknown>): Miner {
  const limited = untilPortIsBack(
    miner,
    'web_server_down',
    async () => !(await askOnce(askWeb)).isDown,
  );
  return {
    ...limited,
    async read() {
      const reading = await limited.read();
      if (reading.mode === 'running' && !reading.hashrateThs)
        throw new MinerError('web_server_down');
      return reading;
    },
  };
}
