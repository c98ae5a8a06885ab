import type { PoolSlot } from '@rigdeck/contract';
import { MinerError } from '../driver';
import type { Controls, MinerAddress, WriteContext, WriteOutcome } from '../driver';
import { statusLineOf } from '../parsing/cgminer-reply';
import { cgminerSlots, poolsOnceStarted } from '../parsing/pools';
import { flagOf, numberOf, textOf, type Fields } from '../parsing/values';
import { fillSlots, followUp, inEitherSpelling, outcomeOf, rejectFields } from '../transport/write';
import { modelOf, type Ask, type AvalonReport } from './report';

const SLOTS = 3;
/** Separators of the command, which no escape protects. */
const NOT_IN_A_FIELD = /[,\\|]/;
const MAX_FIELD_BYTES = 128;
const SWITCH_LEAD_S = 5;
const STRIP_BLINKING = '2-100-100-255-0-0';
const STRIP_OFF = '0-100-50-0-0-255';
const STRIP_NOTE = 'avalon.strip';

export interface AvalonApi {
  address: MinerAddress;
  ask: Ask;
  readReport(): Promise<AvalonReport>;
}

// The message can echo a pool password, so it goes no further than this.
function judge(reply: Fields): WriteOutcome {
  const { STATUS, Msg } = statusLineOf(reply);
  const message = textOf(Msg);
  if (STATUS === 'S' || (STATUS === 'I' && /\bsuccess/i.test(message))) return 'accepted';
  if (/user(name|pass) err/i.test(message)) throw new MinerError('wrong_password');
  if (STATUS === 'E') throw new MinerError('refused');
  // Successes and failures both come as information, so reading back decides.
  return 'silent';
}

function set({ ask }: AvalonApi, option: string, { startBy }: WriteContext): Promise<WriteOutcome> {
  return outcomeOf(ask('ascset', `0,${option}`, startBy), judge);
}

function restartControl(api: AvalonApi): NonNullable<Controls['restart']> {
  return { write: (context) => set(api, 'reboot,0', context), keepsSleep: false };
}

function poolsControl(
  { address, ask }: AvalonApi,
  dialect: { command: string; prefix: string; factoryLogin: string },
): Controls['pools'] {
  const { username = dialect.factoryLogin, password = dialect.factoryLogin } = address;

  function setSlot(pool: PoolSlot, slot: number, startBy?: AbortSignal): Promise<WriteOutcome> {
    // No field may be empty. Pools that want no password take any.
    const fields = [username, password, slot, pool.url, pool.worker, pool.password || 'x'];
    return outcomeOf(ask(dialect.command, dialect.prefix + fields.join(','), startBy), judge);
  }

  return {
    slots: SLOTS,
    async write(pools, { startBy }) {
      rejectFields(pools, NOT_IN_A_FIELD);
      const fields = pools.flatMap((pool) => [pool.worker, pool.password]);
      if (fields.some((field) => Buffer.byteLength(field) > MAX_FIELD_BYTES)) {
        throw new MinerError('pool_field_rejected');
      }
      if (NOT_IN_A_FIELD.test(username + password)) throw new MinerError('wrong_password');
      const outcomes: WriteOutcome[] = [];
      for (const [slot, pool] of fillSlots(pools, SLOTS).entries()) {
        outcomes.push(await (slot ? followUp(setSlot(pool, slot)) : setSlot(pool, slot, startBy)));
      }
      return outcomes.includes('silent') ? 'silent' : 'accepted';
    },
    read: async () => poolsOnceStarted(cgminerSlots(await ask('pools'))),
    needsReboot: true,
    keepsSleep: false,
  };
}

export function aSeriesControls(api: AvalonApi, report: AvalonReport): Controls {
  // The first two digits are the series, in `1346-110` as in `15-194`.
  const isA13OrLater = parseInt(modelOf(report).slice(0, 2)) >= 13;
  const restart = restartControl(api);
  const dialect = { command: 'ascset', prefix: '0,setpool,', factoryLogin: 'root' };
  return {
    restart,
    mode: {
      write: (mode, context) =>
        mode === 'running'
          ? restart.write(context)
          : set(api, isA13OrLater ? 'softoff' : 'hashpower,0', context),
      wakesByReboot: true,
    },
    light: {
      write(on, context) {
        const setLed = (secondSpelling: boolean): Promise<WriteOutcome> =>
          set(api, `led,${secondSpelling ? 0 : 1}-${Number(on)}`, context);
        return isA13OrLater ? inEitherSpelling(context, setLed) : setLed(false);
      },
      read: async () => flagOf((await api.readReport()).Led),
    },
    // The first firmware, which lacks GHSspd, has no slots and would take the number for the URL.
    ...('GHSspd' in report && { pools: poolsControl(api, dialect) }),
  };
}

function homeControls(api: AvalonApi): Controls {
  const dialect = { command: 'setpool', prefix: '', factoryLogin: 'admin' };
  return { restart: restartControl(api), pools: poolsControl(api, dialect) };
}

export function qControls(api: AvalonApi): Controls {
  return {
    ...homeControls(api),
    mode: {
      // It switches at a time by its own clock. On a slow clock, ours would come hours late.
      async write(mode, context) {
        const now = numberOf(statusLineOf(await api.ask('version')).When);
        if (now === null) throw new MinerError('not_ready');
        const option = mode === 'running' ? 'softon' : 'softoff';
        return set(api, `${option},1:${now + SWITCH_LEAD_S}`, context);
      },
      wakesByReboot: false,
    },
  };
}

export function nanoControls(api: AvalonApi): Controls {
  const readStrip = async (): Promise<string> => (await api.readReport()).LEDUser ?? '';
  return {
    ...homeControls(api),
    light: {
      // The strip is also a lamp, so the owner's colour is put back.
      async write(on, context) {
        const strip = await readStrip();
        const isBlinking = strip === STRIP_BLINKING;
        if (on === isBlinking) return 'accepted';
        if (on && /^\d+(-\d+){5}$/.test(strip)) await context.notes.set(STRIP_NOTE, strip);
        const wanted = on ? STRIP_BLINKING : (context.notes.get(STRIP_NOTE) ?? STRIP_OFF);
        return set(api, `ledset,${wanted}`, context);
      },
      read: async () => (await readStrip()) === STRIP_BLINKING,
    },
  };
}
