import { authApi } from '@rigdeck/contract';
import { recordActivity } from '../../activity/activity';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { ApiError } from '../../platform/http/api-error';
import { openChallenge } from '../challenges/challenges';
import { refuseIfLocked } from '../challenges/code-lock';
import { findDevice } from '../sessions/devices';
import { deviceKeyInCookie, deliverTokens } from '../sessions/token-delivery';
import { spendSignInMail } from '../mail/limits';
import {
  strangerThrottles,
  deviceThrottles,
  checkPassword,
  lockIfSamePassword,
} from '../passwords/check';
import { knowsRegion } from '../location/known-regions';
import { actorOf, openSession } from '../sessions/sessions';
import { findUser } from '../users/users';
import { locateCaller } from '../location/caller-location';

const UNLISTED_PROXY_ADVICE =
  'a sign-in came through a proxy that hides the caller, so it needs a code every time: ' +
  'list the proxy in RIGDECK_TRUSTED_PROXIES and have it send X-Forwarded-For';

export function serveLogin(api: Api, ctx: Context): void {
  api.serve(authApi.login, async ({ body, request, reply }) => {
    const { email, password, deviceLabel } = body;
    const { place, region, network, hidden } = await locateCaller(ctx, request);
    const deviceKey = body.deviceKey ?? deviceKeyInCookie(ctx, request, email);
    const found = await findUser(ctx.db, 'email', email);
    const presented = await findDevice(ctx, ctx.db, found?.id, deviceKey);
    const throttles =
      found && presented?.known
        ? deviceThrottles(found, presented.id)
        : strangerThrottles(email, network, found);
    const user = await checkPassword(ctx, { user: found, password, throttles, deviceLabel, place });
    if (!user) throw new ApiError('invalid_credentials');
    if (hidden) ctx.log.warn({ proxy: request.ip }, UNLISTED_PROXY_ADVICE);

    const grant = await ctx.db.transaction().execute(async (trx) => {
      refuseIfLocked(ctx, await lockIfSamePassword(trx, user, 'invalid_credentials'));
      const device = await findDevice(ctx, trx, user.id, deviceKey);
      if (!device?.known || hidden || !(await knowsRegion(ctx, trx, user.id, region)))
        return undefined;
      const passwordGivenAt = ctx.clock.now();
      return openSession(ctx, trx, user, { device, deviceLabel, place, region, passwordGivenAt });
    });
    if (grant) return deliverTokens(ctx, reply, grant);

    await spendSignInMail(ctx, user);
    reply.code(202);
    return ctx.db.transaction().execute(async (trx) => {
      await lockIfSamePassword(trx, user, 'invalid_credentials');
      const wanted = { user_id: user.id, email, device_label: deviceLabel, place, region };
      const device_established_at = presented?.known ? presented.established_at : null;
      await recordActivity(ctx, trx, actorOf(wanted), { kind: 'code_requested' });
      return openChallenge(ctx, trx, { ...wanted, device_established_at });
    });
  });
}
