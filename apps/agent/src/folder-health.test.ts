import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { HOUR } from '@rigdeck/contract';
import { expect, test } from 'vitest';
import { Roster } from './fleet/roster';
import { FolderHealth } from './folder-health';
import { openJournalFile } from './switching/journal-file';
import { scratchDataFolder } from './testing/fixtures';
import { ManualClock } from './testing/manual-clock';

async function started(folder) {
  const [journal, roster] = [await openJournalFile(folder), await Roster.open(folder)];
  const clock = new ManualClock();
  const logged = [];
  const log = (line) => logged.push(line);
  const health = new FolderHealth({ clock, folder, journal, roster, log, onChange: () => {} });
  await health.check();
  return { clock, journal, health, logged };
}

test('a folder that stops taking writes is noticed with no command, and loses nothing once mended', async () => {
  const folder = await scratchDataFolder();
  const { journal, health, logged } = await started(folder);
  rmSync(folder.pathOf('journal'));
  mkdirSync(folder.pathOf('journal'));
  await health.check();
  expect(health.trouble).toBe('folder_unwritable');
  await expect(journal.record({ stage: 'ended', id: 'meanwhile' })).rejects.toThrow(/Cannot write/);
  expect(logged).toEqual([expect.stringMatching(/EISDIR.*cannot switch/)]);

  rmSync(folder.pathOf('journal'), { recursive: true });
  await health.check();
  expect(health.trouble).toBeUndefined();
  expect((await openJournalFile(folder)).all()).toEqual([{ stage: 'ended', id: 'meanwhile' }]);
});

test('a damaged journal is told of for an hour, and not again at the next start', async () => {
  const folder = await scratchDataFolder();
  writeFileSync(folder.pathOf('journal'), '\n{"stage":"acked","id":"a"}\n{"stage":"sta');
  const { clock, health } = await started(folder);
  expect(health.trouble).toBe('journal_damaged');
  clock.stall(HOUR);
  await clock.advance(0);
  await health.check();
  expect(health.trouble).toBeUndefined();
  expect((await started(folder)).health.trouble).toBeUndefined();
});
