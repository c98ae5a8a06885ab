import type { Locale } from '@rigdeck/contract';
import type { Context } from '../platform/context';
import type { Db } from '../platform/db/database';
import { mailOutbox, type Mail } from '../platform/mail/mailer';

export type Notice = Omit<Mail, 'to'>;

/** Mails an account's owner in their language, if `trx` commits. By default it is tried for a day. */
export async function mailNotice(
  ctx: Context,
  trx: Db,
  userId: string,
  word: (locale: Locale) => Notice,
  usefulForMs?: number,
): Promise<void> {
  const owner = await trx
    .selectFrom('users')
    .select(['email', 'locale'])
    .where('id', '=', userId)
    .where('deletion_requested_at', 'is', null)
    .executeTakeFirst();
  if (!owner) return;
  const mail = { to: owner.email, ...word(owner.locale) };
  await mailOutbox.enqueue(ctx, trx, mail, { userId, usefulForMs });
}
