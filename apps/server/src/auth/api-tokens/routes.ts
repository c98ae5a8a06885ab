import { tokenApi } from '@rigdeck/contract';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { approveTokenRegion, createApiToken, listApiTokens, revokeApiToken } from './tokens';

export function serveApiTokens(api: Api, ctx: Context): void {
  api.serve(tokenApi.list, async ({ caller }) => ({
    items: await listApiTokens(ctx.db, caller.userId),
    next: null,
  }));
  api.serve(tokenApi.create, ({ caller, body }) => createApiToken(ctx, caller, body));
  api.serve(tokenApi.approve, ({ caller, params, body }) =>
    approveTokenRegion(ctx, caller, params.id, body.region),
  );
  api.serve(tokenApi.revoke, ({ caller, params }) => revokeApiToken(ctx, caller, params.id));
}
