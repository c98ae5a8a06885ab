// Joins the pure rules to the database, for the reports of one commit.
import { isEqual } from 'es-toolkit';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { unpackReport } from '../machines/packed-report';
import type { Context } from '../platform/context';
import { insertRows } from '../platform/db/bulk';
import { anyOf, type Db } from '../platform/db/database';
import { isOpen } from './conditions';
import { saveSeenPools, type SeenPoolsRow } from './pool-guard/seen-pools';
import { changeAlerts, type AlertChange } from './raise';
import { checkReport } from './rules/check-report';
import {
  afterApply,
  backupUrlOf,
  chosenPoolColumns,
  isAmong,
  noPoolsSeen,
  seePools,
  type ChosenPools,
  type SeenPools,
} from './rules/pools';
import { unlessFuture } from './rules/stored-time';
import type { Evidence, RuleMemory, TrackedMachine } from './rules/tracked-machine';

const dateOf = (ms: number | undefined): Date | null => (ms === undefined ? null : new Date(ms));

export interface CheckedMachine {
  userId: string;
  tracked: TrackedMachine;
  /** It is to be loaded again before its next report. */
  isOutdated: boolean;
}

interface StoredPools {
  chosen: ChosenPools & { applied_at: Date | null };
  seen: SeenPools;
}

export class AlertBatch {
  /** Pools are judged as a machine is loaded, so that no list of them stays in memory. */
  private readonly pools = new Map<string, StoredPools>();
  private readonly changedPools = new Map<string, SeenPoolsRow>();
  private readonly changedMemories = new Map<string, RuleMemory>();
  private readonly changes: AlertChange[] = [];

  /** Load a machine whenever it reports other pools. `earlier` gives what is too fleeting to store. */
  async load(
    db: Db,
    ids: string[],
    earlier: Map<string, TrackedMachine | undefined>,
  ): Promise<Map<string, TrackedMachine>> {
    const rows = await db
      .selectFrom('machines')
      .leftJoin('latest_reports', 'latest_reports.machine_id', 'id')
      .leftJoin('alert_states', 'alert_states.machine_id', 'id')
      .leftJoin('machine_pools', 'machine_pools.machine_id', 'id')
      .select(['id', 'commanded_mode', 'commanded_mode_at', 'disturbed_at', ...chosenPoolColumns])
      .select(['applied_at', 'report', 'memory', 'seen'])
      .select((eb) =>
        jsonArrayFrom(
          eb
            .selectFrom('alerts')
            .select(['type', 'params'])
            .whereRef('alerts.machine_id', '=', 'machines.id')
            .where(isOpen),
        ).as('open'),
      )
      .where('id', '=', anyOf(ids))
      .execute();
    const machines = new Map<string, TrackedMachine>();
    for (const row of rows) {
      const { id, open } = row;
      const last = row.report
        ? unpackReport(row.report, { serial: '', ts: '', mode: 'running' })
        : null;
      this.pools.set(id, { chosen: row, seen: row.seen ?? noPoolsSeen });
      machines.set(id, {
        memory: row.memory ?? {},
        troubles:
          open.length > 0
            ? Object.fromEntries(open.map(({ type, params }) => [type, params]))
            : undefined,
        commandedMode: row.commanded_mode,
        commandedAt: row.commanded_mode_at?.getTime(),
        disturbedAt: row.disturbed_at?.getTime(),
        uptimeS: last?.uptimeS ?? earlier.get(id)?.uptimeS ?? null,
        sharesAccepted: last?.sharesAccepted ?? null,
        sharesRejected: last?.sharesRejected ?? null,
        shareWindow: earlier.get(id)?.shareWindow,
        foreignPools: noPoolsSeen.foreign,
        backupUrl: undefined,
      });
    }
    return machines;
  }

  check(id: string, machine: CheckedMachine, evidence: Evidence): void {
    const { tracked } = machine;
    const { memory } = tracked;
    this.checkPools(id, machine, evidence);
    for (const change of checkReport(tracked, evidence)) {
      this.changes.push({ ...change, machine_id: id });
    }
    if (tracked.memory !== memory) this.changedMemories.set(id, tracked.memory);
  }

  async save(ctx: Context, trx: Db): Promise<void> {
    await this.saveMemories(trx);
    await saveSeenPools(trx, [...this.changedPools.values()]);
    await changeAlerts(ctx, trx, this.changes);
  }

  private checkPools(id: string, machine: CheckedMachine, { report, now }: Evidence): void {
    const pools = this.pools.get(id);
    if (!pools) return;
    const { tracked, userId } = machine;
    const before = pools.seen;
    const { chosen } = pools;
    const appliedAt = chosen.applied_at?.getTime();
    const predatesApply = now < unlessFuture(appliedAt, now);
    const known =
      appliedAt && !predatesApply
        ? afterApply(before, chosen.applied_pools ?? [], appliedAt)
        : before;
    const seen = (pools.seen = seePools(chosen, known, report));
    // It may show the pools that the apply replaced, so the next report decides.
    if (predatesApply) {
      seen.foreign = seen.foreign.filter((pool) => isAmong(before.foreign, pool));
      machine.isOutdated = true;
    }
    tracked.foreignPools = seen.foreign;
    tracked.backupUrl = backupUrlOf(seen.slots, report.pool);
    if (!isEqual(seen, before)) this.changedPools.set(id, { id, user_id: userId, seen });
  }

  private async saveMemories(trx: Db): Promise<void> {
    if (this.changedMemories.size === 0) return;
    const rows = [...this.changedMemories].map(([machine_id, memory]) => ({
      machine_id,
      memory,
      hot_since: dateOf(memory.hotSince),
      rebooted_at: dateOf(memory.rebootedAt),
    }));
    await insertRows(
      trx,
      'alert_states',
      ['machine_id', 'memory', 'hot_since', 'rebooted_at'],
      rows,
    )
      .onConflict((conflict) =>
        conflict.column('machine_id').doUpdateSet(({ ref }) => ({
          memory: ref('excluded.memory'),
          hot_since: ref('excluded.hot_since'),
          rebooted_at: ref('excluded.rebooted_at'),
        })),
      )
      .execute();
  }
}
