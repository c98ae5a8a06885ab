import { appendFile, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { lockFolder, RemedyError, writeSecretFile, type FolderLock } from '@rigdeck/cli-kit';

function cannotWrite(folder: string, { code }: NodeJS.ErrnoException): RemedyError {
  return new RemedyError(
    `Cannot write in ${folder} (${code}). Check that its disk is neither full nor read-only, and that this user may write there.`,
    `Não foi possível gravar em ${folder} (${code}). Confira se o disco não está cheio nem somente para leitura, e se este usuário pode gravar lá.`,
  );
}

/**
 * The agent's private files. Only the holder of the folder's lock writes them, since two agents on
 * one journal could start a command twice. A folder that cannot be written can still be read.
 */
export class DataFolder {
  onWriteFailed?: (error: Error) => void;
  private lock: FolderLock | null = null;
  private locking?: Promise<void>;

  private constructor(readonly path: string) {}

  /** Throws when another agent holds it. */
  static async open(path: string): Promise<DataFolder> {
    const folder = new DataFolder(path);
    await folder.hold().catch((error: unknown) => {
      if (error instanceof RemedyError) throw error;
    });
    return folder;
  }

  pathOf(name: string): string {
    return join(this.path, name);
  }

  /** Undefined when there is no such file. */
  read(name: string): Promise<string | undefined> {
    return readFile(this.pathOf(name), 'utf8').catch((error: NodeJS.ErrnoException) => {
      if (error.code === 'ENOENT' || error.code === 'ENOTDIR') return undefined;
      throw error;
    });
  }

  replace(name: string, text: string): Promise<void> {
    return this.write(() => writeSecretFile(this.pathOf(name), text));
  }

  append(name: string, text: string): Promise<void> {
    return this.write(() => appendFile(this.pathOf(name), text, { mode: 0o600, flush: true }));
  }

  /** Tries a new file, and opens this one for writing. Nothing is synced, which spares an SD card. */
  tryWriting(name: string): Promise<void> {
    return this.write(async () => {
      await writeFile(this.pathOf('write-test'), 'test');
      await rm(this.pathOf('write-test'));
      await appendFile(this.pathOf(name), '', { mode: 0o600 });
    });
  }

  async release(): Promise<void> {
    await this.lock?.release();
  }

  private async write(action: () => Promise<void>): Promise<void> {
    try {
      await (this.locking ??= this.hold().finally(() => (this.locking = undefined)));
      await action();
    } catch (cause) {
      const error = cause instanceof RemedyError ? cause : cannotWrite(this.path, cause as Error);
      this.onWriteFailed?.(error);
      throw error;
    }
  }

  private async hold(): Promise<void> {
    this.lock ??= await lockFolder(this.path);
    if (this.lock) return;
    throw new RemedyError(
      `Another relay is running on ${this.path}. Stop it, or give this one its own --data-dir.`,
      `Outro relay está em execução em ${this.path}. Pare-o ou dê a este um --data-dir próprio.`,
    );
  }
}
