import type { PoolSlot } from '@rigdeck/contract';
import { flagOf, textOf, type Fields } from '../parsing/values';
import type { HttpRequest } from '../transport/http';
import { rejectFields } from '../transport/write';
import { seriesOf } from './models';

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
  /** Throws when the firmware would not store the pools exactly. */
  settings(settings: Settings, asText: boolean): Body;
  blink(on: boolean, asText: boolean): Body;
  blinkStatus: HttpRequest;
}

// Builds differ on whether they want these as text.
const spelled = <T>(value: T, asText: boolean): T | string => (asText ? `${value}` : value);

/** Its script blanks every pool when a value has one of these, and takes `null` for no value. */
const NOT_STORED_BY_SERIES_19 = /[\s"\\]|^null$/;

/** The only escapes that the older script decodes. Anything else has to be sent as it is. */
const ESCAPED_IN_FORMS = /[#$%&,+:;<=>?@[\]^{|}/]/g;
/** What would break its JSON file, start a shell command, or be decoded a second time. */
const NOT_STORED_BY_SERIES_9 = /["\\`\p{Cc}]|\$\(|%(2[6BCF]|3[A-F]|40|5[BDE]|7[BCD])/u;

const formOf = (fields: Record<string, string>): string =>
  Object.entries(fields)
    .map(([name, value]) => `${name}=${value.replace(ESCAPED_IN_FORMS, encodeURIComponent)}`)
    .join('&')
    .replaceAll(' ', '+');

const series19: Generation = {
  sleepMode: 1,
  settings({ config, pools, workMode }, asText) {
    rejectFields(pools, NOT_STORED_BY_SERIES_19);
    // None of the settings that the script reads can hold such text.
    const carried = Object.entries(config).filter(
      ([, value]) => typeof value !== 'object' && !NOT_STORED_BY_SERIES_19.test(textOf(value)),
    );
    const json = {
      ...Object.fromEntries(carried),
      'freq-level': textOf(config['bitmain-freq-level'] ?? config['freq-level']) || '100',
      ...(workMode !== null && {
        'miner-mode': spelled(workMode, asText),
        'bitmain-work-mode': spelled(workMode, asText),
      }),
      pools: pools.map(({ url, worker, password }) => ({ url, user: worker, pass: password })),
    };
    return { json };
  },
  blink: (on, asText) => ({ json: { blink: spelled(on, asText) } }),
  blinkStatus: { path: '/cgi-bin/get_blink_status.cgi' },
};

const series9: Generation = {
  settings({ config, pools, workMode }) {
    rejectFields(pools, NOT_STORED_BY_SERIES_9);
    // The firmware reads the form by position.
    const form = formOf({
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
    });
    return { form };
  },
  blink: (on) => ({ form: on ? 'action=startBlink' : 'action=stopBlink' }),
  blinkStatus: { method: 'POST', path: '/cgi-bin/blink.cgi', form: 'action=onPageLoaded' },
};

const series17: Generation = { ...series9, sleepMode: 254 };

/** Undefined outside the S and T lines, where the form of a write would be a guess. */
export function generationOf(model: string): Generation | undefined {
  const series = seriesOf(model);
  if (!series) return undefined;
  if (series >= 19) return series19;
  return series === 17 ? series17 : series9;
}
