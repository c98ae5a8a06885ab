import type { Access, TokenScope } from '@rigdeck/contract';
import { recordActivity } from '../../activity/activity';
import type { Context } from '../../platform/context';
import { jsonb, type Db } from '../../platform/db/database';
import type { Location } from '../../platform/geo';
import type { Caller } from '../../platform/http/api';
import { ApiError } from '../../platform/http/api-error';
import { knowsRegion } from '../location/known-regions';
import { warnOwner } from '../mail/warn-owner';
import { commitWithoutSync, isRecentUse } from '../sessions/last-use';
import { hashSecret } from '../users/secrets';
import type { ApiTokenRow, UserRow } from '../users/tables';
import { lockUser } from '../users/users';

/** Bounds the row, and the mail that a leaked token can cause. Later places are refused too. */
const MAX_BLOCKED_PLACES = 10;

const accessOfScope: Record<TokenScope, Access[]> = {
  watch: ['watch'],
  switch: ['watch', 'switch'],
};

function findToken(db: Db, tokenHash: string): Promise<ApiTokenRow> {
  return db
    .selectFrom('api_tokens')
    .selectAll()
    .where('token_hash', '=', tokenHash)
    .executeTakeFirstOrThrow(() => new ApiError('invalid_token'));
}

/** Tells the owner, once for each place. */
async function recordRefusal(
  ctx: Context,
  trx: Db,
  user: UserRow,
  { id, label, blocked_in }: ApiTokenRow,
  { place, region }: Location,
): Promise<void> {
  const isListed = blocked_in.some((blocked) => blocked.region === region);
  if (isListed || blocked_in.length >= MAX_BLOCKED_PLACES) return;
  await trx
    .updateTable('api_tokens')
    .set({ blocked_in: jsonb([...blocked_in, { place, region }]) })
    .where('id', '=', id)
    .execute();
  const actor = { userId: user.id, place };
  await recordActivity(ctx, trx, actor, { kind: 'token_blocked', subject: label });
  await warnOwner(ctx, trx, user, 'tokenBlocked', { place, tokenLabel: label });
}

async function recordUse(
  ctx: Context,
  trx: Db,
  { id, blocked_in }: ApiTokenRow,
  { place, region }: Location,
): Promise<void> {
  await trx
    .updateTable('api_tokens')
    .set({
      last_used_at: ctx.clock.now(),
      last_used_from: { place, region },
      blocked_in: jsonb(blocked_in.filter((blocked) => blocked.region !== region)),
    })
    .where('id', '=', id)
    .execute();
  await commitWithoutSync(trx);
}

/** A script's use never adds a country to the account, nor renews one. */
async function requireAllowedRegion(
  ctx: Context,
  { user_id, token_hash }: ApiTokenRow,
  location: Location,
): Promise<void> {
  const isAllowed = await ctx.urgentDb.transaction().execute(async (trx) => {
    const user = await lockUser(trx, user_id);
    if (!user) throw new ApiError('invalid_token');
    const token = await findToken(trx, token_hash);
    const allowed =
      token.approved_regions.includes(location.region) ||
      (await knowsRegion(ctx, trx, user.id, location.region));
    if (allowed) await recordUse(ctx, trx, token, location);
    else await recordRefusal(ctx, trx, user, token, location);
    return allowed;
  });
  if (!isAllowed) throw new ApiError('token_blocked');
}

export async function authenticateScript(
  ctx: Context,
  secret: string,
  access: Access,
  location: Location,
): Promise<Caller> {
  const token = await findToken(ctx.db, hashSecret(ctx, 'api token', secret));
  const wasJustChecked =
    token.last_used_from?.region === location.region && isRecentUse(ctx, token.last_used_at);
  if (!wasJustChecked) await requireAllowedRegion(ctx, token, location);
  if (!accessOfScope[token.scope].includes(access)) throw new ApiError('token_not_allowed');
  return {
    userId: token.user_id,
    sessionId: token.id,
    deviceLabel: token.label,
    place: location.place,
    isScript: true,
  };
}
