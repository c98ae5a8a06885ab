import { defaultAlertRules, type AlertRules, type Report } from '@rigdeck/contract';
import type { Orders, Watch } from '../alerts/judge';
import type { Context } from '../platform/context';
import { anyOf, type Db } from '../platform/db/database';

type Doing = Pick<Report, 'mode' | 'pool'>;

export const isSameDoing = (before: Doing | undefined, now: Doing): boolean =>
  before?.mode === now.mode &&
  before.pool?.url === now.pool?.url &&
  before.pool?.worker === now.pool?.worker;

export interface KnownMachine {
  userId: string;
  agentId: string;
  rules: AlertRules;
  orders: Orders;
  watch: Watch;
  /** Its mode and pool at its last report here. */
  doing?: Doing;
  agentMs: number;
  seenMs: number;
}

/** What judging a report needs, kept in memory for the machines whose agents are linked here. */
export class KnownMachines {
  private readonly byId = new Map<string, KnownMachine | undefined>();
  // Changes are applied between batches, so that a read under way cannot undo one.
  private readonly outdated = new Set<string>();
  private readonly outdatedUsers = new Set<string>();
  private isAllOutdated = false;

  constructor({ events, agents }: Context) {
    events.on('machines', (_, ids) => this.forget(ids));
    events.on('alert_rules', (userId) => this.outdatedUsers.add(userId));
    events.onResync(() => this.forgetAll());
    // While its agent is away, another server may take a machine's reports.
    agents.on('opened', (link) => this.forget(link.machineIds.values()));
    agents.on('closed', (link) => this.forget(link.machineIds.values()));
  }

  forget(ids: Iterable<string>): void {
    for (const id of ids) if (this.byId.has(id)) this.outdated.add(id);
  }

  forgetAll(): void {
    this.isAllOutdated = true;
  }

  /** Afterwards `get` knows those of these machines that are still bound. */
  async load(db: Db, wanted: { machineId: string; report: Report }[]): Promise<void> {
    this.dropOutdated();
    // A new mode or pool is judged against the commands as they are now, not as an event last told them.
    const ids = wanted
      .filter(({ machineId, report }) => !isSameDoing(this.byId.get(machineId)?.doing, report))
      .map(({ machineId }) => machineId);
    if (ids.length === 0) return;
    for (const id of ids) this.byId.set(id, undefined);
    const rows = await db
      .selectFrom('machines')
      .leftJoin('latest_reports', 'machine_id', 'id')
      .leftJoin('alert_rules', 'alert_rules.user_id', 'machines.user_id')
      .select(['id', 'machines.user_id', 'agent_id', 'rules', 'watch', 'agent_ms', 'seen_at'])
      .select(['commanded_mode', 'commanded_mode_at', 'disturbed_at', 'applied_pools'])
      .where('id', '=', anyOf(ids))
      .execute();
    const rulesByUser = new Map(rows.map((row) => [row.user_id, row.rules]));
    for (const { id, user_id, agent_id, watch, agent_ms, seen_at, ...rest } of rows) {
      const { commanded_mode, commanded_mode_at, disturbed_at, applied_pools } = rest;
      this.byId.set(id, {
        userId: user_id,
        agentId: agent_id,
        rules: rulesByUser.get(user_id) ?? defaultAlertRules,
        orders: { commanded_mode, commanded_mode_at, disturbed_at, applied_pools },
        watch: JSON.parse(watch ?? '{}') as Watch,
        doing: undefined,
        agentMs: agent_ms ?? -Infinity,
        seenMs: seen_at?.getTime() ?? -Infinity,
      });
    }
  }

  get(id: string): KnownMachine | undefined {
    return this.byId.get(id);
  }

  private dropOutdated(): void {
    if (this.isAllOutdated) this.byId.clear();
    for (const id of this.outdated) this.byId.delete(id);
    if (this.outdatedUsers.size > 0) {
      for (const [id, known] of this.byId)
        if (known && this.outdatedUsers.has(known.userId)) this.byId.delete(id);
    }
    this.isAllOutdated = false;
    this.outdated.clear();
    this.outdatedUsers.clear();
  }
}
