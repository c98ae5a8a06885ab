import { accountApi, MINUTE } from '@rigdeck/contract';
import { clearRefreshCookie } from '../auth/handover';
import { confirmPassword, lockIfSamePassword } from '../auth/password-check';
import { shutEveryoneOut } from '../auth/revocation';
import { unbindMachines } from '../machines/binding';
import type { Context } from '../platform/context';
import { publish } from '../platform/events';
import type { Api } from '../platform/http/api';
import { mailboxOf } from '../platform/mail/spool';

/** Nearly every record goes with the user's row. Those that name only the address are added here. */
async function eraseRequestedAccounts({ db }: Context): Promise<void> {
  const requested = await db
    .selectFrom('users')
    .select(['id', 'email'])
    .where('deletion_requested_at', 'is not', null)
    .execute();
  for (const { id, email } of requested) {
    await db.transaction().execute(async (trx) => {
      const erased = await trx.deleteFrom('users').where('id', '=', id).returning('id').execute();
      if (erased.length === 0) return;
      await trx.deleteFrom('challenges').where('email', '=', email).execute();
      await publish(trx, 'mailbox_erased', mailboxOf(email));
    });
  }
}

export function serveDeletion(api: Api, ctx: Context): void {
  const erasure = ctx.jobs.every(MINUTE, 'erasure', () => eraseRequestedAccounts(ctx));

  api.serve(accountApi.requestDeletion, async ({ caller, body, reply }) => {
    const user = await confirmPassword(ctx, caller, body.password);
    const now = ctx.clock.now();
    await ctx.db.transaction().execute(async (trx) => {
      await lockIfSamePassword(trx, user, 'wrong_password');
      await trx
        .updateTable('users')
        .set({ deletion_requested_at: now })
        .where('id', '=', user.id)
        .execute();
      await shutEveryoneOut(ctx, trx, user.id);
      // Their schedules and commands go with them. No miner is told to do anything.
      await unbindMachines(ctx, trx, caller);
    });
    void erasure.run();
    clearRefreshCookie(reply);
    return { deletionRequestedAt: now.toISOString() };
  });
}
