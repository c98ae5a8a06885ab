import type { HoldRequest, Locale } from '@rigdeck/contract';
import type { Context } from '../../platform/context';
import type { Caller } from '../../platform/http/api';
import { ApiError, notFound } from '../../platform/http/api-error';
import { loneOrigin } from '../rules/command';
import { strongestHold } from '../rules/intent';
import { endHolds, placeHold } from '../rules/requests';
import {
  askerOf,
  inCallersTransaction,
  requireFutureEnd,
  requirePermission,
  stopsOnlyFaulty,
} from '../store/callers';

export async function setHold(
  ctx: Context,
  caller: Caller,
  machineId: string,
  hold: HoldRequest,
  locale: Locale,
): Promise<void> {
  requirePermission(caller, { type: 'setMode', hold });
  await inCallersTransaction(ctx, caller, async (tx) => {
    const [queue] = await tx.load([machineId]);
    if (!queue) throw notFound();
    requireFutureEnd(hold.until, tx.now, 'until', locale);
    const isForFault = await stopsOnlyFaulty(tx.trx, caller, [queue.machine], tx.now);
    const refusal = placeHold(queue, { origin: loneOrigin(askerOf(caller)), hold, isForFault });
    if (refusal) throw new ApiError(refusal);
  });
}

export function endHold(ctx: Context, caller: Caller, machineId: string): Promise<void> {
  return inCallersTransaction(ctx, caller, async (tx) => {
    const [queue] = await tx.load([machineId]);
    if (!queue) throw notFound();
    const reason = strongestHold(queue.machine.intent)?.reason ?? 'manual';
    if (caller.isScript && reason !== 'manual') throw new ApiError('token_not_allowed');
    endHolds(queue);
  });
}
