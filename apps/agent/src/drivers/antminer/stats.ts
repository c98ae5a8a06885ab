import { boardNumbers, fittedFans, withDeadBoards, type RawBoard } from '../parsing/hardware';
import { hottest, type RawReading } from '../parsing/reading';
import {
  dig,
  itemsOf,
  numbered,
  numberOf,
  rowsOf,
  terahashes,
  textOf,
  type Fields,
} from '../parsing/values';
import { hashrateUnitOf, isHydro, leastBoardsOf, leastFansOf, modelIn } from './models';

export const ANTMINER_CHIP_LIMIT_C = 95;
const FIRST_S9_CONNECTOR = 6;

export interface Stats {
  fields: Fields;
  reading: Omit<RawReading, 'asleep'>;
}

type Temperatures = Pick<RawBoard, 'tempC' | 'chipTempC'>;

/** A hydro board gives its water's temperatures as `temp_chip` and as two of `temp_pcb`. */
function temperaturesOf(model: string, sensors: (key: string) => unknown[]): Temperatures {
  if (!isHydro(model)) return { tempC: sensors('temp_pcb'), chipTempC: sensors('temp_chip') };
  const [, first, , second] = sensors('temp_pcb');
  const [chip, ...others] = sensors('temp_pic');
  // Only on the S21+ is this sensor known to be a chip's.
  return { tempC: [first, second, ...others], chipTempC: model.includes('S21+') ? chip : null };
}

const rateOf = (value: unknown, fields: Fields, model: string): number | null =>
  terahashes(value, fields.rate_unit || hashrateUnitOf(model));

const fanCountOf = (fields: Fields, model: string): number =>
  Math.max(leastFansOf(model), numberOf(fields.fan_num) ?? 0);

function nestedLayout(fields: Fields, model: string): Stats['reading'] {
  const found = rowsOf(fields.chain).map((chain, position) => ({
    // Its own page counts from 1.
    number: (numberOf(chain.index) ?? position) + 1,
    hashrateThs: rateOf(chain.rate_real, fields, model),
    ...temperaturesOf(model, (key) => itemsOf(chain[key])),
  }));
  const count = Math.max(
    leastBoardsOf(model),
    numberOf(fields.chain_num) ?? 0,
    found.at(-1)?.number ?? 0,
  );
  return {
    hashrateThs: rateOf(fields.rate_5s, fields, model),
    expectedHashrateThs: rateOf(fields.rate_ideal, fields, model),
    boards: withDeadBoards(found, boardNumbers(1, count)),
    fanRpm: fittedFans(itemsOf(fields.fan), fanCountOf(fields, model)),
    powerW: fields.watt ?? fields.power,
    uptimeS: fields.elapsed,
  };
}

function flatLayout(fields: Fields, model: string): Stats['reading'] {
  const found = boardNumbers(1)
    .filter((number) => numberOf(fields[`chain_acn${number}`]))
    .map((number) => {
      // Sensors come joined by dashes. A dash with no digit before it is a minus sign.
      const sensors = (key: string): string[] => textOf(fields[key + number]).split(/(?<=\d)-/);
      const { tempC, chipTempC } = temperaturesOf(model, sensors);
      const older = (key: string): number | null => (isHydro(model) ? null : hottest(sensors(key)));
      return {
        number,
        hashrateThs: rateOf(fields[`chain_rate${number}`], fields, model),
        tempC: hottest(tempC) ?? older('temp_out_pcb_') ?? older('temp'),
        chipTempC: hottest(chipTempC) ?? older('temp2_'),
      };
    });
  const first = found.every(({ number }) => number >= FIRST_S9_CONNECTOR) ? FIRST_S9_CONNECTOR : 1;
  const count = Math.max(leastBoardsOf(model), numberOf(fields.miner_count) ?? 0);
  const usual = boardNumbers(first, count).filter((number) => `chain_acn${number}` in fields);
  return {
    hashrateThs: rateOf(fields['GHS 5s'], fields, model),
    expectedHashrateThs: rateOf(fields.total_rateideal, fields, model),
    boards: withDeadBoards(found, usual),
    fanRpm: fittedFans(numbered(fields, 'fan'), fanCountOf(fields, model)),
    powerW: fields.chain_power ?? fields.power,
    uptimeS: fields.Elapsed,
  };
}

/** The reply to `stats` in either of its layouts, which firmware built on Antminer's also uses. */
export function parseStats(reply: unknown, model = modelIn(reply)): Stats | undefined {
  for (const fields of rowsOf(dig(reply, 'STATS'))) {
    if ('rate_5s' in fields) return { fields, reading: nestedLayout(fields, model) };
    if ('GHS 5s' in fields) return { fields, reading: flatLayout(fields, model) };
  }
  return undefined;
}
