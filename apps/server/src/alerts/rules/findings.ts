// What one report says about each kind of trouble.
import {
  commandTraits,
  MINUTE,
  modeAfterAction,
  OFFLINE_AFTER_MS,
  worstHeat,
  type AlertKind,
} from '@rigdeck/contract';
import { countShares } from './shares';
import { startOf, unlessFuture } from './stored-time';
import { remember, type AlertParams, type Evidence, type TrackedMachine } from './tracked-machine';

const COOL_MARGIN_C = 3;
/** How long a low hashrate or a backup pool must last. A shorter silence does not interrupt it. */
const LASTING_MS = 5 * MINUTE;
const REBOOT_WINDOW_MS = 30 * MINUTE;
const REBOOTS_IN_WINDOW = 3;

/**
 * The trouble, or: `fine` (it clears if that lasts), `over` (it clears now), `unknown` (it stays),
 * `partlyFine` (a reading is missing, so it stays, but what shows after that has lasted is new).
 */
export type Finding<Type extends AlertKind> =
  AlertParams[Type] | 'fine' | 'partlyFine' | 'over' | 'unknown';
type Rule<Type extends AlertKind> = (machine: TrackedMachine, evidence: Evidence) => Finding<Type>;

const overTemp: Rule<'overTemp'> = (machine, { report, rules, now, silentForMs }) => {
  const heat = worstHeat(report, rules.maxTempC);
  const sensors = report.tempsC.length + (report.chipTempsC?.length ?? 0);
  if (heat && heat.tempC >= heat.limitC) {
    const since = silentForMs < OFFLINE_AFTER_MS ? machine.memory.hotSince : undefined;
    remember(machine, 'hotSince', startOf(since, now));
    remember(machine, 'hotSensors', sensors);
    return heat;
  }
  remember(machine, 'hotSince', undefined);
  const highest = machine.troubles?.overTemp;
  if (!highest || !heat) return 'unknown';
  const hasAllSensors = sensors >= (machine.memory.hotSensors ?? 0);
  const limitC = (highest.sensor === 'chip' ? report.chipLimitC : null) ?? rules.maxTempC;
  // The chips' own limit may be missing along with their readings.
  if (limitC > highest.tempC && (hasAllSensors || highest.sensor === 'board')) return 'over';
  // A machine that heat has stopped cools down too, and has not recovered.
  const isWorking = report.mode === 'hibernating' || (report.hashrateThs ?? 0) > 0;
  if (!isWorking || heat.tempC > heat.limitC - COOL_MARGIN_C) return 'unknown';
  return hasAllSensors ? 'fine' : 'partlyFine';
};

const hardwareFault: Rule<'hardwareFault'> = (_, { report: { errorCodes } }) =>
  errorCodes.length > 0 ? { codes: [...new Set(errorCodes)].sort() } : 'fine';

const poolChanged: Rule<'poolChanged'> = ({ foreignPools }) => {
  const first = foreignPools[0];
  if (!first) return 'over';
  const others = foreignPools.slice(1).map(({ url, worker }) => ({ url, worker }));
  return others.length > 0 ? { ...first, others } : first;
};

const lowHashrate: Rule<'lowHashrate'> = (machine, { report, rules, now, silentForMs }) => {
  const { hashrateThs, expectedHashrateThs: expected, mode, starting } = report;
  if (mode === 'hibernating' || starting || hashrateThs === null) {
    remember(machine, 'lowSince', undefined);
    return mode === 'hibernating' ? 'over' : 'unknown';
  }
  // Rounded, so that exactly 80% is not below 80% by a floating-point hair.
  const percent = expected ? Math.round((hashrateThs / expected) * 1e9) / 1e7 : null;
  if (percent === null ? hashrateThs > 0 : percent >= rules.minHashratePct) {
    remember(machine, 'lowSince', undefined);
    return 'fine';
  }
  const earlier = silentForMs < LASTING_MS ? machine.memory.lowSince : undefined;
  const since = Math.max(startOf(earlier, now), unlessFuture(machine.disturbedAt, now));
  remember(machine, 'lowSince', since);
  return now - since < LASTING_MS ? 'unknown' : { percent, minPercent: rules.minHashratePct };
};

const poolTrouble: Rule<'poolTrouble'> = (machine, { report, now, silentForMs }) => {
  const shares = countShares(machine, report, now, silentForMs);
  const isRunning = report.mode === 'running';
  const url = isRunning ? machine.backupUrl : undefined;
  const since = startOf(silentForMs < LASTING_MS ? machine.memory.backupSince : undefined, now);
  remember(machine, 'backupSince', url ? since : undefined);
  if (shares === 'rejected') return { reason: 'rejected' };
  if (url) return now - since < LASTING_MS ? 'unknown' : { reason: 'backup', url };
  const isUnread = !report.pool && machine.troubles?.poolTrouble?.reason === 'backup';
  return isRunning && isUnread ? 'unknown' : shares;
};

const rebooting: Rule<'rebooting'> = (machine, { report: { uptimeS }, now }) => {
  if (uptimeS !== null && uptimeS < (machine.uptimeS ?? 0)) {
    remember(machine, 'rebootedAt', now);
    const wasAskedFor = [machine.disturbedAt, machine.commandedAt].some(
      (at) => now - unlessFuture(at, now) <= commandTraits.restart.resultDeadlineMs,
    );
    const reboots = [...(machine.memory.unaskedReboots ?? []), now].slice(-REBOOTS_IN_WINDOW);
    if (!wasAskedFor) remember(machine, 'unaskedReboots', reboots);
  }
  machine.uptimeS = uptimeS ?? machine.uptimeS;
  const recent = machine.memory.unaskedReboots?.filter(
    (at) => now - unlessFuture(at, now) < REBOOT_WINDOW_MS,
  );
  if (!recent?.length) return 'over';
  return recent.length >= REBOOTS_IN_WINDOW ? {} : 'unknown';
};

const unexpectedMode: Rule<'unexpectedMode'> = (machine, { report: { mode }, now }) => {
  const { usual } = machine.memory;
  const commandedAt = unlessFuture(machine.commandedAt, now);
  const hasNewCommand = commandedAt >= unlessFuture(usual?.since, now);
  const isCommanded = machine.commandedMode === mode;
  if (!usual || (hasNewCommand && isCommanded && usual.mode !== mode)) {
    remember(machine, 'usual', { mode, since: now });
    return 'over';
  }
  // A command that the machine did not follow in its time excuses no later change.
  if (hasNewCommand && !isCommanded && now - commandedAt > commandTraits.setMode.resultDeadlineMs) {
    remember(machine, 'usual', { mode: usual.mode, since: now });
  }
  return usual.mode === mode ? 'over' : { mode };
};

/** These two are raised by the lack of a report or a result. A report can only end them. */
const offline: Rule<'offline'> = () => 'over';
const scheduleMissed: Rule<'scheduleMissed'> = ({ troubles }, { report }) => {
  const missed = troubles?.scheduleMissed;
  return missed && modeAfterAction[missed.action] === report.mode ? 'over' : 'unknown';
};

export const findingRules: { [Type in AlertKind]: Rule<Type> } = {
  overTemp,
  hardwareFault,
  poolChanged,
  lowHashrate,
  poolTrouble,
  rebooting,
  unexpectedMode,
  offline,
  scheduleMissed,
};
