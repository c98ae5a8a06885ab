import { isHashing, type Board, type Report } from '@rigdeck/contract';

/** An agent that sends no `boards` gives only temperatures, in the order of the boards. */
export function boardsOf({ boards, tempsC }: Report): Board[] {
  if (boards?.length) return boards;
  return tempsC.map((tempC, index) => ({
    number: index + 1,
    hashrateThs: null,
    tempC,
    chipTempC: null,
  }));
}

/** Chip readings that belong to no listed board. */
export function looseChipTemps({ boards, chipTempsC = [] }: Report): number[] {
  return boards?.some(({ chipTempC }) => chipTempC !== null) ? [] : chipTempsC;
}

const isUnderLoad = (report: Report): boolean => report.mode === 'running' && !report.starting;

export const isDeadBoard = (board: Board, report: Report): boolean =>
  board.hashrateThs === 0 && isUnderLoad(report) && isHashing(report);

/** Hydro and immersion machines have no fan that turns, and that is no fault. */
export const isStoppedFan = (rpm: number, report: Report): boolean =>
  rpm === 0 && isUnderLoad(report) && report.fanRpm.some((other) => other > 0);
