import { readFile } from 'node:fs/promises';
import { lockFolder, RemedyError, writeSecretFile, type FolderLock } from '@rigdeck/cli-kit';

/** Makes the folder and keeps a second agent out: two on one journal could start a command twice. */
export async function holdDataFolder(folder: string): Promise<FolderLock> {
  const lock = await lockFolder(folder).catch(({ code }: NodeJS.ErrnoException) => {
    throw new RemedyError(
      `Cannot write in ${folder} (${code}). Give --data-dir a folder that this user may write in.`,
      `Não foi possível gravar em ${folder} (${code}). Informe em --data-dir uma pasta em que este usuário possa gravar.`,
    );
  });
  if (lock) return lock;
  throw new RemedyError(
    `Another relay is running on ${folder}. Stop it, or give this one its own --data-dir.`,
    `Outro relay está em execução em ${folder}. Pare-o ou dê a este um --data-dir próprio.`,
  );
}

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
