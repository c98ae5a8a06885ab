import { Readable } from 'node:stream';
import { metricsApi } from '@rigdeck/contract';
import pLimit from 'p-limit';
import type { Context } from '../platform/context';
import type { Api } from '../platform/http/api';
import { collectMetrics } from './collect';
import { formatGauges } from './text-format';

export function serveMetrics(api: Api, ctx: Context): void {
  // Scrapes take turns, so that a tap never waits behind more than one of their statements.
  const inTurn = pLimit(1);
  api.serve(metricsApi.read, async ({ caller }) =>
    Readable.from(formatGauges(await inTurn(() => collectMetrics(ctx, caller.userId)))),
  );
}
