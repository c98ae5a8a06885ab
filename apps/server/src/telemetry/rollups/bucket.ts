import { SECOND } from '@rigdeck/contract';
import { chunk } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import { readAlertRules } from '../../alerts/settings';
import { insertRows } from '../../platform/db/bulk';
import type { Db } from '../../platform/db/database';
import { inChunks } from '../../platform/db/in-chunks';
import { BUCKET_MS } from '../partitions';
import { machineKeyOf, type Scope, type StoredReading } from '../reading-blocks';
import { secondOf } from './spans';
import { GroupTally, MachineTally, type Figures } from './tally';

const BUCKET_S = BUCKET_MS / SECOND;
const READ_AT_ONCE = 2500;
const WRITTEN_AT_ONCE = 400;

const sharedColumns = [
  ...(['hashrate', 'temp', 'power', 'covered_s'] as const),
  ...(['hashing_s', 'idle_s', 'asleep_s', 'unmetered_s'] as const),
];
const machineColumns = [...sharedColumns, 'chip_temp', 'unmetered_hashing_s'] as const;
const groupColumns = [...sharedColumns, 'unseen_s', 'unmetered_hashing'] as const;

const replacing = <Name extends string>(names: readonly Name[]): Record<Name, RawBuilder<never>> =>
  Object.fromEntries(names.map((name) => [name, sql.ref(`excluded.${name}`)])) as never;

interface BoundMachine {
  id: string;
  agent_id: string;
  model: string;
  bound_at: Date;
}

/** What adding up an account's readings needs to know. */
export interface Account {
  userId: string;
  maxTempC: number;
  /** By `machineKeyOf`. */
  machines: Map<string, BoundMachine>;
}

export async function readAccount(db: Db, { userId, agentId }: Scope): Promise<Account> {
  const query = db
    .selectFrom('machines')
    .select(['id', 'agent_id', 'model', 'bound_at'])
    .where((eb) => eb.and({ user_id: userId, agent_id: agentId }))
    .orderBy('id');
  const read = (after: string, limit: number): Promise<BoundMachine[]> =>
    query.where('id', '>', after).limit(limit).execute();
  const machines = new Map<string, BoundMachine>();
  for await (const rows of inChunks(READ_AT_ONCE, read)) {
    for (const row of rows) machines.set(machineKeyOf(row.id), row);
  }
  return { userId, machines, maxTempC: (await readAlertRules(db, userId)).maxTempC };
}

/** Five minutes of one account, added up for each machine, for each site and for the whole fleet. */
export class Bucket {
  private readonly machines = new Map<string, MachineTally>();
  /** By the id of the site's agent, or of the account. */
  private readonly groups = new Map<string, GroupTally>();
  readonly fromS: number;
  readonly toS: number;

  constructor(
    private readonly account: Account,
    private readonly ts: Date,
  ) {
    this.fromS = secondOf(ts.getTime());
    this.toS = this.fromS + BUCKET_S;
  }

  /** A machine that has been unbound since still counts for its site and the fleet. */
  add(
    reading: Figures & Pick<StoredReading, 'machineKey' | 'agentId'>,
    fromS: number,
    toS: number,
  ): void {
    let machine = this.machines.get(reading.machineKey);
    if (!machine) this.machines.set(reading.machineKey, (machine = new MachineTally()));
    machine.add(reading, fromS, toS);
    const model = this.account.machines.get(reading.machineKey)?.model;
    this.group(reading.agentId).add(reading, fromS, toS, model);
    this.group(this.account.userId).add(reading, fromS, toS, model);
  }

  /** In short statements, since the embedded database runs nothing beside them. */
  async store(db: Db): Promise<void> {
    const { ts } = this;
    const { userId, machines } = this.account;
    for (const some of chunk([...machines], WRITTEN_AT_ONCE)) {
      const rows = some.flatMap(([key, { id }]) => {
        const tally = this.machines.get(key);
        return tally ? Object.assign(tally.rollup(), { machine_id: id, ts }) : [];
      });
      if (rows.length === 0) continue;
      await insertRows(db, 'machine_rollups', ['machine_id', 'ts', ...machineColumns], rows)
        .onConflict((old) =>
          old.columns(['machine_id', 'ts']).doUpdateSet(replacing(machineColumns)),
        )
        .execute();
    }
    const unseenS = this.unseenSeconds();
    const rows = [...this.groups].map(([id, tally]) =>
      Object.assign(tally.rollup(unseenS.get(id)), { user_id: userId, scope_id: id, ts }),
    );
    const key = ['user_id', 'scope_id', 'ts'] as const;
    await insertRows(db, 'fleet_rollups', [...key, ...groupColumns], rows)
      .onConflict((old) => old.columns(key).doUpdateSet(replacing(groupColumns)))
      .execute();
  }

  private group(id: string): GroupTally {
    let tally = this.groups.get(id);
    if (!tally) {
      tally = new GroupTally(this.fromS, BUCKET_S, this.account.maxTempC);
      this.groups.set(id, tally);
    }
    return tally;
  }

  /** For each group, how long its machines were bound and not heard from. */
  private unseenSeconds(): Map<string, number> {
    const sums = new Map<string, number>();
    for (const [key, { agent_id, bound_at }] of this.account.machines) {
      const boundS = this.toS - Math.max(this.fromS, secondOf(bound_at.getTime()));
      const unseenS = boundS - (this.machines.get(key)?.seenS ?? 0);
      if (unseenS <= 0) continue;
      for (const id of [agent_id, this.account.userId]) sums.set(id, (sums.get(id) ?? 0) + unseenS);
    }
    return sums;
  }
}
