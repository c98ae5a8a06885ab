import { DAY } from '@rigdeck/contract';
import { mailNotice } from '../../activity/mail-notice';
import { after } from '../../platform/clock';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import { wordMail, type MailFacts, type MailKind } from './wording';
import { hashSecret, newSecret } from '../users/secrets';
import type { UserRow } from '../users/tables';

export const NOT_ME_PATH = '/not-me';
/** For how long "Not me" works, both in a mail and on the verification screen. */
export const NOT_ME_LIFETIME_MS = 7 * DAY;

/** Mails the owner about something that may not have been them, with a "Not me" link. */
export async function warnOwner(
  ctx: Context,
  trx: Db,
  user: UserRow,
  kind: MailKind,
  facts: MailFacts,
  undoesAuthenticatorId?: string,
): Promise<void> {
  const token = newSecret();
  await trx
    .insertInto('not_me_links')
    .values({
      token_hash: hashSecret(ctx, 'not-me link', token),
      user_id: user.id,
      password_hash: user.password_hash,
      authenticator_id: undoesAuthenticatorId,
      expires_at: after(ctx.clock.now(), NOT_ME_LIFETIME_MS),
    })
    .execute();
  // A browser never sends the fragment, so the token reaches no proxy's log.
  const notMeLink = `${ctx.config.publicUrl.origin}${NOT_ME_PATH}#${token}`;
  await mailNotice(ctx, trx, user.id, (locale) => wordMail(kind, locale, { ...facts, notMeLink }));
}
