import { hash } from 'node:crypto';
import {
  defaultAlertRules,
  MINUTE,
  OFFLINE_AFTER_MS,
  type AlertRules,
  type Report,
} from '@rigdeck/contract';
import type { AlertBatch, CheckedMachine } from '../alerts/alert-batch';
import type { Context } from '../platform/context';
import { anyOf, type Db } from '../platform/db/database';
import type { Arrival } from './arrival';

const KEPT_WHILE_SILENT_MS = 10 * MINUTE;

export interface KnownMachine extends CheckedMachine {
  agentId: string;
  rules: AlertRules;
  agentMs: number;
  seenMs: number;
  mode: Report['mode'] | null;
  /** As it last reported them since it was loaded. A digest of the slots is much smaller than they are. */
  pool: Report['pool'];
  slotsDigest: string | undefined;
}

const digestOf = (slots: Report['pools']): string =>
  hash('sha256', JSON.stringify(slots), 'binary');

const hasSameSetup = (machine: KnownMachine, { mode, pool, pools }: Report): boolean =>
  machine.mode === mode &&
  machine.pool?.url === pool?.url &&
  machine.pool?.worker === pool?.worker &&
  (!pools || machine.slotsDigest === digestOf(pools));

export function noteSetup(machine: KnownMachine, report: Report): void {
  if (hasSameSetup(machine, report)) return;
  machine.mode = report.mode;
  machine.pool = report.pool;
  if (report.pools) machine.slotsDigest = digestOf(report.pools);
}

/** A new mode or pool, and a return, are checked against what is stored now: an event may be late. */
function needsLoading(machine: KnownMachine | undefined, arrival: Arrival): boolean {
  if (!machine || machine.isOutdated) return true;
  const { isRecent, report, atMs } = arrival;
  return isRecent && (!hasSameSetup(machine, report) || atMs - machine.seenMs >= OFFLINE_AFTER_MS);
}

/** What checking a report needs, kept in memory for the machines whose agents are linked here. */
export class KnownMachines {
  private readonly byId = new Map<string, KnownMachine | undefined>();
  // Changes are applied between batches, so that a read under way cannot undo one.
  private readonly outdated = new Set<string>();
  private readonly outdatedUsers = new Set<string>();
  private isAllOutdated = false;
  private silentSince = 0;

  constructor({ events, agents, jobs, clock }: Context) {
    events.on('machines', (_, ids) => this.outdate(ids));
    events.on('alert_rules', (userId) => this.outdatedUsers.add(userId));
    events.onResync(() => (this.isAllOutdated = true));
    // While its agent was away, another server may have taken a machine's reports.
    agents.on('opened', (link) => this.outdate(link.machineIds.values()));
    // Lets go of machines that were unbound, or now report to another server.
    jobs.every(KEPT_WHILE_SILENT_MS, 'silent machines', async () => {
      this.silentSince = clock.now().getTime() - KEPT_WHILE_SILENT_MS;
    });
  }

  get(id: string): KnownMachine | undefined {
    return this.byId.get(id);
  }

  /** After a failed commit, what is known of these machines is ahead of what is stored. */
  forget(ids: string[]): void {
    for (const id of ids) this.byId.delete(id);
  }

  /** Afterwards `get` knows those of these machines that are still bound. */
  async load(
    db: Db,
    alerts: AlertBatch,
    arrivals: (Arrival & { machineId: string })[],
  ): Promise<void> {
    this.applyChanges();
    const ids = arrivals
      .filter((arrival) => needsLoading(this.byId.get(arrival.machineId), arrival))
      .map(({ machineId }) => machineId);
    if (ids.length === 0) return;
    const earlier = new Map(ids.map((id) => [id, this.byId.get(id)?.tracked]));
    for (const id of ids) this.byId.set(id, undefined);
    const rows = await db
      .selectFrom('machines')
      .leftJoin('latest_reports', 'machine_id', 'id')
      .leftJoin('alert_rules', 'alert_rules.user_id', 'machines.user_id')
      .select(['id', 'machines.user_id', 'agent_id', 'rules', 'agent_ms', 'seen_at', 'mode'])
      .where('id', '=', anyOf(ids))
      .execute();
    const trackedById = await alerts.load(db, ids, earlier);
    // An agent's machines share one copy of what they have in common.
    const byAgent = new Map(rows.map((row) => [row.agent_id, row]));
    for (const row of rows) {
      const tracked = trackedById.get(row.id);
      if (!tracked) continue;
      const common = byAgent.get(row.agent_id) ?? row;
      this.byId.set(row.id, {
        userId: common.user_id,
        agentId: common.agent_id,
        rules: common.rules ?? defaultAlertRules,
        tracked,
        isOutdated: false,
        agentMs: row.agent_ms ?? -Infinity,
        seenMs: row.seen_at?.getTime() ?? -Infinity,
        mode: row.mode,
        pool: undefined,
        slotsDigest: undefined,
      });
    }
  }

  private outdate(ids: Iterable<string>): void {
    for (const id of ids) if (this.byId.has(id)) this.outdated.add(id);
  }

  private applyChanges(): void {
    if (this.isAllOutdated || this.outdatedUsers.size > 0 || this.silentSince > 0) {
      for (const [id, known] of this.byId) {
        if (!known || known.seenMs < this.silentSince) this.byId.delete(id);
        else known.isOutdated ||= this.isAllOutdated || this.outdatedUsers.has(known.userId);
      }
    }
    for (const id of this.outdated) {
      const known = this.byId.get(id);
      if (known) known.isOutdated = true;
    }
    this.isAllOutdated = false;
    this.silentSince = 0;
    this.outdated.clear();
    this.outdatedUsers.clear();
  }
}
