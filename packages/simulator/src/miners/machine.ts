import type { ReportedPool } from '@rigdeck/contract';
import type { MinerFaults, MinerState, SimulatedMiner } from './simulated-miner';

type WriteKind = SimulatedMiner['writes'][number]['kind'];
type Shares = Record<'accepted' | 'rejected', number>;

const STANDBY_SHARE_OF_POWER = 0.01;
const ROOM_TEMP_C = 28;
const SECONDS_PER_SHARE = 5;

/** What is the same behind every protocol: the state, the faults, and what follows from them. */
export class Machine {
  readonly writes: SimulatedMiner['writes'] = [];
  private downUntil = 0;
  private sharesCountedAt: number;
  private shareCounts = { accepted: 0, rejected: 0 };

  constructor(
    readonly state: MinerState,
    readonly faults: MinerFaults,
    private readonly rebootMs: number,
  ) {
    this.sharesCountedAt = state.bootedAt;
  }

  get asleep(): boolean {
    return this.state.mode === 'hibernating';
  }

  get rebooting(): boolean {
    return Date.now() < this.downUntil;
  }

  get uptimeS(): number {
    return Math.max(0, Math.floor((Date.now() - this.state.bootedAt) / 1000));
  }

  get hashrateGhs(): number {
    if (this.asleep && !this.faults.hashesAsleep) return 0;
    return Math.round(this.varied(this.state.hashrateThs) * 1e5) / 100;
  }

  get expectedGhs(): number {
    return this.state.expectedHashrateThs * 1000;
  }

  get powerW(): number {
    const { powerW } = this.state;
    return this.asleep ? Math.ceil(powerW * STANDBY_SHARE_OF_POWER) : powerW;
  }

  /** As its configuration reads back. */
  get pools(): MinerState['pools'] {
    return this.faults.booting ? [] : this.state.pools;
  }

  get shares(): Shares {
    const now = Date.now();
    const counts = this.shareCounts;
    if (!this.asleep && !this.faults.frozen && this.state.hashrateThs > 0) {
      const found = Math.max(0, now - this.sharesCountedAt) / 1000 / SECONDS_PER_SHARE;
      counts[this.faults.rejectsShares ? 'rejected' : 'accepted'] += found;
    }
    this.sharesCountedAt = now;
    return { accepted: Math.floor(counts.accepted), rejected: Math.floor(counts.rejected) };
  }

  /** Its pools as the mining process sees them. Every share goes to the one in use. */
  get poolStatuses(): (ReportedPool & Shares & { active: boolean })[] {
    return this.pools.map(({ url, worker }, slot) => {
      const active = slot === this.state.activeSlot;
      return { url, worker, active, ...(active ? this.shares : { accepted: 0, rejected: 0 }) };
    });
  }

  /** One for each of three boards. The first is the hottest, and is exactly the state's. */
  temperatures(sensor: 'boardTempC' | 'chipTempC'): number[] {
    const hottest = this.asleep ? ROOM_TEMP_C : this.state[sensor];
    return [hottest, Math.round(this.varied(hottest - 3)), Math.round(this.varied(hottest - 5))];
  }

  fans(count: number, rpm: number): number[] {
    return Array.from({ length: count }, () => Math.round(this.varied(this.asleep ? 600 : rpm)));
  }

  write(kind: WriteKind, act: () => void): void {
    this.writes.push({ kind, at: Date.now() });
    if (!this.faults.ignoresWrites) act();
  }

  switchTo(mode: MinerState['mode']): void {
    this.write(mode === 'running' ? 'wake' : 'sleep', () => (this.state.mode = mode));
  }

  setLight(on: boolean): void {
    this.write('light', () => (this.state.light = on));
  }

  setPools(slots: MinerState['pools']): void {
    this.write('pools', () => (this.state.pools = slots.filter(({ url }) => url)));
  }

  reboot(kept: Partial<MinerState> = {}): void {
    this.write('reboot', () => this.boot(kept));
  }

  /** It comes back running, unless `kept` says otherwise. */
  boot(kept: Partial<MinerState> = {}): void {
    this.downUntil = Date.now() + this.rebootMs;
    this.shareCounts = { accepted: 0, rejected: 0 };
    this.sharesCountedAt = Date.now();
    Object.assign(this.state, { mode: 'running', light: false, bootedAt: Date.now() }, kept);
  }

  private varied(value: number): number {
    return this.faults.frozen ? value : value * (0.99 + Math.random() * 0.02);
  }
}
