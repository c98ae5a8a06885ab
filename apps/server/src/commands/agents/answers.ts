import { SECOND, type AgentFrameOf } from '@rigdeck/contract';
import type { Context } from '../../platform/context';
import { anyOf } from '../../platform/db/database';
import { unsealPools } from '../../pools/slots';
import { inCommandTransaction, type CommandTransaction } from '../store/transaction';
import type { CommandQueue } from '../rules/queue';
import type { QueuedCommand } from '../rules/command';

/** How long a result waits for the report that was sent ahead of it to be stored. */
const REPORT_LAG_MS = 3 * SECOND;

export interface Answer {
  agentId: string;
  userId: string;
  frame: AgentFrameOf<'ack' | 'result'>;
  /** By `performance.now()`. */
  receivedAt: number;
}

function proceed(
  { ctx, frames }: CommandTransaction,
  agentId: string,
  command: QueuedCommand,
): void {
  const payload =
    command.type === 'setPools' ? { pools: unsealPools(ctx.keys, command) } : command.payload;
  frames.push([agentId, { type: 'proceed', id: command.id, payload }]);
}

/** The phone, and the next command's checks, should see the mode no later than `done`. */
function isAheadOfItsReport(
  queue: CommandQueue,
  command: QueuedCommand,
  receivedAt: number,
): boolean {
  return (
    command.type === 'setMode' &&
    command.progress.stage === 'acked' &&
    command.payload.mode !== queue.machine.mode &&
    performance.now() - receivedAt < REPORT_LAG_MS
  );
}

/** Applies acks and results in their order, and returns those that should be tried again shortly. */
export function applyAnswers(ctx: Context, answers: Answer[]): Promise<Answer[]> {
  const userIds = answers.map(({ userId }) => userId);
  return inCommandTransaction(ctx, userIds, async (tx) => {
    const rows = await tx.trx
      .selectFrom('commands')
      .select(['id', 'machine_id', 'acked_by'])
      .where('id', '=', anyOf(answers.map(({ frame }) => frame.id)))
      .execute();
    const known = new Map(rows.map((row) => [row.id, row]));
    await tx.load(rows.map((row) => row.machine_id));

    const early: Answer[] = [];
    for (const answer of answers) {
      const { agentId, frame, receivedAt } = answer;
      const row = known.get(frame.id);
      const queue = row && tx.queues.get(row.machine_id);
      const command = queue?.find(frame.id);
      if (frame.type === 'result') {
        if (!queue || !command) continue;
        if (frame.ok && isAheadOfItsReport(queue, command, receivedAt)) early.push(answer);
        else queue.conclude(command, agentId, frame.ok ? null : frame.error || 'unconfirmed');
      } else if (command && queue?.machine.agent_id === agentId) {
        // A repeated ack gets nothing, nor does one for a command that a hibernate overtook.
        if (queue.ack(command, agentId)) proceed(tx, agentId, command);
      } else if (row?.acked_by !== agentId) {
        tx.frames.push([agentId, { type: 'drop', id: frame.id }]);
      }
    }
    return early;
  });
}
