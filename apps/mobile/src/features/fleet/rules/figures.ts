import { powerOf, totalWatts, type Machine, type PowerSum, type Report } from '@rigdeck/contract';
import type { Formats } from '@/lib/format';

/** An offline machine's last report is no current figure. */
export const currentReport = (machine: Machine): Report | null =>
  machine.status === 'offline' ? null : machine.latest;

/** Null where the firmware expects nothing, or noise around zero. */
export function percentOfExpected(report: Report | null): number | null {
  const expected = report?.expectedHashrateThs ?? 0;
  if (report?.hashrateThs == null || expected <= 0) return null;
  return (Math.max(0, report.hashrateThs) / expected) * 100;
}

/** What a machine drew at this report of its own, measured or estimated. */
export const drawOf = ({ ratedPowerW }: Machine, latest: Report | null): PowerSum =>
  powerOf([{ status: 'online', ratedPowerW, latest }]);

/** Infinite for a running machine that draws power and hashes nothing. */
export function joulesPerTerahash(machine: Machine, report: Report | null): number | null {
  const watts = totalWatts(drawOf(machine, report));
  if (!watts || report?.mode !== 'running' || report.hashrateThs === null) return null;
  return watts / report.hashrateThs;
}

/** The time alone today, and with its date on any other day. */
export function clockOrDate(moment: string | number, nowMs: number, format: Formats): string {
  const today = new Date(moment).toDateString() === new Date(nowMs).toDateString();
  return today ? format.clock(moment) : format.dateTime(moment);
}
