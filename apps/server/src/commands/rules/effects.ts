import {
  type CommandError,
  goesInWaves,
  LOCATE_SECONDS,
  type ReportedPool,
  SECOND,
} from '@rigdeck/contract';
import { isEqual, uniqWith } from 'es-toolkit';
import { after } from '../../platform/clock';
import type { Tables } from '../../platform/db/database';
import type { Keys } from '../../platform/keys';
import { unsealPools } from '../../pools/slots';
import type { CommandRow } from '../tables';

/** The columns of a machine that its commands keep. The alert rules and the app read them. */
export const effectColumns = [
  'commanded_mode',
  'commanded_mode_at',
  'disturbed_at',
  'applied_pools',
  'applied_at',
  'applying_pools',
  'unconfirmed_pools',
  'active_pool_profile_id',
  'locate_until',
] as const;
export type CommandEffects = Pick<Tables['machines'], (typeof effectColumns)[number]>;

/** An agent gives these only when it wrote nothing. */
const leftUnchanged = new Set<string | null>([
  'not_started',
  'unsupported',
  'machine_hibernating',
  'too_many_pools',
  'unreachable',
  'wrong_machine',
  'wrong_password',
  'write_api_off',
  'not_ready',
  'pool_field_rejected',
  'refused',
] satisfies CommandError[]);

/** Of applies with an unknown end, only the latest few stay trusted. */
const UNCONFIRMED_POOLS_KEPT = 30;

const poolsOf = (keys: Keys, command: CommandRow): ReportedPool[] =>
  unsealPools(keys, command).map(({ url, worker }) => ({ url, worker }));

export function effectsOfStart(
  keys: Keys,
  command: CommandRow,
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

/** For a command that was acked. No error means done. */
export function effectsOfEnd(
  keys: Keys,
  command: CommandRow,
  error: string | null,
  now: Date,
  before: CommandEffects,
): Partial<CommandEffects> {
  if (command.type === 'locate' && !error) {
    const offAt = after(command.acked_at ?? now, LOCATE_SECONDS * SECOND);
    return { locate_until: command.payload.on ? offAt : null };
  }
  const disturbed = goesInWaves(command) ? { disturbed_at: now } : {};
  if (command.type !== 'setPools') return disturbed;
  const ended = { ...disturbed, applying_pools: null };
  if (leftUnchanged.has(error)) return ended;
  const pools = poolsOf(keys, command);
  if (error) {
    const unconfirmed = uniqWith([...pools, ...(before.unconfirmed_pools ?? [])], isEqual);
    return {
      ...ended,
      unconfirmed_pools: unconfirmed.slice(0, UNCONFIRMED_POOLS_KEPT),
      active_pool_profile_id: null,
    };
  }
  return {
    ...ended,
    applied_pools: pools,
    applied_at: now,
    unconfirmed_pools: null,
    active_pool_profile_id: command.payload.profileId,
  };
}
