import { powerOf, refusalOf, totalWatts, type Machine } from '@rigdeck/contract';

const wattsOf = (machine: Machine): number => totalWatts(powerOf([machine])) ?? 0;

/** Whether hibernating it now would shed its load. */
export const canShed = (machine: Machine): boolean =>
  machine.mode === 'running' && machine.status !== 'offline' && !refusalOf(machine, 'setMode');

/**
 * The selection, grown by shown machines until hibernating it would shed `targetW`. The least
 * efficient come first. A machine whose draw is not known is never added.
 */
export function pickByPower(
  selected: readonly Machine[],
  shown: readonly Machine[],
  targetW: number,
): Machine[] {
  const picked = new Set(selected);
  const candidates = shown
    .filter((machine) => canShed(machine) && !picked.has(machine))
    .map((machine) => ({ machine, watts: wattsOf(machine) }))
    .filter(({ watts }) => watts > 0)
    // An unknown hashrate is no proof of waste, so it comes last.
    .map((each) => ({
      ...each,
      thsPerWatt: (each.machine.latest?.hashrateThs ?? Number.MAX_VALUE) / each.watts,
    }))
    .sort((a, b) => a.thsPerWatt - b.thsPerWatt);
  let sum = totalWatts(powerOf(selected.filter(canShed))) ?? 0;
  for (const { machine, watts } of candidates) {
    if (sum >= targetW) break;
    picked.add(machine);
    sum += watts;
  }
  return [...picked];
}
