import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  ACK_WINDOW_MS,
  GRACE_MS,
  type Command,
  type Order,
  type PoolSlot,
  type Refusal,
} from '@rigdeck/contract';
import type { Context } from '../platform/context';
import type { Db } from '../platform/db/database';
import type { Caller } from '../platform/http/api';
import { ApiError, notFound } from '../platform/http/api-error';
import { announceApplied } from '../pools/notices';
import { openProfile } from '../pools/profiles';
import { sealPools, slotsFor } from '../pools/slots';
import { atDesk, type Desk } from './desk';
import { setsMode, type Line } from './line';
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
function displacedBy({ order, origin }: Request, line: Line): CommandRow[] {
  return line.pending.filter(
    (other) =>
      other.state === 'queued' &&
      ((setsMode(order, 'hibernating') && setsMode(other, 'running')) ||
        (origin.rule !== null && other.rule !== null)),
  );
}

/** Puts a command at the end of a machine's line. */
export function enqueue(desk: Desk, line: Line, request: Request): CommandRow {
  const { id = randomUUID(), order, origin, pools } = request;
  for (const other of displacedBy(request, line)) line.cancel(other);
  const command: CommandRow = {
    id,
    machine_id: line.machine.id,
    ...order,
    ...origin,
    pool_count: pools?.length ?? 0,
    created_at: desk.now,
    state: 'queued',
    waiting_for: 'turn',
    error: null,
    updated_at: desk.now,
    due_at: null,
    patience_ms: isPatient({ ...order, ...origin }) ? GRACE_MS : ACK_WINDOW_MS,
    sent_at: null,
    acked_at: null,
    acked_by: null,
    wave_at: null,
    sealed_pools: pools ? sealPools(desk.ctx.keys, id, slotsFor(pools, line.machine.serial)) : null,
    replaced_pools: null,
  };
  desk.add(line, command);
  return command;
}

function rejectionOf(request: Request, line: Line): Rejection | null {
  const { type } = request.order;
  const displaced = displacedBy(request, line);
  const clashes = line.pending.some((other) => other.type === type && !displaced.includes(other));
  return (
    line.refusalOf(type, request.pools?.length ?? 0) ??
    (type === 'setMode' && clashes ? 'command_pending' : null)
  );
}

/** A user's order. Gives each line's command, or the reason that it got none. */
export async function placeOrder(
  desk: Desk,
  caller: Caller,
  lines: Line[],
  { order, id, batchId }: { order: Order; id?: string; batchId?: string },
): Promise<Map<Line, CommandRow | Rejection>> {
  const { ctx, trx } = desk;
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
    group_size: lines.length,
  };
  const request = { id, order, origin, pools: profile?.pools };
  const outcomes = new Map(
    lines.map((line) => [line, rejectionOf(request, line) ?? enqueue(desk, line, request)]),
  );
  const count = [...outcomes.values()].filter((outcome) => typeof outcome !== 'string').length;
  if (profile && count > 0) await announceApplied(ctx, trx, caller, profile, count);
  return outcomes;
}

/** Holds the caller's session meanwhile, so that a revocation comes first or sees the commands. */
export function atCallersDesk<T>(
  ctx: Context,
  caller: Caller,
  work: (desk: Desk) => Promise<T>,
): Promise<T> {
  const holdSession = (trx: Db): Promise<unknown> =>
    trx
      .selectFrom('sessions')
      .select('id')
      .where('id', '=', caller.sessionId)
      .forKeyShare()
      .executeTakeFirstOrThrow(() => new ApiError('invalid_token'));
  return atDesk(ctx, [caller.userId], work, holdSession);
}

export async function sendCommand(
  ctx: Context,
  caller: Caller,
  machineId: string,
  { id, ...asked }: Order & { id: string },
): Promise<Command> {
  const order = orderOf(asked);
  const command = await atCallersDesk(ctx, caller, async (desk) => {
    const [line] = await desk.load([machineId]);
    if (!line) throw notFound();
    const known = await selectCommands(desk.trx).where('id', '=', id).executeTakeFirst();
    if (known?.machine_id === machineId && isDeepStrictEqual(orderOf(known), order)) return known;
    if (known) throw new ApiError('id_taken');
    const outcome = (await placeOrder(desk, caller, [line], { order, id })).get(line);
    if (typeof outcome !== 'object') throw new ApiError(outcome ?? 'not_found');
    return outcome;
  });
  return commandOf(command);
}
