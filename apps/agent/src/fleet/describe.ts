import type { ListedMachine, Report } from '@rigdeck/contract';
import { abilitiesOf } from '../abilities';
import type { Identity, Miner, Reading } from '../drivers/driver';
import { hasMarks, marksOf } from './identity';

export type Figures = Omit<Report, 'serial' | 'ts'>;

export function figuresOf(reading: Reading): Figures {
  const figures: Figures & Partial<Reading> = { ...reading };
  delete figures.acceptedShares;
  return figures;
}

/** A machine that cannot be told from another is never switched. */
export function describeMiner(
  miner: Miner,
  identity: Identity,
): Omit<ListedMachine, 'serial' | 'name' | 'address'> {
  const isIdentified = hasMarks(marksOf(identity));
  // The firmware's text could otherwise spoil the hello of every machine.
  const model = (identity.model ?? '').slice(0, 80).replace(/[\p{Cc}\p{Cs}]/gu, ' ');
  return {
    model: model.trim() || miner.firmware,
    ...abilitiesOf(isIdentified ? miner.controls : {}),
    limitation: miner.limitation ?? (isIdentified ? undefined : 'no_identity'),
  };
}
