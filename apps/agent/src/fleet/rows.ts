import type { Reading } from '../drivers/driver';
import { addressLabel } from './address-list';
import type { AddressProblem } from './polled-address';
import type { Poller } from './poller';
import type { KnownMachine } from './roster';

export type RowProblem = AddressProblem | 'no_address';

/** For the local page: a machine, or a listed address where none could be read. */
export interface FleetRow {
  machine?: KnownMachine;
  name?: string;
  address?: string;
  /** Only while it answers. */
  figures?: Reading;
  problem?: RowProblem;
}

export function rowsOf(
  machines: KnownMachine[],
  poller: Poller,
  figuresOf: (machine: KnownMachine) => Reading | undefined,
): FleetRow[] {
  const rows = machines.map((machine): FleetRow => {
    const { name, address } = machine.listed;
    const polled = poller.addressOf(machine);
    return polled?.machine === machine
      ? { machine, name, address, figures: figuresOf(machine) }
      : { machine, name, address, problem: polled ? polled.problem : 'no_address' };
  });
  const occupied = new Set(machines.map(({ addressKey }) => addressKey));
  for (const { key, entry, problem } of poller.addresses.values()) {
    // A range also covers empty addresses, routers and printers.
    const holdsNoMiner = !problem || problem === 'unreachable' || problem === 'unknown_firmware';
    if (occupied.has(key) || (entry.inRange && holdsNoMiner)) continue;
    rows.push({ name: entry.name, address: addressLabel(entry.address), problem });
  }
  return rows;
}
