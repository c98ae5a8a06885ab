// The latest report is rewritten every 15 s for every machine, and field names would double its
// size, so it is stored as a JSON array. One layout serves both writing and reading.
import { highest, type Board, type Report, type ReportedPool } from '@rigdeck/contract';

interface Layout<T> {
  pack(value: T, cells?: unknown[]): unknown[];
  unpack(cells: unknown[]): T;
}

/** Gives each field its position. */
function layout<T>(positions: Record<keyof T, number>, whenMissing?: null): Layout<T> {
  const fields = Object.entries(positions) as [keyof T, number][];
  return {
    pack(value, cells = []) {
      for (const [name, position] of fields) {
        // An array that ever had a hole is much slower to stringify.
        while (cells.length < position) cells.push(null);
        cells[position] = value[name] ?? null;
      }
      return cells;
    },
    unpack(cells) {
      const value = {} as Record<keyof T, unknown>;
      for (const [name, position] of fields) value[name] = cells[position] ?? whenMissing;
      return value as T;
    },
  };
}

/** Users' stored rows have these positions, so the compiler holds the layouts below to them. */
interface ReleasedPositions extends Record<string, number> {
  hashrateThs: 0;
  expectedHashrateThs: 1;
  tempsC: 2;
  fanRpm: 3;
  powerW: 4;
  uptimeS: 5;
  errorCodes: 6;
  chipTempsC: 7;
  chipLimitC: 8;
  url: 9;
  worker: 10;
  starting: 11;
}

type OwnColumn = 'serial' | 'ts' | 'mode' | 'pools';
type Optional = 'chipTempsC' | 'chipLimitC' | 'starting' | 'sharesAccepted' | 'sharesRejected';

const requiredFields = layout<Omit<Report, OwnColumn | Optional | 'pool' | 'boards'>>(
  {
    hashrateThs: 0,
    expectedHashrateThs: 1,
    tempsC: 2,
    fanRpm: 3,
    powerW: 4,
    uptimeS: 5,
    errorCodes: 6,
  } satisfies Partial<ReleasedPositions>,
  null,
);
const optionalFields = layout<Pick<Report, Optional>>({
  chipTempsC: 7,
  chipLimitC: 8,
  starting: 11,
  sharesAccepted: 12,
  sharesRejected: 13,
} satisfies Partial<ReleasedPositions>);
const poolFields = layout<ReportedPool>({
  url: 9,
  worker: 10,
} satisfies Partial<ReleasedPositions>);
const BOARDS_POSITION = 14;
const boardFields = layout<Board>({ number: 0, hashrateThs: 1, tempC: 2, chipTempC: 3 }, null);

export function packReport(report: Report): string {
  const cells = optionalFields.pack(report, requiredFields.pack(report));
  if (report.pool) poolFields.pack(report.pool, cells);
  if (report.boards) cells[BOARDS_POSITION] = report.boards.map((board) => boardFields.pack(board));
  return JSON.stringify(cells);
}

export function unpackReport(packed: string, ownColumns: Pick<Report, OwnColumn>): Report {
  const cells = JSON.parse(packed) as unknown[];
  const pool = poolFields.unpack(cells);
  return Object.assign(requiredFields.unpack(cells), optionalFields.unpack(cells), ownColumns, {
    pool: pool.url === undefined ? undefined : pool,
    boards: (cells[BOARDS_POSITION] as unknown[][] | undefined)?.map(boardFields.unpack),
  });
}

/** What totals need of a report. It has a column of its own, which is short however long the report is. */
export interface KeyFigures {
  hashrateThs: number | null;
  powerW: number | null;
  boardTempC: number | null;
  chipTempC: number | null;
  chipLimitC: number | null;
  faultCount: number;
}

const keyFigureFields = layout<KeyFigures>(
  { hashrateThs: 0, powerW: 1, boardTempC: 2, chipTempC: 3, chipLimitC: 4, faultCount: 5 },
  null,
);

export const keyFiguresOf = (report: Report): KeyFigures => ({
  hashrateThs: report.hashrateThs,
  powerW: report.powerW,
  boardTempC: highest(report.tempsC),
  chipTempC: highest(report.chipTempsC),
  chipLimitC: report.chipLimitC ?? null,
  faultCount: report.errorCodes.length,
});

export const packKeyFigures = (report: Report): string =>
  JSON.stringify(keyFigureFields.pack(keyFiguresOf(report)));

export const unpackKeyFigures = (packed: string): KeyFigures =>
  keyFigureFields.unpack(JSON.parse(packed) as unknown[]);
