import type { MachineNotes, ModeControl } from '../driver';
import { numberOf } from '../parsing/values';
import { isStarting, type AvalonReport } from './report';

/** Its uptime when it was last asked to sleep. */
const SLEEP_NOTE = 'avalon.sleptAtUptime';
const UPTIME_UNKNOWN = 'unknown';
/** The `SoftOFF` reasons that only a requested sleep gives. 6 also shows after power-on. */
const REQUESTED = ['4', '5'];
const OBEYED_WITHIN_S = 300;

const isIdle = ({ SYSTEMSTATU = '' }: AvalonReport): boolean => /In Idle/i.test(SYSTEMSTATU);
const uptimeIn = ({ Elapsed = '0' }: AvalonReport): string => Elapsed;

/** For a machine that was asked to sleep by release 0.1.0, which kept no note of it. */
export const unnotedSleep = { [SLEEP_NOTE]: UPTIME_UNKNOWN };

/** A request ends with a reboot, or when the machine has gone on working for too long. */
async function hasSleepRequest(report: AvalonReport, notes?: MachineNotes): Promise<boolean> {
  // A disk that cannot be written must not stop the watching.
  const note = async (uptime: string): Promise<void> =>
    notes?.set(SLEEP_NOTE, uptime).catch(() => {});
  if (notes?.get(SLEEP_NOTE) === UPTIME_UNKNOWN) await note(isIdle(report) ? uptimeIn(report) : '');
  const askedAtS = numberOf(notes?.get(SLEEP_NOTE));
  if (askedAtS === null) return false;
  const sinceS = (numberOf(report.Elapsed) ?? askedAtS) - askedAtS;
  if (sinceS >= 0 && (isIdle(report) || sinceS < OBEYED_WITHIN_S)) return true;
  await note('');
  return false;
}

/** An idle machine is asleep only if its reason says so, or if sleep was asked for since it booted. */
export async function isAsleep(report: AvalonReport, notes?: MachineNotes): Promise<boolean> {
  const wasRequested =
    (await hasSleepRequest(report, notes)) || REQUESTED.includes(report.SoftOFF ?? '');
  return wasRequested && isIdle(report);
}

export function notingSleep(
  control: ModeControl,
  reports: { latest(): AvalonReport; read(): Promise<AvalonReport> },
): ModeControl {
  return {
    ...control,
    async write(mode, context) {
      const outcome = await control.write(mode, context);
      if (mode === 'hibernating') await context.notes.set(SLEEP_NOTE, uptimeIn(reports.latest()));
      return outcome;
    },
    async isSleepPending() {
      const report = await reports.read();
      return !report.SYSTEMSTATU || isStarting(report) ? undefined : isIdle(report);
    },
  };
}
