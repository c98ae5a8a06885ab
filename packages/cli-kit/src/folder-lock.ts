import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { chmod, mkdir, mkdtemp, readdir, rm, symlink } from 'node:fs/promises';
import { connect, createServer, type Server, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

// The holder of a folder listens on a socket inside it. The kernel closes that socket however the
// process ends, so a crash leaves no lock behind, and a paused process keeps its own.

export interface FolderLock {
  /** Other programs reach the holder here, through `connectToHolder`. */
  server: Server;
  release(): Promise<void>;
}

const socketsIn = (folder: string): string => resolve(folder, 'lock');

/** A socket's path may have about 100 bytes, so it is always reached through a short link. */
async function throughShortPath<T>(folder: string, use: (path: string) => Promise<T>): Promise<T> {
  await mkdir(socketsIn(folder), { recursive: true, mode: 0o700 });
  const scratch = await mkdtemp(join(tmpdir(), 'rd-'));
  try {
    await symlink(socketsIn(folder), join(scratch, 'l'));
    return await use(join(scratch, 'l'));
  } finally {
    await rm(scratch, { recursive: true });
  }
}

async function findHolder(sockets: string, except?: string): Promise<Socket | null> {
  for (const name of await readdir(sockets)) {
    if (name === except) continue;
    const socket = connect(join(sockets, name));
    try {
      await once(socket, 'connect');
      return socket;
    } catch (error) {
      const { code } = error as NodeJS.ErrnoException;
      if (code !== 'ECONNREFUSED' && code !== 'ENOENT') throw error;
      await rm(join(sockets, name), { force: true });
    }
  }
  return null;
}

/** Null when no running process holds the folder. */
export function connectToHolder(folder: string): Promise<Socket | null> {
  return throughShortPath(folder, findHolder);
}

/** Null when another process holds it. Listening before looking means that two never both win. */
export function lockFolder(folder: string): Promise<FolderLock | null> {
  return throughShortPath(folder, async (sockets) => {
    const name = randomBytes(6).toString('hex');
    const server = createServer((socket) => socket.on('error', () => socket.destroy()).unref());
    await once(server.listen(join(sockets, name)).unref(), 'listening');
    await chmod(join(sockets, name), 0o600);
    const release = async (): Promise<void> => {
      server.close();
      await rm(join(socketsIn(folder), name), { force: true });
    };
    const holder = await findHolder(sockets, name);
    if (!holder) return { server, release };
    holder.destroy();
    await release();
    return null;
  });
}
