import type { ReportedPool } from '@rigdeck/contract';
import type { MinerFaults, MinerState, SimulatedMiner } from './simulated-miner';

type WriteKind = SimulatedMiner['writes'][number]['kind'];
type Shares = Record<'accepted' | 'rejected', number>;

interface SimulatedBoard {
  index: number;
  dead: boolean;
  hashrateGhs: number;
  tempC: number;
  chipTempC: number;
}

const STANDBY_SHARE_OF_POWER = 0.01;
const ROOM_TEMP_C = 28;
const SECONDS_PER_SHARE = 5;

/** What is the same behind every protocol: the state, the faults, and what follows from them. */
export class Machine {
  readonly writes: SimulatedMiner['writes'] = [];
  savedPools?: MinerState['pools'];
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
    if (this.state.notStarted || (this.asleep && !this.faults.hashesAsleep)) return 0;
    const working = this.faults.deadBoard === undefined ? 1 : 2 / 3;
    return Math.round(this.varied(this.state.hashrateThs * working) * 1e5) / 100;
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

  /** Three. The first is the hottest, and is exactly the state's. A sensor with no value reads 0. */
  get boards(): SimulatedBoard[] {
    const { deadBoard, failedSensor } = this.faults;
    const share = this.hashrateGhs / (deadBoard === undefined ? 3 : 2);
    return [0, 3, 5].map((cooler, index) => {
      const dead = index === deadBoard;
      const sensor = (hottest: number): number =>
        dead || index === failedSensor ? 0 : (this.asleep ? ROOM_TEMP_C : hottest) - cooler;
      const [tempC, chipTempC] = [sensor(this.state.boardTempC), sensor(this.state.chipTempC)];
      return { index, dead, hashrateGhs: dead ? 0 : share, tempC, chipTempC };
    });
  }

  /** For firmware that leaves a dead board out of its lists. */
  get liveBoards(): SimulatedBoard[] {
    return this.boards.filter(({ dead }) => !dead);
  }

  fans(count: number, rpm: number): number[] {
    return Array.from({ length: count }, (_, index) =>
      index === this.faults.stoppedFan ? 0 : Math.round(this.varied(this.asleep ? 600 : rpm)),
    );
  }

  /** Fills in the settings that the miner was not started with. */
  defaultSettings(defaults: MinerState['settings']): void {
    this.state.settings = { ...defaults, ...this.state.settings };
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

  /** For firmware whose new pools wait for a restart. */
  savePools(slots: MinerState['pools']): void {
    this.write('pools', () => (this.savedPools = slots));
  }

  applySavedPools(): void {
    this.state.pools = this.savedPools?.filter((slot) => slot?.url) ?? this.state.pools;
    this.savedPools = undefined;
  }

  reboot(kept: Partial<MinerState> = {}): void {
    this.write('reboot', () => this.boot(kept));
  }

  /** It comes back running, unless `kept` says otherwise. */
  boot(kept: Partial<MinerState> = {}): void {
    this.downUntil = Date.now() + this.rebootMs;
    this.shareCounts = { accepted: 0, rejected: 0 };
    this.sharesCountedAt = Date.now();
    this.applySavedPools();
    Object.assign(
      this.state,
      { mode: 'running', notStarted: false, light: false, bootedAt: Date.now() },
      kept,
    );
  }

  private varied(value: number): number {
    return this.faults.frozen ? value : value * (0.99 + Math.random() * 0.02);
  }
}
