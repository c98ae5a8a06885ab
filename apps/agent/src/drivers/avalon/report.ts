import { MinerError } from '../driver';
import type { RawBoard } from '../parsing/hardware';
import type { RawReading } from '../parsing/reading';
import { numbered, numberOf, rowsOf, terahashes, textOf, type Fields } from '../parsing/values';

/** Healthy A10s show this bit in `ECHU`. */
const HARMLESS_BOARD_BIT = 512;

export type Ask = (command: string, parameter?: string, startBy?: AbortSignal) => Promise<Fields>;

/** The `Key[value]` pairs in which an Avalon tells nearly everything. */
export type AvalonReport = Record<string, string | undefined>;

/** Undefined when the reply holds none. */
export function reportIn(reply: Fields): AvalonReport | undefined {
  for (const row of rowsOf(reply.STATS)) {
    const text = textOf(row['MM ID0'] ?? row['MM ID0:Summary']);
    const pairs = [...text.matchAll(/\b(\w+)\[([^[\]]*)\]/g)].map(([, key, value]) => [key, value]);
    if (pairs.length === 0) continue;
    // The row's own Elapsed is the mining process's.
    return {
      ...Object.fromEntries(pairs),
      ...(row.Elapsed != null && { Elapsed: textOf(row.Elapsed) }),
    };
  }
  return undefined;
}

/** Builds differ in which command they answer, so the one that did is asked first next time. */
export function reportReader(ask: Ask): () => Promise<AvalonReport> {
  let preferred = 'estats';
  return async () => {
    for (const command of new Set([preferred, 'estats', 'stats', 'litestats'])) {
      const report = reportIn(await ask(command));
      if (!report) continue;
      if (command !== 'litestats') preferred = command;
      return report;
    }
    throw new MinerError('unknown_firmware');
  };
}

/** `Ver[1246-83-21072802_…]` is the model, then a date. */
export const modelOf = ({ Ver = '' }: AvalonReport): string => Ver.split(/-\d{8}/, 1)[0] ?? '';

export const isStarting = ({ SYSTEMSTATU = '' }: AvalonReport): boolean =>
  /In Init/i.test(SYSTEMSTATU);

const listOf = (value = ''): string[] => value.trim().split(/\s+/);

function faultsOf({ ECMM, ECHU, FanErr, PS }: AvalonReport): string[] {
  const boards = listOf(ECHU).map((bits, board): [string, number] => [
    `ECHU${board}`,
    (numberOf(bits) ?? 0) & ~HARMLESS_BOARD_BIT,
  ]);
  return [...Object.entries({ ECMM, FanErr, PS }), ...boards]
    .filter(([, bits]) => numberOf(bits))
    .map(([name, bits]) => `${name}:${numberOf(bits)}`);
}

function wattsOf(report: AvalonReport): string | undefined {
  const supply = listOf(report.PS);
  const sixthIsWatts = /^nano ?3$/i.test(modelOf(report));
  return report.WALLPOWER ?? (sixthIsWatts ? supply[5] : (supply[6] ?? supply[4]));
}

/** They count from 0, as in its fault codes. `MGHS` is a long average, and all that it gives. */
function boardsOf(report: AvalonReport): RawBoard[] {
  const chips = listOf(report.MTmax ?? report.TMax);
  const rates = listOf(chips.length === 1 ? report.GHSspd : report.MGHS);
  return chips.map((chipTempC, number) => ({
    number,
    hashrateThs: terahashes(rates[number]),
    tempC: report.HBOTemp,
    chipTempC,
  }));
}

export function figuresOf(report: AvalonReport): Omit<RawReading, 'asleep'> {
  const { SYSTEMSTATU = '' } = report;
  return {
    starting: isStarting(report),
    hashrateThs: terahashes(report.GHSspd),
    expectedHashrateThs: terahashes(report.GHSmm),
    boards: boardsOf(report),
    fanRpm: numbered(report, 'Fan'),
    powerW: wattsOf(report),
    uptimeS: report.Elapsed,
    errorCodes: [...faultsOf(report), /In Fault/i.test(SYSTEMSTATU) && 'in_fault'],
  };
}
