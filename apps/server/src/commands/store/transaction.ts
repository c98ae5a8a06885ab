import type { ServerFrame } from '@rigdeck/contract';
import { chunk, partition } from 'es-toolkit';
import { tellOwners } from '../../alerts/notices/tell-owners';
import { raiseAlerts } from '../../alerts/raise';
import { lockFleets } from '../../machines/fleet-lock';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import { publishEach, publishToOwners } from '../../platform/events';
import { groupBy } from '../../platform/group-by';
import { keepAsleep } from '../rules/keep-asleep';
import { CommandQueue } from '../rules/queue';
import { insertCommands, loadPending, updateCommands } from './commands';
import { loadMachines, saveMachines, type MachineRow } from './machines';
import { fillOpenWaves } from './waves';

/** Few enough that a tap never waits long for the account's lock, or for the embedded database. */
export const MACHINES_PER_TRANSACTION = 250;

export interface MachineRef {
  user_id: string;
  machine_id: string;
}

/**
 * One transaction's work on the commands of some accounts. It holds their locks, which binding and
 * unbinding take too, so whatever it has read stays true until it commits.
 */
export class CommandTransaction {
  /** By machine id. */
  readonly queues = new Map<string, CommandQueue>();
  /** What agents are offered once the transaction has committed, by agent id. */
  readonly offers: [string, ServerFrame][] = [];
  private readonly stored = new Map<string, MachineRow>();

  private constructor(
    readonly ctx: Context,
    readonly trx: Db,
    readonly userIds: string[],
    readonly now: Date,
    private readonly canSend: boolean,
  ) {}

  /** Without `canSend`, commands that become free to go are left for a later transaction to send. */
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

  /** The queues of those machines that belong to this transaction's accounts. */
  async load(machineIds: string[]): Promise<CommandQueue[]> {
    const { trx, now, ctx } = this;
    const wanted = [...new Set(machineIds)];
    const missing = wanted.filter((id) => !this.queues.has(id));
    if (missing.length > 0) {
      for (const row of await loadMachines(trx, this.userIds, missing))
        this.stored.set(row.id, row);
      const pending = groupBy(await loadPending(trx, missing), (row) => row.machine_id);
      // In the order asked for, which is the order in which they get places in a wave.
      for (const row of missing.flatMap((id) => this.stored.get(id) ?? [])) {
        const commands = pending.get(row.id) ?? [];
        this.queues.set(
          row.id,
          new CommandQueue({ ...row }, commands, now, this.isLinked(row), ctx.keys),
        );
      }
    }
    return wanted.flatMap((id) => this.queues.get(id) ?? []);
  }

  /** Moves every loaded queue on, and stores and announces what changed. */
  async save(): Promise<void> {
    const { trx } = this;
    const queues = [...this.queues.values()];
    for (const queue of queues) {
      keepAsleep(queue);
      queue.advance();
    }
    await fillOpenWaves(trx, this.now, queues);

    const commands = queues.flatMap((queue) => [...queue.changed]);
    const added = new Set(queues.flatMap((queue) => queue.added));
    const [inserted, updated] = partition(commands, (command) => added.has(command));
    await updateCommands(trx, updated);
    await insertCommands(trx, inserted);
    await saveMachines(trx, queues, this.stored);
    await publishToOwners(trx, 'commands', commands);
    await this.warnOwners(queues);
    await this.offer(queues);
    this.queues.clear();
    this.stored.clear();
  }

  private isLinked({ id, agent_id, serial }: MachineRow): boolean {
    return this.canSend && this.ctx.agents.byAgentId.get(agent_id)?.machineIds.get(serial) === id;
  }

  private async warnOwners(queues: CommandQueue[]): Promise<void> {
    const missed = queues
      .flatMap((queue) => queue.missed)
      .flatMap(({ scheduled_as: params, user_id: userId, machine_id: machineId }) =>
        params ? { userId, machineId, cause: { type: 'scheduleMissed' as const, params } } : [],
      );
    if (missed.length > 0) await raiseAlerts(this.ctx, this.trx, missed);
    const notices = queues.flatMap(({ machine, notices: types }) =>
      types.map((type) => ({ userId: machine.user_id, machineId: machine.id, type })),
    );
    if (notices.length > 0) await tellOwners(this.trx, notices);
  }

  private async offer(queues: CommandQueue[]): Promise<void> {
    const elsewhere = new Map<string, string[]>();
    for (const { machine, changed } of queues) {
      const { agent_id: agentId, serial } = machine;
      for (const { id, type: commandType, progress } of changed) {
        if (progress.stage === 'awaitingLink') elsewhere.set(agentId, []);
        if (progress.stage !== 'sent') continue;
        this.offers.push([agentId, { type: 'command', id, serial, commandType }]);
      }
    }
    await publishEach(this.trx, 'command_ready', elsewhere);
  }
}

/** Does `work`, saves, commits, and only then tells the agents. */
export async function inCommandTransaction<T>(
  ctx: Context,
  userIds: string[],
  work: (tx: CommandTransaction) => Promise<T>,
  beforeLocking?: (trx: Db) => Promise<unknown>,
): Promise<T> {
  const { result, offers } = await ctx.db.transaction().execute(async (trx) => {
    await beforeLocking?.(trx);
    const tx = await CommandTransaction.open(ctx, trx, userIds, true);
    const result = await work(tx);
    await tx.save();
    return { result, offers: tx.offers };
  });
  for (const [agentId, frame] of offers) ctx.agents.byAgentId.get(agentId)?.send(frame);
  return result;
}

/** Does `work` on these machines' queues, in as many short transactions as that takes. */
export async function updateQueues(
  ctx: Context,
  machines: MachineRef[],
  work?: (queues: CommandQueue[], tx: CommandTransaction) => unknown,
): Promise<void> {
  for (const some of chunk(machines, MACHINES_PER_TRANSACTION)) {
    const userIds = some.map((each) => each.user_id);
    await inCommandTransaction(ctx, userIds, async (tx) => {
      const queues = await tx.load(some.map((each) => each.machine_id));
      await work?.(queues, tx);
    });
  }
}
