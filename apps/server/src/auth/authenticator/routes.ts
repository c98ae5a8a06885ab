import { authenticatorApi } from '@rigdeck/contract';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { findAuthenticator } from './codes';
import { confirmEnrolment, startEnrolment } from './enrolment';
import { removeOwnAuthenticator } from './removal';

export function serveAuthenticator(api: Api, ctx: Context): void {
  api.serve(authenticatorApi.read, async ({ caller }) => {
    const authenticator = await findAuthenticator(ctx.db, caller.userId);
    return {
      enrolledAt: authenticator?.enrolled_at?.toISOString() ?? null,
      recoveryCodesLeft: authenticator?.recovery_hashes.length ?? 0,
    };
  });

  api.serve(authenticatorApi.start, async ({ caller }) => ({
    uri: await startEnrolment(ctx, caller),
  }));

  api.serve(authenticatorApi.confirm, async ({ caller, body }) => ({
    recoveryCodes: await confirmEnrolment(ctx, caller, body),
  }));

  api.serve(authenticatorApi.remove, ({ caller, body, locale }) =>
    removeOwnAuthenticator(ctx, caller, body, locale),
  );
}
