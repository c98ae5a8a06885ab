import { type ListedMachine, SECOND } from '@rigdeck/contract';
import { sleep, type Clock } from './platform/clock';
import type { DataFolder } from './platform/data-folder';
import { recognise } from './drivers/recognise';
import { Fleet } from './fleet/fleet';
import type { AddressList } from './fleet/address-list';
import { Roster } from './fleet/roster';
import { FolderHealth } from './folder-health';
import { Link } from './link/link';
import { loadSecret } from './link/secret';
import { openJournalFile } from './switching/journal-file';
import { CommandRunner } from './switching/command-runner';
import { noteEarlierSleeps } from './upgrade';

const FIRST_LOOK_MS = 3 * SECOND;
const DRAIN_COMMANDS_MS = 10 * SECOND;
const DRAIN_REPORTS_MS = 2 * SECOND;
const WAIT_STEP_MS = 25;

export interface AgentOptions {
  serverUrl: URL;
  ca?: string;
  folder: DataFolder;
  addresses: AddressList;
  clock: Clock;
  /** The link's state, the claim code or the list of machines may have changed. */
  onChange(): void;
  log(message: string): void;
}

export interface Agent {
  fleet: Fleet;
  link: Link;
  health: FolderHealth;
  /** Looks for the miners, and then connects. */
  start(): void;
  /** Gives commands and reports under way a few seconds to end. The caller stops the clock. */
  stop(): Promise<void>;
}

/** No command starts without its line in the journal. */
function withoutCommands(machine: ListedMachine): ListedMachine {
  const limitation =
    machine.capabilities.length > 0 ? 'agent_folder_unwritable' : machine.limitation;
  return { ...machine, capabilities: [], limitation };
}

/** Reads the data folder, and joins the fleet, the link and switching. */
export async function openAgent(options: AgentOptions): Promise<Agent> {
  const { clock, folder, log } = options;
  const secret = await loadSecret(folder);
  const roster = await Roster.open(folder);
  await noteEarlierSleeps(folder, roster);
  const journal = await openJournalFile(folder);

  const health = new FolderHealth({
    clock,
    folder,
    journal,
    roster,
    log,
    onChange: () => link.helloChanged(),
  });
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
    listMachines: () =>
      health.trouble === 'folder_unwritable' ? fleet.list().map(withoutCommands) : fleet.list(),
    onBound(serials) {
      fleet.setBound(serials);
      runner.lights.putOutAllBut(serials);
    },
    notesOf: (serial) => roster.get(serial)?.notes ?? {},
    onRemembered(machines) {
      fleet.restore(machines);
      for (const { serial, lightOffInMs } of machines) {
        if (lightOffInMs !== undefined) runner.lights.inherit(serial, lightOffInMs);
      }
    },
    trouble: () => health.trouble,
    onHandover: () => runner.noteHandover(),
    onCommand: (frame) => runner.receive(frame),
    onChange: options.onChange,
  });
  const runner = new CommandRunner({
    clock,
    journal,
    log,
    send: (frame) => link.send(frame),
    find: (serial, options) => fleet.target(serial, options),
    report: (serial, reading, beganAt) => fleet.report(serial, reading, beganAt),
  });

  roster.onNotesChange = (serial) => link.sendNotes(serial);
  await health.check();

  async function waitUntil(holds: () => boolean, atMostMs: number): Promise<void> {
    const until = clock.monotonicMs() + atMostMs;
    while (!holds() && clock.monotonicMs() < until) await sleep(clock, WAIT_STEP_MS);
  }

  return {
    fleet,
    link,
    health,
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
      // A folder that cannot be written has been told of already.
      await Promise.allSettled([roster.save(), journal.settled()]);
      await folder.release().catch(() => {});
    },
  };
}
