import { BIND_TIMEOUT_MS, HOUR, MINUTE, type Machine } from '@rigdeck/contract';
import type { Selectable } from 'kysely';
import { after } from '../platform/clock';
import type { Context } from '../platform/context';
import { jsonb, type Db, type Tables } from '../platform/db/database';
import { publish } from '../platform/events';
import type { Caller } from '../platform/http/api';
import { ApiError } from '../platform/http/api-error';
import { refundAttempt, spendAttempt, type Throttle } from '../platform/throttle';
import { bindListed, hasNoMachines, releaseEmptyAgents, type OwnedAgent } from './binding';
import { lockFleets } from './fleet-lock';

type Claim = Selectable<Tables['claims']>;

/** Agents renew their code every 30 minutes. The rest is slack for their clocks. */
const CODE_LIFETIME_MS = 32 * MINUTE;

export const claimHash = (ctx: Context, code: string): string => ctx.keys.hmac('claim code', code);

export function claimThrottle(userId: string): Throttle {
  return { key: `claim:${userId}`, limit: 10, windowMs: 15 * MINUTE };
}

/** "Relay" is the same word in both languages. */
async function unusedName(db: Db, userId: string): Promise<string> {
  const owned = await db
    .selectFrom('agents')
    .select('name')
    .where('user_id', '=', userId)
    .execute();
  const taken = new Set(owned.map(({ name }) => name));
  let number = 1;
  while (taken.has(`Relay ${number}`)) number += 1;
  return `Relay ${number}`;
}

/** Makes the agent that shows this code the account's. Of racing claims, one gets it. */
export async function claimAgent(
  ctx: Context,
  trx: Db,
  userId: string,
  hash: string,
  name?: string | null,
): Promise<OwnedAgent | undefined> {
  const now = ctx.clock.now();
  const agent = await trx
    .updateTable('agents')
    .set({
      user_id: userId,
      claim_hash: null,
      since: now,
      name: name ?? (await unusedName(trx, userId)),
    })
    // Should two agents show one code, the later one copied it.
    .where(
      'id',
      '=',
      trx
        .selectFrom('agents')
        .select('id')
        .where('claim_hash', '=', hash)
        .orderBy('since')
        .limit(1),
    )
    .where('user_id', 'is', null)
    .where('since', '>', after(now, -CODE_LIFETIME_MS))
    .returning(['id', 'hello_machines as machines'])
    .executeTakeFirst();
  if (!agent) return undefined;
  await publish(trx, 'binding', agent.id);
  await publish(trx, 'agents', userId, [agent.id]);
  return agent;
}

/** Binds the claim's machine if an agent allows it now, and says whether the claim found one. */
async function settle(ctx: Context, trx: Db, claim: Claim): Promise<boolean> {
  const { user_id: userId, serial } = claim;
  const claimed = claim.claim_hash
    ? await claimAgent(ctx, trx, userId, claim.claim_hash, claim.agent_name)
    : undefined;
  const agent =
    claimed ??
    (await trx
      .selectFrom('agents')
      .select(['id', 'hello_machines as machines'])
      .where('user_id', '=', userId)
      .where('hello_machines', '@>', jsonb([{ serial }]) as never)
      .orderBy('since', 'desc')
      .executeTakeFirst());
  if (!agent) return false;

  const machines = agent.machines.filter((listed) => listed.serial === serial);
  if (await bindListed(ctx, trx, claim.caller, { id: agent.id, machines })) return true;
  // An agent that lists nothing yet may still be looking for its miners.
  const notListed = agent.machines.length > 0 ? 'not_listed' : null;
  await trx
    .updateTable('claims')
    .set({ agent_id: agent.id, error: machines.length > 0 ? 'already_bound' : notListed })
    .where('id', '=', claim.id)
    .execute();
  return true;
}

/** Starts binding a serial, and gives the id that the machine has or will have. */
export async function openClaim(
  ctx: Context,
  { userId, deviceLabel, place }: Caller,
  { serial, claimCode, agentName }: { serial: string; claimCode?: string; agentName?: string },
): Promise<string> {
  await spendAttempt(ctx, claimThrottle(userId));
  return ctx.db.transaction().execute(async (trx) => {
    await lockFleets(trx, userId);
    const bound = await trx
      .selectFrom('machines')
      .select(['id', 'user_id'])
      .where('serial', '=', serial)
      .executeTakeFirst();
    if (bound && bound.user_id !== userId) throw new ApiError('already_bound');

    if (bound) {
      await refundAttempt(ctx, trx, claimThrottle(userId));
      return bound.id;
    }
    const attempt = {
      claim_hash: claimCode ? claimHash(ctx, claimCode) : null,
      agent_name: agentName ?? null,
      deadline: after(ctx.clock.now(), BIND_TIMEOUT_MS),
      error: null,
      caller: { userId, deviceLabel, place },
    };
    const claim = await trx
      .insertInto('claims')
      .values({ user_id: userId, serial, ...attempt })
      .onConflict((conflict) => conflict.columns(['user_id', 'serial']).doUpdateSet(attempt))
      .returningAll()
      .executeTakeFirstOrThrow();
    if (await settle(ctx, trx, claim)) await refundAttempt(ctx, trx, claimThrottle(userId));
    return claim.id;
  });
}

/** Gives the claims that wait for this agent another try, now that it has checked in. */
export async function settleWaitingClaims(
  ctx: Context,
  agent: { user_id: string | null; claim_hash: string | null },
): Promise<void> {
  const waiting = await ctx.db
    .selectFrom('claims')
    .select(['id', 'user_id'])
    .where('deadline', '>', ctx.clock.now())
    .where('error', 'is', null)
    .where((eb) => eb('claim_hash', '=', agent.claim_hash).or('user_id', '=', agent.user_id))
    .orderBy('deadline')
    .execute();
  for (const { id, user_id } of waiting) {
    await ctx.db
      .transaction()
      .execute(async (trx) => {
        await lockFleets(trx, user_id);
        const [claim] = await trx.selectFrom('claims').selectAll().where('id', '=', id).execute();
        if (claim) await settle(ctx, trx, claim);
      })
      .catch((error: unknown) => {
        // A full account's claim times out. It must not cost the agent its link.
        if (!(error instanceof ApiError)) throw error;
      });
  }
}

/** A claim as the machine that it would be. A wrong code looks like an agent that never came. */
export async function readClaim(ctx: Context, userId: string, id: string): Promise<Machine | null> {
  const claim = await ctx.db
    .selectFrom('claims')
    .selectAll()
    .where('id', '=', id)
    .where('user_id', '=', userId)
    .executeTakeFirst();
  if (!claim) return null;
  const lapse = claim.agent_id ? 'not_listed' : 'timeout';
  const bindError = claim.error ?? (claim.deadline <= ctx.clock.now() ? lapse : null);
  return {
    id,
    userId,
    agentId: claim.agent_id,
    serial: claim.serial,
    name: claim.serial,
    model: '',
    firmware: null,
    address: null,
    bindState: bindError ? 'failed' : 'pending',
    bindError,
    status: 'offline',
    mode: 'running',
    hold: null,
    lastSeenAt: null,
    activePoolProfileId: null,
    locateUntil: null,
    ratedPowerW: null,
    capabilities: [],
    whileHibernating: [],
    poolSlots: 0,
    limitation: null,
    latest: null,
  };
}

/** Forgets old claims and absent unclaimed agents, and frees agents that were claimed for nothing. */
export async function tidyClaims(ctx: Context): Promise<void> {
  const hourAgo = after(ctx.clock.now(), -HOUR);
  await ctx.db.deleteFrom('claims').where('deadline', '<', hourAgo).execute();
  await ctx.db
    .deleteFrom('agents')
    .where('user_id', 'is', null)
    .where('since', '<', hourAgo)
    .execute();
  const unused = await ctx.db
    .selectFrom('agents')
    .select(['id', 'user_id'])
    .where('since', '<', hourAgo)
    .where(hasNoMachines)
    .execute();
  for (const { id, user_id } of unused) {
    await ctx.db.transaction().execute(async (trx) => {
      await lockFleets(trx, user_id ?? '');
      await releaseEmptyAgents(ctx, trx, [id]);
    });
  }
}
