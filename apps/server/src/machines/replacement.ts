// Machines that move to the agent which replaces theirs keep their ids, and so their history.
import { pairMachines, type ListedMachine } from '@rigdeck/contract';
import { countBy, uniq } from 'es-toolkit';
import { recordActivity, type Actor } from '../activity/activity';
import type { Context } from '../platform/context';
import { anyOf, jsonb, type Db } from '../platform/db/database';
import { inChunks } from '../platform/db/in-chunks';
import { publish } from '../platform/events';
import type { Caller } from '../platform/http/api';
import { ApiError } from '../platform/http/api-error';
import { refundAttempt, spendAttempt } from '../platform/throttle';
import { listAgents } from './agents';
import { releaseEmptyAgents, type OwnedAgent } from './binding';
import { claimAgent, claimHash, claimThrottle } from './claims';
import { describedColumns, toListedMachine, updateDescriptions } from './descriptions';
import { lockFleets } from './fleet-lock';

const ROWS_PER_STATEMENT = 1000;

type BoundMachine = ListedMachine & { id: string; agentId: string };
/** Each bound machine with what the new agent lists for it, perhaps under another serial. */
type Pairs = Map<BoundMachine, ListedMachine>;

async function machinesOf(db: Db, agents: { id: string }[]): Promise<BoundMachine[]> {
  const machines: BoundMachine[] = [];
  const query = db
    .selectFrom('machines')
    .select(['id', 'agent_id', 'serial', ...describedColumns])
    .where('agent_id', '=', anyOf(agents.map(({ id }) => id)))
    .orderBy('id');
  const chunks = inChunks(ROWS_PER_STATEMENT, (after, limit) =>
    query.where('id', '>', after).limit(limit).execute(),
  );
  for await (const rows of chunks) {
    for (const row of rows)
      machines.push({ ...toListedMachine(row), id: row.id, agentId: row.agent_id });
  }
  return machines;
}

const agentIdsOf = (pairs: Pairs): string[] =>
  uniq([...pairs.keys()].map(({ agentId }) => agentId));

/** The list as its agent will give it, once it has been told the serials that are bound. */
function underBoundSerials(listed: ListedMachine[], pairs: Pairs): ListedMachine[] {
  const serials = new Map([...pairs].map(([bound, found]) => [found.serial, bound.serial]));
  return listed.map((found) => ({ ...found, serial: serials.get(found.serial) ?? found.serial }));
}

/** Sites may use the same addresses, so an address counts only at the site that is being replaced. */
function pairAcrossSites(
  bound: BoundMachine[],
  found: ListedMachine[],
  silentAgentIds: string[],
): Pairs {
  const pairAt = (ids: string[]): Pairs =>
    pairMachines(
      bound.filter(({ agentId }) => ids.includes(agentId)),
      found,
    );
  const byMarks = pairMachines(
    bound.map((machine) => ({ ...machine, address: undefined })),
    found,
  );
  if (byMarks.size > 0) return pairAt(agentIdsOf(byMarks));
  const byAddress = pairAt(silentAgentIds);
  return agentIdsOf(byAddress).length === 1 ? byAddress : new Map();
}

/** Says how many were moved. Needs `lockFleets`. */
async function move(
  ctx: Context,
  trx: Db,
  actor: Actor,
  agent: OwnedAgent,
  pairs: Pairs,
): Promise<number> {
  const { userId } = actor;
  const oldIds = agentIdsOf(pairs);
  const moved = await trx
    .updateTable('machines')
    .set({ agent_id: agent.id })
    .where('id', '=', anyOf([...pairs.keys()].map(({ id }) => id)))
    .where('agent_id', '=', anyOf(oldIds))
    .returning('id')
    .execute();
  if (moved.length === 0) return 0;
  await trx
    .updateTable('agents')
    .set({ hello_machines: jsonb(underBoundSerials(agent.machines, pairs)) })
    .where('id', '=', agent.id)
    .execute();
  await trx
    .updateTable('agents')
    .set({ replaced_by: agent.id })
    .where('user_id', '=', userId)
    .where((eb) => eb('id', '=', anyOf(oldIds)).or('replaced_by', '=', anyOf(oldIds)))
    .execute();
  await releaseEmptyAgents(ctx, trx, oldIds);
  await recordActivity(ctx, trx, actor, { kind: 'machines_moved', count: moved.length });
  await publish(
    trx,
    'machines',
    userId,
    moved.map(({ id }) => id),
  );
  await publish(trx, 'agents', userId, [agent.id, ...oldIds]);
  await publish(trx, 'binding', agent.id);
  return moved.length;
}

async function handOnHistory(db: Db, userId: string, oldId: string, newId: string): Promise<void> {
  const ofOldSite = { user_id: userId, scope_id: oldId };
  const some = db
    .selectFrom('fleet_rollups')
    .select('ts')
    .where(({ and }) => and(ofOldSite))
    .limit(ROWS_PER_STATEMENT);
  const update = db
    .updateTable('fleet_rollups')
    .set({ scope_id: newId })
    .where(({ and }) => and(ofOldSite))
    .where('ts', 'in', some);
  while ((await update.executeTakeFirst()).numUpdatedRows > 0);
}

/** Claims the agent that shows this code, and moves to it the account's machines that it has found. */
export async function moveToAgent(
  ctx: Context,
  caller: Caller,
  claimCode: string,
): Promise<{ agentId: string; moved: number }> {
  const { db } = ctx;
  const { userId } = caller;
  await spendAttempt(ctx, claimThrottle(userId));
  const hash = claimHash(ctx, claimCode);
  const shown = await db
    .selectFrom('agents')
    .select(['id', 'hello_machines as machines'])
    .where('claim_hash', '=', hash)
    .orderBy('since')
    .limit(1)
    .executeTakeFirstOrThrow(() => new ApiError('claim_code_unknown'));
  const owned = await listAgents(ctx, userId);
  const silentIds = owned.flatMap(({ id, connected }) => (connected ? [] : id));
  const pairs = pairAcrossSites(await machinesOf(db, owned), shown.machines, silentIds);
  const leaving = countBy([...pairs.keys()], ({ agentId }) => agentId);
  // One that goes on working with other machines keeps its name and its history.
  const replaced = owned.find(
    ({ id, connected, boundCount }) => leaving[id] && (!connected || leaving[id] === boundCount),
  );

  const moved = await db.transaction().execute(async (trx) => {
    await lockFleets(trx, userId);
    const agent = await claimAgent(ctx, trx, userId, hash, replaced?.name);
    if (agent?.id !== shown.id) throw new ApiError('claim_code_unknown');
    const count = await move(ctx, trx, caller, agent, pairs);
    if (count === 0) throw new ApiError('nothing_to_move');
    await refundAttempt(ctx, trx, claimThrottle(userId));
    return count;
  });
  await updateDescriptions(db, shown.id, underBoundSerials(shown.machines, pairs));
  if (replaced) await handOnHistory(db, userId, replaced.id, shown.id);
  return { agentId: shown.id, moved };
}

/** A machine that was off during the move follows when the new agent finds it. */
export async function moveLateFinds(
  ctx: Context,
  userId: string,
  agent: OwnedAgent,
): Promise<void> {
  const { db } = ctx;
  const findReplaced = (within: Db): Promise<{ id: string }[]> =>
    within
      .selectFrom('agents as old')
      .innerJoin('agents as new', 'new.id', 'old.replaced_by')
      .select('old.id')
      .where('new.id', '=', agent.id)
      .where('new.user_id', '=', userId)
      .where('old.user_id', '=', userId)
      .execute();
  const replaced = await findReplaced(db);
  if (replaced.length === 0) return;
  const own = new Set((await machinesOf(db, [agent])).map(({ serial }) => serial));
  const found = agent.machines.filter(({ serial }) => !own.has(serial));
  const pairs = pairMachines(await machinesOf(db, replaced), found);
  if (pairs.size === 0) return;
  await db.transaction().execute(async (trx) => {
    await lockFleets(trx, userId);
    // The agent may have lost its owner meanwhile.
    if ((await findReplaced(trx)).length > 0) await move(ctx, trx, { userId }, agent, pairs);
  });
}
