// When a whole site counts as down, and as back. Times are epoch milliseconds.
import { MINUTE, OFFLINE_AFTER_MS } from '@rigdeck/contract';
import { unlessFuture } from './stored-time';

const DOWN_AFTER_MS = 2 * MINUTE;
/** An agent that keeps losing and regaining its link must not put the notice off for ever. */
const DOWN_AT_THE_LATEST_MS = 5 * MINUTE;
const FEWEST_MACHINES = 3;

export type SiteDown = 'agentDown' | 'machinesDown';

export interface Site {
  isLinked: boolean;
  /** When its link opened, or was last heard. */
  linkChangedAt: number | undefined;
  lastReportAt: number | undefined;
  /** Those that get offline alerts. */
  machineCount: number;
  offlineMinutes: number;
}

/** While a site has one, its machines' offline alerts do not notify. */
export interface Outage {
  told: SiteDown | null;
  /** When the owner was last told that it is down, or that it is back. */
  toldAt: number | undefined;
}

export function checkSite(
  site: Site,
  { told, toldAt }: Outage,
  now: number,
  serverBackAt: number,
): { outage: Outage | null; event?: SiteDown | 'agentBack' | 'machinesBack' } {
  const { isLinked, linkChangedAt, lastReportAt, machineCount } = site;
  const timeSince = (...times: (number | undefined)[]): number =>
    now - Math.max(...times.map((time) => unlessFuture(time, now)));
  if (machineCount === 0) return { outage: null };

  const isSilent = timeSince(lastReportAt) >= OFFLINE_AFTER_MS;
  const back = { told: null, toldAt: now };
  if (told === 'agentDown' && (isLinked || !isSilent)) return { outage: back, event: 'agentBack' };
  if (told && !isSilent) return { outage: back, event: 'machinesBack' };

  const haveAllStopped = lastReportAt !== undefined && machineCount >= FEWEST_MACHINES;
  if (!isSilent || (isLinked && !haveAllStopped)) {
    const isJustBack = timeSince(toldAt) < site.offlineMinutes * MINUTE;
    return { outage: isJustBack ? { told: null, toldAt } : null };
  }

  const event = isLinked ? 'machinesDown' : 'agentDown';
  const isDown =
    timeSince(lastReportAt, serverBackAt, toldAt, linkChangedAt) >= DOWN_AFTER_MS ||
    (!told &&
      timeSince(lastReportAt ?? linkChangedAt, serverBackAt, toldAt) >= DOWN_AT_THE_LATEST_MS);
  return isDown && told !== event
    ? { outage: { told: event, toldAt: now }, event }
    : { outage: { told, toldAt } };
}
