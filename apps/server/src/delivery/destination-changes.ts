import {
  destinationInputSchema,
  limits,
  wordProblem,
  type Destination,
  type DestinationChange,
  type DestinationInput,
  type Locale,
  type Localized,
} from '@rigdeck/contract';
import { recordActivity } from '../activity/activity';
import { mailNotice } from '../activity/mail-notice';
import { lockFleets } from '../machines/fleet-lock';
import type { Context } from '../platform/context';
import type { Db } from '../platform/db/database';
import type { Caller } from '../platform/http/api';
import { ApiError, notFound, requireValid } from '../platform/http/api-error';
import { resolveAllowed } from './address-guard';
import {
  findDestination,
  listDestinations,
  sealSecrets,
  unsealSecrets,
  viewDestination,
} from './destination-rows';

const subjects = {
  destination_saved: {
    en: 'An alert destination was saved',
    'pt-BR': 'Um destino de alertas foi salvo',
  },
  destination_removed: {
    en: 'An alert destination was removed',
    'pt-BR': 'Um destino de alertas foi removido',
  },
} satisfies Record<string, Localized>;

async function announce(
  ctx: Context,
  trx: Db,
  caller: Caller,
  kind: keyof typeof subjects,
  host: string,
): Promise<void> {
  await recordActivity(ctx, trx, caller, { kind, subject: host });
  const details: Localized = {
    en: `Destination: ${host}\nDevice: ${caller.deviceLabel}\n\nIf this was not you, reset your password now, then check Alert settings.`,
    'pt-BR': `Destino: ${host}\nDispositivo: ${caller.deviceLabel}\n\nSe não foi você, redefina sua senha agora e depois confira os destinos dos seus alertas.`,
  };
  await mailNotice(ctx, trx, caller.userId, (locale) => {
    const subject = subjects[kind][locale];
    return { subject, text: `${subject}.\n\n${details[locale]}` };
  });
}

/** The whole destination as it will be after the change. */
async function checkChange(
  ctx: Context,
  userId: string,
  id: string,
  change: DestinationChange,
  locale: Locale,
): Promise<DestinationInput> {
  const old = await findDestination(ctx.db, id);
  if (old && old.user_id !== userId) throw notFound();
  const secrets = old && unsealSecrets(ctx.keys, old);
  // A token is never sent to another URL than the one that it was given for.
  const kept = (change.url ?? secrets?.url) === secrets?.url ? secrets : undefined;
  const whole = { ...kept, format: old?.format, minSeverity: old?.min_severity, ...change };
  const input = requireValid(destinationInputSchema, whole, locale);
  const found = change.url
    ? await resolveAllowed(new URL(change.url), ctx.config.privateDestinations)
    : [];
  if (typeof found !== 'string') return input;
  throw new ApiError('bad_request', {
    fields: { url: wordProblem(`destination_${found}`, locale) },
  });
}

export async function saveDestination(
  ctx: Context,
  caller: Caller,
  id: string,
  change: DestinationChange,
  locale: Locale,
): Promise<Destination> {
  const { userId } = caller;
  const input = await checkChange(ctx, userId, id, change, locale);
  const values = {
    host: new URL(input.url).host,
    format: input.format,
    min_severity: input.minSeverity,
    sealed: sealSecrets(ctx.keys, id, input),
    ...(change.url && { delivered_at: null, last_failure: null }),
  };
  return ctx.db.transaction().execute(async (trx) => {
    await lockFleets(trx, userId);
    const others = (await listDestinations(trx, userId)).filter((other) => other.id !== id);
    if (others.length >= limits.destinationsPerAccount) throw new ApiError('too_many_destinations');
    const row = await trx
      .insertInto('destinations')
      .values({ id, user_id: userId, created_at: ctx.clock.now(), ...values })
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet(values).where('destinations.user_id', '=', userId),
      )
      .returningAll()
      .executeTakeFirstOrThrow(notFound);
    await announce(ctx, trx, caller, 'destination_saved', row.host);
    return viewDestination(row);
  });
}

export function removeDestination(ctx: Context, caller: Caller, id: string): Promise<void> {
  return ctx.db.transaction().execute(async (trx) => {
    const { host } = await trx
      .deleteFrom('destinations')
      .where('id', '=', id)
      .where('user_id', '=', caller.userId)
      .returning('host')
      .executeTakeFirstOrThrow(notFound);
    await announce(ctx, trx, caller, 'destination_removed', host);
  });
}
