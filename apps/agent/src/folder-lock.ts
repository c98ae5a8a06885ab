import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, realpath, rm } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { RemedyError } from '@rigdeck/cli-kit';

const MAX_SOCKET_PATH = 100;

function socketPathFor(folder: string): string {
  const name = `rigdeck-agent-${createHash('sha256').update(folder).digest('hex').slice(0, 24)}`;
  if (process.platform === 'win32') return `\\\\.\\pipe\\${name}`;
  const inFolder = join(folder, 'lock');
  return Buffer.byteLength(inFolder) <= MAX_SOCKET_PATH ? inFolder : join(tmpdir(), name);
}

async function isHeld(path: string): Promise<boolean> {
  const probe = connect(path);
  const answered = await once(probe, 'connect').catch(() => undefined);
  probe.destroy();
  return answered !== undefined;
}

/**
 * Makes the data folder and keeps a second agent out of it, since two with one journal could start
 * a command twice. The lock is a listening socket, which a crash cannot leave held.
 */
export async function lockFolder(folder: string): Promise<() => Promise<void>> {
  const lock = createServer((probe) => probe.destroy());
  try {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    const path = socketPathFor(await realpath(folder));
    if (process.platform !== 'win32' && !(await isHeld(path))) await rm(path, { force: true });
    await once(lock.listen(path), 'listening');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code === 'EADDRINUSE') {
      throw new RemedyError(
        `Another relay is running on ${folder}. Stop it, or give this one its own --data-dir.`,
        `Outro relay está em execução em ${folder}. Pare-o ou dê a este um --data-dir próprio.`,
      );
    }
    throw new RemedyError(
      `Cannot write in ${folder} (${code}). Give --data-dir a folder that this user may write in.`,
      `Não foi possível gravar em ${folder} (${code}). Informe em --data-dir uma pasta em que este usuário possa gravar.`,
    );
  }
  return () => new Promise((resolve) => lock.close(() => resolve()));
}
