import { authApi } from '@rigdeck/contract';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import type { Api } from '../../platform/http/api';
import { confirmPassword } from './check';

export async function notePasswordGiven(ctx: Context, db: Db, sessionId: string): Promise<void> {
  await db
    .updateTable('sessions')
    .set({ password_given_at: ctx.clock.now() })
    .where('id', '=', sessionId)
    .execute();
}

export function serveStepUp(api: Api, ctx: Context): void {
  api.serve(authApi.stepUp, async ({ caller, body }) => {
    await confirmPassword(ctx, caller, body.password);
    await notePasswordGiven(ctx, ctx.db, caller.sessionId);
  });
}
