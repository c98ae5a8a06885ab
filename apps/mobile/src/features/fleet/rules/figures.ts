import type { Machine, Report } from '@rigdeck/contract';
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

export function joulesPerTerahash(report: Report | null): number | null {
  const watts = report?.powerW ?? 0;
  const hashrate = report?.hashrateThs ?? 0;
  return watts > 0 && hashrate > 0 ? watts / hashrate : null;
}

/** The time alone today, and with its date on any other day. */
export function clockOrDate(moment: string | number, nowMs: number, format: Formats): string {
  const today = new Date(moment).toDateString() === new Date(nowMs).toDateString();
  return today ? format.clock(moment) : format.dateTime(moment);
}
