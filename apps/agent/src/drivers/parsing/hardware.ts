import { numberOf } from './values';

/** A hashboard as the firmware gave it. A temperature is one sensor or a list of them. */
export interface RawBoard {
  /** The machine's own number for it. */
  number: number;
  hashrateThs?: unknown;
  tempC?: unknown;
  chipTempC?: unknown;
}

const MAX_BOARDS = 16;

export const boardNumbers = (first: number, count = MAX_BOARDS): number[] =>
  Array.from({ length: Math.min(count, MAX_BOARDS) }, (_, index) => first + index);

/**
 * For firmware that leaves out a board that it cannot reach. `usual` are the numbers of a whole
 * machine. Nothing is added when the boards are on other connectors, or when none is listed.
 */
export function withDeadBoards(found: RawBoard[], usual: number[]): RawBoard[] {
  if (found.length === 0 || found.some(({ number }) => !usual.includes(number))) return found;
  return usual.map(
    (number) => found.find((board) => board.number === number) ?? { number, hashrateThs: 0 },
  );
}

/**
 * For Antminer control boards, which show 0 both for a stopped fan and for an unused header.
 * Keeps the first and drops the second. `fitted` is the number of fans, as far as it is known.
 */
export function fittedFans(headers: unknown[], fitted = 0): unknown[] {
  const turning = headers.filter((rpm) => numberOf(rpm));
  // None turns on a machine that is cooled by liquid.
  if (turning.length === 0) return [];
  // Their fans come in pairs.
  const count = Math.max(fitted, turning.length + (turning.length % 2));
  const turns = (header: number): boolean => !!numberOf(headers[header]);
  const partnerTurns = (header: number): number =>
    Number(turns(header % 2 ? header - 1 : header + 1));
  const stopped = [...headers.keys()]
    .filter((header) => !turns(header))
    .sort((a, b) => partnerTurns(b) - partnerTurns(a))
    .slice(0, count - turning.length);
  return headers.filter((_, header) => turns(header) || stopped.includes(header));
}
