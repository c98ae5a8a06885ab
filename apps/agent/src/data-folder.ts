import { readFile } from 'node:fs/promises';
import { writeSecretFile } from '@rigdeck/cli-kit';

/** A private file's text. One that is missing is made first. */
export async function readOrCreate(
  path: string,
  create: () => string | Promise<string>,
): Promise<string> {
  try {
    return await readFile(path, 'utf8');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
  }
  const text = await create();
  await writeSecretFile(path, text);
  return text;
}
