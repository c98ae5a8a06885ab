import type { Mode } from '@rigdeck/contract';
import { MinerError, type Controls, type WriteContext, type WriteOutcome } from '../driver';
import { parseLeniently } from '../parsing/lenient-json';
import { poolsIn } from '../parsing/pools';
import { dig, fieldsOf, flagOf, numberOf, rowsOf, textOf } from '../parsing/values';
import { getJson, jsonOf, judgeStatus, type HttpClient, type HttpReply } from '../transport/http';
import { emptySlot, fillSlots, inEitherSpelling, outcomeOf } from '../transport/write';
import type { Generation, Settings } from './generations';

const SLOTS = 3;
const SETTINGS_TIMEOUT_MS = 35_000;
const NORMAL_WORK_MODE = 0;
const PROFILE_NOTE = 'antminer.workMode';

export const hasPools = ({ pools }: Settings): boolean => pools.some(({ url }) => url);

/** Undefined when the firmware has no such page. */
export async function readSettings(web: HttpClient): Promise<Settings | undefined> {
  const reply = await getJson(web, '/cgi-bin/get_miner_conf.cgi');
  if (reply === undefined) return undefined;
  const config = fieldsOf(reply);
  const pools = rowsOf(config.pools).map(({ url, user, pass }) => ({
    url: textOf(url),
    worker: textOf(user),
    password: textOf(pass),
  }));
  const workMode = config['bitmain-work-mode'] ?? config['miner-mode'];
  return {
    config,
    pools: Array.from({ length: SLOTS }, (_, slot) => pools[slot] ?? emptySlot),
    // It is empty until a mode is first chosen, and also while booting, when no slots show.
    workMode: workMode === '' && pools.length > 0 ? NORMAL_WORK_MODE : numberOf(workMode),
  };
}

function judgeSettings(reply: HttpReply): WriteOutcome {
  const outcome = judgeStatus(reply);
  const failed = dig(parseLeniently(reply.body), 'stats') === 'error';
  if (outcome === 'accepted' && failed) throw new MinerError('refused');
  return outcome;
}

export function antminerControls(web: HttpClient, generation: Generation | undefined): Controls {
  const restart: Controls['restart'] = {
    write: ({ startBy }) => outcomeOf(web({ path: '/cgi-bin/reboot.cgi', startBy }), judgeStatus),
    keepsSleep: false,
  };
  if (!generation) return { restart };
  const { sleepMode } = generation;

  // A machine that is booting shows no pools, and writing that back would wipe them.
  async function settledSettings(): Promise<Settings> {
    const settings = await readSettings(web);
    if (!settings || !hasPools(settings)) throw new MinerError('not_ready');
    return settings;
  }

  // A blank machine shows empty slots among whole settings, and has no pools to lose.
  async function settingsToGivePools(): Promise<Settings> {
    const settings = await readSettings(web);
    if (!settings) throw new MinerError('not_ready');
    const showsSlots = rowsOf(settings.config.pools).length > 0;
    const showsMode = sleepMode === undefined || settings.workMode !== null;
    if (hasPools(settings) || (showsSlots && showsMode)) return settings;
    throw new MinerError('not_ready');
  }

  const save = (settings: Settings, context: WriteContext): Promise<WriteOutcome> =>
    inEitherSpelling(context, (asText) =>
      outcomeOf(
        web({
          method: 'POST',
          path: '/cgi-bin/set_miner_conf.cgi',
          ...generation.settings(settings, asText),
          timeoutMs: SETTINGS_TIMEOUT_MS,
          startBy: context.startBy,
        }),
        judgeSettings,
      ),
    );

  async function writeMode(mode: Mode, context: WriteContext): Promise<WriteOutcome> {
    const settings = await settledSettings();
    if (settings.workMode === null || sleepMode === undefined) throw new MinerError('refused');
    const awake = settings.workMode !== sleepMode;
    const noted = numberOf(context.notes.get(PROFILE_NOTE)) ?? NORMAL_WORK_MODE;
    if (mode === 'hibernating') {
      // Noting waits for the disk, so it is skipped when it would change nothing.
      if (awake && settings.workMode !== noted)
        await context.notes.set(PROFILE_NOTE, `${settings.workMode}`);
      return save({ ...settings, workMode: sleepMode }, context);
    }
    // Saving would only restart its mining.
    if (awake) return 'accepted';
    return save({ ...settings, workMode: noted }, context);
  }

  return {
    restart,
    ...(sleepMode !== undefined && {
      mode: {
        write: writeMode,
        isSleepPending: async () => (await readSettings(web))?.workMode === sleepMode,
        wakesByReboot: false,
      },
    }),
    light: {
      write: (on, context) =>
        inEitherSpelling(context, (asText) => {
          const request = { ...generation.blink(on, asText), startBy: context.startBy };
          return outcomeOf(
            web({ method: 'POST', path: '/cgi-bin/blink.cgi', ...request }),
            judgeStatus,
          );
        }),
      async read() {
        const status = fieldsOf(jsonOf(await web(generation.blinkStatus)));
        return flagOf(status.blink ?? status.isBlinking);
      },
    },
    pools: {
      slots: SLOTS,
      async write(wanted, context) {
        const pools = fillSlots(wanted, SLOTS, emptySlot);
        return save({ ...(await settingsToGivePools()), pools }, context);
      },
      async read() {
        const { pools } = await settingsToGivePools();
        return poolsIn(pools);
      },
      needsReboot: false,
      keepsSleep: true,
    },
  };
}
