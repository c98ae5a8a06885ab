// Adds readings up, each weighted by the seconds that it stands for.
import { isHashing, lacksWatts, worseHeat } from '@rigdeck/contract';
import type { StoredReading } from '../reading-blocks';
import type { GroupRollup, MachineRollup, Rollup } from '../tables';

/** Bounds a stored row. The time of any further models stays unmetered. */
const MOST_MODELS = 30;

export type Figures = Omit<StoredReading, 'machineKey' | 'agentId' | 'atMs' | 'agentMs'>;

/** As a `real` column holds it. That type refuses a number that is too close to zero. */
export const asReal = (value: number): number => Number(Math.fround(value).toPrecision(7));

const mean = (sum: number, seconds: number): number | null =>
  seconds > 0 ? asReal(sum / seconds) : null;

const higher = (a: number | null, b: number | null): number | null =>
  a === null || (b !== null && b > a) ? b : a;

class Tally {
  protected terahashes = 0;
  protected hashrateKnownS = 0;
  private joules = 0;
  private hasWatts = false;
  private hashingS = 0;
  private idleS = 0;
  private asleepS = 0;
  private unmeteredS = 0;

  get seenS(): number {
    return this.hashingS + this.idleS + this.asleepS;
  }

  protected count(reading: Figures, seconds: number): void {
    if (reading.hashrateThs !== null) {
      this.terahashes += reading.hashrateThs * seconds;
      this.hashrateKnownS += seconds;
    }
    if (reading.powerW !== null) {
      this.joules += reading.powerW * seconds;
      this.hasWatts = true;
    }
    if (lacksWatts(reading)) this.unmeteredS += seconds;
    if (reading.mode === 'hibernating') this.asleepS += seconds;
    else if (isHashing(reading)) this.hashingS += seconds;
    else this.idleS += seconds;
  }

  protected over(coveredS: number): Omit<Rollup, 'hashrate' | 'temp'> {
    return {
      power: this.hasWatts ? mean(this.joules, coveredS) : null,
      covered_s: coveredS,
      hashing_s: this.hashingS,
      idle_s: this.idleS,
      asleep_s: this.asleepS,
      unmetered_s: this.unmeteredS,
    };
  }
}

export class MachineTally extends Tally {
  private boardTempC: number | null = null;
  private chipTempC: number | null = null;
  private unmeteredHashingS = 0;

  add(reading: Figures, fromS: number, toS: number): void {
    this.count(reading, toS - fromS);
    this.boardTempC = higher(this.boardTempC, reading.boardTempC);
    this.chipTempC = higher(this.chipTempC, reading.chipTempC);
    if (lacksWatts(reading) && isHashing(reading)) this.unmeteredHashingS += toS - fromS;
  }

  rollup(): MachineRollup {
    return Object.assign(this.over(this.seenS), {
      hashrate: mean(this.terahashes, this.hashrateKnownS),
      temp: this.boardTempC && asReal(this.boardTempC),
      chip_temp: this.chipTempC && asReal(this.chipTempC),
      unmetered_hashing_s: this.unmeteredHashingS,
    });
  }
}

/** A site's or a fleet's. Seconds in which no machine was heard from are a gap, and lower no mean. */
export class GroupTally extends Tally {
  private readonly isCovered: Uint8Array;
  private readonly unmeteredHashingS = new Map<string, number>();
  private degreeSeconds = 0;
  private tempKnownS = 0;

  constructor(
    private readonly startS: number,
    lengthS: number,
    private readonly maxTempC: number,
  ) {
    super();
    this.isCovered = new Uint8Array(lengthS);
  }

  /** `model` is not known for a machine that has been unbound. */
  add(reading: Figures, fromS: number, toS: number, model: string | undefined): void {
    const seconds = toS - fromS;
    this.count(reading, seconds);
    this.isCovered.fill(1, fromS - this.startS, toS - this.startS);
    const heat = worseHeat(reading, this.maxTempC);
    if (heat) {
      this.degreeSeconds += heat.tempC * seconds;
      this.tempKnownS += seconds;
    }
    if (model !== undefined && lacksWatts(reading) && isHashing(reading)) {
      this.unmeteredHashingS.set(model, (this.unmeteredHashingS.get(model) ?? 0) + seconds);
    }
  }

  rollup(unseenS = 0): GroupRollup {
    const coveredS = this.isCovered.reduce((sum, second) => sum + second, 0);
    const models = [...this.unmeteredHashingS].sort(([, a], [, b]) => b - a).slice(0, MOST_MODELS);
    return {
      ...this.over(coveredS),
      hashrate: this.hashrateKnownS > 0 ? mean(this.terahashes, coveredS) : null,
      temp: mean(this.degreeSeconds, this.tempKnownS),
      unseen_s: unseenS,
      unmetered_hashing: models.length > 0 ? Object.fromEntries(models) : null,
    };
  }
}
