// What the start, build and test scripts share. They run before any install, so they use Node alone.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

/** Runs a command line in the project's root, and says whether it succeeded. */
export function succeeds(commandLine, env = {}) {
  const options = { cwd: root, shell: true, stdio: 'inherit', env: { ...process.env, ...env } };
  return spawnSync(commandLine, options).status === 0;
}

export function run(commandLine, env) {
  if (succeeds(commandLine, env)) return;
  console.error(`Failed: ${commandLine}`);
  process.exit(1);
}

const GENERATED = new Set(['node_modules', 'dist', '.expo', 'android', 'ios']);

function addToHash(hash, path) {
  if (!statSync(join(root, path)).isDirectory()) {
    hash.update(path).update(readFileSync(join(root, path)));
    return;
  }
  for (const name of readdirSync(join(root, path)).sort()) {
    if (!GENERATED.has(name) && !name.includes('.test.')) addToHash(hash, join(path, name));
  }
}

/** Does the work unless the stamp shows that it was done for these very inputs. */
export function unlessCurrent({ stamp, inputs, settings = '' }, work) {
  const hash = createHash('sha256').update(settings);
  for (const input of inputs) addToHash(hash, input);
  const digest = hash.digest('hex');
  const file = join(root, stamp);
  if (existsSync(file) && readFileSync(file, 'utf8') === digest) return;
  rmSync(file, { force: true });
  work();
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, digest);
}
