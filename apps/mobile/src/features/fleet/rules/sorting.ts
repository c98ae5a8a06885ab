import { standingOf, worstHeat, type Machine } from '@rigdeck/contract';
import { hasWarning } from './faults';
import { currentReport, joulesPerTerahash, percentOfExpected } from './figures';

export const sortOrders = ['attention', 'hashrate', 'temperature', 'efficiency', 'name'] as const;
export type SortOrder = (typeof sortOrders)[number];

const urgencies = { faulty: 0, offline: 1, warning: 2, online: 3, hibernating: 4 };

/** The lowest comes first, and a machine that has no such figure last. */
const ranks: Record<SortOrder, (machine: Machine, maxTempC: number) => number | null> = {
  attention(machine) {
    if (machine.foreignPool) return urgencies.faulty;
    const own = urgencies[standingOf(machine)];
    return hasWarning(machine) ? Math.min(own, urgencies.warning) : own;
  },
  hashrate: (machine) =>
    machine.mode === 'running' ? percentOfExpected(currentReport(machine)) : null,
  // By what is left to its own limit, since 80 degrees is cool for one chip and fatal for another.
  temperature(machine, maxTempC) {
    const report = currentReport(machine);
    const heat = report && worstHeat(report, maxTempC);
    return heat && heat.limitC - heat.tempC;
  },
  efficiency(machine) {
    const joules = joulesPerTerahash(machine, currentReport(machine));
    return joules && -joules;
  },
  name: () => 0,
};

/** The worst first. Equal machines keep their order. */
export function sortMachines<Sorted extends Machine>(
  machines: readonly Sorted[],
  order: SortOrder,
  maxTempC = Infinity,
): Sorted[] {
  return machines
    .map((machine) => ({ machine, rank: ranks[order](machine, maxTempC) ?? Infinity }))
    .sort((a, b) => (a.rank === b.rank ? 0 : a.rank < b.rank ? -1 : 1))
    .map(({ machine }) => machine);
}
