import type { Locale, Localized } from '@rigdeck/contract';
import { Secret, TOTP } from 'otpauth';
import { recordActivity, type Actor } from '../../activity/activity';
import type { Context } from '../../platform/context';
import { jsonb, type Db } from '../../platform/db/database';
import { ApiError } from '../../platform/http/api-error';
import { hashSecret } from '../users/secrets';
import type { AuthenticatorRow } from '../users/tables';

/** A code of the step before or after this one also counts, for a phone whose clock is off. */
const WINDOW = 1;
const REMEMBERED_STEPS = 10;

const wrongCodeWording: Localized = {
  en: 'That code is wrong or was used already. Try the next one.',
  'pt-BR': 'Esse código está errado ou já foi usado. Tente o próximo.',
};

export const wrongAuthenticatorCode = (locale: Locale): ApiError =>
  new ApiError('wrong_code', { fields: { authenticatorCode: wrongCodeWording[locale] } });

const sealOwner = (userId: string): string => `authenticator ${userId}`;

/** SHA-1, six digits and 30 seconds, the only settings that every authenticator app follows. */
export function newAuthenticatorKey(
  ctx: Context,
  user: { id: string; email: string },
): { uri: string; sealedSecret: string } {
  const totp = new TOTP({ issuer: 'Rigdeck', label: user.email });
  const sealedSecret = ctx.keys.seal(totp.secret.base32, sealOwner(user.id));
  return { uri: totp.toString(), sealedSecret };
}

export function findAuthenticator(db: Db, userId: string): Promise<AuthenticatorRow | undefined> {
  return db
    .selectFrom('authenticators')
    .selectAll()
    .where('user_id', '=', userId)
    .where('enrolled_at', 'is not', null)
    .executeTakeFirst();
}

/** The time step of a right, unused code from the app, or the hash of a right recovery code. */
export function matchCode(
  ctx: Context,
  { user_id, sealed_secret, used_steps, recovery_hashes }: AuthenticatorRow,
  code: string,
): { step: number } | { recoveryHash: string } | undefined {
  const recoveryHash = hashSecret(ctx, 'recovery code', code);
  if (recovery_hashes.includes(recoveryHash)) return { recoveryHash };
  const secret = Secret.fromBase32(ctx.keys.unseal(sealed_secret, sealOwner(user_id)));
  const timestamp = ctx.clock.now().getTime();
  const offset = TOTP.validate({ token: code, secret, digits: 6, timestamp, window: WINDOW });
  if (offset === null) return undefined;
  const step = TOTP.counter({ timestamp }) + offset;
  return used_steps.includes(step) ? undefined : { step };
}

/** Says whether the code is right, and if so makes sure that it never is again. Needs `lockUser`. */
export async function spendCode(
  ctx: Context,
  trx: Db,
  authenticator: AuthenticatorRow,
  code: string,
  actor: Actor,
): Promise<boolean> {
  const match = matchCode(ctx, authenticator, code);
  if (!match) return false;
  const update = trx.updateTable('authenticators').where('id', '=', authenticator.id);
  if ('step' in match) {
    const used = [...authenticator.used_steps, match.step].slice(-REMEMBERED_STEPS);
    await update.set({ used_steps: jsonb(used) }).execute();
  } else {
    const left = authenticator.recovery_hashes.filter((hash) => hash !== match.recoveryHash);
    await update.set({ recovery_hashes: jsonb(left) }).execute();
    await recordActivity(ctx, trx, actor, { kind: 'recovery_code_used' });
  }
  return true;
}
