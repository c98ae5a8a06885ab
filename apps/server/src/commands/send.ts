import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  ACK_WINDOW_MS,
  type Command,
  GRACE_MS,
  type Order,
  type PoolSlot,
  type Refusal,
  workerRefusalOf,
} from '@rigdeck/contract';
import type { Context } from '../platform/context';
import type { Db } from '../platform/db/database';
import type { Caller } from '../platform/http/api';
import { ApiError, notFound } from '../platform/http/api-error';
import { announceApplied } from '../pools/notices';
import { openProfile } from '../pools/profiles';
import { sealPools, slotsFor } from '../pools/slots';
import { inCommandTransaction, type CommandTransaction } from './store/transaction';
import { setsMode, type CommandQueue } from './rules/queue';
import type { CommandRow, Origin } from './tables';
import { isPatient } from './timing';
import { commandOf, orderOf, selectCommands } from './view';

type Rejection = Refusal | 'command_pending';

interface Request {
  id?: string;
  order: Order;
  origin: Origin;
  pools?: PoolSlot[];
}

/** The pending commands that this one cancels. */
function displacedBy({ order, origin }: Request, queue: CommandQueue): CommandRow[] {
  return queue.pending.filter(
    (other) =>
      other.state === 'queued' &&
      ((setsMode(order, 'hibernating') && setsMode(other, 'running')) ||
        (origin.rule !== null && other.rule !== null)),
  );
}

/** Puts a command at the end of a machine's queue. */
export function enqueue(tx: CommandTransaction, queue: CommandQueue, request: Request): CommandRow {
  const { id = randomUUID(), order, origin, pools } = request;
  for (const other of displacedBy(request, queue)) queue.cancel(other);
  const command: CommandRow = {
    id,
    machine_id: queue.machine.id,
    ...order,
    ...origin,
    pool_count: pools?.length ?? 0,
    created_at: tx.now,
    state: 'queued',
    waiting_for: 'turn',
    error: null,
    updated_at: tx.now,
    due_at: null,
    patience_ms: isPatient({ ...order, ...origin }) ? GRACE_MS : ACK_WINDOW_MS,
    sent_at: null,
    acked_at: null,
    acked_by: null,
    wave_at: null,
    sealed_pools: pools ? sealPools(tx.ctx.keys, id, slotsFor(pools, queue.machine.serial)) : null,
  };
  tx.add(queue, command);
  return command;
}

function rejectionOf(request: Request, queue: CommandQueue): Rejection | null {
  const { type } = request.order;
  const displaced = displacedBy(request, queue);
  const clashes = queue.pending.some((other) => other.type === type && !displaced.includes(other));
  return (
    queue.refusalOf(type, request.pools?.length ?? 0) ??
    workerRefusalOf(request.pools ?? [], queue.machine.serial) ??
    (type === 'setMode' && clashes ? 'command_pending' : null)
  );
}

/** A user's order. Gives each queue's command, or the reason that it got none. */
export async function placeOrder(
  tx: CommandTransaction,
  caller: Caller,
  queues: CommandQueue[],
  { order, id, batchId }: { order: Order; id?: string; batchId?: string },
): Promise<Map<CommandQueue, CommandRow | Rejection>> {
  const { ctx, trx } = tx;
  const profile =
    order.type === 'setPools'
      ? await openProfile(ctx, trx, caller.userId, order.payload.profileId)
      : undefined;
  const origin: Origin = {
    user_id: caller.userId,
    session_id: caller.sessionId,
    requested_by: caller.deviceLabel,
    rule: null,
    batch_id: batchId ?? null,
    group_size: queues.length,
  };
  const request = { id, order, origin, pools: profile?.pools };
  const outcomes = new Map(
    queues.map((queue) => [queue, rejectionOf(request, queue) ?? enqueue(tx, queue, request)]),
  );
  const count = [...outcomes.values()].filter((outcome) => typeof outcome !== 'string').length;
  if (profile && count > 0) await announceApplied(ctx, trx, caller, profile, count);
  return outcomes;
}

/** Holds the caller's session meanwhile, so that a revocation comes first or sees the commands. */
export function inCallersTransaction<T>(
  ctx: Context,
  caller: Caller,
  work: (tx: CommandTransaction) => Promise<T>,
): Promise<T> {
  const holdSession = (trx: Db): Promise<unknown> =>
    trx
      .selectFrom('sessions')
      .select('id')
      .where('id', '=', caller.sessionId)
      .forKeyShare()
      .executeTakeFirstOrThrow(() => new ApiError('invalid_token'));
  return inCommandTransaction(ctx, [caller.userId], work, holdSession);
}

export async function sendCommand(
  ctx: Context,
  caller: Caller,
  machineId: string,
  { id, ...asked }: Order & { id: string },
): Promise<Command> {
  const order = orderOf(asked);
  const command = await inCallersTransaction(ctx, caller, async (tx) => {
    const [queue] = await tx.load([machineId]);
    if (!queue) throw notFound();
    const known = await selectCommands(tx.trx).where('id', '=', id).executeTakeFirst();
    if (known?.machine_id === machineId && isDeepStrictEqual(orderOf(known), order)) return known;
    if (known) throw new ApiError('id_taken');
    const outcome = (await placeOrder(tx, caller, [queue], { order, id })).get(queue);
    if (typeof outcome !== 'object') throw new ApiError(outcome ?? 'not_found');
    return outcome;
  });
  return commandOf(command);
}
