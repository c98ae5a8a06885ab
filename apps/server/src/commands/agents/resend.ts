import { OFFLINE_AFTER_MS, SECOND } from '@rigdeck/contract';
import { expressionBuilder } from 'kysely';
import { after } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { anyOf, type Tables } from '../../platform/db/database';
import { updateQueues } from '../store/transaction';
import { isPending } from '../store/commands';

/** Sends the commands that waited for a link or a machine which this server can now reach. */
async function sendWaiting(ctx: Context, agentIds?: string[]): Promise<void> {
  const ready = await ctx.db
    .selectFrom('commands')
    .innerJoin('machines', 'machines.id', 'commands.machine_id')
    .innerJoin('latest_reports', 'latest_reports.machine_id', 'commands.machine_id')
    .select(['commands.user_id', 'commands.machine_id', 'machines.agent_id'])
    .where('state', '=', 'queued')
    .where('commands.due_at', 'is not', null)
    .where('seen_at', '>', after(ctx.clock.now(), -OFFLINE_AFTER_MS))
    .$if(!!agentIds, (query) => query.where('machines.agent_id', '=', anyOf(agentIds ?? [])))
    .orderBy('commands.seq')
    .execute();
  await updateQueues(
    ctx,
    ready.filter((row) => ctx.agents.byAgentId.has(row.agent_id)),
  );
}

/** Offers again what was sent and, on a new link, asks about what the agent was told to start. */
async function repeatOpen(ctx: Context, isNewLink: Map<string, boolean>): Promise<void> {
  // A link that opens during the query may be a copy's, and must get no offer that is outdated by then.
  const links = new Map([...isNewLink.keys()].map((id) => [id, ctx.agents.byAgentId.get(id)]));
  // Only the agent that acked can answer, even if the machine has moved to another since.
  const addressee = expressionBuilder<Tables, 'commands' | 'machines'>().fn.coalesce(
    'acked_by',
    'machines.agent_id',
  );
  const open = await ctx.db
    .selectFrom('commands')
    .innerJoin('machines', 'machines.id', 'machine_id')
    .select(['commands.id', 'state', 'type', 'serial', addressee.as('agentId')])
    .where(isPending)
    .where('state', '<>', 'queued')
    .where(addressee, '=', anyOf([...isNewLink.keys()]))
    .orderBy('commands.seq')
    .execute();
  for (const { id, state, type: commandType, serial, agentId } of open) {
    const link = links.get(agentId);
    if (state === 'sent') link?.send({ type: 'command', id, serial, commandType });
    else if (isNewLink.get(agentId)) link?.send({ type: 'ask', id });
  }
}

/** Frees the machines that moved to these agents from what their former agent left unfinished. */
async function passAbandoned(ctx: Context, agentIds: string[]): Promise<void> {
  const moved = await ctx.db
    .selectFrom('commands')
    .innerJoin('machines', 'machines.id', 'machine_id')
    .select(['commands.user_id', 'machine_id'])
    .where(isPending)
    .where('machines.agent_id', '=', anyOf(agentIds))
    .whereRef('commands.agent_id', '<>', 'machines.agent_id')
    .execute();
  await updateQueues(ctx, moved);
}

/** Follows the links of this server. However many agents turn up at once, a round is three queries. */
export function resendWhenReachable(ctx: Context): void {
  const reachable = new Set<string>();
  const relinked = new Map<string, boolean>();

  function note(agentId: string, isNewLink?: boolean): void {
    if (!ctx.agents.byAgentId.has(agentId)) return;
    reachable.add(agentId);
    if (isNewLink !== undefined) relinked.set(agentId, isNewLink || !!relinked.get(agentId));
  }

  const job = ctx.jobs.every(SECOND, 'command links', async () => {
    const round = { agentIds: [...reachable], relinked: new Map(relinked) };
    reachable.clear();
    relinked.clear();
    try {
      if (round.relinked.size > 0) {
        await repeatOpen(ctx, round.relinked);
        await passAbandoned(ctx, [...round.relinked.keys()]);
      }
      if (round.agentIds.length > 0) await sendWaiting(ctx, round.agentIds);
    } catch (error) {
      for (const agentId of round.agentIds) note(agentId, round.relinked.get(agentId));
      throw error;
    }
  });

  function turnedUp(agentId: string, isNewLink?: boolean): void {
    note(agentId, isNewLink);
    if (reachable.size > 0) void job.run();
  }

  ctx.agents.on('opened', (link) => link.userId && turnedUp(link.agentId, true));
  ctx.agents.on('rebound', (link) => link.userId && turnedUp(link.agentId, false));
  ctx.events.on('came_online', (agentId) => turnedUp(agentId));
  ctx.events.on('command_ready', (agentId) => turnedUp(agentId));
  const safetyNet = ctx.jobs.every(3 * SECOND, 'waiting commands', () => sendWaiting(ctx));
  ctx.events.onResync(() => safetyNet.run());
}
