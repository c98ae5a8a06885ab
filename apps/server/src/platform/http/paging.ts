import type { ListPage } from '@rigdeck/contract';
import { sql, type RawBuilder } from 'kysely';

/** `read` is asked for one row more than a page, which tells whether another page follows. */
export async function readPage<T extends { id: string }>(
  size: number,
  read: (limit: number) => Promise<T[]>,
): Promise<ListPage<T>> {
  const rows = await read(size + 1);
  const items = rows.slice(0, size);
  return { items, next: rows.length > size ? (items.at(-1)?.id ?? null) : null };
}

/** For a list of one owner's rows, newest first: those that follow its row `afterId`. */
export function olderThan(
  table: 'activity' | 'alerts' | 'batches' | 'commands',
  [column, owner]: ['user_id' | 'machine_id', string],
  afterId: string | undefined,
): RawBuilder<boolean> {
  if (!afterId) return sql`true`;
  return sql`seq < (
    select seq from ${sql.table(table)} where id = ${afterId} and ${sql.ref(column)} = ${owner})`;
}
