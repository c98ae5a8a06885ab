import { confirmPassword, lockIfSamePassword } from '../auth/passwords/check';
import { revokeCredentials } from '../auth/sessions/revocation';
import type { Context } from '../platform/context';
import type { Caller } from '../platform/http/api';
import { unbindSomeMachines } from './erasure';

/** Closes the account and unbinds a small fleet at once. The erasure job does the rest. */
export async function requestDeletion(
  ctx: Context,
  caller: Caller,
  password: string,
): Promise<Date> {
  const user = await confirmPassword(ctx, caller, password);
  const now = ctx.clock.now();
  await ctx.db.transaction().execute(async (trx) => {
    await lockIfSamePassword(trx, user, 'wrong_password');
    await trx
      .updateTable('users')
      .set({ deletion_requested_at: now })
      .where('id', '=', user.id)
      .execute();
    await revokeCredentials(trx, user.id);
  });
  await unbindSomeMachines(ctx, user.id);
  return now;
}
