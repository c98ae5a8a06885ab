import { destinationApi, noticeApi } from '@rigdeck/contract';
import type { Context } from '../platform/context';
import type { Api } from '../platform/http/api';
import { removeDestination, saveDestination } from './destination-changes';
import { testDestination } from './destination-delivery';
import { listDestinations } from './destination-rows';
import { readPushes } from './feed';
import { savePushToken } from './pushes';

export function serveDelivery(api: Api, ctx: Context): void {
  api.serve(noticeApi.savePushToken, ({ caller, body, locale }) =>
    savePushToken(ctx.db, caller, { ...body, locale }),
  );
  api.serve(noticeApi.listPushes, async ({ caller, query, locale }) => ({
    items: (await readPushes(ctx.db, caller.userId, query))[locale],
    next: null,
  }));

  api.serve(destinationApi.list, async ({ caller }) => ({
    items: await listDestinations(ctx.db, caller.userId),
    next: null,
  }));
  api.serve(destinationApi.save, ({ caller, params, body, locale }) =>
    saveDestination(ctx, caller, params.id, body, locale),
  );
  api.serve(destinationApi.remove, ({ caller, params }) =>
    removeDestination(ctx, caller, params.id),
  );
  api.serve(destinationApi.test, ({ caller, params }) =>
    testDestination(ctx, caller.userId, params.id),
  );
}
