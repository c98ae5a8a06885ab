import { limits, SECOND } from '@rigdeck/contract';
import type { AgentLink } from '../../platform/agent-links';
import type { Context } from '../../platform/context';
import { DatabaseUnavailable } from '../../platform/db/database';
import type { Job } from '../../platform/jobs';
import { applyAnswers, type Answer } from './answers';
import { MACHINES_PER_TRANSACTION } from '../store/transaction';

const MAX_WAITING_PER_AGENT = 4 * limits.machinesPerAgent;
const MAX_WAITING = 8 * limits.machinesPerAccount;
const EARLY_RESULT_PAUSE_MS = 100;

/** Agents' acks and results, kept until they are stored. Acks go first: they have ten seconds. */
export class AnswerInbox {
  private readonly acks: Answer[] = [];
  private readonly results: Answer[] = [];
  private readonly waitingByAgent = new Map<string, number>();
  private readonly job: Job;
  private isStuck = false;

  constructor(private readonly ctx: Context) {
    this.job = ctx.jobs.every(SECOND, 'command answers', () => this.drain());
    ctx.agents.on('ack', (link, frame) => this.receive(link, frame));
    ctx.agents.on('result', (link, frame) => this.receive(link, frame));
  }

  /** Resolves with whether the answers that had arrived could be stored. */
  async flush(): Promise<boolean> {
    await this.job.run();
    return !this.isStuck;
  }

  private receive(link: AgentLink, frame: Answer['frame']): void {
    const { agentId, userId } = link;
    if (!userId)
      return frame.type === 'ack' ? link.send({ type: 'drop', id: frame.id }) : undefined;
    const isFull =
      (this.waitingByAgent.get(agentId) ?? 0) >= MAX_WAITING_PER_AGENT ||
      this.acks.length + this.results.length >= MAX_WAITING;
    // Nothing is lost: after reconnecting it is asked about its commands.
    if (isFull) return link.close();
    this.keep([{ link, agentId, userId, frame, receivedAt: performance.now() }]);
  }

  private keep(answers: Answer[]): void {
    for (const answer of answers) {
      (answer.frame.type === 'ack' ? this.acks : this.results).push(answer);
      this.count(answer, 1);
    }
    if (!this.isStuck) void this.job.run();
  }

  private count({ agentId }: Answer, change: number): void {
    const waiting = (this.waitingByAgent.get(agentId) ?? 0) + change;
    if (waiting > 0) this.waitingByAgent.set(agentId, waiting);
    else this.waitingByAgent.delete(agentId);
  }

  private async drain(): Promise<void> {
    // Only what is here now, so that a busy inbox does not hold up whoever waits for a flush.
    for (let results = this.results.length; results > 0 || this.acks.length > 0;) {
      const ackCount = Math.min(this.acks.length, MACHINES_PER_TRANSACTION);
      const resultCount = Math.min(results, MACHINES_PER_TRANSACTION - ackCount);
      await this.apply([...this.acks.slice(0, ackCount), ...this.results.slice(0, resultCount)]);
      const handled = [...this.acks.splice(0, ackCount), ...this.results.splice(0, resultCount)];
      for (const answer of handled) this.count(answer, -1);
      results -= resultCount;
      if (results === 0 && ackCount < MACHINES_PER_TRANSACTION) return;
    }
  }

  private async apply(answers: Answer[]): Promise<void> {
    try {
      const early = await applyAnswers(this.ctx, answers);
      this.isStuck = false;
      if (early.length > 0) setTimeout(() => this.keep(early), EARLY_RESULT_PAUSE_MS).unref();
    } catch (err) {
      this.isStuck = err instanceof DatabaseUnavailable;
      if (this.isStuck) throw err;
      this.ctx.log.error({ err }, 'could not store command answers');
      for (const { agentId } of answers) this.ctx.agents.byAgentId.get(agentId)?.close();
    }
  }
}
