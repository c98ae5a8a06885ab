import { hasMarks, type ListedMachine } from '@rigdeck/contract';
import { abilitiesOf } from '../switching/abilities';
import type { Identity, Miner } from '../drivers/driver';
import { marksOf } from './identity';

/** A machine that cannot be told from another is never switched. */
export function describeMiner(
  miner: Miner,
  identity: Identity,
): Omit<ListedMachine, 'serial' | 'name' | 'address'> {
  const isIdentified = hasMarks(marksOf(identity));
  return {
    model: identity.model || miner.firmware,
    firmware: miner.firmware,
    ...abilitiesOf(isIdentified ? miner.controls : {}),
    limitation: miner.limitation ?? (isIdentified ? undefined : 'no_identity'),
  };
}
