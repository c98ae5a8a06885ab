import { scheduleApi, SECOND } from '@rigdeck/contract';
import { lockBindings } from '../machines/binding';
import { requireOwnMachine } from '../machines/owned';
import type { Context } from '../platform/context';
import type { Api } from '../platform/http/api';
import { notFound } from '../platform/http/api-error';
import { fireDueRules } from './firing';
import { addToMany, readRules, saveRule } from './rules';

export function installSchedules(api: Api, ctx: Context): void {
  api.serve(scheduleApi.list, async ({ caller, params }) => {
    await requireOwnMachine(ctx.db, caller.userId, params.id);
    return { items: await readRules(ctx.db, caller.userId, [params.id]), next: null };
  });

  api.serve(scheduleApi.save, ({ caller, params, body }) =>
    saveRule(ctx, caller.userId, { id: params.scheduleId, machineId: params.id, ...body }),
  );

  api.serve(scheduleApi.remove, ({ caller, params }) =>
    ctx.db.transaction().execute(async (trx) => {
      await lockBindings(trx, caller.userId);
      await trx
        .deleteFrom('schedules')
        .where('id', '=', params.scheduleId)
        .where('machine_id', '=', params.id)
        .where('user_id', '=', caller.userId)
        .returning('id')
        .executeTakeFirstOrThrow(notFound);
    }),
  );

  api.serve(scheduleApi.addToMany, ({ caller, body }) =>
    addToMany(ctx, caller.userId, body.machineIds, body.rule),
  );

  ctx.jobs.every(SECOND, 'schedules', () => fireDueRules(ctx));
}
