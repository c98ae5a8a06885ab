import type { Mode } from '@rigdeck/contract';
import { A_SERIES_MODELS } from './drivers/avalon/avalon';
import { unnotedSleep } from './drivers/avalon/sleep';
import type { Roster } from './fleet/roster';
import type { DataFolder } from './platform/data-folder';
import { parseJournalLine } from './switching/journal';
import { JOURNAL_FILE } from './switching/journal-file';

/** By serial. A hibernate counts when it may have worked, and a wake only when it did. */
function lastModesIn(journalText: string): Map<string, Mode> {
  const entries = journalText.split('\n').flatMap((line) => parseJournalLine(line) ?? []);
  const outcomes = new Map<string, string>();
  for (const entry of entries) {
    if (entry.stage === 'ended') outcomes.set(entry.id, entry.error ?? 'done');
  }
  const modes = new Map<string, Mode>();
  for (const entry of entries) {
    if (entry.stage !== 'started' || !entry.mode) continue;
    const outcome = outcomes.get(entry.id) ?? 'unconfirmed';
    const maySleep = entry.mode === 'hibernating' && outcome === 'unconfirmed';
    if (outcome === 'done' || maySleep) modes.set(entry.serial, entry.mode);
  }
  return modes;
}

/** Only the journal shows which idle Avalons release 0.1.0 put to sleep. A later note stands. */
export async function noteEarlierSleeps(folder: DataFolder, roster: Roster): Promise<void> {
  const avalons = roster.all().filter(({ listed }) => A_SERIES_MODELS.test(listed.model));
  if (avalons.length === 0) return;
  const modes = lastModesIn((await folder.read(JOURNAL_FILE)) ?? '');
  for (const machine of avalons) {
    if (modes.get(machine.listed.serial) !== 'hibernating') continue;
    machine.notes = { ...unnotedSleep, ...machine.notes };
  }
}
