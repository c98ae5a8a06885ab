import { setTimeout as sleep } from 'node:timers/promises';
import {
  OFFLINE_AFTER_MS,
  totalsOf,
  type LiveChanges,
  type Locale,
  type Machine,
  type MachineReading,
} from '@rigdeck/contract';
import { readPushes } from '../alerts/pushes';
import { countActiveAlerts, readAlerts } from '../alerts/view';
import { readCommands } from '../commands/view';
import { readMachines } from '../machines/view';
import { after } from '../platform/clock';
import type { Context } from '../platform/context';

export const changeKinds = ['machines', 'readings', 'commands', 'alerts', 'pushes'] as const;
type ChangeKind = (typeof changeKinds)[number];

const BATCH_GAP_MS = 100;
/** Of each kind, which bounds a frame. */
const IDS_PER_FRAME = 500;

const readingOf = ({ id, status, mode, lastSeenAt, latest }: Machine): MachineReading => ({
  id,
  status,
  mode,
  lastSeenAt,
  latest,
});

/** One account's changes, read once and batched for all of its phones on this server. */
export class FleetFeed {
  private readonly fleet = new Map<string, Machine>();
  private readonly waiting = new Map(changeKinds.map((kind) => [kind, new Set<string>()]));
  private activeAlertCount = 0;
  private locale: Locale = 'en';
  private mustReload = true;
  private isWorking = false;
  /** Whether a phone that joins now may fetch, and miss nothing. */
  isReady = false;

  constructor(
    private readonly ctx: Context,
    private readonly userId: string,
    private readonly send: (changes: LiveChanges | 'resync') => void,
  ) {}

  note(kind: ChangeKind, ids: string[]): void {
    for (const id of ids) this.waiting.get(kind)?.add(id);
    void this.work();
  }

  reload(): void {
    this.mustReload = true;
    void this.work();
  }

  /** No event tells that a machine fell silent. It also takes up again after a failure. */
  tick(): void {
    const cutoff = after(this.ctx.clock.now(), -OFFLINE_AFTER_MS).toISOString();
    const silent: string[] = [];
    for (const { id, status, lastSeenAt } of this.fleet.values()) {
      if (status !== 'offline' && (lastSeenAt ?? '') <= cutoff) silent.push(id);
    }
    this.note('readings', silent);
  }

  private get hasWaiting(): boolean {
    return [...this.waiting.values()].some((ids) => ids.size > 0);
  }

  private async work(): Promise<void> {
    if (this.isWorking) return;
    this.isWorking = true;
    try {
      while (this.mustReload || this.hasWaiting) {
        const began = performance.now();
        if (this.mustReload) await this.readAll();
        else if (await this.sendSome()) continue;
        await sleep(Math.max(0, began + BATCH_GAP_MS - performance.now()));
      }
    } catch (err) {
      this.mustReload = true;
      this.ctx.log.warn({ err }, 'live changes were missed');
    }
    this.isWorking = false;
  }

  private async readAll(): Promise<void> {
    const { db } = this.ctx;
    this.mustReload = false;
    const machines = await readMachines(this.ctx, this.userId);
    this.fleet.clear();
    for (const machine of machines) this.fleet.set(machine.id, machine);
    this.activeAlertCount = await countActiveAlerts(db, this.userId);
    const user = await db
      .selectFrom('users')
      .select('locale')
      .where('id', '=', this.userId)
      .executeTakeFirst();
    this.locale = user?.locale ?? 'en';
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

  /** Says whether the frame was full. */
  private async sendSome(): Promise<boolean> {
    const { ctx, userId } = this;
    const taken = changeKinds.map((kind) => this.take(kind));
    const [changed = [], reported = [], commands = [], alerts = [], pushes = []] = taken;
    const changes: LiveChanges = {};
    if (changed.length + reported.length > 0) {
      const read = await readMachines(ctx, userId, [...changed, ...reported]);
      const changedIds = new Set(changed);
      for (const id of changed) this.fleet.delete(id);
      for (const machine of read) this.fleet.set(machine.id, machine);
      changes.machines = read.filter(({ id }) => changedIds.has(id));
      changes.readings = read.filter(({ id }) => !changedIds.has(id)).map(readingOf);
      changes.removedMachineIds = changed.filter((id) => !this.fleet.has(id));
    }
    if (commands.length > 0) changes.commands = await readCommands(ctx.db, userId, commands);
    if (alerts.length > 0) changes.alerts = await readAlerts(ctx.db, userId, this.locale, alerts);
    if (pushes.length > 0) changes.pushes = await readPushes(ctx.db, userId, { ids: pushes });
    if (alerts.length > 0 || changes.removedMachineIds?.length) {
      this.activeAlertCount = await countActiveAlerts(ctx.db, userId);
    }
    changes.totals = totalsOf(this.fleet.values(), this.activeAlertCount);
    this.send(changes);
    return taken.some((ids) => ids.length === IDS_PER_FRAME);
  }
}
