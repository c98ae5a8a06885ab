import type { Agent } from '@rigdeck/contract';
import { pick } from 'es-toolkit';
import { sql } from 'kysely';
import type { Context } from '../platform/context';
import { publish } from '../platform/events';
import type { Caller } from '../platform/http/api';
import { notFound } from '../platform/http/api-error';
import { bindListed } from './binding';
import { lockFleets } from './fleet-lock';

export async function forgetIfUnclaimed(ctx: Context, agentId: string): Promise<void> {
  await ctx.db
    .deleteFrom('agents')
    .where('id', '=', agentId)
    .where('user_id', 'is', null)
    .execute();
}

type Offer = Agent['offered'][number];

export async function listAgents(ctx: Context, userId: string): Promise<Agent[]> {
  const rows = await ctx.db
    .selectFrom('agents')
    .select(['id', 'name', 'version', 'trouble', 'server_id', 'last_contact_at', 'copy_seen_at'])
    .select((eb) => [
      eb
        .selectFrom('machines')
        .select(({ cast, fn }) => cast<number>(fn.countAll(), 'integer').as('count'))
        .whereRef('agent_id', '=', 'agents.id')
        .as('boundCount'),
      sql<Offer[]>`(select coalesce(jsonb_agg(to_jsonb(listed) - 'place' order by place), '[]')
        from rows from (jsonb_to_recordset(${eb.ref('hello_machines')}) as (serial text, model text, name text))
          with ordinality as listed (serial, model, name, place)
        where not exists (select from machines where serial = listed.serial))`.as('offered'),
    ])
    .where('user_id', '=', userId)
    .orderBy('since')
    .execute();
  return rows.map((row) => ({
    ...pick(row, ['id', 'name', 'version', 'offered']),
    connected: row.server_id !== null,
    lastContactAt: (row.server_id ? ctx.clock.now() : row.last_contact_at)?.toISOString() ?? null,
    trouble: row.copy_seen_at ? 'copied' : row.trouble,
    boundCount: row.boundCount ?? 0,
  }));
}

export async function renameAgent(
  ctx: Context,
  userId: string,
  id: string,
  name: string,
): Promise<Agent> {
  await ctx.db.transaction().execute(async (trx) => {
    await trx
      .updateTable('agents')
      .set({ name })
      .where('id', '=', id)
      .where('user_id', '=', userId)
      .returning('id')
      .executeTakeFirstOrThrow(notFound);
    await publish(trx, 'agents', userId, [id]);
  });
  const renamed = (await listAgents(ctx, userId)).find((agent) => agent.id === id);
  if (!renamed) throw notFound();
  return renamed;
}

export function bindAll(ctx: Context, caller: Caller, agentId: string): Promise<number> {
  return ctx.db.transaction().execute(async (trx) => {
    await lockFleets(trx, caller.userId);
    const agent = await trx
      .selectFrom('agents')
      .select(['id', 'hello_machines as machines'])
      .where('id', '=', agentId)
      .where('user_id', '=', caller.userId)
      .executeTakeFirstOrThrow(notFound);
    return bindListed(ctx, trx, caller, agent);
  });
}
