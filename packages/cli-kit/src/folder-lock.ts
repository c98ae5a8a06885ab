import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { chmod, mkdir, mkdtemp, readdir, realpath, rm, symlink } from 'node:fs/promises';
import { connect, createServer, type Server, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

// The holder of a folder listens on a socket inside it. The kernel closes that socket however the
// process ends, so a crash leaves no lock behind, and a paused process keeps its own. Windows has
// no such sockets in Node, and uses a pipe named after the folder, which only one process can make.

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

async function pipeOf(folder: string): Promise<string> {
  await mkdir(folder, { recursive: true });
  const digest = createHash('sha256')
    .update(await realpath(folder))
    .digest('hex');
  return `\\\\.\\pipe\\rigdeck-${digest}`;
}

async function listenAt(path: string): Promise<Server> {
  const server = createServer((socket) => socket.on('error', () => socket.destroy()).unref());
  await once(server.listen(path).unref(), 'listening');
  return server;
}

async function reach(path: string): Promise<Socket | null> {
  const socket = connect(path);
  try {
    await once(socket, 'connect');
    return socket;
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code === 'ECONNREFUSED' || code === 'ENOENT') return null;
    throw error;
  }
}

async function lockByPipe(folder: string): Promise<FolderLock | null> {
  try {
    const server = await listenAt(await pipeOf(folder));
    return { server, release: async () => void server.close() };
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') return null;
    throw error;
  }
}

async function findHolder(sockets: string, except?: string): Promise<Socket | null> {
  for (const name of await readdir(sockets)) {
    if (name === except) continue;
    const socket = await reach(join(sockets, name));
    if (socket) return socket;
    await rm(join(sockets, name), { force: true });
  }
  return null;
}

/** Null when no running process holds the folder. */
export function connectToHolder(folder: string): Promise<Socket | null> {
  if (process.platform === 'win32') return pipeOf(folder).then(reach);
  return throughShortPath(folder, findHolder);
}

/** Null when another process holds it. Listening before looking means that two never both win. */
export function lockFolder(folder: string): Promise<FolderLock | null> {
  if (process.platform === 'win32') return lockByPipe(folder);
  return throughShortPath(folder, async (sockets) => {
    const name = randomBytes(6).toString('hex');
    const server = await listenAt(join(sockets, name));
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
