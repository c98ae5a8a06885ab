import { createHash } from 'node:crypto';
import type { AgentFrameOf, ListedMachine } from '@rigdeck/contract';
import type { Selectable } from 'kysely';
import type { Context } from '../platform/context';
import { jsonb, type Tables } from '../platform/db/database';
import { publish } from '../platform/events';
import { claimHash, settleWaitingClaims } from './claims';
import { updateDescriptions } from './descriptions';
import { moveLateFinds } from './replacement';

export type Hello = Omit<AgentFrameOf<'hello'>, 'machines'> & { machines: ListedMachine[] };

const knownColumns = ['id', 'user_id', 'hello_hash', 'process_id', 'handovers'] as const;
type KnownAgent = Pick<Selectable<Tables['agents']>, (typeof knownColumns)[number]>;

export const sha256 = (text: string): string =>
  createHash('sha256').update(text).digest('base64url');

export function findAgent(ctx: Context, secretHash: string): Promise<KnownAgent | undefined> {
  return ctx.db
    .selectFrom('agents')
    .select(knownColumns)
    .where('secret_hash', '=', secretHash)
    .executeTakeFirst();
}

/** Stores what an agent said in its hello, and gives its id. */
export async function recordHello(
  ctx: Context,
  secretHash: string,
  known: KnownAgent | undefined,
  { machines: given, claimCode, version, trouble, processId }: Hello,
): Promise<string> {
  const machines = [...new Map(given.map((each) => [each.serial, each])).values()];
  const hash = sha256(JSON.stringify([machines, version, trouble]));
  // A reconnect changes nothing, and thousands of them come at once.
  if (known?.user_id && known.hello_hash === hash) return known.id;

  const said = { hello_hash: '', version: version ?? null, trouble: trouble ?? null };
  const shownCode = {
    claim_hash: claimCode ? claimHash(ctx, claimCode) : null,
    since: ctx.clock.now(),
  };
  const agent = await ctx.db.transaction().execute(async (trx) => {
    const stored = await trx
      .insertInto('agents')
      .values({
        secret_hash: secretHash,
        process_id: processId,
        hello_machines: jsonb(machines),
        ...said,
        ...shownCode,
      })
      .onConflict((conflict) =>
        conflict
          .column('secret_hash')
          .doUpdateSet(({ ref }) => ({ hello_machines: ref('excluded.hello_machines'), ...said })),
      )
      .returning(['id', 'user_id', 'claim_hash'])
      .executeTakeFirstOrThrow();
    if (stored.user_id) {
      await publish(trx, 'agents', stored.user_id, [stored.id]);
      return stored;
    }
    if (stored.claim_hash !== shownCode.claim_hash) {
      await trx.updateTable('agents').set(shownCode).where('id', '=', stored.id).execute();
    }
    return { ...stored, ...shownCode };
  });
  if (agent.user_id) {
    await moveLateFinds(ctx, agent.user_id, { id: agent.id, machines });
    await updateDescriptions(ctx.db, agent.id, machines);
  }
  await settleWaitingClaims(ctx, agent);
  // Last, so that a hello which failed halfway is taken in again.
  await ctx.db.updateTable('agents').set({ hello_hash: hash }).where('id', '=', agent.id).execute();
  return agent.id;
}
