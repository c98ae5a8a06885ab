import { SECOND, type WaveSettings } from '@rigdeck/contract';
import type { QueuedCommand } from './command';
import type { CommandQueue } from './queue';

export const awaitingWave = (commands: QueuedCommand[]): QueuedCommand | undefined =>
  commands.find(({ progress }) => progress.stage === 'awaitingWave');

/** An account's places at one instant. One is taken from a sending until an interval after its ack. */
export class WavePlaces {
  private readonly taken = new Map<string | null, { count: number; oldestMs: number }>();

  constructor(
    readonly settings: WaveSettings,
    private readonly now: Date,
  ) {}

  /** Whose places this agent's machines use: its own, or (null) the whole account's. */
  keyOf(agentId: string | null): string | null {
    return this.settings.perAgent ? agentId : null;
  }

  freeFor(agentId: string | null): number {
    return Math.max(0, this.settings.size - this.takenFor(agentId).count);
  }

  take(agentId: string | null, more: number, oldest: Date): void {
    const { count, oldestMs } = this.takenFor(agentId);
    this.taken.set(this.keyOf(agentId), {
      count: count + more,
      oldestMs: Math.min(oldestMs, +oldest),
    });
  }

  /** Gives the free places to the first of these machines that wait for one. */
  fill(queues: CommandQueue[]): void {
    for (const queue of queues) {
      const command = awaitingWave(queue.pending);
      if (!command || this.freeFor(queue.machine.agent_id) === 0) continue;
      queue.release(command);
      this.take(queue.machine.agent_id, 1, this.now);
    }
  }

  /** The earliest time at which one of these agents may have a free place. */
  nextFreeAt(agentIds: (string | null)[]): Date | null {
    const times = agentIds.map((id) =>
      this.freeFor(id) > 0
        ? +this.now
        : this.takenFor(id).oldestMs + this.settings.intervalS * SECOND,
    );
    return times.length > 0 ? new Date(Math.min(...times)) : null;
  }

  private takenFor(agentId: string | null): { count: number; oldestMs: number } {
    return this.taken.get(this.keyOf(agentId)) ?? { count: 0, oldestMs: +this.now };
  }
}
