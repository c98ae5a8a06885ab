import { accountOfWorker, type LearnedAccount, type ListPage } from '@rigdeck/contract';
import { sortBy, uniqBy } from 'es-toolkit';
import { insertRows } from '../../platform/db/bulk';
import { anyOf, type Db } from '../../platform/db/database';
import { publishToOwners } from '../../platform/events';
import { learnedPoolsOf, type SeenPools } from '../rules/pools';

/** The next ones are listed once these have been seen. */
const ACCOUNTS_LISTED = 100;

export interface SeenPoolsRow {
  id: string;
  user_id: string;
  seen: SeenPools;
}

async function addLearnedAccounts(trx: Db, machines: SeenPoolsRow[]): Promise<void> {
  const accounts = machines.flatMap(({ user_id, seen }) =>
    learnedPoolsOf(seen).map((pool) => ({
      user_id,
      url: pool.url,
      account: accountOfWorker(pool.worker),
    })),
  );
  if (accounts.length === 0) return;
  const columns = ['user_id', 'url', 'account'] as const;
  // In one order, so that two servers do not wait for each other.
  const rows = sortBy(
    uniqBy(accounts, (each) => JSON.stringify(each)),
    [...columns],
  );
  await insertRows(trx, 'learned_accounts', columns, rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function saveSeenPools(trx: Db, machines: SeenPoolsRow[]): Promise<void> {
  if (machines.length === 0) return;
  const rows = machines.map(({ id, seen }) => ({ machine_id: id, seen }));
  await insertRows(trx, 'machine_pools', ['machine_id', 'seen'], rows)
    .onConflict((conflict) =>
      conflict.column('machine_id').doUpdateSet(({ ref }) => ({ seen: ref('excluded.seen') })),
    )
    .execute();
  await addLearnedAccounts(trx, machines);
  await publishToOwners(trx, 'machines', machines);
}

export async function listLearnedAccounts(
  db: Db,
  userId: string,
): Promise<ListPage<LearnedAccount>> {
  const items = await db
    .selectFrom('learned_accounts')
    .select(['id', 'url', 'account'])
    .where('user_id', '=', userId)
    .where('was_seen', '=', false)
    .orderBy('url')
    .orderBy('account')
    .limit(ACCOUNTS_LISTED)
    .execute();
  return { items, next: null };
}

export async function markAccountsSeen(db: Db, userId: string, ids: string[]): Promise<void> {
  await db
    .updateTable('learned_accounts')
    .set({ was_seen: true })
    .where('user_id', '=', userId)
    .where('id', '=', anyOf(ids))
    .execute();
}
