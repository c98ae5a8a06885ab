import { appendFile } from 'node:fs/promises';
import { writeSecretFile } from '@rigdeck/cli-kit';
import { readOrCreate } from '../platform/data-folder';
import { Journal } from './journal';

export async function openJournalFile(path: string): Promise<Journal> {
  const storage = {
    append: (text: string) => appendFile(path, text, { mode: 0o600, flush: true }),
    replace: (text: string) => writeSecretFile(path, text),
  };
  return new Journal(storage, await readOrCreate(path, () => ''));
}
