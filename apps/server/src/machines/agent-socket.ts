import { SECOND } from '@rigdeck/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Context } from '../platform/context';
import { ApiError } from '../platform/http/api-error';
import { AgentConnection } from './agent-connection';
import { sha256 } from './hello';
import { LinkState } from './link-state';

/** Anyone may connect an agent, so those that belong to nobody are counted and capped. */
export const UNCLAIMED_LIMIT = { inAll: 500, perAddress: 50 };

const PING_INTERVAL_MS = 20 * SECOND;

function secretOf(request: FastifyRequest): string {
  const secret = /^Bearer ([\w-]{43})=?$/.exec(request.headers.authorization ?? '')?.[1];
  if (!secret) throw new ApiError('invalid_token');
  return secret;
}

export function serveAgentSocket(app: FastifyInstance, ctx: Context): void {
  const linkState = new LinkState(ctx);
  const connections = new Set<AgentConnection>();
  const unclaimedAddresses = new Map<AgentConnection, string>();

  function admitUnclaimed(connection: AgentConnection, address: string): boolean {
    if (unclaimedAddresses.has(connection)) return true;
    for (const each of unclaimedAddresses.keys()) if (each.userId) unclaimedAddresses.delete(each);
    const fromThere = [...unclaimedAddresses.values()].filter((each) => each === address).length;
    if (unclaimedAddresses.size >= UNCLAIMED_LIMIT.inAll) return false;
    if (fromThere >= UNCLAIMED_LIMIT.perAddress) return false;
    unclaimedAddresses.set(connection, address);
    return true;
  }

  const onRequest = async (request: FastifyRequest): Promise<void> => void secretOf(request);
  app.get('/agent', { websocket: true, onRequest }, (socket, request) => {
    const address = request.ip;
    const connection: AgentConnection = new AgentConnection(
      ctx,
      linkState,
      socket,
      sha256(secretOf(request)),
      () => admitUnclaimed(connection, address),
    );
    connections.add(connection);

    let silentPings = 0;
    const pinger = setInterval(() => {
      // Pongs do not count before hello, so a socket that never says it is dropped too.
      if (++silentPings > 2) connection.close();
      else socket.ping();
    }, PING_INTERVAL_MS);
    socket.on('pong', () => connection.agentId && (silentPings = 0));
    socket.on('close', () => {
      clearInterval(pinger);
      unclaimedAddresses.delete(connection);
      void connection.idle().then(() => connections.delete(connection));
    });
  });

  const connectionOf = (agentId: string): AgentConnection | undefined =>
    ctx.agents.byAgentId.get(agentId) as AgentConnection | undefined;

  ctx.events.on('binding', (agentId) => connectionOf(agentId)?.refresh());
  // Commands must not go down the dead socket of an agent that has moved to another server.
  const newLinks = new Map<string, string[]>();
  const announcement = ctx.jobs.every(SECOND, 'new agent links', async () => {
    const links = [...newLinks];
    newLinks.clear();
    await linkState.job.run();
    await ctx.events.publishToOthers(ctx.db, 'agent_link', links);
  });
  ctx.agents.on('opened', ({ agentId }) => {
    newLinks.set(agentId, [String(connectionOf(agentId)?.openedAt)]);
    void announcement.run();
  });
  ctx.events.on('agent_link', (agentId, [openedAt]) => {
    const connection = connectionOf(agentId);
    if (!connection) return;
    if (connection.openedAt < Number(openedAt)) connection.close();
    // The other server may have stored its older link after this one.
    else linkState.changed(agentId);
  });
  ctx.events.onResync(() => connections.forEach((each) => each.agentId && each.refresh()));
  app.addHook('preClose', async () => connections.forEach((each) => each.close()));
  app.addHook('onClose', () => Promise.all([...connections].map((each) => each.idle())));
}
