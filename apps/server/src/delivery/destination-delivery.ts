import { randomUUID } from 'node:crypto';
import { MINUTE, SECOND, type Destination } from '@rigdeck/contract';
import type { Context } from '../platform/context';
import type { Db } from '../platform/db/database';
import { notFound } from '../platform/http/api-error';
import { Outbox } from '../platform/outbox';
import { spendAttempt } from '../platform/throttle';
import { postToDestination } from './destination-post';
import { findDestination, listDestinations, viewDestination } from './destination-rows';
import type { DatedNotice, Notice } from './notice';

/** Such an answer may be about this one notice, which must not hold up the later ones for long. */
const NOTICE_REJECTED = new Set([400, 413, 422, 500]);
const ATTEMPTS_WHEN_REJECTED = 4;
const TESTS_PER_MINUTE = 10;

const outbox = new Outbox<{ destinationId: string; userId: string; notice: DatedNotice }>(
  'destination',
  {
    queueOf: ({ destinationId }) => destinationId,
    // After an outage, "the site is back" must not come before "the site is down".
    inOrder: true,
    longestRetryDelayMs: 20 * SECOND,
  },
);

export async function queueForDestinations(
  ctx: Context,
  trx: Db,
  userId: string,
  notice: DatedNotice,
): Promise<void> {
  for (const { id, minSeverity } of await listDestinations(trx, userId)) {
    if (minSeverity === 'critical' && notice.severity !== 'critical') continue;
    await outbox.enqueue(ctx, trx, { destinationId: id, userId, notice }, { userId });
  }
}

export function deliverToDestinations(ctx: Context): void {
  outbox.deliverWith(ctx, async ({ destinationId, userId, notice }, attempt) => {
    const row = await findDestination(ctx.db, destinationId);
    if (row?.user_id !== userId) return;
    const failure = (await postToDestination(ctx, row, notice)).last_failure;
    if (!failure) return;
    const cause = `${row.host}: ${failure.status ?? failure.reason}`;
    if (!NOTICE_REJECTED.has(failure.status ?? 0) || attempt < ATTEMPTS_WHEN_REJECTED)
      throw new Error(cause);
    ctx.log.warn({ cause }, 'a destination rejected a notice');
  });
}

/** Critical, so that the owner hears how the worst news will sound. */
const testNotice: Notice = {
  severity: 'critical',
  data: { type: 'test', count: 0 },
  words: {
    en: { title: 'Rigdeck test', body: 'A critical alert will arrive like this.' },
    'pt-BR': { title: 'Teste do Rigdeck', body: 'Um alerta crítico chegará assim.' },
  },
};

export async function testDestination(
  ctx: Context,
  userId: string,
  id: string,
): Promise<Destination> {
  const row = await findDestination(ctx.db, id);
  if (row?.user_id !== userId) throw notFound();
  await spendAttempt(ctx, {
    key: `destination test:${userId}`,
    limit: TESTS_PER_MINUTE,
    windowMs: MINUTE,
  });
  const notice = { ...testNotice, id: randomUUID(), createdAt: ctx.clock.now().toISOString() };
  return viewDestination(await postToDestination(ctx, row, notice));
}
