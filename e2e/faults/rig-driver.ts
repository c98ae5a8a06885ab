import { SECOND } from '@rigdeck/contract';
import { sleep, type Clock } from '../../apps/agent/src/platform/clock';
import {
  MinerError,
  type Miner,
  type WriteContext,
  type WriteOutcome,
} from '../../apps/agent/src/drivers/driver';
import type { Rig } from './rig';

const SLOW_REPLY_MS = 12 * SECOND;

/** Talks to whichever machine holds the address of `expected`. `guard` may crash around a write. */
export function driverFor(
  expected: Rig,
  clock: Clock,
  guard: (write: () => WriteOutcome) => Promise<WriteOutcome>,
): Miner {
  async function reach() {
    const rig = expected.atItsAddress;
    await sleep(clock, rig.temper === 'slow' ? SLOW_REPLY_MS : 0);
    if (rig.isDown) throw new MinerError('unreachable');
    return rig;
  }

  async function write({ startBy }: WriteContext, act: (rig: Rig) => WriteOutcome) {
    const rig = await reach();
    startBy.throwIfAborted();
    return guard(() => act(rig));
  }

  const { isRebooter } = expected;
  return {
    firmware: 'memory',
    identify: async () => ({ model: null, mac: null, serial: (await reach()).serial }),
    read: async () => (await reach()).reading(),
    controls: {
      mode: {
        write: (mode, context) => write(context, (rig) => rig.setMode(mode)),
        isSleepPending: async () => (await reach()).state.isSleepPending,
        wakesByReboot: isRebooter,
      },
      light: {
        write: (on, context) => write(context, (rig) => rig.setLight(on)),
        read: async () => (await reach()).isLit,
        lapsesAfterS: expected.lightLapsesAfterS,
      },
      restart: {
        write: (context) => write(context, (rig) => rig.reboot()),
        keepsSleep: !isRebooter,
      },
      pools: {
        slots: 3,
        write: (pools, context) => write(context, (rig) => rig.setPools(pools)),
        read: async () => (await reach()).state.pools,
        needsReboot: isRebooter,
        keepsSleep: !isRebooter,
      },
    },
  };
}
