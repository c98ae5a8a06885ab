import { hasMarks, type Marks, marksMatch, MINUTE } from '@rigdeck/contract';
import { MinerError, type Identity, type Miner } from '../drivers/driver';
import { marksOf } from './identity';
import type { MachineList } from './machine-list';
import type { KnownMachine, Roster } from './roster';
import type { PolledAddress, AddressProblem } from './polled-address';

/** Marks that vanish usually come back with the end of a boot. After this, it is a new machine. */
const IDENTITY_LOST_MS = 10 * MINUTE;

interface Surroundings {
  roster: Roster;
  addresses: ReadonlyMap<string, PolledAddress>;
  machines: MachineList;
}

/** A miner that hides its marks behind a password can still be watched, by its address. */
export async function identityOf(miner: Miner): Promise<Identity> {
  try {
    return await miner.identify();
  } catch (error) {
    if (!(error instanceof MinerError) || error.code !== 'wrong_password') throw error;
    miner.limitation = error.code;
    return { model: null, serial: null, mac: null };
  }
}

/** Decides which machine has answered at an address with these marks, or why none can be named. */
export async function whoAnswered(
  polled: PolledAddress,
  miner: Miner,
  marks: Marks,
  now: number,
  surroundings: Surroundings,
): Promise<KnownMachine | AddressProblem> {
  const { roster, addresses } = surroundings;
  const resident = roster.at(polled.key);
  let machine: KnownMachine | undefined;
  if (hasMarks(marks)) {
    polled.identityLostAt = undefined;
    machine = roster.withMarks(marks) ?? (hidMarksWhenBound(resident) ? resident : undefined);
  } else if (resident && hasMarks(resident.marks)) {
    if (miner.limitation === 'wrong_password') return 'wrong_password';
    if (miner.limitation === 'web_server_down') return resident;
    polled.identityLostAt ??= now;
    if (now - polled.identityLostAt < IDENTITY_LOST_MS) return 'identity_lost';
  } else {
    machine = resident;
  }

  if (machine && machine !== resident) {
    const home = addresses.get(machine.addressKey ?? '');
    if (home?.machine === machine && (await stillAnswers(home, marks))) return 'duplicate';
  }
  if (!surroundings.machines.hasRoomFor(machine)) return 'over_limit';
  return machine ?? roster.enrol(marks);
}

/** A wrong password or a dead web server hid its marks. It keeps the id that it was bound by. */
const hidMarksWhenBound = (machine: KnownMachine | undefined): boolean =>
  !!machine?.bound &&
  !hasMarks(machine.marks) &&
  (machine.listed.limitation === 'wrong_password' ||
    machine.listed.limitation === 'web_server_down');

/** Tells a machine that is listed twice from one that has moved. */
async function stillAnswers({ miner }: PolledAddress, marks: Marks): Promise<boolean> {
  const identity = await miner?.identify().catch(() => undefined);
  return identity !== undefined && marksMatch(marksOf(identity), marks);
}
