import { limits, type ApiToken, type TokenScope } from '@rigdeck/contract';
import { recordActivity } from '../../activity/activity';
import { cancelCommandsOfSessions } from '../../commands/cancel';
import type { Context } from '../../platform/context';
import { jsonb, type Db } from '../../platform/db/database';
import type { Caller } from '../../platform/http/api';
import { ApiError, notFound } from '../../platform/http/api-error';
import { warnOwner } from '../mail/warn-owner';
import { lockSession } from '../sessions/sessions';
import { hashSecret, newSecret } from '../users/secrets';

/** Tells a script's token from an access token, and lets secret scanners find a leaked one. */
export const API_TOKEN_PREFIX = 'rigdeck_';

export async function listApiTokens(db: Db, userId: string): Promise<ApiToken[]> {
  const rows = await db
    .selectFrom('api_tokens')
    .selectAll()
    .where('user_id', '=', userId)
    .orderBy('created_at', 'desc')
    .execute();
  return rows.map((row) => ({
    id: row.id,
    label: row.label,
    scope: row.scope,
    createdAt: row.created_at.toISOString(),
    lastUsedAt: row.last_used_at?.toISOString() ?? null,
    lastUsedFrom: row.last_used_from?.place ?? null,
    blockedIn: row.blocked_in,
  }));
}

export function createApiToken(
  ctx: Context,
  caller: Caller,
  { label, scope }: { label: string; scope: TokenScope },
): Promise<{ id: string; token: string }> {
  return ctx.db.transaction().execute(async (trx) => {
    const { user } = await lockSession(ctx, trx, caller);
    const existing = await listApiTokens(trx, user.id);
    if (existing.length >= limits.apiTokensPerAccount) throw new ApiError('too_many_tokens');
    const token = API_TOKEN_PREFIX + newSecret('hex');
    const token_hash = hashSecret(ctx, 'api token', token);
    const { id } = await trx
      .insertInto('api_tokens')
      .values({ user_id: user.id, label, scope, token_hash, created_at: ctx.clock.now() })
      .returning('id')
      .executeTakeFirstOrThrow();
    await recordActivity(ctx, trx, caller, { kind: 'token_created', subject: label });
    await warnOwner(ctx, trx, user, `${scope}TokenCreated`, { ...caller, tokenLabel: label });
    return { id, token };
  });
}

export function approveTokenRegion(
  ctx: Context,
  caller: Caller,
  id: string,
  region: string,
): Promise<void> {
  return ctx.db.transaction().execute(async (trx) => {
    await lockSession(ctx, trx, caller);
    const { label, approved_regions, blocked_in } = await trx
      .selectFrom('api_tokens')
      .selectAll()
      .where('id', '=', id)
      .where('user_id', '=', caller.userId)
      .executeTakeFirstOrThrow(notFound);
    if (approved_regions.includes(region)) return;
    const stillBlocked = blocked_in.filter((location) => location.region !== region);
    if (stillBlocked.length === blocked_in.length) throw notFound();
    await trx
      .updateTable('api_tokens')
      .set({
        approved_regions: jsonb([...approved_regions, region]),
        blocked_in: jsonb(stillBlocked),
      })
      .where('id', '=', id)
      .execute();
    await recordActivity(ctx, trx, caller, { kind: 'token_approved', subject: label });
  });
}

export function revokeApiToken(ctx: Context, caller: Caller, id: string): Promise<void> {
  return ctx.db.transaction().execute(async (trx) => {
    await lockSession(ctx, trx, caller);
    const { label } = await trx
      .deleteFrom('api_tokens')
      .where('id', '=', id)
      .where('user_id', '=', caller.userId)
      .returning('label')
      .executeTakeFirstOrThrow(notFound);
    await cancelCommandsOfSessions(ctx, trx, [id]);
    await recordActivity(ctx, trx, caller, { kind: 'token_revoked', subject: label });
  });
}
