import { machineApi } from '@rigdeck/contract';
import type { Context } from '../platform/context';
import type { Api } from '../platform/http/api';
import { bindAll, listAgents, renameAgent } from './agents';
import { moveToAgent } from './replacement';

export function serveAgents(api: Api, ctx: Context): void {
  api.serve(machineApi.listAgents, async ({ caller }) => ({
    items: await listAgents(ctx, caller.userId),
    next: null,
  }));

  api.serve(machineApi.renameAgent, ({ caller, params, body }) =>
    renameAgent(ctx, caller.userId, params.id, body.name),
  );

  api.serve(machineApi.bindAll, async ({ caller, params }) => ({
    bound: await bindAll(ctx, caller, params.id),
  }));

  api.serve(machineApi.moveToAgent, ({ caller, body }) => moveToAgent(ctx, caller, body.claimCode));
}
