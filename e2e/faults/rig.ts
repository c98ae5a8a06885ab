import { SECOND, type Mode, type PoolSlot } from '@rigdeck/contract';
import { randomSerial } from '@rigdeck/simulator';
import type { Reading } from '../../apps/agent/src/drivers/driver';
import type { World, Write } from './world';

/** Longer than the slowest reply, so that no request is answered by two machines. */
const READDRESSING_MS = 15 * SECOND;
const LIGHT_LAPSE_MS = 30 * SECOND;

interface RigState {
  mode: Mode;
  /** It has accepted sleep, and still hashes. */
  isSleepPending: boolean;
  pools: PoolSlot[];
  litUntil: number;
  bootedAt: number;
}

/** A miner in memory. It books every write, and keeps every state that it was ever in. */
export class Rig {
  readonly serial = randomSerial();
  readonly history: (RigState & { since: number })[];
  readonly powerCuts: number[] = [];
  /** When a copy of its relay could answer for it. */
  readonly copiedSpans: { from: number; to: number }[] = [];
  /** The machine that now answers where the relay expects this one. */
  atItsAddress: Rig = this;
  temper: 'sound' | 'deaf' | 'mute' | 'slow' = 'sound';
  private cancelSleep?: () => void;
  private savedPools?: PoolSlot[];
  private downUntil = 0;

  constructor(
    private readonly world: World,
    /** Such firmware wakes and takes pools by a reboot, and its light is a toggle. */
    readonly isRebooter: boolean,
  ) {
    const bootedAt = this.now - 3600 * SECOND;
    this.history = [
      { mode: 'running', isSleepPending: false, pools: [], litUntil: 0, bootedAt, since: 0 },
    ];
  }

  get state() {
    return this.history.at(-1)!;
  }

  get isDown() {
    return this.now < this.downUntil;
  }

  get isLit() {
    return this.now < this.state.litUntil;
  }

  wasAsleepThroughout(from: number, to: number) {
    const first = this.history.findLastIndex(({ since }) => since <= from);
    return this.history
      .slice(first)
      .every(({ since, mode }) => since >= to || mode === 'hibernating');
  }

  reading(): Reading {
    const { mode, bootedAt, pools } = this.state;
    return {
      mode,
      hashrateThs: mode === 'running' ? 100 : 0,
      expectedHashrateThs: 100,
      tempsC: [60],
      fanRpm: [4800],
      powerW: null,
      uptimeS: Math.floor((this.now - bootedAt) / SECOND),
      errorCodes: [],
      pool: pools[0] && { url: pools[0].url, worker: pools[0].worker },
      sharesAccepted: null,
    };
  }

  /** Falls into a fault or off the network for a while, or trades addresses with a neighbour. */
  misbehave(neighbour: Rig) {
    const { world } = this;
    const spanMs = world.between(20, 200) * SECOND;
    if (world.strikes('miner left the network', 0.15)) this.goDown(spanMs);
    else if (world.chance(0.25)) this.losePower();
    else if (world.chance(0.8)) {
      this.temper = world.pick(['deaf', 'deaf', 'mute', 'slow'] as const);
      world.timeline.after(spanMs, () => (this.temper = 'sound'));
    } else if (this.atItsAddress === this && neighbour.atItsAddress === neighbour) {
      world.note('miners swapped addresses');
      const trade = () => {
        [this.atItsAddress, neighbour.atItsAddress] = [neighbour.atItsAddress, this.atItsAddress];
        this.goDown(READDRESSING_MS);
        neighbour.goDown(READDRESSING_MS);
      };
      trade();
      world.timeline.after(spanMs, trade);
    }
  }

  setMode(mode: Mode) {
    if (mode === 'running' && this.isRebooter) return this.reboot();
    return this.write('mode', () => {
      const settle = () => this.change({ mode, isSleepPending: false });
      if (mode === 'running') this.cancelSleep?.();
      if (mode === 'running' || this.isRebooter) return settle();
      if (this.state.isSleepPending || this.state.mode === mode) return;
      const lagS = this.world.strikes('miner hashed on after sleep', 0.15) ? 300 : 2;
      this.change({ isSleepPending: true });
      this.cancelSleep = this.world.timeline.after(lagS * SECOND, settle);
    });
  }

  setLight(on: boolean) {
    if (!this.isRebooter) {
      return this.write('light', () => this.change({ litUntil: on ? Infinity : 0 }));
    }
    // Its driver reads the light first, and toggles only one that is wrong.
    if (on === this.isLit) return 'accepted';
    return this.write('toggle', () =>
      this.change({ litUntil: on ? this.now + LIGHT_LAPSE_MS : 0 }),
    );
  }

  get lightLapsesAfterS() {
    return this.isRebooter ? LIGHT_LAPSE_MS / SECOND : undefined;
  }

  setPools(pools: PoolSlot[]) {
    return this.write('pools', () =>
      this.isRebooter ? (this.savedPools = pools) : this.change({ pools }),
    );
  }

  reboot() {
    return this.write('reboot', () => {
      const { mode, pools } = this.state;
      this.goDown(this.world.between(3, 15) * SECOND);
      this.change({
        bootedAt: this.now,
        litUntil: 0,
        mode: this.isRebooter ? 'running' : mode,
        pools: this.savedPools ?? pools,
      });
    });
  }

  private get now() {
    return this.world.timeline.now;
  }

  private losePower() {
    if (this.state.mode === 'hibernating') this.world.note('miner forgot its sleep in a power cut');
    this.cancelSleep?.();
    this.powerCuts.push(this.now);
    this.goDown(this.world.between(3, 70) * SECOND);
    this.change({ bootedAt: this.now, litUntil: 0, mode: 'running', isSleepPending: false });
  }

  private goDown(spanMs: number) {
    this.downUntil = Math.max(this.downUntil, this.now + spanMs);
  }

  private change(changes: Partial<RigState>) {
    this.history.push({ ...this.state, ...changes, since: this.now });
  }

  private write(kind: Write['kind'], act: () => unknown) {
    const { world, serial, temper } = this;
    // The upkeep of a light belongs to no command.
    const start = world.currentStart.getStore();
    const wasAsleep = this.state.mode === 'hibernating';
    if (temper === 'deaf') world.note('miner answered OK and did nothing');
    else act();
    const wokeIt = wasAsleep && this.state.mode === 'running';
    if (start) world.writes.push({ start, kind, serial, at: this.now, wokeIt });
    if (temper !== 'mute') return 'accepted';
    world.note('miner acted and never answered');
    return 'silent';
  }
}
