import { accountApi, MINUTE } from '@rigdeck/contract';
import { clearRefreshCookie } from '../auth/sessions/token-delivery';
import { confirmPassword, lockIfSamePassword } from '../auth/passwords/check';
import { revokeAllAccess } from '../auth/sessions/revocation';
import { releaseEmptyAgents, unbindMachines } from '../machines/binding';
import type { Context } from '../platform/context';
import type { Db } from '../platform/db/database';
import { publish } from '../platform/events';
import type { Api } from '../platform/http/api';
import { mailboxOf } from '../platform/mail/spool';
import { eraseRawReadings } from '../telemetry/retention';

/** Schedules and commands go with the machines. No miner is told to do anything. */
async function releaseFleet(ctx: Context, trx: Db, userId: string): Promise<void> {
  await unbindMachines(ctx, trx, { userId });
  // A relay can be claimed with no machine bound yet.
  const agents = await trx
    .selectFrom('agents')
    .select('id')
    .where('user_id', '=', userId)
    .execute();
  const agentIds = agents.map(({ id }) => id);
  await releaseEmptyAgents(ctx, trx, agentIds);
}

/** Nearly every record goes with the user's row. Those that name only the address are added here. */
async function eraseRequestedAccounts(ctx: Context): Promise<void> {
  const requested = await ctx.db
    .selectFrom('users')
    .select(['id', 'email'])
    .where('deletion_requested_at', 'is not', null)
    .execute();
  for (const { id, email } of requested) {
    await eraseRawReadings(ctx.db, id);
    await ctx.db.transaction().execute(async (trx) => {
      // Again, for a binding that was under way.
      await releaseFleet(ctx, trx, id);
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
      await revokeAllAccess(ctx, trx, user.id);
      await releaseFleet(ctx, trx, user.id);
    });
    void erasure.run();
    clearRefreshCookie(reply);
    return { deletionRequestedAt: now.toISOString() };
  });
}
