import type { Schedule, ScheduleGroup } from '@rigdeck/contract';
import { MACHINES_PER_TRANSACTION } from '../commands/store/transaction';
import { anyOf, type Db } from '../platform/db/database';
import { inChunks } from '../platform/db/in-chunks';

/** By time of day. */
export async function readRules(db: Db, userId: string, machineIds: string[]): Promise<Schedule[]> {
  const rows = await db
    .selectFrom('schedules')
    .select(['id', 'machine_id', 'rule'])
    .where('machine_id', '=', anyOf(machineIds))
    .where('user_id', '=', userId)
    .orderBy(({ ref }) => ref('rule', '->>').key('time'))
    .orderBy('id')
    .execute();
  return rows.map(({ id, machine_id: machineId, rule }) => ({ id, machineId, ...rule }));
}

/** By time of day. */
export async function readRuleGroups(db: Db, userId: string): Promise<ScheduleGroup[]> {
  const groups = new Map<string, ScheduleGroup>();
  const machines = db
    .selectFrom('machines')
    .select('id')
    .where('user_id', '=', userId)
    .orderBy('id');
  for await (const some of inChunks(MACHINES_PER_TRANSACTION, (after, limit) =>
    machines.where('id', '>', after).limit(limit).execute(),
  )) {
    const rows = await db
      .selectFrom('schedules')
      .select(({ fn }) => [
        'rule',
        fn.agg<string[]>('json_agg', ['machine_id']).distinct().as('machineIds'),
      ])
      .where('machine_id', '=', anyOf(some.map(({ id }) => id)))
      .groupBy('rule')
      .execute();
    for (const row of rows) {
      const key = JSON.stringify(row.rule);
      const group = groups.get(key);
      if (group) group.machineIds.push(...row.machineIds);
      else groups.set(key, row);
    }
  }
  return [...groups.values()].sort((a, b) => a.rule.time.localeCompare(b.rule.time));
}
