// What a command's start and end change on its machine.
import { goesInWaves, LOCATE_SECONDS, SECOND, type ReportedPool } from '@rigdeck/contract';
import { isEqual, uniqWith } from 'es-toolkit';
import { after } from '../../platform/clock';
import type { Keys } from '../../platform/keys';
import { unsealPools } from '../../pools/slots';
import { surelyDidNotRun, type QueuedCommand } from './command';
import { withoutHolds, type Intent } from './intent';
import type { CommandEffects, SwitchedMachine } from './machine';

/** Of applies with an unknown end, only the latest few stay trusted. */
const UNCONFIRMED_POOLS_KEPT = 30;

const poolsOf = (keys: Keys, command: QueuedCommand): ReportedPool[] =>
  unsealPools(keys, command).map(({ url, worker }) => ({ url, worker }));

export function effectsOfStart(
  keys: Keys,
  command: QueuedCommand,
  now: Date,
): Partial<CommandEffects> {
  return {
    ...(goesInWaves(command) && { disturbed_at: now }),
    ...(command.type === 'setPools' && { applying_pools: poolsOf(keys, command) }),
    ...(command.type === 'setMode' && {
      commanded_mode: command.payload.mode,
      commanded_mode_at: now,
    }),
  };
}

export function effectsOfEnd(
  keys: Keys,
  machine: SwitchedMachine,
  command: QueuedCommand,
  now: Date,
): Partial<CommandEffects> {
  const { progress } = command;
  if (progress.stage !== 'ended' || !progress.ack) return {};
  const { error, ack } = progress;
  const lightOffAt = after(ack.at, LOCATE_SECONDS * SECOND);
  const disturbed = goesInWaves(command) ? { disturbed_at: now } : {};
  switch (command.type) {
    case 'setMode':
      return disturbed;
    case 'locate':
      return error ? {} : { locate_until: command.payload.on ? lightOffAt : null };
    case 'restart': {
      const wasLitBefore = machine.locate_until !== null && machine.locate_until <= lightOffAt;
      return {
        ...disturbed,
        ...(wasLitBefore && !surelyDidNotRun(command) && { locate_until: null }),
      };
    }
    case 'setPools': {
      const ended = { ...disturbed, applying_pools: null };
      if (surelyDidNotRun(command)) return ended;
      const pools = poolsOf(keys, command);
      if (error) {
        const unconfirmed = uniqWith([...pools, ...(machine.unconfirmed_pools ?? [])], isEqual);
        const unconfirmed_pools = unconfirmed.slice(0, UNCONFIRMED_POOLS_KEPT);
        return { ...ended, unconfirmed_pools, active_pool_profile_id: null };
      }
      const active_pool_profile_id = command.payload.profileId;
      return {
        ...ended,
        applied_pools: pools,
        applied_at: now,
        unconfirmed_pools: null,
        active_pool_profile_id,
      };
    }
  }
}

/** A hibernate starts. A wake that was asked for after it still ends putting the machine back. */
export function intentAtHibernateStart(intent: Intent, isWakePending: boolean): Intent {
  return intent.sleep || isWakePending ? intent : { ...intent, sleep: 'given' };
}

export function intentAtHibernateEnd(
  { intent, mode }: SwitchedMachine,
  command: QueuedCommand,
  error: string | null,
  now: Date,
): Intent {
  let next = intent;
  if (!error && intent.sleep === 'owed') next = { ...next, sleep: 'given' };
  if (mode === 'running' && error !== 'machine_offline') next = { ...next, failedAt: +now };
  if (!surelyDidNotRun(command)) return next;
  if (mode === 'running' && command.sent_at && intent.sleep === 'given')
    next = { ...next, sleep: undefined };
  return withoutHolds(next, (hold) => hold.reason === 'fault' && hold.commandId === command.id);
}
