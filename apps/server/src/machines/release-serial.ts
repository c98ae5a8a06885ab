import type { Context } from '../platform/context';
import { unbindMachines } from './binding';

/** The host's remedy for a machine that was sold while still bound. False if nobody had it. */
export async function releaseSerial(ctx: Context, serial: string): Promise<boolean> {
  const machine = await ctx.db
    .selectFrom('machines')
    .select(['id', 'user_id'])
    .where('serial', '=', serial)
    .executeTakeFirst();
  if (!machine) return false;
  await ctx.db
    .transaction()
    .execute((trx) => unbindMachines(ctx, trx, { userId: machine.user_id }, [machine.id]));
  return true;
}
