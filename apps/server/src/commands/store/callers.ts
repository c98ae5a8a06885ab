import {
  commandTraits,
  wordProblem,
  type HoldRequest,
  type Locale,
  type Order,
} from '@rigdeck/contract';
import { readAlertRules } from '../../alerts/settings';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import type { Caller } from '../../platform/http/api';
import { ApiError } from '../../platform/http/api-error';
import type { Asker } from '../rules/command';
import { isFaulty, type SwitchedMachine } from '../rules/machine';
import { inCommandTransaction, type CommandTransaction } from './transaction';

export const askerOf = (caller: Caller): Asker => ({
  user_id: caller.userId,
  source: caller.isScript ? 'script' : 'user',
  session_id: caller.sessionId,
  requested_by: caller.deviceLabel,
});

/** A script runs, hibernates and sets manual holds. The rest needs a person. */
export function requirePermission(
  { isScript }: Caller,
  { type, endHold, hold }: { type: Order['type']; endHold?: boolean; hold?: HoldRequest | null },
): void {
  const needsPerson = !commandTraits[type].isOpenToScripts || endHold || hold?.reason === 'repair';
  if (isScript && needsPerson) throw new ApiError('token_not_allowed');
}

export function requireFutureEnd(
  until: string | null | undefined,
  now: Date,
  field: string,
  locale: Locale,
): void {
  if (!until || Date.parse(until) > +now) return;
  throw new ApiError('bad_request', { fields: { [field]: wordProblem('hold_end_past', locale) } });
}

/** Locks the caller's session or token meanwhile, so that a revocation comes first or sees the commands. */
export function inCallersTransaction<T>(
  ctx: Context,
  caller: Caller,
  work: (tx: CommandTransaction) => Promise<T>,
): Promise<T> {
  const lockSession = (trx: Db): Promise<unknown> =>
    trx
      .selectFrom(caller.isScript ? 'api_tokens' : 'sessions')
      .select('id')
      .where('id', '=', caller.sessionId)
      .forKeyShare()
      .executeTakeFirstOrThrow(() => new ApiError('invalid_token'));
  return inCommandTransaction({ ...ctx, db: ctx.urgentDb }, [caller.userId], work, lockSession);
}

/** Whether hibernating these machines is a person's answer to their faults, which holds them. */
export async function stopsOnlyFaulty(
  db: Db,
  caller: Caller,
  machines: SwitchedMachine[],
  now: Date,
): Promise<boolean> {
  if (caller.isScript) return false;
  const { maxTempC } = await readAlertRules(db, caller.userId);
  return machines.every((machine) => isFaulty(machine, now, maxTempC));
}
