import { isDeepStrictEqual } from 'node:util';
import {
  displayNameOf,
  type RuleChange,
  type Schedule,
  type ScheduleRule,
  type SkippedMachine,
} from '@rigdeck/contract';
import { chunk, memoize } from 'es-toolkit';
import type { Selectable } from 'kysely';
import { recordActivity } from '../activity/activity';
import { cancelCommandsOfRules } from '../commands/cancel';
import {
  inCommandTransaction,
  MACHINES_PER_TRANSACTION,
  type CommandTransaction,
} from '../commands/store/transaction';
import type { Context } from '../platform/context';
import { insertRows, updateRows } from '../platform/db/bulk';
import { anyOf, type Db, type Tables } from '../platform/db/database';
import { groupBy } from '../platform/group-by';
import type { Caller } from '../platform/http/api';
import { ApiError, notFound, refuseTakenId } from '../platform/http/api-error';
import { editsFor, objectionTo, type Edit, type MachineRules } from './changes';
import { runsAround } from './runs';
import { readRules } from './view';

/** By machine id, of those that are the account's. */
async function readMachineRules(
  trx: Db,
  userId: string,
  machineIds: string[],
): Promise<Map<string, MachineRules>> {
  const machines = await trx
    .selectFrom('machines')
    .select(['id', 'name', 'serial', 'model', 'abilities'])
    .where('id', '=', anyOf(machineIds))
    .where('user_id', '=', userId)
    .execute();
  const rules = groupBy(await readRules(trx, userId, machineIds), (rule) => rule.machineId);
  return new Map(
    machines.map(({ id, abilities, ...names }) => {
      const canSwitch = abilities.capabilities.includes('setMode');
      return [id, { id, name: displayNameOf(names), canSwitch, rules: rules.get(id) ?? [] }];
    }),
  );
}

async function storeEdits(tx: CommandTransaction, userId: string, edits: Edit[]): Promise<void> {
  const { trx, now } = tx;
  // A fleet's rules are mostly alike, and calendar arithmetic is slow.
  const firstRunOf = memoize(
    (rule: ScheduleRule) => (rule.enabled ? runsAround(rule, now).next : null),
    {
      getCacheKey: (rule) => JSON.stringify(rule),
    },
  );
  const rowOf = ({ id, machineId, ...rule }: Schedule): Selectable<Tables['schedules']> => ({
    id,
    machine_id: machineId,
    user_id: userId,
    rule,
    next_run_at: firstRunOf(rule),
  });
  const added = edits.flatMap(({ old, next }) => (next && !old ? rowOf(next) : []));
  const changed = edits.flatMap(({ old, next }) => (next && old ? rowOf(next) : []));
  const deletedIds = edits.flatMap(({ old, next }) => (old && !next ? old.id : []));
  await insertRows(trx, 'schedules', ['id', 'machine_id', 'user_id', 'rule', 'next_run_at'], added)
    .execute()
    .catch(refuseTakenId);
  await updateRows(trx, 'schedules', 'id', ['rule', 'next_run_at'], changed);
  await trx.deleteFrom('schedules').where('id', '=', anyOf(deletedIds)).execute();
  await cancelCommandsOfRules(
    tx,
    edits.flatMap(({ old, next }) => (old && !next?.enabled ? old : [])),
  );
}

/** Replaces one rule by what `edit` makes of it. Nothing stands for a rule that is not there. */
export function editRule<Next extends Schedule | undefined>(
  ctx: Context,
  caller: Caller,
  { id: machineId, scheduleId }: { id: string; scheduleId: string },
  edit: (old: Schedule | undefined) => Next,
): Promise<Next> {
  return inCommandTransaction(ctx, [caller.userId], async (tx) => {
    const machine = (await readMachineRules(tx.trx, caller.userId, [machineId])).get(machineId);
    if (!machine) throw notFound();
    const old = machine.rules.find(({ id }) => id === scheduleId);
    const next = edit(old);
    // A repeat must not move a run that has just come due.
    if (isDeepStrictEqual(old, next)) return next;
    const objection = objectionTo(machine, [{ old, next }], tx.now);
    if (objection) throw new ApiError(objection.error, { conflict: objection.conflict });
    await storeEdits(tx, caller.userId, [{ old, next }]);
    const subject = `${machine.name}, ${(next ?? old)?.time}`;
    await recordActivity(ctx, tx.trx, caller, {
      kind: next ? 'schedule_saved' : 'schedule_deleted',
      count: 1,
      subject,
    });
    return next;
  });
}

/** Each machine gets all of the changes, or none. A request that is repeated finishes the rest. */
export async function replaceRules(
  ctx: Context,
  caller: Caller,
  named: string[],
  changes: RuleChange[],
): Promise<{ changed: number; skipped: SkippedMachine[] }> {
  const machineIds = [...new Set(named)];
  const skipped: SkippedMachine[] = [];
  let count = 0;
  for (const some of chunk(machineIds, MACHINES_PER_TRANSACTION)) {
    await inCommandTransaction(ctx, [caller.userId], async (tx) => {
      const machines = await readMachineRules(tx.trx, caller.userId, some);
      const accepted: Edit[][] = [];
      for (const machineId of some) {
        const machine = machines.get(machineId);
        const edits = machine && editsFor(machine, changes);
        const objection = machine && edits && objectionTo(machine, edits, tx.now);
        if (!edits) skipped.push({ machineId, error: machine ? 'rule_changed' : 'not_found' });
        else if (objection) skipped.push({ machineId, ...objection });
        else if (edits.length > 0) accepted.push(edits);
      }
      await storeEdits(tx, caller.userId, accepted.flat());
      count += accepted.length;
    });
  }
  for (const { from, to } of count > 0 ? changes : []) {
    const kind = to ? 'schedule_saved' : 'schedule_deleted';
    const subject = (to ?? from)?.time;
    if (subject) await recordActivity(ctx, ctx.db, caller, { kind, count, subject });
  }
  return { changed: machineIds.length - skipped.length, skipped };
}
