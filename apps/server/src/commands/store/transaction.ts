import type { ServerFrame } from '@rigdeck/contract';
import { chunk } from 'es-toolkit';
import { raiseAlerts } from '../../alerts/raise';
import { lockFleets } from '../../machines/fleet-lock';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import { publishEach, publishToOwners } from '../../platform/events';
import { groupBy } from '../../platform/group-by';
import { CommandQueue, type SwitchedMachine } from '../rules/queue';
import {
  insertCommands,
  loadPending,
  loadMachines,
  updateCommands,
  updateTraces,
} from './commands';
import type { CommandRow } from '../tables';
import { fillOpenWaves } from './waves';

/** How many machines or frames one transaction takes, so that requests get a turn between them. */
export const MACHINES_PER_TRANSACTION = 500;

export interface MachineRef {
  user_id: string;
  machine_id: string;
}

type Change = { queue: CommandQueue; command: CommandRow };

/**
 * One transaction's work on the commands of some accounts. It holds their locks, which binding and
 * unbinding take too, so whatever it has read stays true until it commits.
 */
export class CommandTransaction {
  /** By machine id. */
  readonly queues = new Map<string, CommandQueue>();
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

  /** Without `canSend`, commands that become free to go are left for the next tx to send. */
  static async open(
    ctx: Context,
    trx: Db,
    userIds: string[],
    canSend: boolean,
  ): Promise<CommandTransaction> {
    const accounts = [...new Set(userIds)];
    await lockFleets(trx, ...accounts);
    return new CommandTransaction(ctx, trx, accounts, ctx.clock.now(), canSend);
  }

  /** The queues of those machines that belong to this tx's accounts. */
  async load(machineIds: string[]): Promise<CommandQueue[]> {
    const wanted = [...new Set(machineIds)];
    const missing = wanted.filter((id) => !this.queues.has(id));
    if (missing.length > 0) {
      const machines = await loadMachines(this.trx, this.userIds, missing);
      const pending = groupBy(await loadPending(this.trx, missing), (row) => row.machine_id);
      const byId = new Map(machines.map((machine) => [machine.id, machine]));
      // In the order asked for, which is the order in which they get places in a wave.
      for (const machine of missing.flatMap((id) => byId.get(id) ?? [])) {
        const commands = pending.get(machine.id) ?? [];
        const queue = new CommandQueue(
          machine,
          commands,
          this.now,
          this.isLinked(machine),
          this.ctx.keys,
        );
        this.queues.set(machine.id, queue);
      }
    }
    return wanted.flatMap((id) => this.queues.get(id) ?? []);
  }

  add(queue: CommandQueue, command: CommandRow): void {
    this.added.add(command);
    queue.add(command);
  }

  /** Moves every loaded queue on, and stores and announces what changed. */
  async settle(): Promise<void> {
    const queues = [...this.queues.values()];
    for (const queue of queues) queue.advance();
    await fillOpenWaves(this, queues);

    const { trx } = this;
    const changes = queues.flatMap((queue) =>
      [...queue.changed].map((command) => ({ queue, command })),
    );
    const commands = changes.map(({ command }) => command);
    const machines = queues.filter((queue) => queue.hasNewTraces).map((queue) => queue.machine);
    const stored = commands.filter((command) => !this.added.has(command));
    await updateCommands(trx, stored);
    await insertCommands(trx, [...this.added]);
    await updateTraces(trx, machines);
    await this.reportMissedRules(commands);
    await publishToOwners(trx, 'commands', commands);
    await publishToOwners(trx, 'machines', machines);
    await this.offer(changes);
    this.queues.clear();
    this.added.clear();
  }

  private isLinked({ id, agent_id, serial }: SwitchedMachine): boolean {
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
    for (const { queue, command } of changes) {
      const { agent_id: agentId, serial } = queue.machine;
      const { id, type: commandType, state, waiting_for: waitingFor } = command;
      if (state === 'sent')
        this.frames.push([agentId, { type: 'command', id, serial, commandType }]);
      if (state === 'queued' && !waitingFor) elsewhere.set(agentId, []);
    }
    await publishEach(this.trx, 'command_ready', elsewhere);
  }
}

/** Does `work` at a tx, commits, and only then tells the agents. */
export async function inCommandTransaction<T>(
  ctx: Context,
  userIds: string[],
  work: (tx: CommandTransaction) => Promise<T>,
  beforeLocking?: (trx: Db) => Promise<unknown>,
): Promise<T> {
  const { result, frames } = await ctx.db.transaction().execute(async (trx) => {
    await beforeLocking?.(trx);
    const tx = await CommandTransaction.open(ctx, trx, userIds, true);
    const result = await work(tx);
    await tx.settle();
    return { result, frames: tx.frames };
  });
  for (const [agentId, frame] of frames) ctx.agents.byAgentId.get(agentId)?.send(frame);
  return result;
}

/** Lets these machines' queues catch up with the clock, their reports and their links. */
export async function updateQueues(
  ctx: Context,
  machines: MachineRef[],
  step?: (queue: CommandQueue) => void,
): Promise<void> {
  for (const some of chunk(machines, MACHINES_PER_TRANSACTION)) {
    const userIds = some.map((each) => each.user_id);
    await inCommandTransaction(ctx, userIds, async (tx) => {
      for (const queue of await tx.load(some.map((each) => each.machine_id))) step?.(queue);
    });
  }
}
