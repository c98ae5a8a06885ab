import { randomUUID } from 'node:crypto';
import { DAY, SECOND, type AgentFrameOf, type Report } from '@rigdeck/contract';
import type { Clock } from '../../apps/agent/src/platform/clock';
import type { Reading } from '../../apps/agent/src/drivers/driver';
import { Journal } from '../../apps/agent/src/switching/journal';
import type { SwitchTarget } from '../../apps/agent/src/switching/ports';
import { CommandRunner, type CommandFrame } from '../../apps/agent/src/switching/command-runner';
import type { Link } from './link';
import type { Rig } from './rig';
import { driverFor } from './rig-driver';
import type { World } from './world';

const steps = ['command', 'ack', 'proceed', 'write', 'result'].concat(
  ['acked', 'started', 'ended'].map((stage) => `journal ${stage}`),
);
export const crashPoints = steps.flatMap((step) => [`before ${step}`, `after ${step}`]);

/** Small, so that the journal is compacted during a run. */
const KEPT_ENTRIES_PER_MACHINE = 15;
const never = () => new Promise<never>(() => {});

/** A safeguard taken away, to show that the simulation would notice. */
export interface Sabotage {
  /** With this the link makes up a `proceed` for every ack, and asks the server nothing. */
  payloadOf?(commandId: string): unknown;
  forgetsJournal?: boolean;
}

interface Life {
  isOver: boolean;
  runner?: CommandRunner;
}

/** The agent's real switching code, in a process that keeps crashing. */
export class Relay {
  private life!: Life;
  private latestFrames: CommandFrame[] = [];
  private isStopped = false;
  private skewMs = 0;
  private crashPoint?: string;
  private readonly readings = new Map<string, Reading>();

  constructor(
    private readonly world: World,
    readonly link: Link,
    readonly rigs: Rig[],
    private readonly sabotage: Sabotage,
    private disk = '',
  ) {
    link.onFrame = (frame) => {
      this.latestFrames = [...this.latestFrames.slice(-5), frame];
      this.receive(frame);
    };
    link.onHandover = () => this.life.runner!.noteHandover();
    this.boot();
  }

  /** A second process, started from a copy of this one's folder. */
  copy() {
    return new Relay(this.world, this.link.copy(), this.rigs, this.sabotage, this.disk);
  }

  stop() {
    this.isStopped = this.life.isOver = true;
    this.link.cut(Infinity);
  }

  /** Rolls for the faults of the next stretch of time. */
  tempt(spanMs: number) {
    const { world, link, rigs } = this;
    const onceIn = (seconds: number) => spanMs / (seconds * SECOND);
    // Only a crash soon after a write can show that the journal is missing.
    if (this.sabotage.forgetsJournal && world.isStormy) this.crashPoint = 'after write';
    if (world.chance(onceIn(150))) this.crashPoint ??= world.next(crashPoints);
    if (world.strikes('link stalled', onceIn(400))) link.stall();
    if (world.strikes('link cut', onceIn(400))) link.cut(world.between(0, 100) * SECOND);
    if (world.strikes('clock skewed', onceIn(100))) this.skewMs = world.between(-DAY, DAY);
    if (world.chance(onceIn(500) * rigs.length)) world.pick(rigs).misbehave(world.pick(rigs));
  }

  /** Sends the readings that commands took, or those of every machine that answers. */
  report(everyMachine: boolean) {
    for (const rig of everyMachine ? this.rigs : []) {
      if (!rig.isDown) this.readings.set(rig.serial, rig.reading());
    }
    const ts = new Date(this.world.timeline.now + this.skewMs).toISOString();
    const reports = [...this.readings].map(([serial, each]): Report => ({ ...each, serial, ts }));
    this.readings.clear();
    if (reports.length > 0) this.link.send({ type: 'reports', seq: 0, reports, sentAt: ts });
  }

  private boot() {
    if (this.isStopped) return;
    this.link.processId = randomUUID();
    const { timeline } = this.world;
    const life: Life = (this.life = { isOver: false });
    const bornAt = timeline.now;
    const clock: Clock = {
      monotonicMs: () => timeline.now - bornAt,
      wallMs: () => timeline.now + this.skewMs,
      after: (delayMs, action) => timeline.after(delayMs, () => life.isOver || action()),
    };
    const targets = new Map(this.rigs.map((rig) => [rig.serial, this.target(life, clock, rig)]));
    const storage = {
      append: (text: string) => this.store(life, clock, text, true),
      replace: (text: string) => this.store(life, clock, text, false),
    };
    if (this.sabotage.forgetsJournal) this.disk = '';
    life.runner = new CommandRunner({
      clock,
      journal: new Journal(storage, this.disk, KEPT_ENTRIES_PER_MACHINE * this.rigs.length),
      send: (frame) => this.send(life, frame),
      find: (serial) => targets.get(serial),
      report: (serial, reading) => this.readings.set(serial, reading),
      log(message) {
        throw new Error(message);
      },
    });
    // The worst time for a duplicate: only the journal can know it now.
    this.latestFrames.forEach((frame, at) =>
      clock.after((at + 1) * SECOND, () => this.receive(frame)),
    );
  }

  private target(life: Life, clock: Clock, rig: Rig): SwitchTarget {
    return {
      miner: driverFor(rig, clock, async (write) => {
        if (!this.survives(life, 'before write')) return never();
        const outcome = write();
        return this.survives(life, 'after write') ? outcome : never();
      }),
      notes: { get: () => undefined, set: async () => {} },
      isSameMachine: ({ serial }) => serial === rig.serial,
    };
  }

  /** A crash before the sync leaves a torn part of an append, and nothing of a replacement. */
  private async store(life: Life, clock: Clock, text: string, appends: boolean) {
    await new Promise<void>((synced) => clock.after(0, synced));
    const stages = [...text.matchAll(/"stage":"(\w+)"/g)].map(([, stage]) => stage);
    const passes = (when: string) =>
      stages.every((stage) => this.survives(life, `${when} journal ${stage}`));
    if (!passes('before')) {
      if (appends) this.disk += text.slice(0, this.world.between(0, text.length));
      return never();
    }
    this.disk = appends ? this.disk + text : text;
    if (!passes('after')) return never();
  }

  private receive(frame: CommandFrame) {
    const { life, world } = this;
    if (!this.survives(life, `before ${frame.type}`)) return;
    const start = { commandId: frame.id, at: world.timeline.now };
    const deliver = () => life.runner!.receive(frame);
    if (frame.type === 'proceed') world.currentStart.run(start, deliver);
    else deliver();
    this.survives(life, `after ${frame.type}`);
  }

  private send(life: Life, frame: AgentFrameOf<'ack' | 'result'>) {
    if (!this.survives(life, `before ${frame.type}`)) return;
    this.report(false);
    this.link.send(frame);
    const payload = frame.type === 'ack' && this.sabotage.payloadOf?.(frame.id);
    if (payload) this.receive({ type: 'proceed', id: frame.id, payload });
    this.survives(life, `after ${frame.type}`);
  }

  private survives(life: Life, point: string) {
    if (life.isOver || point !== this.crashPoint) return !life.isOver;
    const { world } = this;
    const downMs = world.pick([1, 1, 5, 30]) * SECOND;
    world.note(`relay crashed ${point}`);
    life.isOver = true;
    this.crashPoint = undefined;
    this.link.cut(downMs);
    world.timeline.after(downMs, () => this.boot());
    return false;
  }
}
