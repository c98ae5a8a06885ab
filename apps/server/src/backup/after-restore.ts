import type { Localized } from '@rigdeck/contract';
import { mailNotice } from '../activity/mail-notice';
import { revokeAllAccess } from '../auth/sessions/revocation';
import { distrustRestoredCommands } from '../commands/holds/restored-backup';
import type { NoticeWords } from '../delivery/notice';
import { sendNotice } from '../delivery/send-notice';
import type { Context } from '../platform/context';
import type { Db } from '../platform/db/database';
import { resumeRulesFrom } from '../schedules/firing';

const words: Localized<NoticeWords> = {
  en: {
    title: 'Your server was restored from a backup',
    body: 'Whatever changed after the backup was made is lost, even a new password. Every device was signed out, and script tokens have ended. Machines that are asleep stay asleep until you run them. Sign in, and check your machines, schedules and pools.',
  },
  'pt-BR': {
    title: 'Seu servidor foi restaurado de um backup',
    body: 'Tudo o que mudou depois do backup se perdeu, até mesmo uma senha nova. Todos os dispositivos foram desconectados, e os tokens de script deixaram de valer. As máquinas em hibernação continuam assim até você colocá-las para minerar. Entre e confira suas máquinas, agendamentos e pools.',
  },
};

/** A backup knows nothing of what happened since, so nothing in it may act or let anybody in. */
export async function distrustRestoredData(ctx: Context, trx: Db): Promise<void> {
  await distrustRestoredCommands(ctx, trx);
  await resumeRulesFrom(trx, ctx.clock.now());
  await trx.deleteFrom('reset_codes').execute();
  const owners = await trx
    .selectFrom('users')
    .select('id')
    .where('deletion_requested_at', 'is', null)
    .execute();
  for (const { id } of owners) {
    await revokeAllAccess(ctx, trx, id);
    await sendNotice(ctx, trx, id, {
      severity: 'critical',
      words,
      data: { type: 'restored', count: 1 },
    });
    await mailNotice(ctx, trx, id, (locale) => ({
      subject: words[locale].title,
      text: words[locale].body,
    }));
  }
}
