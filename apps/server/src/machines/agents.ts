import { createHash } from 'node:crypto';
import type { ListedMachine, Agent } from '@rigdeck/contract';
import { sql } from 'kysely';
import { recordActivity } from '../activity/activity';
import type { Context } from '../platform/context';
import { anyOf, jsonb } from '../platform/db/database';
import { publish } from '../platform/events';
import type { Caller } from '../platform/http/api';
import { ApiError, notFound } from '../platform/http/api-error';
import { refundAttempt, spendAttempt } from '../platform/throttle';
import { applyListing, bindListed, releaseEmptyAgents } from './binding';
import { claimAgent, claimHash, claimThrottle, settleWaitingClaims } from './claims';
import { lockFleets } from './fleet-lock';

export const sha256 = (text: string): string =>
  createHash('sha256').update(text).digest('base64url');

export interface KnownAgent {
  id: string;
  user_id: string | null;
  listing_hash: string;
}

export function findAgent(ctx: Context, secretHash: string): Promise<KnownAgent | undefined> {
  return ctx.db
    .selectFrom('agents')
    .select(['id', 'user_id', 'listing_hash'])
    .where('secret_hash', '=', secretHash)
    .executeTakeFirst();
}

/** Stores what an agent said in its hello, and gives its id. */
export async function recordHello(
  ctx: Context,
  secretHash: string,
  known: KnownAgent | undefined,
  hello: { claimCode?: string; machines: ListedMachine[] },
): Promise<string> {
  const listing = [...new Map(hello.machines.map((each) => [each.serial, each])).values()];
  const listingHash = sha256(JSON.stringify(listing));
  // A reconnect changes nothing, and thousands of them come at once.
  if (known?.user_id && known.listing_hash === listingHash) return known.id;

  const agent = await ctx.db.transaction().execute(async (trx) => {
    const showsNewCode = sql`agents.user_id is null
      and agents.claim_hash is distinct from excluded.claim_hash`;
    const stored = await trx
      .insertInto('agents')
      .values({
        secret_hash: secretHash,
        claim_hash: hello.claimCode ? claimHash(ctx, hello.claimCode) : null,
        since: ctx.clock.now(),
        listing: jsonb(listing),
        listing_hash: listingHash,
      })
      .onConflict((conflict) =>
        conflict.column('secret_hash').doUpdateSet({
          claim_hash: sql`case when agents.user_id is null then excluded.claim_hash end`,
          since: sql`case when ${showsNewCode} then excluded.since else agents.since end`,
          listing: sql`excluded.listing`,
          listing_hash: listingHash,
        }),
      )
      .returning(['id', 'user_id', 'claim_hash'])
      .executeTakeFirstOrThrow();
    if (stored.user_id) await applyListing(trx, stored.user_id, { id: stored.id, listing });
    return stored;
  });
  await settleWaitingClaims(ctx, agent);
  return agent.id;
}

export async function forgetIfUnclaimed(ctx: Context, agentId: string): Promise<void> {
  await ctx.db
    .deleteFrom('agents')
    .where('id', '=', agentId)
    .where('user_id', 'is', null)
    .execute();
}

export async function listAgents(ctx: Context, userId: string): Promise<Agent[]> {
  const { rows } = await sql<Agent>`
    select id,
      (select count(*)::int from machines where agent_id = agents.id) as "boundCount",
      (select coalesce(jsonb_agg(to_jsonb(listed) - 'place' order by place), '[]')
        from rows from (jsonb_to_recordset(listing) as (serial text, model text, name text))
          with ordinality as listed (serial, model, name, place)
        where not exists (select from machines where serial = listed.serial)) as offered
    from agents where user_id = ${userId} order by since`.execute(ctx.db);
  return rows;
}

export function bindAll(ctx: Context, caller: Caller, agentId: string): Promise<number> {
  return ctx.db.transaction().execute(async (trx) => {
    await lockFleets(trx, caller.userId);
    const agent = await trx
      .selectFrom('agents')
      .select(['id', 'listing'])
      .where('id', '=', agentId)
      .where('user_id', '=', caller.userId)
      .executeTakeFirstOrThrow(notFound);
    return bindListed(ctx, trx, caller, agent);
  });
}

/** Moves machines to the relay that replaces theirs. They keep their ids, and so their history. */
export async function moveToAgent(
  ctx: Context,
  caller: Caller,
  claimCode: string,
): Promise<{ agentId: string; moved: number }> {
  const { userId } = caller;
  await spendAttempt(ctx, claimThrottle(userId));
  return ctx.db.transaction().execute(async (trx) => {
    await lockFleets(trx, userId);
    const agent = await claimAgent(ctx, trx, userId, claimHash(ctx, claimCode));
    if (!agent) throw new ApiError('claim_code_unknown');
    const moving = await trx
      .selectFrom('machines')
      .select(['id', 'agent_id'])
      .where('user_id', '=', userId)
      .where('serial', '=', anyOf(agent.listing.map(({ serial }) => serial)))
      .execute();
    if (moving.length === 0) throw new ApiError('nothing_to_move');

    const ids = moving.map(({ id }) => id);
    await trx
      .updateTable('machines')
      .set({ agent_id: agent.id })
      .where('id', '=', anyOf(ids))
      .execute();
    await applyListing(trx, userId, agent);
    await releaseEmptyAgents(
      ctx,
      trx,
      moving.map(({ agent_id }) => agent_id),
    );
    await recordActivity(ctx, trx, caller, { kind: 'machines_moved', count: ids.length });
    await publish(trx, 'machines', userId, ids);
    await refundAttempt(ctx, trx, claimThrottle(userId));
    return { agentId: agent.id, moved: ids.length };
  });
}
