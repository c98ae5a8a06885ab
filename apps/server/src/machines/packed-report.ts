// The latest report is rewritten every 15 s for every machine, and field names would double its
// size. Stored rows are read by position, so a new field goes at the end.
import type { Report } from '@rigdeck/contract';

export function packReport(report: Report): string {
  return JSON.stringify([
    report.hashrateThs,
    report.expectedHashrateThs,
    report.tempsC,
    report.fanRpm,
    report.powerW,
    report.uptimeS,
    report.errorCodes,
    report.chipTempsC,
    report.chipLimitC,
    report.pool?.url,
    report.pool?.worker,
    report.starting,
  ]);
}

export function unpackReport(
  packed: string,
  { serial, ts, mode }: Pick<Report, 'serial' | 'ts' | 'mode'>,
): Report {
  const [
    hashrateThs,
    expectedHashrateThs,
    tempsC,
    fanRpm,
    powerW,
    uptimeS,
    errorCodes,
    chipTempsC,
    chipLimitC,
    url,
    worker,
    starting,
  ] = JSON.parse(packed);
  return {
    serial,
    ts,
    mode,
    hashrateThs,
    expectedHashrateThs,
    tempsC,
    fanRpm,
    powerW,
    uptimeS,
    errorCodes,
    chipTempsC: chipTempsC ?? undefined,
    chipLimitC: chipLimitC ?? undefined,
    pool: url === null ? undefined : { url, worker },
    starting: starting ?? undefined,
  };
}
