import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { chown, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { findPostgresBin } from '../../../../scripts/programs.js';
import { freePort } from './free-port';

// PostgreSQL refuses to run as root.
const NOBODY = 65534;
const owner = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined;

export async function startThrowawayPostgres(
  settings: Record<string, string> = {},
  parent = tmpdir(),
) {
  const bin = findPostgresBin();
  if (!bin) throw new Error('PostgreSQL is not installed. `npm test` says how to get it.');
  const folder = await mkdtemp(join(parent, 'rigdeck-pg-'));
  if (owner) await chown(folder, owner.uid, owner.gid);
  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(join(bin, program), ['-D', folder, ...args], { ...owner, cwd: folder });

  const port = await freePort();
  const options = Object.entries({ ...settings, port, unix_socket_directories: folder })
    .map(([name, value]) => `-c ${name}=${value}`)
    .join(' ');
  const start = () => run('pg_ctl', '-w', '-l', join(folder, 'log'), '-o', options, 'start');
  const stop = () => run('pg_ctl', '-w', '-m', 'immediate', 'stop');
  await run('initdb', '-U', 'rigdeck', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync');
  await start();
  return {
    url: `postgres://rigdeck@127.0.0.1:${port}/postgres`,
    folder,
    start,
    stop,
    pid: async () => parseInt(await readFile(join(folder, 'postmaster.pid'), 'utf8')),
    async remove() {
      await stop();
      await rm(folder, { recursive: true });
    },
  };
}

/** Makes an empty database on that server and gives its URL. */
export async function createDatabase(serverUrl: string, options = '') {
  const name = `test_${randomBytes(6).toString('hex')}`;
  const admin = new pg.Client(serverUrl);
  await admin.connect();
  await admin.query(`create database ${name} ${options}`).finally(() => admin.end());
  return new URL(name, serverUrl).href;
}
