import { Outbox } from '../outbox';

/** Plain text, so that a user's words can never be markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** The code in the text. Null if one was asked for, and this mail says why there is none. */
  code?: string | null;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

/** `mailOutbox.enqueue(ctx, trx, mail, { userId })` is the one way to send mail. */
export const mailOutbox = new Outbox<Mail>('mail', {
  // Someone is waiting for a code, so it never stands behind alerts.
  queueOf: ({ code }) => (code ? 'codes' : 'notices'),
});
