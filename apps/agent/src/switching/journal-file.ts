import type { DataFolder } from '../platform/data-folder';
import { Journal } from './journal';

export const JOURNAL_FILE = 'journal';

export async function openJournalFile(folder: DataFolder): Promise<Journal> {
  const storage = {
    append: (text: string) => folder.append(JOURNAL_FILE, text),
    replace: (text: string) => folder.replace(JOURNAL_FILE, text),
  };
  return new Journal(storage, (await folder.read(JOURNAL_FILE)) ?? '');
}
