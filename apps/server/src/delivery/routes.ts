import { noticeApi } from '@rigdeck/contract';
import type { Context } from '../platform/context';
import type { Api } from '../platform/http/api';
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
}
