import { FROZEN_FIRMWARE_CODE, worstHeat, type Locale, type Machine } from '@rigdeck/contract';
import { formats } from '@/lib/format';
import { faultStrings } from '../fault-strings';

type Fault = Parameters<(typeof faultStrings)['en']>[0];

const agentCodes = new Map<string, Fault>([
  [FROZEN_FIRMWARE_CODE, 'frozen'],
  ['fault_list_unreadable', 'unreadable'],
]);

const namedCodes: [RegExp, Fault][] = [
  [/^(fans|FanErr:\d+|fan\d+:lost)$/, 'fan'],
  [/^PS:\d+$/, 'supply'],
  [/^(temp|overheat)$/, 'overheated'],
  [/^(ECHU\d+:\d+|chain\d+:(failure|disconnected))$/, 'board'],
  [/^network$/, 'pool'],
  [/^rate$/, 'slow'],
];

/** Other firmware has numbers too, with other meanings. */
const WHATSMINER = /whatsminer|^M\d\d/i;
const whatsminerCodes: [RegExp, Fault][] = [
  [/^1(1[01]|2\d|3[01])$/, 'fan'],
  [/^2\d\d$/, 'supply'],
  [/^3[02]\d$/, 'sensor'],
  [/^35\d$/, 'overheated'],
  [/^(4\d|5[34])\d$/, 'board'],
  [/^600$/, 'ambient'],
  [/^20([0-3]\d|40)$/, 'pool'],
  [/^23([1-4]\d|50)$/, 'slow'],
];

function describeCode(code: string, model: string, locale: Locale): string {
  const t = faultStrings[locale];
  const own = agentCodes.get(code);
  if (own) return t(own);
  const known = WHATSMINER.test(model) ? whatsminerCodes : namedCodes;
  const fault = known.find(([pattern]) => pattern.test(code))?.[1];
  return fault ? t('withCode', { fault: t(fault), code }) : t('unknown', { code });
}

/** Why a machine is faulty, heat first. `maxTempC` is null while the account's limit is unknown. */
export function faultsOf(machine: Machine, maxTempC: number | null, locale: Locale): string[] {
  const { latest, status, model } = machine;
  if (status !== 'faulty' || !latest) return [];
  const t = faultStrings[locale];
  const { temperature } = formats[locale];
  const faults = [...new Set(latest.errorCodes)].map((code) => describeCode(code, model, locale));
  const heat = worstHeat(latest, maxTempC ?? Infinity);
  if (heat && heat.tempC >= heat.limitC) {
    const figures = { temp: temperature(heat.tempC).text, limit: temperature(heat.limitC).text };
    return [t(`${heat.sensor}Heat`, figures), ...faults];
  }
  return faults.length > 0 ? faults : [t('heat')];
}
