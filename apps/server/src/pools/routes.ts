import { poolApi } from '@rigdeck/contract';
import type { Context } from '../platform/context';
import type { Api } from '../platform/http/api';
import { listProfiles, removeProfile, saveProfile } from './profiles';

export function installPools(api: Api, ctx: Context): void {
  api.serve(poolApi.list, async ({ caller }) => ({
    items: await listProfiles(ctx.db, caller.userId),
    next: null,
  }));
  api.serve(poolApi.save, ({ caller, params, body, locale }) =>
    saveProfile(ctx, caller, params.id, body, locale),
  );
  api.serve(poolApi.remove, ({ caller, params }) => removeProfile(ctx, caller, params.id));
}
