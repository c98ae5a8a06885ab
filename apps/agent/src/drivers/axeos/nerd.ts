import type { RawReading } from '../parsing/reading';
import { dig, numberOf, textOf, type Fields } from '../parsing/values';
import { unlessForeign } from '../transport/connection';
import { getJson, type HttpClient } from '../transport/http';

const DEFAULT_CUTOFF_C = 70;
/** So that heat is reported before the firmware cuts the power. */
const BELOW_CUTOFF_C = 3;
/** By the number in `boardError`, where 0 is none. */
const BOARD_ERRORS = [
  '',
  'overheat',
  'regulator_overheat',
  'supply_fault',
  'overcurrent',
  'voltage_fault',
  'coinbase_unverified',
];

/** Its firmware also runs on boards with other names, such as the Q1370. */
export const isNerd = (info: Fields): boolean =>
  /nerd|^Q\d/i.test(textOf(info.deviceModel)) || 'overheat_temp' in info;

/** What a NerdQAxe tells differently from a Bitaxe. Early builds have no dashboard page. */
export async function readNerdFigures(web: HttpClient, info: Fields): Promise<Partial<RawReading>> {
  const dashboard = await getJson(web, '/api/v2/dashboard').catch(unlessForeign);
  const error = numberOf(dig(dashboard, 'system', 'boardError')) ?? 0;
  return {
    chipLimitC: (numberOf(info.overheat_temp) || DEFAULT_CUTOFF_C) - BELOW_CUTOFF_C,
    errorCodes: [BOARD_ERRORS[error] ?? `boardError:${error}`],
  };
}
