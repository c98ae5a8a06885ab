import type { Board, Machine, Report } from '@rigdeck/contract';
import type { StoredMachine } from '@/stores/fleet';

// What differs from one machine to the next is written by position. The rest, such as model,
// capabilities and pool address, is written once for all the machines of a part that share it.
// The optional positions are those that release 0.1.0 did not write.
type BoardFigures = [Board['number'], Board['hashrateThs'], Board['tempC'], Board['chipTempC']];
type OwnFigures = [
  ts: number,
  hashrateThs: Report['hashrateThs'],
  expectedHashrateThs: Report['expectedHashrateThs'],
  powerW: Report['powerW'],
  uptimeS: Report['uptimeS'],
  tempsC: number[],
  fanRpm: number[],
  chipTempsC: number[] | null,
  worker: string | null,
  boards?: BoardFigures[] | null,
];
type Row = [
  shared: number,
  id: string,
  serial: string,
  name: string,
  lastSeenAt: number | null,
  figures: OwnFigures | null,
  runningW: number | null,
  address?: string | null,
  /** One for each pool slot. 0 stands for the worker in use. */
  workers?: (string | 0)[],
];

const missingInOldSnapshots = { firmware: null, hold: null, ratedPowerW: null };
/** No screen shows them, and they would keep machines from sharing the rest. */
const unsaved = {
  serial: undefined,
  sharesAccepted: undefined,
  sharesRejected: undefined,
  pools: undefined,
};

function splitReport(report: Report): [OwnFigures, object] {
  const { ts, hashrateThs, expectedHashrateThs, powerW, uptimeS, ...others } = report;
  const { tempsC, fanRpm, chipTempsC = null, pool, boards, ...shared } = others;
  const singles = [hashrateThs, expectedHashrateThs, powerW, uptimeS] as const;
  const boardFigures = boards?.map((board): BoardFigures => [
    board.number,
    board.hashrateThs,
    board.tempC,
    board.chipTempC,
  ]);
  const lists = [tempsC, fanRpm, chipTempsC] as const;
  return [
    [Date.parse(ts), ...singles, ...lists, pool?.worker ?? null, boardFigures],
    { ...shared, ...unsaved, pool: pool && { url: pool.url } },
  ];
}

const joinBoard = ([number, hashrateThs, tempC, chipTempC]: BoardFigures): Board => ({
  number,
  hashrateThs,
  tempC,
  chipTempC,
});

function joinReport(figures: OwnFigures, shared: Report, serial: string): Report {
  const [ts, hashrateThs, expectedHashrateThs, powerW, uptimeS, ...others] = figures;
  const [tempsC, fanRpm, chips, worker, boards] = others;
  return {
    ...shared,
    serial,
    ts: new Date(ts).toISOString(),
    hashrateThs,
    expectedHashrateThs,
    powerW,
    uptimeS,
    tempsC,
    fanRpm,
    chipTempsC: chips ?? undefined,
    boards: boards?.map(joinBoard),
    pool: shared.pool && { url: shared.pool.url, worker: worker ?? '' },
  };
}

export function packMachines(machines: readonly StoredMachine[]): string {
  const places = new Map<string, number>();
  const rows = machines.map((machine): Row => {
    const { id, serial, name, lastSeenAt, latest, runningW, address, pools, ...rest } = machine;
    const [figures, sharedFigures] = latest ? splitReport(latest) : [null, null];
    const urls = pools?.map(({ url }) => ({ url }));
    const shared = JSON.stringify({ ...rest, latest: sharedFigures, pools: urls });
    const place = places.get(shared) ?? places.size;
    places.set(shared, place);
    const seenAtMs = lastSeenAt ? Date.parse(lastSeenAt) : null;
    const workers = (pools ?? []).map(({ worker }) =>
      worker === latest?.pool?.worker ? 0 : worker,
    );
    return [place, id, serial, name, seenAtMs, figures, runningW ?? null, address, workers];
  });
  return `[[${[...places.keys()].join()}],${JSON.stringify(rows)}]`;
}

export function unpackMachines(packed: string): StoredMachine[] {
  const [shared, rows]: [Machine[], Row[]] = JSON.parse(packed);
  return rows.map(([place, id, serial, name, lastSeenAt, figures, runningW, address, workers]) => {
    const common = shared[place]!;
    const latest = figures && common.latest && joinReport(figures, common.latest, serial);
    const workerAt = (slot: number): string =>
      (workers?.[slot] === 0 ? latest?.pool?.worker : workers?.[slot]) || '';
    return {
      ...missingInOldSnapshots,
      ...common,
      id,
      serial,
      name,
      address: address ?? null,
      pools: common.pools?.map(({ url }, slot) => ({ url, worker: workerAt(slot) })),
      lastSeenAt: lastSeenAt === null ? null : new Date(lastSeenAt).toISOString(),
      latest,
      runningW: runningW ?? undefined,
    };
  });
}
