import type { PoolSlot } from '@rigdeck/contract';
import { flagOf, isFields, textOf, type Fields } from '../parsing/values';
import type { HttpRequest } from '../transport/http';

type Body = Pick<HttpRequest, 'json' | 'form'>;

export interface Settings {
  /** As it was just read. A write replaces all of it, so the rest is carried over. */
  config: Fields;
  pools: PoolSlot[];
  workMode: number | null;
}

/** How one line of models takes its writes. */
export interface Generation {
  /** The work mode that means sleep. Absent on models that have none. */
  sleepMode?: number;
  /** What a pool field may not hold. */
  forbidden?: RegExp;
  settings(settings: Settings, attempt: number): Body;
  blink(on: boolean, attempt: number): Body;
  blinkStatus: HttpRequest;
}

// Builds differ on whether they want these as text, and answer OK to either.
const spelled = <T>(value: T, attempt: number): T | string => (attempt % 2 ? `${value}` : value);

const series19: Generation = {
  sleepMode: 1,
  settings: ({ config, pools, workMode }, attempt) => ({
    json: {
      ...Object.fromEntries(
        Object.entries(config).filter(([, value]) => !isFields(value) && !Array.isArray(value)),
      ),
      'freq-level': textOf(config['bitmain-freq-level']) || '100',
      ...(workMode !== null && {
        'miner-mode': spelled(workMode, attempt),
        'bitmain-work-mode': spelled(workMode, attempt),
      }),
      pools: pools.map(({ url, worker, password }) => ({ url, user: worker, pass: password })),
    },
  }),
  blink: (on, attempt) => ({ json: { blink: spelled(on, attempt) } }),
  blinkStatus: { path: '/cgi-bin/get_blink_status.cgi' },
};

const series9: Generation = {
  // These would end a string or start a command in the script that takes the form.
  forbidden: /["\\`$]/,
  // The firmware reads the form by position.
  settings: ({ config, pools, workMode }) => ({
    form: {
      ...Object.fromEntries(
        pools.flatMap(({ url, worker, password }, slot) => [
          [`_ant_pool${slot + 1}url`, url],
          [`_ant_pool${slot + 1}user`, worker],
          [`_ant_pool${slot + 1}pw`, password],
        ]),
      ),
      _ant_nobeeper: `${flagOf(config['bitmain-nobeeper'])}`,
      _ant_notempoverctrl: `${flagOf(config['bitmain-notempoverctrl'])}`,
      _ant_fan_customize_switch: `${flagOf(config['bitmain-fan-ctrl'])}`,
      _ant_fan_customize_value: textOf(config['bitmain-fan-pwm']),
      _ant_freq: textOf(config['bitmain-freq']),
      ...('bitmain-voltage' in config && { _ant_voltage: textOf(config['bitmain-voltage']) }),
      ...(workMode !== null && { _ant_work_mode: `${workMode}` }),
    },
  }),
  blink: (on) => ({ form: { action: on ? 'startBlink' : 'stopBlink' } }),
  blinkStatus: { method: 'POST', path: '/cgi-bin/blink.cgi', form: { action: 'onPageLoaded' } },
};

const series17: Generation = { ...series9, sleepMode: 254 };

/** Undefined outside the S and T lines, where the form of a write would be a guess. */
export function generationOf(model: string): Generation | undefined {
  const series = Number(/^Antminer\s*[ST](\d+)/i.exec(model)?.[1]);
  if (!series) return undefined;
  if (series >= 19) return series19;
  return series === 17 ? series17 : series9;
}
