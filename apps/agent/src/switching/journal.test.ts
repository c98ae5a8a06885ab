import { appendFileSync, statSync } from 'node:fs';
import { expect, test } from 'vitest';
import { scratchDataFolder } from '../testing/fixtures';
import { Journal } from './journal';
import { openJournalFile } from './journal-file';

function inMemory(keptEntries?: number) {
  const disk = { text: '', syncs: 0 };
  const replace = async (text) => void Object.assign(disk, { text, syncs: disk.syncs + 1 });
  const storage = { append: (text) => replace(disk.text + text), replace };
  return { disk, open: () => new Journal(storage, disk.text, keptEntries) };
}

test('survives a torn last line, and so does what is written after it', async () => {
  const folder = await scratchDataFolder();
  const path = folder.pathOf('journal');
  await (await openJournalFile(folder)).record({ stage: 'ended', id: 'before' });
  appendFileSync(path, '\n{"stage":"sta\0\0');
  await (await openJournalFile(folder)).record({ stage: 'acked', id: 'after' });
  expect((await openJournalFile(folder)).all().map(({ id }) => id)).toEqual(['before', 'after']);
  expect(statSync(path).mode & 0o777).toBe(0o600);
});

test('2,000 entries made together share one sync', async () => {
  const { disk, open } = inMemory();
  const journal = open();
  await Promise.all(
    Array.from({ length: 2000 }, (_, n) => journal.record({ stage: 'acked', id: `${n}` })),
  );
  expect(disk.syncs).toBe(1);
  expect(open().all()).toHaveLength(2000);
});

test('stays bounded, and forgets only the oldest that have ended', async () => {
  const { disk, open } = inMemory(10);
  const journal = open();
  await journal.record({ stage: 'started', id: 'open', serial: 'SERIAL0001' });
  for (let n = 0; n < 200; n += 1) await journal.record({ stage: 'ended', id: `${n}` });
  expect(disk.text.split('\n').length).toBeLessThan(23);
  const ids = open()
    .all()
    .map(({ id }) => id);
  expect(ids).toEqual(expect.arrayContaining(['open', '191', '199']));
});
