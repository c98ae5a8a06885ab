import { randomUUID } from 'node:crypto';
import { limits, type ListedMachine } from '@rigdeck/contract';
import { sortBy } from 'es-toolkit';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import { recordActivity, type Actor } from '../activity/activity';
import type { Context } from '../platform/context';
import { insertRows } from '../platform/db/bulk';
import { anyOf, type Db, type Tables } from '../platform/db/database';
import { publish, publishEach } from '../platform/events';
import { ApiError } from '../platform/http/api-error';
import { describedColumns, toDescription } from './descriptions';
import { lockFleets } from './fleet-lock';

export interface OwnedAgent {
  id: string;
  machines: ListedMachine[];
}

export function hasNoMachines(eb: ExpressionBuilder<Tables, 'agents'>): Expression<SqlBool> {
  return eb.not(
    eb.exists(
      eb.selectFrom('machines').select('machines.id').whereRef('agent_id', '=', 'agents.id'),
    ),
  );
}

async function withoutBound(db: Db, machines: ListedMachine[]): Promise<ListedMachine[]> {
  const bound = await db
    .selectFrom('machines')
    .select('serial')
    .where('serial', '=', anyOf(machines.map(({ serial }) => serial)))
    .execute();
  const taken = new Set(bound.map(({ serial }) => serial));
  return machines.filter(({ serial }) => !taken.has(serial));
}

/** Binds those of the listed machines that nobody has, and says how many. Needs `lockFleets`. */
export async function bindListed(
  ctx: Context,
  trx: Db,
  actor: Actor,
  agent: OwnedAgent,
): Promise<number> {
  const free = await withoutBound(trx, agent.machines);
  const { count } = await trx
    .selectFrom('machines')
    .select(({ cast, fn }) => cast<number>(fn.countAll(), 'integer').as('count'))
    .where('user_id', '=', actor.userId)
    .executeTakeFirstOrThrow();
  if (count + free.length > limits.machinesPerAccount) throw new ApiError('too_many_machines');

  const claims = await trx
    .selectFrom('claims')
    .select(['id', 'serial'])
    .where('user_id', '=', actor.userId)
    .execute();
  const claimIds = new Map(claims.map(({ serial, id }) => [serial, id]));
  // In one order, so that two accounts that bind the same serials cannot deadlock.
  const rows = sortBy(free, ['serial']).map((listed) => ({
    ...toDescription(listed),
    id: claimIds.get(listed.serial) ?? randomUUID(),
    user_id: actor.userId,
    agent_id: agent.id,
    name: listed.name ?? listed.serial,
    bound_at: ctx.clock.now(),
  }));
  const columns = [
    'id',
    'user_id',
    'agent_id',
    'serial',
    'name',
    'bound_at',
    ...describedColumns,
  ] as const;
  const bound = await insertRows(trx, 'machines', columns, rows)
    .onConflict((conflict) => conflict.column('serial').doNothing())
    .returning(['id', 'name'])
    .execute();
  if (bound.length === 0) return 0;

  const ids = bound.map(({ id }) => id);
  await insertRows(
    trx,
    'latest_reports',
    ['machine_id'],
    ids.map((id) => ({ machine_id: id })),
  ).execute();
  await trx.deleteFrom('claims').where('id', '=', anyOf(ids)).execute();
  const subject = bound.length === 1 ? bound[0]?.name : undefined;
  await recordActivity(ctx, trx, actor, { kind: 'machines_bound', count: ids.length, subject });
  await publish(trx, 'machines', actor.userId, ids);
  await publish(trx, 'agents', actor.userId, [agent.id]);
  await publish(trx, 'binding', agent.id);
  return ids.length;
}

/** Tells these agents that they lost machines. One that is left with none belongs to nobody. */
export async function releaseEmptyAgents(ctx: Context, trx: Db, agentIds: string[]): Promise<void> {
  await trx
    .updateTable('agents')
    .set({ user_id: null, name: '', replaced_by: null, since: ctx.clock.now() })
    .where('id', '=', anyOf(agentIds))
    .where(hasNoMachines)
    .execute();
  await publishEach(
    trx,
    'binding',
    [...new Set(agentIds)].map((id) => [id, []]),
  );
}

/** Unbinds these machines, or all of the account's. Everything that hangs on them goes too. */
export async function unbindMachines(
  ctx: Context,
  trx: Db,
  actor: Actor,
  machineIds?: string[],
): Promise<number> {
  await lockFleets(trx, actor.userId);
  const gone = await trx
    .deleteFrom('machines')
    .where('user_id', '=', actor.userId)
    .$if(machineIds !== undefined, (query) => query.where('id', '=', anyOf(machineIds ?? [])))
    .returning(['id', 'name', 'agent_id'])
    .execute();
  if (gone.length === 0) return 0;
  const ids = gone.map(({ id }) => id);
  await insertRows(trx, 'unbound_machines', ['id'], gone).execute();
  const subject = gone.length === 1 ? gone[0]?.name : undefined;
  await recordActivity(ctx, trx, actor, { kind: 'machine_unbound', count: gone.length, subject });
  await publish(trx, 'machines', actor.userId, ids);
  const agentIds = [...new Set(gone.map(({ agent_id }) => agent_id))];
  await publish(trx, 'agents', actor.userId, agentIds);
  await releaseEmptyAgents(ctx, trx, agentIds);
  return gone.length;
}
