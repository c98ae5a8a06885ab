import { SECOND, type AgentFrameOf, type ServerFrame } from '@rigdeck/contract';
import type { AgentLink } from '../../platform/agent-links';
import type { Context } from '../../platform/context';
import { anyOf } from '../../platform/db/database';
import { unsealPools } from '../../pools/slots';
import { inCommandTransaction } from '../store/transaction';
import type { CommandQueue } from '../rules/queue';
import type { QueuedCommand } from '../rules/command';

/** How long a result waits for the report that was sent ahead of it to be stored. */
const REPORT_LAG_MS = 3 * SECOND;

export interface Answer {
  link: AgentLink;
  agentId: string;
  userId: string;
  frame: AgentFrameOf<'ack' | 'result'>;
  /** By `performance.now()`. */
  receivedAt: number;
}

function proceedFrame({ keys }: Context, command: QueuedCommand): ServerFrame {
  const payload =
    command.type === 'setPools' ? { pools: unsealPools(keys, command) } : command.payload;
  return { type: 'proceed', id: command.id, payload };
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
export async function applyAnswers(ctx: Context, answers: Answer[]): Promise<Answer[]> {
  const userIds = answers.map(({ userId }) => userId);
  const early: Answer[] = [];
  const replies: [AgentLink, ServerFrame][] = [];
  await inCommandTransaction(ctx, userIds, async (tx) => {
    const rows = await tx.trx
      .selectFrom('commands')
      .select(['id', 'machine_id', 'acked_by'])
      .where('id', '=', anyOf(answers.map(({ frame }) => frame.id)))
      .execute();
    const known = new Map(rows.map((row) => [row.id, row]));
    await tx.load(rows.map((row) => row.machine_id));

    for (const answer of answers) {
      const { link, agentId, frame, receivedAt } = answer;
      const row = known.get(frame.id);
      const queue = row && tx.queues.get(row.machine_id);
      const command = queue?.find(frame.id);
      if (frame.type === 'result') {
        if (!queue || !command) continue;
        if (frame.ok && isAheadOfItsReport(queue, command, receivedAt)) early.push(answer);
        else queue.conclude(command, agentId, frame.ok ? null : frame.error || 'unconfirmed');
      } else if (ctx.agents.byAgentId.get(agentId) !== link) {
        // The next link may be a copy's, which must ack for itself when the offer is repeated.
        continue;
      } else if (command && queue?.machine.agent_id === agentId) {
        // A repeated ack gets nothing, nor does one for a command that a hibernate overtook.
        if (queue.ack(command, agentId)) replies.push([link, proceedFrame(ctx, command)]);
      } else if (row?.acked_by !== agentId) {
        replies.push([link, { type: 'drop', id: frame.id }]);
      }
    }
  });
  for (const [link, reply] of replies) link.send(reply);
  return early;
}
