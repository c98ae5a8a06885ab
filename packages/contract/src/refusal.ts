import type { CommandError } from './commands';
import type { Machine } from './machines';
import { commandTraits, type CommandType } from './orders';

export type Refusal = Extract<
  CommandError,
  'unsupported' | 'machine_hibernating' | 'too_many_pools' | 'worker_too_long' | 'worker_has_braces'
>;

/** Why this machine cannot take this command now. The app disables what the server refuses. */
export function refusalOf(
  machine: Pick<Machine, 'capabilities' | 'whileHibernating' | 'poolSlots' | 'mode'>,
  type: CommandType,
  poolCount = 0,
): Refusal | null {
  if (!machine.capabilities.includes(type)) return 'unsupported';
  const couldWake = commandTraits[type].restartsMining;
  if (couldWake && machine.mode === 'hibernating' && !machine.whileHibernating.includes(type)) {
    return 'machine_hibernating';
  }
  return poolCount > machine.poolSlots ? 'too_many_pools' : null;
}
