import { isDeepStrictEqual } from 'node:util';
import { setsMode, type Command, type CommandRequest } from '@rigdeck/contract';
import type { Context } from '../platform/context';
import type { Caller } from '../platform/http/api';
import { ApiError, notFound } from '../platform/http/api-error';
import { announceApplied } from '../pools/notices';
import { openProfile } from '../pools/profiles';
import { loneOrigin } from './rules/command';
import { placeRequest } from './rules/requests';
import { askerOf, inCallersTransaction, requirePermission, stopsOnlyFaulty } from './store/callers';
import { orderOf, rowOf, selectCommands } from './store/commands';
import { commandOf } from './view';

export async function sendCommand(
  ctx: Context,
  caller: Caller,
  machineId: string,
  request: CommandRequest,
): Promise<Command> {
  requirePermission(caller, request);
  const { id, endHold } = request;
  const order = orderOf(request);
  const outcome = await inCallersTransaction(ctx, caller, async (tx) => {
    const [queue] = await tx.load([machineId]);
    if (!queue) throw notFound();
    const known = await selectCommands(tx.trx).where('id', '=', id).executeTakeFirst();
    if (known?.machine_id === machineId && isDeepStrictEqual(orderOf(known), order)) return known;
    if (known) throw new ApiError('id_taken');
    const origin = loneOrigin(askerOf(caller));
    const isForFault =
      setsMode(order, 'hibernating') &&
      (await stopsOnlyFaulty(tx.trx, caller, [queue.machine], tx.now));
    const profile =
      order.type === 'setPools'
        ? await openProfile(ctx, tx.trx, caller.userId, order.payload.profileId)
        : undefined;
    const pools = profile?.pools;
    const placed = placeRequest(queue, {
      id,
      order,
      origin,
      askedAt: tx.now,
      pools,
      endHold,
      isForFault,
    });
    if (profile && typeof placed !== 'string')
      await announceApplied(ctx, tx.trx, caller, profile, 1);
    return placed;
  });
  if (typeof outcome === 'string') throw new ApiError(outcome);
  return commandOf('progress' in outcome ? rowOf(outcome) : outcome);
}
