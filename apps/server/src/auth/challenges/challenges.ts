import { randomInt } from 'node:crypto';
import { CODE_LIFETIME_S, HOUR, SECOND, type Challenge } from '@rigdeck/contract';
import { mailNotice } from '../../activity/mail-notice';
import { after } from '../../platform/clock';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import { mailOutbox } from '../../platform/mail/mailer';
import { wordMail } from '../mail/wording';
import { hashSecret } from '../users/secrets';
import type { ChallengeRow, UserRow } from '../users/tables';
import { findUser, lockUser } from '../users/users';
import { warnOwner } from '../mail/warn-owner';
import { viewChallenge } from './state';

/** For how long a new code can be asked for, without giving the password again. */
const CHALLENGE_LIFETIME_MS = HOUR;

type NewChallenge = Pick<ChallengeRow, 'email' | 'device_label' | 'place' | 'region'> &
  Partial<
    Pick<
      ChallengeRow,
      'user_id' | 'session_id' | 'registration' | 'expires_at' | 'device_established_at'
    >
  >;

const hashCode = (ctx: Context, challenge: ChallengeRow, code: string): string =>
  hashSecret(ctx, 'email code', `${challenge.id} ${code}`);

export const codeFits = (ctx: Context, challenge: ChallengeRow, code: string): boolean =>
  challenge.code_hash === hashCode(ctx, challenge, code);

/** Replaces the challenge's code and mails the new one. */
export async function mailCode(ctx: Context, trx: Db, challenge: ChallengeRow): Promise<void> {
  const { id, email, registration, session_id, device_label: deviceLabel, place } = challenge;
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await trx
    .updateTable('challenges')
    .set({ code_hash: hashCode(ctx, challenge, code), code_sent_at: ctx.clock.now() })
    .where('id', '=', id)
    .execute();

  const user = await findUser(trx, 'email', email);
  if (registration && user) {
    await mailNotice(ctx, trx, user.id, (locale) =>
      wordMail('addressTaken', locale, { code: null }),
    );
  } else if (registration) {
    // Anyone can have this sent to any address, so it carries none of their words.
    const mail = { to: email, ...wordMail('registration', registration.locale, { code }) };
    await mailOutbox.enqueue(ctx, trx, mail, {
      userId: null,
      usefulForMs: CODE_LIFETIME_S * SECOND,
    });
  } else if (user) {
    const kind = session_id ? 'newCountry' : 'signIn';
    await warnOwner(ctx, trx, user, kind, { code, deviceLabel, place });
  }
}

export async function openChallenge(
  ctx: Context,
  trx: Db,
  wanted: NewChallenge,
): Promise<Challenge> {
  const now = ctx.clock.now();
  const expires_at = after(now, CHALLENGE_LIFETIME_MS);
  const challenge = await trx
    .insertInto('challenges')
    .values({ created_at: now, code_sent_at: now, expires_at, ...wanted })
    .returningAll()
    .executeTakeFirstOrThrow();
  await mailCode(ctx, trx, challenge);
  return viewChallenge(ctx, challenge);
}

export interface FoundChallenge {
  /** It may have ended: see `stateOf`. */
  challenge?: ChallengeRow;
  /** Absent for a registration. */
  user?: UserRow;
}

export async function findChallenge(db: Db, id: string): Promise<FoundChallenge> {
  const challenge = await db
    .selectFrom('challenges')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  const user = challenge?.user_id ? await findUser(db, 'id', challenge.user_id) : undefined;
  return { challenge, user };
}

/** Locks a challenge and, unless it is a registration, its account first. */
export async function lockChallenge(trx: Db, id: string): Promise<FoundChallenge> {
  const { user } = await findChallenge(trx, id);
  if (user) await lockUser(trx, user.id);
  await trx.selectFrom('challenges').select('id').where('id', '=', id).forUpdate().execute();
  return findChallenge(trx, id);
}
