import { randomUUID } from 'node:crypto';
import { limits, type ListedMachine } from '@rigdeck/contract';
import { sql } from 'kysely';
import { recordActivity, type Actor } from '../activity/activity';
import type { Context } from '../platform/context';
import { anyOf, jsonb, type Db } from '../platform/db/database';
import { publish, publishEach } from '../platform/events';
import { ApiError } from '../platform/http/api-error';
import { lockFleets } from './fleet-lock';
import type { Abilities } from './tables';

export interface OwnedAgent {
  id: string;
  listing: ListedMachine[];
}

function abilitiesOf(listed: ListedMachine): Abilities {
  return {
    capabilities: listed.capabilities,
    whileHibernating: listed.whileHibernating ?? [],
    poolSlots: listed.poolSlots ?? limits.poolsPerProfile,
    limitation: listed.limitation ?? null,
  };
}

async function withoutBound(db: Db, listing: ListedMachine[]): Promise<ListedMachine[]> {
  const bound = await db
    .selectFrom('machines')
    .select('serial')
    .where('serial', '=', anyOf(listing.map(({ serial }) => serial)))
    .execute();
  const taken = new Set(bound.map(({ serial }) => serial));
  return listing.filter(({ serial }) => !taken.has(serial));
}

/** Binds those of the listed machines that nobody has, and says how many. Needs `lockFleets`. */
export async function bindListed(
  ctx: Context,
  trx: Db,
  actor: Actor,
  agent: OwnedAgent,
): Promise<number> {
  const free = await withoutBound(trx, agent.listing);
  const { count } = await trx
    .selectFrom('machines')
    .select(sql<number>`count(*)::int`.as('count'))
    .where('user_id', '=', actor.userId)
    .executeTakeFirstOrThrow();
  if (count + free.length > limits.machinesPerAccount) throw new ApiError('too_many_machines');

  const rows = free.map((listed) => ({
    id: randomUUID(),
    serial: listed.serial,
    name: listed.name ?? listed.serial,
    model: listed.model,
    abilities: abilitiesOf(listed),
  }));
  const { rows: bound } = await sql<{ id: string; name: string }>`
    insert into machines (id, user_id, agent_id, serial, name, model, abilities, bound_at)
    select coalesce(claims.id, new.id), ${actor.userId}, ${agent.id}, new.serial, name, model,
      abilities, ${ctx.clock.now()}
    from jsonb_to_recordset(${jsonb(rows)})
      as new (id uuid, serial text, name text, model text, abilities jsonb)
    left join claims on claims.user_id = ${actor.userId} and claims.serial = new.serial
    order by new.serial
    on conflict (serial) do nothing
    returning id, name`.execute(trx);
  if (bound.length === 0) return 0;

  const ids = bound.map(({ id }) => id);
  await sql`insert into latest_reports select unnest(${ids}::uuid[])`.execute(trx);
  await trx.deleteFrom('claims').where('id', '=', anyOf(ids)).execute();
  const subject = bound.length === 1 ? bound[0]?.name : undefined;
  await recordActivity(ctx, trx, actor, { kind: 'machines_bound', count: ids.length, subject });
  await publish(trx, 'machines', actor.userId, ids);
  await publish(trx, 'binding', agent.id);
  return ids.length;
}

/** Brings the bound machines' models and abilities up to what their agent now lists. */
export async function applyListing(db: Db, userId: string, agent: OwnedAgent): Promise<void> {
  const rows = agent.listing.map((listed) => ({ ...listed, abilities: abilitiesOf(listed) }));
  const { rows: changed } = await sql<{ id: string }>`
    update machines set model = listed.model, abilities = listed.abilities
    from jsonb_to_recordset(${jsonb(rows)}) as listed (serial text, model text, abilities jsonb)
    where agent_id = ${agent.id} and machines.serial = listed.serial
      and (machines.model, machines.abilities) <> (listed.model, listed.abilities)
    returning id`.execute(db);
  const ids = changed.map(({ id }) => id);
  if (ids.length > 0) await publish(db, 'machines', userId, ids);
}

/** Tells these agents that they lost machines. One that is left with none belongs to nobody. */
export async function releaseEmptyAgents(ctx: Context, trx: Db, agentIds: string[]): Promise<void> {
  await trx
    .updateTable('agents')
    .set({ user_id: null, since: ctx.clock.now() })
    .where('id', '=', anyOf(agentIds))
    .where(sql<boolean>`not exists (select from machines where agent_id = agents.id)`)
    .execute();
  await publishEach(
    trx,
    'binding',
    [...new Set(agentIds)].map((id) => [id, []]),
  );
}

/** Unbinds one machine, or all of the account's. Everything that hangs on them goes too. */
export async function unbindMachines(
  ctx: Context,
  trx: Db,
  actor: Actor,
  machineId?: string,
): Promise<number> {
  await lockFleets(trx, actor.userId);
  const gone = await trx
    .deleteFrom('machines')
    .where('user_id', '=', actor.userId)
    .$if(machineId !== undefined, (query) => query.where('id', '=', machineId ?? null))
    .returning(['id', 'name', 'agent_id'])
    .execute();
  if (gone.length === 0) return 0;
  const ids = gone.map(({ id }) => id);
  await sql`insert into unbound_machines select unnest(${ids}::uuid[])`.execute(trx);
  const subject = gone.length === 1 ? gone[0]?.name : undefined;
  await recordActivity(ctx, trx, actor, { kind: 'machine_unbound', count: gone.length, subject });
  await publish(trx, 'machines', actor.userId, ids);
  await releaseEmptyAgents(
    ctx,
    trx,
    gone.map(({ agent_id }) => agent_id),
  );
  return gone.length;
}
