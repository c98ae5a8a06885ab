export const LOWEST_ID = '00000000-0000-0000-0000-000000000000';

/** Reads rows in the order of their ids, a short statement at a time, so that others get a turn. */
export async function* inChunks<Row extends { id: string }>(
  size: number,
  read: (after: string, limit: number) => Promise<Row[]>,
  after = LOWEST_ID,
): AsyncGenerator<Row[]> {
  for (let next: string | undefined = after; next;) {
    const rows = await read(next, size);
    yield rows;
    next = rows[size - 1]?.id;
  }
}
