import { setTimeout as sleep } from 'node:timers/promises';
import {
  alertMessage,
  inEachLocale,
  OFFLINE_AFTER_MS,
  type LiveChanges,
  type Localized,
  type MachineReading,
} from '@rigdeck/contract';
import { chunk } from 'es-toolkit';
import { readPushes } from '../delivery/feed';
import { countActiveAlerts, readAlerts } from '../alerts/view';
import { readCommands } from '../commands/view';
import { FleetFigures } from '../fleet/fleet-figures';
import { readMachines } from '../fleet/view';
import type { Context } from '../platform/context';

export const changeKinds = [
  'machines',
  'readings',
  'commands',
  'alerts',
  'pushes',
  'agents',
] as const;
type ChangeKind = (typeof changeKinds)[number];

/** `worded` is the part that differs with a phone's language. */
export type FeedChanges = LiveChanges & { worded?: Localized<LiveChanges> };

const BATCH_GAP_MS = 50;
/** Of each kind, which bounds a frame. */
const IDS_PER_FRAME = 500;
/** Adding up a large fleet is not worth doing for every frame: 5,000 machines get it once a second. */
const TOTALS_GAP_MS_PER_MACHINE = 0.2;

/** One account's changes, read once and batched for all of its phones on this server. */
export class FleetFeed {
  private fleet = new FleetFigures();
  private readonly waiting = new Map(changeKinds.map((kind) => [kind, new Set<string>()]));
  private activeAlertCount = 0;
  private totalsSentAt = -Infinity;
  private owesTotals = false;
  private mustReload = true;
  private isWorking = false;
  /** Whether a phone that joins now may fetch, and miss nothing. */
  isReady = false;

  constructor(
    private readonly ctx: Context,
    private readonly userId: string,
    private readonly send: (changes: FeedChanges | 'resync') => void,
  ) {}

  /** These rows changed, and are to be read. */
  note(kind: ChangeKind, ids: string[]): void {
    for (const id of ids) this.waiting.get(kind)?.add(id);
    void this.work();
  }

  /** Readings that this server has just stored need no reading back. */
  pass(readings: MachineReading[]): void {
    const [known, unknown] = [[] as MachineReading[], [] as string[]];
    for (const reading of readings) {
      if (!this.isReady || !this.fleet.has(reading.id)) unknown.push(reading.id);
      else if (this.fleet.update(reading)) known.push(reading);
    }
    for (const some of chunk(known, IDS_PER_FRAME)) this.sendWithTotals({ readings: some });
    if (unknown.length > 0) this.note('readings', unknown);
  }

  reload(): void {
    this.mustReload = true;
    void this.work();
  }

  /** No event tells that a machine fell silent. It also takes up again after a failure. */
  tick(): void {
    if (this.owesTotals) this.sendWithTotals({}, true);
    this.note(
      'readings',
      this.fleet.silentSince(this.ctx.clock.now().getTime() - OFFLINE_AFTER_MS),
    );
  }

  private sendWithTotals(changes: FeedChanges, isDue = false): void {
    const now = performance.now();
    this.owesTotals =
      !isDue && now - this.totalsSentAt < this.fleet.size * TOTALS_GAP_MS_PER_MACHINE;
    if (this.owesTotals) return this.send(changes);
    this.totalsSentAt = now;
    this.send({ ...changes, totals: this.fleet.totals(this.activeAlertCount) });
  }

  private async work(): Promise<void> {
    if (this.isWorking) return;
    this.isWorking = true;
    try {
      while (this.mustReload || [...this.waiting.values()].some((ids) => ids.size > 0)) {
        if (this.mustReload) await this.readAll();
        else if (await this.sendSome()) continue;
        await sleep(BATCH_GAP_MS);
      }
    } catch (err) {
      this.mustReload = true;
      this.ctx.log.warn({ err }, 'live changes were missed');
    }
    this.isWorking = false;
  }

  private async readAll(): Promise<void> {
    const { db } = this.ctx;
    this.mustReload = this.isReady = false;
    this.fleet = await FleetFigures.read(this.ctx, this.userId);
    this.activeAlertCount = await countActiveAlerts(db, this.userId);
    this.isReady = true;
    this.send('resync');
  }

  private take(kind: ChangeKind): string[] {
    const waiting = this.waiting.get(kind) ?? new Set<string>();
    const ids: string[] = [];
    for (const id of waiting) {
      waiting.delete(id);
      if (ids.push(id) === IDS_PER_FRAME) break;
    }
    return ids;
  }

  private async readMachineChanges(changed: string[], reported: string[]): Promise<LiveChanges> {
    const read = await readMachines(this.ctx, this.userId, { ids: [...changed, ...reported] });
    const removed = new Set(changed);
    const changes = { machines: [] as typeof read, readings: [] as MachineReading[] };
    for (const machine of read) {
      const { id, status, mode, lastSeenAt, latest } = machine;
      const wasChanged = removed.delete(id);
      // A newer reading was passed on meanwhile, and this one must not undo it on the phone.
      if (!this.fleet.update(machine)) this.note(wasChanged ? 'machines' : 'readings', [id]);
      else if (wasChanged) changes.machines.push(machine);
      else changes.readings.push({ id, status, mode, lastSeenAt, latest });
    }
    for (const id of removed) this.fleet.remove(id);
    return { ...changes, removedMachineIds: [...removed] };
  }

  private async readWorded(alertIds: string[], pushIds: string[]): Promise<FeedChanges['worded']> {
    if (alertIds.length + pushIds.length === 0) return undefined;
    const { ctx, userId } = this;
    const alerts =
      alertIds.length > 0 ? await readAlerts(ctx.db, userId, 'en', alertIds) : undefined;
    const pushes =
      pushIds.length > 0 ? await readPushes(ctx.db, userId, { ids: pushIds }) : undefined;
    return inEachLocale((locale) => ({
      alerts: alerts?.map((alert) => ({ ...alert, message: alertMessage(alert, locale) })),
      pushes: pushes?.[locale],
    }));
  }

  /** Says whether the frame was full. */
  private async sendSome(): Promise<boolean> {
    const { ctx, userId } = this;
    const taken = changeKinds.map((kind) => this.take(kind));
    const [changed = [], reported = [], commands = [], alerts = [], pushes = [], agents = []] =
      taken;
    const changes: LiveChanges = {};
    if (agents.length > 0) changes.changedAgentIds = agents;
    if (commands.length > 0) changes.commands = await readCommands(ctx.db, userId, commands);
    const worded = await this.readWorded(alerts, pushes);
    if (alerts.length + changed.length > 0) {
      this.activeAlertCount = await countActiveAlerts(ctx.db, userId);
    }
    // Last, so that nothing is awaited between taking the machines in and sending them.
    if (changed.length + reported.length > 0) {
      Object.assign(changes, await this.readMachineChanges(changed, reported));
    }
    this.sendWithTotals({ ...changes, worded });
    return taken.some((ids) => ids.length === IDS_PER_FRAME);
  }
}
