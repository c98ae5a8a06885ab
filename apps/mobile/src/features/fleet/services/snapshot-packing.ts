import type { Machine, Report } from '@rigdeck/contract';
import type { StoredMachine } from '@/stores/fleet';

// What differs from one machine to the next is written by position. The rest, such as model,
// capabilities and pool address, is written once for all the machines of a part that share it.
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
];
type Row = [
  shared: number,
  id: string,
  serial: string,
  name: string,
  lastSeenAt: number | null,
  figures: OwnFigures | null,
  runningW: number | null,
];

function splitReport(report: Report): [OwnFigures, object] {
  const { ts, hashrateThs, expectedHashrateThs, powerW, uptimeS, ...others } = report;
  const { tempsC, fanRpm, chipTempsC = null, pool, ...shared } = others;
  const singles = [hashrateThs, expectedHashrateThs, powerW, uptimeS] as const;
  return [
    [Date.parse(ts), ...singles, tempsC, fanRpm, chipTempsC, pool?.worker ?? null],
    { ...shared, serial: undefined, pool: pool && { url: pool.url } },
  ];
}

function joinReport(figures: OwnFigures, shared: Report, serial: string): Report {
  const [ts, hashrateThs, expectedHashrateThs, powerW, uptimeS, tempsC, fanRpm, chips, worker] =
    figures;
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
    pool: shared.pool && { url: shared.pool.url, worker: worker ?? '' },
  };
}

export function packMachines(machines: readonly StoredMachine[]): string {
  const places = new Map<string, number>();
  const rows = machines.map(({ id, serial, name, lastSeenAt, latest, runningW, ...rest }): Row => {
    const [figures, sharedFigures] = latest ? splitReport(latest) : [null, null];
    const shared = JSON.stringify({ ...rest, latest: sharedFigures });
    const place = places.get(shared) ?? places.size;
    places.set(shared, place);
    const seenAtMs = lastSeenAt ? Date.parse(lastSeenAt) : null;
    return [place, id, serial, name, seenAtMs, figures, runningW ?? null];
  });
  return `[[${[...places.keys()].join()}],${JSON.stringify(rows)}]`;
}

export function unpackMachines(packed: string): StoredMachine[] {
  const [shared, rows]: [Machine[], Row[]] = JSON.parse(packed);
  return rows.map(([place, id, serial, name, lastSeenAt, figures, runningW]) => {
    const common = shared[place]!;
    return {
      ...common,
      id,
      serial,
      name,
      lastSeenAt: lastSeenAt === null ? null : new Date(lastSeenAt).toISOString(),
      latest: figures && common.latest && joinReport(figures, common.latest, serial),
      runningW: runningW ?? undefined,
    };
  });
}
