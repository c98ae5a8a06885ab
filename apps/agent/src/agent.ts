import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { SECOND } from '@rigdeck/contract';
import { sleep, type Clock } from './platform/clock';
import { holdDataFolder, readOrCreate } from './platform/data-folder';
import { recognise } from './drivers/recognise';
import { Fleet } from './fleet/fleet';
import type { AddressList } from './fleet/address-list';
import { Roster } from './fleet/roster';
import { Link } from './link/link';
import { openJournalFile } from './switching/journal-file';
import { CommandRunner } from './switching/command-runner';

const FIRST_LOOK_MS = 3 * SECOND;
const DRAIN_COMMANDS_MS = 10 * SECOND;
const DRAIN_REPORTS_MS = 2 * SECOND;
const WAIT_STEP_MS = 25;

export interface AgentOptions {
  serverUrl: URL;
  ca?: string;
  dataDir: string;
  addresses: AddressList;
  clock: Clock;
  /** The link's state, the claim code or the list of machines may have changed. */
  onChange(): void;
  log(message: string): void;
}

export interface Agent {
  fleet: Fleet;
  link: Link;
  /** Looks for the miners, and then connects. */
  start(): void;
  /** Gives commands and reports under way a few seconds to end. The caller stops the clock. */
  stop(): Promise<void>;
}

/** Opens the data folder, and joins the fleet, the link and switching. */
export async function openAgent(options: AgentOptions): Promise<Agent> {
  const { clock, dataDir, log } = options;
  const lock = await holdDataFolder(dataDir);
  const secret = await readOrCreate(join(dataDir, 'secret'), () =>
    randomBytes(32).toString('base64url'),
  );
  const roster = await Roster.open(join(dataDir, 'machines.json'));
  const journal = await openJournalFile(join(dataDir, 'journal'));

  const fleet = new Fleet({
    clock,
    roster,
    recognise,
    log,
    onReport: (serial, figures) => link.outbox.report(serial, figures),
    onListChange: () => link.helloChanged(),
  });
  const link: Link = new Link({
    access: { url: options.serverUrl, ca: options.ca, secret: secret.trim() },
    clock,
    log,
    bound: roster.all().flatMap(({ bound, listed }) => (bound ? [listed.serial] : [])),
    listMachines: () => fleet.list(),
    onBound: (serials) => fleet.setBound(serials),
    trouble: () => undefined,
    onHandover: () => runner.distrustEarlierAcks(),
    onCommand: (frame) => runner.receive(frame),
    onChange: options.onChange,
  });
  const runner = new CommandRunner({
    clock,
    journal,
    log,
    send: (frame) => link.send(frame),
    find: (serial) => fleet.target(serial),
    report: (serial, reading, beganAt) => fleet.report(serial, reading, beganAt),
  });

  async function waitUntil(holds: () => boolean, atMostMs: number): Promise<void> {
    const until = clock.monotonicMs() + atMostMs;
    while (!holds() && clock.monotonicMs() < until) await sleep(clock, WAIT_STEP_MS);
  }

  return {
    fleet,
    link,
    start() {
      fleet.watch(options.addresses);
      // A first hello that already lists the miners spares a prompt claim the answer "not listed".
      void waitUntil(() => fleet.hasLookedEverywhere, FIRST_LOOK_MS).then(() => link.start());
    },
    async stop() {
      fleet.stop();
      await Promise.race([runner.drain(), sleep(clock, DRAIN_COMMANDS_MS)]);
      link.outbox.flush();
      await waitUntil(() => !link.outbox.awaitsServer, DRAIN_REPORTS_MS);
      await link.stop();
      await Promise.all([roster.save(), journal.settled()]);
      await lock.release();
    },
  };
}
