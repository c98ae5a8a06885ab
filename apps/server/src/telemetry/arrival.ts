// What a frame's reports mean in the server's time. Nothing here trusts the agent's clock.
import {
  MINUTE,
  OFFLINE_AFTER_MS,
  reportSchema,
  SECOND,
  type AgentFrameOf,
  type Report,
} from '@rigdeck/contract';
import { z } from 'zod';
import { describeBreach } from '../platform/agent-links';

/** An agent keeps an hour. The rest is the time that it takes to send that. */
export const OLDEST_REPORT_MS = 65 * MINUTE;
const LATENCY_MS = 5 * SECOND;

const compiledReport = z.compile(reportSchema, { strict: true });

export interface Arrival {
  report: Report;
  /** When it was made, by the agent's clock and by the server's. */
  agentMs: number;
  atMs: number;
  /** False when it can only be history. */
  isRecent: boolean;
  /** Without `sentAt`, the server's time for it is a guess. */
  isTimed: boolean;
}

function tidy(report: Report): Report {
  if ((report.expectedHashrateThs ?? 0) <= 0) report.expectedHashrateThs = null;
  if ((report.hashrateThs ?? 0) < 0) report.hashrateThs = 0;
  if ((report.powerW ?? 0) < 0) report.powerW = null;
  if ((report.chipLimitC ?? 1) <= 0) report.chipLimitC = null;
  return report;
}

/**
 * `skewMs` is how far the server's clock is ahead of the agent's, as its last frame showed.
 * `complaint` is about the first report that breaks the schema.
 */
export function readFrame(
  { reports, sentAt, backfill }: AgentFrameOf<'reports'>,
  now: number,
  lastSkewMs: number,
): { arrivals: Arrival[]; skewMs: number; complaint?: string } {
  let complaint: string | undefined;
  const valid = reports.flatMap((each, index) => {
    const { data, error } = compiledReport.safeParse(each);
    if (error) complaint ??= `reports[${index}] was dropped. ${describeBreach(error)}`;
    return data ?? [];
  });
  const times = valid.map(({ ts }) => Date.parse(ts));
  let skewMs = lastSkewMs;
  if (sentAt) skewMs = now - Date.parse(sentAt);
  else if (!backfill && times.length > 0) skewMs = now - Math.max(...times);

  const arrivals = valid.flatMap((report, index) => {
    const agentMs = times[index] as number;
    const ageMs = now - (agentMs + skewMs);
    if (ageMs > OLDEST_REPORT_MS || ageMs < -OFFLINE_AFTER_MS) return [];
    const isRecent = !backfill && ageMs < OFFLINE_AFTER_MS;
    return {
      report: tidy(report),
      agentMs,
      atMs: now - Math.max(ageMs, 0),
      isRecent,
      isTimed: !!sentAt,
    };
  });
  return { arrivals, skewMs, complaint };
}

/** Whether it replaces the machine's latest report. */
export function isFresh(arrival: Arrival, latest: { agentMs: number; seenMs: number }): boolean {
  const { agentMs, atMs, isRecent, isTimed } = arrival;
  if (!isRecent) return false;
  // An earlier time is an old report sent again, unless the agent's clock was put back.
  if (isTimed) return agentMs >= latest.agentMs || atMs > latest.seenMs + LATENCY_MS;
  const isOnTime = Math.abs(agentMs - atMs) < OFFLINE_AFTER_MS;
  return agentMs > latest.agentMs || (isOnTime && latest.agentMs > atMs + OFFLINE_AFTER_MS);
}
