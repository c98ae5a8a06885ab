import { isRefusal, type Controls } from '../driver';
import { textOf, type Fields } from '../parsing/values';
import type { CgminerClient } from '../transport/cgminer';
import { luxosPoolsControl } from './pools';
import { sessionWriter } from './session';

export const isAsleep = (config: Fields): boolean => config.CurtailMode === 'Sleep';

export function luxosControls(cgminer: CgminerClient, readConfig: () => Promise<Fields>): Controls {
  const write = sessionWriter(cgminer);
  return {
    mode: {
      async write(mode, { startBy }) {
        const sleeps = mode === 'hibernating';
        try {
          return await write('curtail', [sleeps ? 'sleep' : 'wakeup'], startBy);
        } catch (error) {
          // It may refuse the mode that it is already in.
          if (isRefusal(error) && isAsleep(await readConfig()) === sleeps) return 'accepted';
          throw error;
        }
      },
      wakesByReboot: false,
    },
    light: {
      write: (on, { startBy }) => write('ledset', ['red', on ? 'blink' : 'auto'], startBy),
      read: async () => /^blink$/i.test(textOf((await readConfig()).RedLed)),
    },
    // Current builds sleep through a reboot, but older ones wake.
    restart: { write: ({ startBy }) => write('rebootdevice', [], startBy), keepsSleep: false },
    pools: luxosPoolsControl(cgminer),
  };
}
