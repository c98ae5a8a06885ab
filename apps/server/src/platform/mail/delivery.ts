import { say } from '@rigdeck/cli-kit';
import { HOUR } from '@rigdeck/contract';
import type { Context } from '../context';
import { mailOutbox } from './mailer';
import { smtpMailer } from './smtp';
import { MailSpool } from './spool';

/** Sends the outbox's mail to the host's SMTP server or, when there is none, to the spool. */
export function deliverMail(ctx: Context): void {
  const { config } = ctx;
  // It is kept clean also with SMTP, since it may hold mail from before that was set.
  const spool = new MailSpool(config.dataDir);
  ctx.events.on('mailbox_erased', (mailbox) => spool.erase(mailbox));
  ctx.jobs.retention(HOUR, 'mail spool', () => spool.dropOld());

  const smtp = config.smtpUrl && smtpMailer(config.smtpUrl, config);
  mailOutbox.deliverWith(ctx, async (mail) => {
    if (smtp) return smtp.send(mail);
    await spool.send(mail);
    // Anything but a terminal is likely to end up in a log.
    if (mail.code && process.stdout.isTTY) {
      console.log(`${say('Code for', 'Código para')} ${mail.to}: ${mail.code}`);
    }
  });
}
