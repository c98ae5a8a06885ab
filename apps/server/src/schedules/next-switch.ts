import { modeAfterAction, type Mode, type NextSwitch, type ScheduleRule } from '@rigdeck/contract';
import { maxBy, minBy } from 'es-toolkit';
import { strongestHold, wantedMode, type Intent } from '../commands/rules/intent';
import { inCommandTransaction } from '../commands/store/transaction';
import type { Context } from '../platform/context';
import { notFound } from '../platform/http/api-error';
import { runsAround } from './runs';
import { readRules } from './view';

/** The first rule after `from` that takes a machine out of this mode. */
function firstRuleOutOf(mode: Mode, rules: ScheduleRule[], from: Date): NextSwitch | null {
  const runs = rules
    .filter(({ action }) => modeAfterAction[action] !== mode)
    .map((rule) => ({ rule, at: runsAround(rule, from).next }));
  const first = minBy(runs, ({ at }) => +at);
  if (!first) return null;
  return { mode: modeAfterAction[first.rule.action], at: first.at.toISOString(), rule: first.rule };
}

function nextSwitchOf(
  intent: Intent,
  headingFor: Mode,
  rules: ScheduleRule[],
  now: Date,
): NextSwitch | null {
  const hold = strongestHold(intent);
  if (!hold) return firstRuleOutOf(headingFor, rules, now);
  if (hold.until === undefined) return null;
  const end = new Date(hold.until);
  const runs = rules.map((rule) => ({ rule, at: runsAround(rule, end).last }));
  const lastInHold = maxBy(
    runs.filter(({ at }) => at > now),
    ({ at }) => +at,
  );
  const mode = lastInHold ? modeAfterAction[lastInHold.rule.action] : wantedMode(intent, +end);
  if (mode === 'running') return { mode, at: end.toISOString(), rule: null };
  return firstRuleOutOf('hibernating', rules, end);
}

export function readNextSwitch(
  ctx: Context,
  userId: string,
  machineId: string,
): Promise<NextSwitch | null> {
  return inCommandTransaction(ctx, [userId], async (tx) => {
    const [queue] = await tx.load([machineId]);
    if (!queue) throw notFound();
    const rules = (await readRules(tx.trx, userId, [machineId])).filter((rule) => rule.enabled);
    return nextSwitchOf(queue.machine.intent, queue.headingFor, rules, tx.now);
  });
}
