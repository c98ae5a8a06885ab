import type { Controls, WriteContext, WriteOutcome } from '../driver';
import { flagOf, isVersionAtLeast, type Fields } from '../parsing/values';
import { judgeStatus, type HttpClient } from '../transport/http';
import { followUp, outcomeOf } from '../transport/write';
import { isNerd } from './nerd';
import { configuredPools, poolsPatch, SLOTS } from './pools';

const GREETING_S = 30;

/** `info` is from recognition. `readInfo` fails once the firmware no longer matches it. */
export function axeosControls(
  web: HttpClient,
  info: Fields,
  readInfo: () => Promise<Fields>,
): Controls {
  const post = (action: string, { startBy }: WriteContext): Promise<WriteOutcome> =>
    outcomeOf(web({ method: 'POST', path: `/api/system/${action}`, startBy }), judgeStatus);

  async function writeLight(on: boolean, { startBy }: WriteContext): Promise<WriteOutcome> {
    const toggle = { method: 'POST', path: '/api/system/identify' } as const;
    let shown = on;
    const outcome = await outcomeOf(web({ ...toggle, startBy }), (reply) => {
      shown = !reply.body.includes('no longer');
      return judgeStatus(reply);
    });
    // Only a reply that says it went the wrong way earns a second toggle.
    if (outcome === 'silent' || shown === on) return outcome;
    return followUp(outcomeOf(web(toggle), judgeStatus));
  }

  const controls: Controls = {
    restart: { write: (context) => post('restart', context), keepsSleep: false },
    pools: {
      slots: SLOTS,
      async write(pools, { startBy }) {
        const json = poolsPatch(pools, await readInfo());
        return outcomeOf(web({ method: 'PATCH', path: '/api/system', json, startBy }), judgeStatus);
      },
      read: async () => configuredPools(await readInfo()).filter(({ url }) => url),
      needsReboot: true,
      keepsSleep: false,
    },
  };
  if (!isNerd(info) && isVersionAtLeast(info.version, '2.12')) {
    controls.light = { write: writeLight, lapsesAfterS: GREETING_S };
  }
  if ('miningPaused' in info) {
    controls.mode = {
      write: (mode, context) => post(mode === 'running' ? 'resume' : 'pause', context),
      wakesByReboot: false,
    };
  } else if (isNerd(info) && 'shutdown' in info) {
    controls.mode = {
      write: (mode, context) => post(mode === 'running' ? 'restart' : 'shutdown', context),
      wakesByReboot: true,
    };
  }
  if (!flagOf(info.otp)) return controls;
  // New pools need the owner's one-time code. On earlier builds, so does every other write.
  delete controls.pools;
  return isVersionAtLeast(info.version, '1.0.36') ? controls : {};
}
