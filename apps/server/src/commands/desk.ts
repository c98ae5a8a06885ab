import type { ServerFrame } from '@rigdeck/contract';
import { chunk } from 'es-toolkit';
import { raiseAlerts } from '../alerts/raise';
import { lockFleets } from '../machines/fleet-lock';
import type { Context } from '../platform/context';
import type { Db } from '../platform/db/database';
import { publishEach, publishToOwners } from '../platform/events';
import { groupBy } from '../platform/group-by';
import { Line, type Target } from './line';
import { insertCommands, loadPending, loadTargets, updateCommands, updateTraces } from './store';
import type { CommandRow } from './tables';
import { fillOpenWaves } from './waves';

/** How many machines or frames one transaction takes, so that requests get a turn between them. */
export const CHUNK = 500;

export interface MachineRef {
  user_id: string;
  machine_id: string;
}

type Change = { line: Line; command: CommandRow };

/**
 * One transaction's work on the commands of some accounts. It holds their locks, which binding and
 * unbinding take too, so whatever it has read stays true until it commits.
 */
export class Desk {
  /** By machine id. */
  readonly lines = new Map<string, Line>();
  /** What agents are told once the transaction has committed, by agent id. */
  readonly frames: [string, ServerFrame][] = [];
  private readonly added = new Set<CommandRow>();

  private constructor(
    readonly ctx: Context,
    readonly trx: Db,
    readonly userIds: string[],
    readonly now: Date,
    private readonly canSend: boolean,
  ) {}

  /** Without `canSend`, commands that become free to go are left for the next desk to send. */
  static async open(ctx: Context, trx: Db, userIds: string[], canSend: boolean): Promise<Desk> {
    const accounts = [...new Set(userIds)];
    await lockFleets(trx, ...accounts);
    return new Desk(ctx, trx, accounts, ctx.clock.now(), canSend);
  }

  /** The lines of those machines that belong to this desk's accounts. */
  async load(machineIds: string[]): Promise<Line[]> {
    const wanted = [...new Set(machineIds)];
    const missing = wanted.filter((id) => !this.lines.has(id));
    if (missing.length > 0) {
      const machines = await loadTargets(this.trx, this.userIds, missing);
      const pending = groupBy(await loadPending(this.trx, missing), (row) => row.machine_id);
      const byId = new Map(machines.map((machine) => [machine.id, machine]));
      // In the order asked for, which is the order in which they get places in a wave.
      for (const machine of missing.flatMap((id) => byId.get(id) ?? [])) {
        const commands = pending.get(machine.id) ?? [];
        const line = new Line(machine, commands, this.now, this.isLinked(machine), this.ctx.keys);
        this.lines.set(machine.id, line);
      }
    }
    return wanted.flatMap((id) => this.lines.get(id) ?? []);
  }

  add(line: Line, command: CommandRow): void {
    this.added.add(command);
    line.add(command);
  }

  /** Moves every loaded line on, and stores and announces what changed. */
  async settle(): Promise<void> {
    const lines = [...this.lines.values()];
    for (const line of lines) line.advance();
    await fillOpenWaves(this, lines);

    const { trx } = this;
    const changes = lines.flatMap((line) =>
      [...line.changed].map((command) => ({ line, command })),
    );
    const commands = changes.map(({ command }) => command);
    const machines = lines.filter((line) => line.hasNewTraces).map((line) => line.machine);
    const stored = commands.filter((command) => !this.added.has(command));
    await updateCommands(trx, stored);
    await insertCommands(trx, [...this.added]);
    await updateTraces(trx, machines);
    await this.reportMissedRules(commands);
    await publishToOwners(trx, 'commands', commands);
    await publishToOwners(trx, 'machines', machines);
    await this.offer(changes);
    this.lines.clear();
    this.added.clear();
  }

  private isLinked({ id, agent_id, serial }: Target): boolean {
    return this.canSend && this.ctx.agents.byAgentId.get(agent_id)?.machineIds.get(serial) === id;
  }

  private async reportMissedRules(commands: CommandRow[]): Promise<void> {
    const missed = commands.flatMap(({ rule, error, user_id: userId, machine_id: machineId }) =>
      rule && error && error !== 'cancelled'
        ? [{ userId, machineId, cause: { type: 'scheduleMissed' as const, params: rule } }]
        : [],
    );
    if (missed.length > 0) await raiseAlerts(this.ctx, this.trx, missed);
  }

  private async offer(changes: Change[]): Promise<void> {
    const elsewhere = new Map<string, string[]>();
    for (const { line, command } of changes) {
      const { agent_id: agentId, serial } = line.machine;
      const { id, type: commandType, state, waiting_for: waitingFor } = command;
      if (state === 'sent')
        this.frames.push([agentId, { type: 'command', id, serial, commandType }]);
      if (state === 'queued' && !waitingFor) elsewhere.set(agentId, []);
    }
    await publishEach(this.trx, 'command_ready', elsewhere);
  }
}

/** Does `work` at a desk, commits, and only then tells the agents. */
export async function atDesk<T>(
  ctx: Context,
  userIds: string[],
  work: (desk: Desk) => Promise<T>,
  beforeLocking?: (trx: Db) => Promise<unknown>,
): Promise<T> {
  const { result, frames } = await ctx.db.transaction().execute(async (trx) => {
    await beforeLocking?.(trx);
    const desk = await Desk.open(ctx, trx, userIds, true);
    const result = await work(desk);
    await desk.settle();
    return { result, frames: desk.frames };
  });
  for (const [agentId, frame] of frames) ctx.agents.byAgentId.get(agentId)?.send(frame);
  return result;
}

/** Lets these machines' lines catch up with the clock, their reports and their links. */
export async function revisit(
  ctx: Context,
  machines: MachineRef[],
  step?: (line: Line) => void,
): Promise<void> {
  for (const some of chunk(machines, CHUNK)) {
    const userIds = some.map((each) => each.user_id);
    await atDesk(ctx, userIds, async (desk) => {
      for (const line of await desk.load(some.map((each) => each.machine_id))) step?.(line);
    });
  }
}
