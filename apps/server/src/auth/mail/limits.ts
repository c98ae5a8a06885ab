import { HOUR } from '@rigdeck/contract';
import type { Context } from '../../platform/context';
import { spendAttempt } from '../../platform/throttle';
import type { UserRow } from '../users/tables';
import type { CallerLocation } from '../location/caller-location';

const spendHourly = (ctx: Context, key: string, limit: number): Promise<void> =>
  spendAttempt(ctx, { key, limit, windowMs: HOUR });

/** For mail that anyone can cause. The host's own network has only the limits for each address. */
export async function spendMailOfNetwork(ctx: Context, from: CallerLocation): Promise<void> {
  if (from.place.kind === 'local' && !from.hidden) return;
  await spendHourly(ctx, `mail from ${from.network}`, 30);
}

export const spendRegistrationMail = (ctx: Context, email: string): Promise<void> =>
  spendHourly(ctx, `registration mail ${email}`, 5);

/** Whoever has the password can use these up, so a new password has its own count. */
export const spendSignInMail = (ctx: Context, user: UserRow): Promise<void> =>
  spendHourly(ctx, `sign-in mail ${user.id} ${user.password_hash}`, 20);

export const spendSessionMail = (ctx: Context, sessionId: string): Promise<void> =>
  spendHourly(ctx, `session mail ${sessionId}`, 10);
