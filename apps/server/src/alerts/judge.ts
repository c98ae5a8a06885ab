// The alert rules, as pure functions of one machine's state, its report and the time.
import {
  type AlertCause,
  type AlertKind,
  type AlertRules,
  isSamePoolUrl,
  MINUTE,
  type Mode,
  OFFLINE_AFTER_MS,
  type Report,
  commandTraits,
  worstHeat,
} from '@rigdeck/contract';

export const REPEAT_AFTER_MS = 30 * MINUTE;
const LOW_FOR_MS = 5 * MINUTE;
const RECOVERED_FOR_MS = MINUTE;
const COOL_FOR_MS = 5 * MINUTE;
const COOL_MARGIN_C = 3;

/** What the rules remember of a machine. Times are epoch milliseconds. */
export interface Watch {
  /** The mode that it is meant to be in, and since when. */
  usual?: { mode: Mode; since: number };
  lowSince?: number;
  fineSince?: number;
  coolSince?: number;
  /** How many sensors it had when it overheated. */
  hotSensors?: number;
  /** When each open alert was last raised. */
  open?: Partial<Record<AlertKind, number>>;
}

/** What commands have done to a machine. */
export interface Orders {
  commanded_mode: Mode | null;
  commanded_mode_at: Date | null;
  disturbed_at: Date | null;
  applied_pools: { url: string; worker: string }[] | null;
}

export interface Evidence {
  report: Report;
  now: number;
  /** Since the report before this one. */
  silentForMs: number;
  rules: AlertRules;
  orders: Orders;
}

/** A cause while the trouble is there, `clear` once it is over, nothing while that is not known. */
type Finding = AlertCause | 'clear' | undefined;
type Rule = (watch: Watch, evidence: Evidence) => Finding;

const overTemp: Rule = (watch, { report, rules, now }) => {
  const heat = worstHeat(report, rules.maxTempC);
  // A machine that heat has stopped cools down too, and has not recovered.
  const isWorking = report.mode === 'hibernating' || (report.hashrateThs ?? 0) > 0;
  const sensors = report.tempsC.length + (report.chipTempsC?.length ?? 0);
  const isCool =
    heat !== null &&
    heat.tempC <= heat.limitC - COOL_MARGIN_C &&
    isWorking &&
    sensors >= (watch.hotSensors ?? 0);
  watch.coolSince =
    isCool && watch.open?.overTemp !== undefined ? (watch.coolSince ?? now) : undefined;
  if (heat && heat.tempC >= heat.limitC) {
    watch.hotSensors = sensors;
    return { type: 'overTemp', params: heat };
  }
  return now - (watch.coolSince ?? now) >= COOL_FOR_MS ? 'clear' : undefined;
};

const hardwareFault: Rule = (_, { report: { errorCodes: codes } }) =>
  codes.length > 0 ? { type: 'hardwareFault', params: { codes } } : 'clear';

const lowHashrate: Rule = (watch, { report, rules, orders, now }) => {
  const { hashrateThs, expectedHashrateThs: expected, mode, starting } = report;
  if (mode === 'hibernating' || starting || hashrateThs === null) {
    watch.lowSince = watch.fineSince = undefined;
    return mode === 'hibernating' ? 'clear' : undefined;
  }
  // Rounded, so that exactly 80% is not below 80% by a floating-point hair.
  const percent = expected ? Math.round((hashrateThs / expected) * 1e9) / 1e7 : null;
  if (percent === null ? hashrateThs > 0 : percent >= rules.minHashratePct) {
    watch.lowSince = undefined;
    watch.fineSince = watch.open?.lowHashrate === undefined ? undefined : (watch.fineSince ?? now);
    return now - (watch.fineSince ?? now) >= RECOVERED_FOR_MS ? 'clear' : undefined;
  }
  watch.fineSince = undefined;
  watch.lowSince = Math.max(watch.lowSince ?? now, orders.disturbed_at?.getTime() ?? 0);
  if (now - watch.lowSince < LOW_FOR_MS) return undefined;
  return { type: 'lowHashrate', params: { percent, minPercent: rules.minHashratePct } };
};

const unexpectedMode: Rule = (watch, { report: { mode }, orders, now }) => {
  const commandedAt = orders.commanded_mode_at?.getTime() ?? -Infinity;
  const wasAskedFor = orders.commanded_mode === mode && commandedAt >= (watch.usual?.since ?? 0);
  if (!watch.usual || (wasAskedFor && watch.usual.mode !== mode))
    watch.usual = { mode, since: now };
  // A command that the machine did not follow in its time excuses no later change.
  const hasLapsed =
    orders.commanded_mode !== mode && now - commandedAt > commandTraits.setMode.resultDeadlineMs;
  if (hasLapsed && commandedAt >= watch.usual.since) watch.usual = { ...watch.usual, since: now };
  return watch.usual.mode === mode ? 'clear' : { type: 'unexpectedMode', params: { mode } };
};

const poolChanged: Rule = (_, { report: { pool }, orders, now }) => {
  const { applied_pools: applied, disturbed_at: appliedAt } = orders;
  if (!pool || !applied || now < (appliedAt?.getTime() ?? 0)) return undefined;
  // Some firmware adds a suffix to the worker. What comes before the first dot decides who is paid.
  const isApplied = applied.some(
    ({ url, worker }) =>
      isSamePoolUrl(url, pool.url) &&
      (pool.worker === worker ||
        pool.worker.startsWith(worker.includes('.') ? worker : `${worker}.`)),
  );
  return isApplied ? 'clear' : { type: 'poolChanged', params: pool };
};

const rules = Object.entries({
  overTemp,
  hardwareFault,
  lowHashrate,
  unexpectedMode,
  poolChanged,
}) as [AlertKind, Rule][];

export interface Judgement {
  watch: Watch;
  raise: AlertCause[];
  clear: AlertKind[];
}

export function judge(before: Watch, evidence: Evidence): Judgement {
  const { now, silentForMs } = evidence;
  // Spelled out: a spread that then gains fields makes judging several times slower.
  const { usual, lowSince, fineSince, coolSince, hotSensors, open } = before;
  const watch: Watch = { usual, lowSince, fineSince, coolSince, hotSensors, open };
  // Nothing recovers unseen. Trouble is taken to go on through a short gap, such as a restart.
  if (silentForMs >= OFFLINE_AFTER_MS) watch.coolSince = watch.fineSince = undefined;
  if (silentForMs >= LOW_FOR_MS) watch.lowSince = undefined;
  const judgement: Judgement = { watch, raise: [], clear: [] };
  for (const [type, rule] of rules) {
    const finding = rule(watch, evidence);
    const raisedAt = watch.open?.[type];
    if (finding === 'clear' && raisedAt !== undefined) {
      judgement.clear.push(type);
      watch.open = { ...watch.open, [type]: undefined };
    }
    if (typeof finding !== 'object' || now - (raisedAt ?? -Infinity) < REPEAT_AFTER_MS) continue;
    if (!evidence.rules.enabled[type]) continue;
    judgement.raise.push(finding);
    watch.open = { ...watch.open, [type]: now };
  }
  return judgement;
}
