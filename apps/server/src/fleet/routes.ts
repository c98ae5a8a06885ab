import { machineApi, type Machine } from '@rigdeck/contract';
import { endHold, setHold } from '../commands/holds/set-hold';
import { unbindMachines } from '../machines/binding';
import { openClaim, readClaim } from '../machines/claims';
import type { Context } from '../platform/context';
import { publish } from '../platform/events';
import type { Api } from '../platform/http/api';
import { notFound } from '../platform/http/api-error';
import { listMachines } from './list';
import { readMachines } from './view';

export function serveMachines(api: Api, ctx: Context): void {
  async function readMachine(userId: string, id: string): Promise<Machine> {
    // The claim first: it may turn into the machine between the two reads, but never back.
    const claim = await readClaim(ctx, userId, id);
    const machine = claim ?? (await readMachines(ctx, userId, { ids: [id] }))[0];
    if (!machine) throw notFound();
    return machine;
  }

  api.serve(machineApi.list, ({ caller, query }) => listMachines(ctx, caller.userId, query.after));

  api.serve(machineApi.read, ({ caller, params }) => readMachine(caller.userId, params.id));

  api.serve(machineApi.bind, async ({ caller, body }) =>
    readMachine(caller.userId, await openClaim(ctx, caller, body)),
  );

  api.serve(machineApi.rename, async ({ caller, params, body }) => {
    await ctx.db.transaction().execute(async (trx) => {
      await trx
        .updateTable('machines')
        .set({ name: body.name })
        .where('id', '=', params.id)
        .where('user_id', '=', caller.userId)
        .returning('id')
        .executeTakeFirstOrThrow(notFound);
      await publish(trx, 'machines', caller.userId, [params.id]);
    });
    return readMachine(caller.userId, params.id);
  });

  api.serve(machineApi.setHold, async ({ caller, params, body, locale }) => {
    await setHold(ctx, caller, params.id, body, locale);
    return readMachine(caller.userId, params.id);
  });

  api.serve(machineApi.endHold, async ({ caller, params }) => {
    await endHold(ctx, caller, params.id);
    return readMachine(caller.userId, params.id);
  });

  api.serve(machineApi.unbind, async ({ caller, params }) => {
    const unbound = await ctx.db
      .transaction()
      .execute((trx) => unbindMachines(ctx, trx, caller, [params.id]));
    if (unbound === 0) throw notFound();
  });
}
