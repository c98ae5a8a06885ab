import { execFileSync } from 'node:child_process';
import { cp, mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { AGENT_PACKAGE_FILE } from '@rigdeck/contract';
import { afterAll, expect, test } from 'vitest';
import { doMainJob } from '../system/main-job';
import { cleanUp, newHost, register, scratchFolder } from '../system/programs';

afterAll(cleanUp);

// A script's npm_ variables would aim the inner npm at this checkout.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) =>
      !/^(npm_(?!config_(cache|registry|userconfig))|INIT_CWD|NODE_ENV|VITEST)/.test(name),
  ),
);
const run = (cwd, program, ...args) =>
  execFileSync(program, args, { cwd, env, encoding: 'utf8', maxBuffer: 2 ** 26 }).trim();

async function pack(...args) {
  const folder = await scratchFolder();
  const printed = run('.', 'npm', 'pack', '--silent', '--pack-destination', folder, ...args);
  return join(folder, printed.split('\n').at(-1));
}

async function install(source) {
  const folder = await scratchFolder();
  await writeFile(join(folder, 'package.json'), '{}');
  run(folder, 'npm', 'install', '--no-audit', '--prefer-offline', source);
  return (program) => join(folder, 'node_modules', '.bin', program);
}

/** The work tree as a repository of its own, so that changes not yet committed count too. */
async function gitUrl() {
  const repository = join(await scratchFolder(), 'rigdeck');
  await mkdir(repository);
  const listed = (...flags) => run('.', 'git', 'ls-files', '-z', ...flags).split('\0');
  const deleted = new Set(listed('--deleted'));
  for (const file of listed('--cached', '--others', '--exclude-standard')) {
    if (!deleted.has(file)) await cp(file, join(repository, file));
  }
  run(repository, 'git', 'init', '--quiet');
  run(repository, 'git', 'add', '.');
  const author = ['-c', 'user.name=Test', '-c', 'user.email=test@example.com'];
  run(repository, 'git', ...author, 'commit', '--quiet', '--no-gpg-sign', '-m', 'Snapshot');
  return `git+${pathToFileURL(repository).href}`;
}

async function hibernateThrough(programs) {
  const host = await newHost({}, programs.rigdeck);
  await host.serve();
  const client = await host.client();
  const page = await (await client.fetch('/app/')).text();
  const script = await client.fetch(/<script src="([^"]+)"/.exec(page)[1]);
  expect(await script.text()).toContain('No machines yet');
  await doMainJob(await register(host, client), host, { program: programs.agent });
}

test.each([
  ['the tarball', pack],
  ['a git URL', gitUrl],
])('installed from %s, both programs do the main job', async (_, source) => {
  const bin = await install(await source());
  await hibernateThrough({ rigdeck: bin('rigdeck'), agent: bin('rigdeck-agent') });
});

test('the package that the server hands out does the main job', async () => {
  const host = await newHost();
  await host.serve();
  const client = await host.client();
  const file = join(await scratchFolder(), AGENT_PACKAGE_FILE);
  await writeFile(file, (await client.fetch(`/${AGENT_PACKAGE_FILE}`)).body);
  const bin = await install(file);
  await doMainJob(await register(host, client), host, { program: bin('rigdeck-agent') });
});
