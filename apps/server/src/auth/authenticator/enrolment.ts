import { randomUUID } from 'node:crypto';
import { groupInFours } from '@rigdeck/contract';
import { isEqual, range } from 'es-toolkit';
import { recordActivity } from '../../activity/activity';
import type { Context } from '../../platform/context';
import { jsonb } from '../../platform/db/database';
import type { Caller } from '../../platform/http/api';
import { ApiError } from '../../platform/http/api-error';
import { warnOwner } from '../mail/warn-owner';
import { isNewDevice } from '../sessions/devices';
import { lockSession } from '../sessions/sessions';
import { deriveSecret, hashSecret, typeableCode } from '../users/secrets';
import { findAuthenticator, newAuthenticatorKey, spendCode } from './codes';

const RECOVERY_CODES = 10;

/** Returns the otpauth URI of a new key, which replaces any that was never confirmed. */
export function startEnrolment(ctx: Context, caller: Caller): Promise<string> {
  return ctx.db.transaction().execute(async (trx) => {
    const { user } = await lockSession(ctx, trx, caller);
    if (await findAuthenticator(trx, user.id)) throw new ApiError('authenticator_exists');
    const { uri, sealedSecret } = newAuthenticatorKey(ctx, user);
    await trx.deleteFrom('authenticators').where('user_id', '=', user.id).execute();
    await trx
      .insertInto('authenticators')
      .values({ user_id: user.id, sealed_secret: sealedSecret })
      .execute();
    return uri;
  });
}

/** Returns the recovery codes. The same `attemptId` gets the same ones again. */
export function confirmEnrolment(
  ctx: Context,
  caller: Caller,
  { code, attemptId = randomUUID() }: { code: string; attemptId?: string },
): Promise<string[]> {
  return ctx.db.transaction().execute(async (trx) => {
    const { user, session } = await lockSession(ctx, trx, caller);
    const authenticator = await trx
      .selectFrom('authenticators')
      .selectAll()
      .where('user_id', '=', user.id)
      .executeTakeFirstOrThrow(() => new ApiError('wrong_code'));
    const recoveryCodes = range(RECOVERY_CODES).map((index) =>
      typeableCode(deriveSecret(ctx, 'recovery code', `${authenticator.id} ${attemptId} ${index}`)),
    );
    const hashes = recoveryCodes.map((each) => hashSecret(ctx, 'recovery code', each));
    const shown = recoveryCodes.map(groupInFours);
    if (isEqual(hashes, authenticator.recovery_hashes)) return shown;
    if (authenticator.enrolled_at) throw new ApiError('authenticator_exists');
    if (!(await spendCode(ctx, trx, authenticator, code, caller))) throw new ApiError('wrong_code');

    await trx
      .updateTable('authenticators')
      .set({ enrolled_at: ctx.clock.now(), recovery_hashes: jsonb(hashes) })
      .where('id', '=', authenticator.id)
      .execute();
    await recordActivity(ctx, trx, caller, { kind: 'authenticator_added' });
    // A new device may be an intruder's, who would otherwise lock the owner out for good.
    if (await isNewDevice(ctx, trx, session.device_id)) {
      await warnOwner(ctx, trx, user, 'authenticatorOnNewDevice', caller, authenticator.id);
    } else {
      await warnOwner(ctx, trx, user, 'authenticatorAdded', caller);
    }
    return shown;
  });
}
