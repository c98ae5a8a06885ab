import { isDeepStrictEqual } from 'node:util';
import { setsMode, type Command, type CommandRequest } from '@rigdeck/contract';
import type { Context } from '../platform/context';
import type { Caller } from '../platform/http/api';
import { ApiError, notFound } from '../platform/http/api-error';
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
    return placeRequest(queue, { id, order, origin, askedAt: tx.now, endHold, isForFault });
  });
  if (typeof outcome === 'string') throw new ApiError(outcome);
  return commandOf('progress' in outcome ? rowOf(outcome) : outcome);
}
