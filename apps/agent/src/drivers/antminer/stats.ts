import { hottest, turning, type RawReading } from '../parsing/reading';
import {
  dig,
  firstRow,
  itemsOf,
  numbered,
  numberOf,
  rowsOf,
  terahashes,
  textOf,
  type Fields,
} from '../parsing/values';

export const ANTMINER_CHIP_LIMIT_C = 95;

export interface Stats {
  fields: Fields;
  reading: Omit<RawReading, 'asleep'>;
}

function nestedLayout(fields: Fields): Stats['reading'] {
  const chains = rowsOf(fields.chain);
  return {
    hashrateThs: terahashes(fields.rate_5s, fields.rate_unit),
    expectedHashrateThs: terahashes(fields.rate_ideal, fields.rate_unit),
    tempsC: chains.map((chain) => chain.temp_pcb),
    chipTempsC: chains.map((chain) => chain.temp_chip),
    fanRpm: turning(itemsOf(fields.fan)),
    powerW: fields.watt ?? fields.power,
    uptimeS: fields.elapsed,
  };
}

function flatLayout(fields: Fields): Stats['reading'] {
  const boards = Array.from({ length: 16 }, (_, index) => index + 1).filter((board) =>
    numberOf(fields[`chain_acn${board}`]),
  );
  // Sensors come joined by dashes. A dash with no digit before it is a minus sign.
  const sensors = (key: string): string[] => textOf(fields[key]).split(/(?<=\d)-/);
  const temperatures = (...prefixes: string[]): unknown[] =>
    boards.map((board) => prefixes.map((key) => hottest(sensors(key + board))).find(Boolean));
  return {
    hashrateThs: terahashes(fields['GHS 5s'], fields.rate_unit),
    expectedHashrateThs: terahashes(fields.total_rateideal, fields.rate_unit),
    tempsC: temperatures('temp_pcb', 'temp_out_pcb_', 'temp'),
    chipTempsC: temperatures('temp_chip', 'temp2_'),
    fanRpm: turning(numbered(fields, 'fan')),
    powerW: fields.chain_power ?? fields.power,
    uptimeS: fields.Elapsed,
  };
}

/** The reply to `stats` in either of its layouts, which firmware built on Antminer's also uses. */
export function parseStats(reply: unknown): Stats | undefined {
  for (const fields of rowsOf(dig(reply, 'STATS'))) {
    if ('rate_5s' in fields) return { fields, reading: nestedLayout(fields) };
    if ('GHS 5s' in fields) return { fields, reading: flatLayout(fields) };
  }
  return undefined;
}

/** The model that a reply to `version` or `stats` names. */
export function modelIn(reply: unknown): string {
  const header = firstRow(dig(reply, 'VERSION') ?? dig(reply, 'STATS'));
  return textOf(header.Type ?? dig(reply, 'INFO', 'type'));
}
