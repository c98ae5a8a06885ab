// What alerts and the pool guard add to a machine as the API shows it.
import type { AlertKind, Machine } from '@rigdeck/contract';
import { expressionBuilder } from 'kysely';
import type { Tables } from '../platform/db/database';
import { isOpen } from './conditions';
import {
  chosenPoolColumns,
  isAmong,
  trustedPoolsOf,
  type ChosenPools,
  type SeenPools,
} from './rules/pools';

type Marks = Pick<Machine, 'openAlerts' | 'pools' | 'foreignPool' | 'trustedPools'>;

const machine = expressionBuilder<Tables, 'machines'>();

/** To select beside `machines`, for `marksOf`. */
export const markColumns = [
  ...chosenPoolColumns,
  machine
    .selectFrom('alerts')
    .select(({ fn }) => fn.agg<AlertKind[]>('array_agg', ['alerts.type']).as('types'))
    .whereRef('alerts.machine_id', '=', 'machines.id')
    .where(isOpen)
    .as('open_alerts'),
  machine
    .selectFrom('machine_pools')
    .select('seen')
    .whereRef('machine_pools.machine_id', '=', 'machines.id')
    .as('seen_pools'),
] as const;

export function marksOf(
  row: ChosenPools & { open_alerts: AlertKind[] | null; seen_pools: SeenPools | null },
): Marks {
  const { open_alerts: openAlerts, seen_pools: seen } = row;
  const marks: Marks = {};
  if (openAlerts) marks.openAlerts = openAlerts;
  if (seen?.slots.length) marks.pools = seen.slots;
  if (!seen?.foreign.length) return marks;
  // The owner may have trusted it since the last report.
  const trustedPools = trustedPoolsOf(row, seen);
  const foreign = seen.foreign.find((pool) => !isAmong(trustedPools, pool));
  if (!foreign) return marks;
  return { ...marks, foreignPool: { url: foreign.url, worker: foreign.worker }, trustedPools };
}
