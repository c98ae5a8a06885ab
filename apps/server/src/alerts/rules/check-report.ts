// Turns a report's findings into changes. Unchanged trouble, and no trouble, give none.
import { alertTypeSchema, MINUTE, OFFLINE_AFTER_MS, type AlertKind } from '@rigdeck/contract';
import { isEqual } from 'es-toolkit';
import { findingRules, type Finding } from './findings';
import { startOf } from './stored-time';
import {
  remember,
  type AlertParams,
  type Evidence,
  type Recovery,
  type TrackedMachine,
} from './tracked-machine';
import { paramsToShow } from './worsening';

const GONE_AFTER_MS = MINUTE;
const CLEARED_AFTER_MS = 5 * MINUTE;

export interface TroubleChange<Type extends AlertKind = AlertKind> {
  type: Type;
  /** Null once it has cleared. */
  params: AlertParams[Type] | null;
  hasReturned?: boolean;
}

function setRecovery(machine: TrackedMachine, type: AlertKind, recovery: Recovery): void {
  const { recoveries } = machine.memory;
  const before = recoveries?.[type];
  if (before?.fineSince === recovery.fineSince && before?.wasGone === recovery.wasGone) return;
  remember(machine, 'recoveries', { ...recoveries, [type]: recovery });
}

function changeOf<Type extends AlertKind>(
  machine: TrackedMachine,
  type: Type,
  finding: Finding<Type>,
  { now, silentForMs }: Evidence,
  wasOffline: boolean,
): TroubleChange<Type> | undefined {
  const troubles = (machine.troubles ??= {});
  const known: AlertParams[Type] | undefined = troubles[type];
  const recovery: Recovery = (known && machine.memory.recoveries?.[type]) ?? {};
  const wasGone = recovery.wasGone ?? wasOffline;

  if (typeof finding !== 'string') {
    setRecovery(machine, type, {});
    troubles[type] = known && !wasGone ? paramsToShow(type, known, finding) : finding;
    if (!wasGone && isEqual(known, troubles[type])) return undefined;
    return { type, params: finding, hasReturned: wasGone };
  }

  // Time with no reports does not count toward a recovery.
  const earlier = silentForMs < OFFLINE_AFTER_MS ? recovery.fineSince : undefined;
  const isRecovering = finding === 'fine' || (finding === 'partlyFine' && !wasGone);
  const fineSince = isRecovering ? startOf(earlier, now) : undefined;
  const fineForMs = now - (fineSince ?? now);
  if (finding === 'over' || fineForMs >= CLEARED_AFTER_MS) {
    setRecovery(machine, type, {});
    troubles[type] = undefined;
    return { type, params: null };
  }
  setRecovery(machine, type, {
    fineSince,
    ...((wasGone || fineForMs >= GONE_AFTER_MS) && { wasGone: true }),
  });
  return undefined;
}

const alertTypes = alertTypeSchema.options;

/** Brings `machine` up to date in place, since a copy for each report is costly to collect. */
export function checkReport(machine: TrackedMachine, evidence: Evidence): TroubleChange[] {
  const changes: TroubleChange[] = [];
  const wasOffline = machine.troubles?.offline !== undefined;
  for (const type of alertTypes) {
    const finding = findingRules[type](machine, evidence);
    if (typeof finding === 'string' && !machine.troubles?.[type]) continue;
    const change = changeOf(machine, type, finding, evidence, wasOffline);
    if (change) changes.push(change);
  }
  return changes;
}
