import { isSamePoolUrl, type Mode, type PoolSlot, SECOND } from '@rigdeck/contract';
import { abilitiesOf } from './abilities';
import {
  CommandFailure,
  required,
  type Check,
  type Operation,
  type Sighting,
  type Write,
} from './operation';

/** Three rounds make two minutes. Some Antminers go on hashing for over one. */
const ROUND_MS = 40 * SECOND;
/** Uptimes are whole seconds, counted by the miner's own clock. */
const UPTIME_SLACK_MS = 2 * SECOND;

const showsMode =
  (mode: Mode): Check =>
  async ({ reading }, controls) => {
    if (reading.mode !== mode) return false;
    if (mode === 'hibernating' || !controls.mode?.isSleepPending) return true;
    const isPending = await controls.mode.isSleepPending();
    return isPending === undefined ? undefined : !isPending;
  };

export async function setMode(operation: Operation, mode: Mode): Promise<void> {
  const { wakesByReboot } = required(operation.controls.mode);
  // Waking a running machine could reboot it. Hibernating twice is harmless, and is urgent.
  if (mode === 'running') {
    const before = await operation.look(showsMode(mode));
    if (before.verdict) return operation.report(before);
    if (before.verdict === undefined) return readModeBack(operation, mode);
  }
  const write: Write = (controls, context) => required(controls.mode).write(mode, context);
  await operation.write(write);
  const isReboot = mode === 'running' && wakesByReboot;
  await operation.confirm(showsMode(mode), ROUND_MS, isReboot ? undefined : write);
}

/** Settles a setMode without a write: after a crash, or on a machine that is still booting. */
export function readModeBack(operation: Operation, mode: Mode): Promise<void> {
  return operation.confirm(showsMode(mode), ROUND_MS);
}

export async function restart(operation: Operation): Promise<void> {
  const before = await lookBeforeDisturbing(operation, 'restart');
  await operation.write(reboot);
  await operation.confirm((now) => hasRebooted(before, now), ROUND_MS);
}

export async function setPools(operation: Operation, pools: PoolSlot[]): Promise<void> {
  const { slots, needsReboot } = required(operation.controls.pools);
  if (pools.length > slots) throw new CommandFailure('too_many_pools');
  const before = await lookBeforeDisturbing(operation, 'setPools');
  const write: Write = (controls, context) => required(controls.pools).write(pools, context);
  const showsPools: Check = async (_, controls) =>
    slotsMatch(await required(controls.pools).read(), pools);
  await operation.write(write);
  if (!needsReboot) return operation.confirm(showsPools, ROUND_MS, write);

  // Such firmware may show its old pools until it has rebooted, so nothing can be checked between.
  await operation.write(reboot).catch(() => {
    throw new CommandFailure('unconfirmed');
  });
  await operation.confirm(async (now, controls) => {
    const shown = await showsPools(now, controls);
    // Saved pools take effect at any later reboot, so this is not a command that did nothing.
    return hasRebooted(before, now) ? shown : undefined;
  }, ROUND_MS);
}

const reboot: Write = (controls, context) => required(controls.restart).write(context);

async function lookBeforeDisturbing(
  operation: Operation,
  type: 'restart' | 'setPools',
): Promise<Sighting> {
  const { capabilities, whileHibernating } = abilitiesOf(operation.controls);
  required(capabilities.includes(type));
  const before = await operation.look();
  if (before.reading.mode === 'hibernating' && !whileHibernating.includes(type)) {
    throw new CommandFailure('machine_hibernating');
  }
  return before;
}

function hasRebooted(before: Sighting, now: Sighting): boolean | undefined {
  const earlierS = before.reading.uptimeS;
  const uptimeS = now.reading.uptimeS;
  // An uptime that stands still, as a stopped miner's does, proves nothing either way.
  if (uptimeS === null || uptimeS === earlierS) return undefined;
  if (uptimeS * SECOND > now.endedAt - before.beganAt + UPTIME_SLACK_MS) return false;
  if (earlierS === null || uptimeS < earlierS) return true;
  return (uptimeS - earlierS) * SECOND < now.beganAt - before.endedAt - UPTIME_SLACK_MS;
}

type Destination = Pick<PoolSlot, 'url' | 'worker'>;

/** A spare slot may hold a copy of the last pool, and nothing else. */
function slotsMatch(slots: Destination[], wanted: Destination[]): boolean {
  return (
    slots.length >= wanted.length &&
    slots.every((slot, position) => {
      const pool = wanted[position] ?? wanted.at(-1);
      return slot.worker === pool?.worker && isSamePoolUrl(slot.url, pool.url);
    })
  );
}
