import { AsyncLocalStorage } from 'node:async_hooks';
import { createHash } from 'node:crypto';
import { HoldLedger } from './hold-ledger';
import type { Timeline } from './timeline';

/** One delivery of a `proceed`. Every write that follows from it is booked under it. */
export interface Start {
  commandId: string;
  at: number;
}

export interface Write {
  start: Start;
  kind: 'mode' | 'light' | 'toggle' | 'pools' | 'reboot';
  serial: string;
  at: number;
  wokeIt: boolean;
}

/** What the parts of one run share: time, chance, and the record of what really happened. */
export class World {
  /** No new fault begins once this is false. */
  isStormy = true;
  readonly currentStart = new AsyncLocalStorage<Start>();
  readonly writes: Write[] = [];
  readonly holds = new HoldLedger();
  readonly faults: Record<string, number> = {};
  private readonly turns = new Map<readonly unknown[], number>();
  private rolls = 0;

  constructor(
    readonly timeline: Timeline,
    private readonly seed: number,
  ) {}

  between(least: number, most: number) {
    const digest = createHash('md5').update(`${this.seed}:${this.rolls++}`).digest();
    return least + (digest.readUInt32BE() / 2 ** 32) * (most - least);
  }

  pick<T>(choices: readonly T[]) {
    return choices[Math.floor(this.between(0, choices.length))]!;
  }

  /** Each choice in its turn, so that a short run meets them all too. */
  next<T>(choices: readonly T[]) {
    const turn = this.turns.get(choices) ?? 0;
    this.turns.set(choices, turn + 1);
    return choices[turn % choices.length]!;
  }

  chance(odds: number) {
    return this.isStormy && this.between(0, 1) < odds;
  }

  /** Whether this fault happens now. */
  strikes(fault: string, odds: number) {
    const happens = this.chance(odds);
    if (happens) this.note(fault);
    return happens;
  }

  note(fault: string, times = 1) {
    this.faults[fault] = (this.faults[fault] ?? 0) + times;
  }
}
