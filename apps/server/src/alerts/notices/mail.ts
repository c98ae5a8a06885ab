// An account's first mail goes at once. After it, one mail every few minutes holds all that is new.
import { MINUTE } from '@rigdeck/contract';
import { mailNotice } from '../../activity/mail-notice';
import type { Context } from '../../platform/context';
import { jsonb, type Db } from '../../platform/db/database';
import { hasPassed } from '../conditions';
import type { GroupedNotice } from './topics';
import { wordMail } from './wording';

const MAIL_GAP_MS = 5 * MINUTE;

export async function addToMail(trx: Db, userId: string, notice: GroupedNotice): Promise<void> {
  await trx
    .insertInto('notice_mails')
    .values({ user_id: userId, waiting: jsonb([notice]) })
    .onConflict((conflict) =>
      conflict.column('user_id').doUpdateSet((eb) => ({
        waiting: eb(
          eb.fn.coalesce('notice_mails.waiting', jsonb<GroupedNotice[]>([])),
          '||',
          jsonb([notice]),
        ),
      })),
    )
    .execute();
}

export async function sendDueMails(ctx: Context): Promise<void> {
  const appUrl = new URL('/app/', ctx.config.publicUrl).href;
  const sendOne = async (trx: Db): Promise<boolean> => {
    const now = ctx.clock.now();
    const mail = await trx
      .selectFrom('notice_mails')
      .select(['user_id', 'waiting'])
      .where('waiting', 'is not', null)
      .where(({ ref }) => hasPassed(MAIL_GAP_MS, ref('sent_at'), now))
      .limit(1)
      .forUpdate()
      .skipLocked()
      .executeTakeFirst();
    if (!mail?.waiting) return false;
    const { user_id: userId, waiting } = mail;
    await trx
      .updateTable('notice_mails')
      .set({ sent_at: now, waiting: null })
      .where('user_id', '=', userId)
      .execute();
    await mailNotice(ctx, trx, userId, (locale) => wordMail(waiting, appUrl, locale));
    return true;
  };
  while (await ctx.db.transaction().execute(sendOne));
}
