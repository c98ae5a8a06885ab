import { authApi } from '@rigdeck/contract';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { ApiError } from '../../platform/http/api-error';
import { openChallenge } from '../challenges/challenges';
import { spendMailOfNetwork, spendRegistrationMail } from '../mail/limits';
import { refuseWeakPassword } from '../passwords/strength';
import { hashPassword } from '../passwords/hashing';
import { locateCaller } from '../location/caller-location';

export function refuseIfRegistrationClosed({ config }: Context): void {
  if (config.registration === 'closed') throw new ApiError('registration_closed');
}

/** A taken address goes the same way as a free one. Only its mail differs, and has no code. */
export function serveRegister(api: Api, ctx: Context): void {
  api.serve(authApi.register, async ({ body, locale, request }) => {
    const { email, password, deviceLabel } = body;
    refuseIfRegistrationClosed(ctx);
    await refuseWeakPassword(password, email, locale);
    const from = await locateCaller(ctx, request);
    await spendMailOfNetwork(ctx, from);
    await spendRegistrationMail(ctx, email);
    const registration = { passwordHash: await hashPassword(password), locale };
    const { place, region } = from;
    const wanted = { email, registration, device_label: deviceLabel, place, region };
    return ctx.db.transaction().execute((trx) => openChallenge(ctx, trx, wanted));
  });
}
