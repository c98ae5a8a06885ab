// Drives the built programs from outside, as a host and an owner would.
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { authApi } from '@rigdeck/contract';
import { minersCsv, type SimulatedMiner } from '@rigdeck/simulator';
import { ApiClient } from '../../apps/server/src/testing/client';
import { freePort } from '../../apps/server/src/testing/free-port';
import { until } from '../../apps/server/src/testing/until';
import { PASSWORD } from '../../apps/server/src/testing/users';

export { PASSWORD };

type Env = Record<string, string>;

const built = (name: string) => fileURLToPath(new URL(`../../dist/${name}.js`, import.meta.url));
export const builtPrograms = { rigdeck: built('rigdeck'), agent: built('rigdeck-agent') };

const cleanups: (() => Promise<unknown>)[] = [];

/** Ends every process and removes every folder that this module made. */
export async function cleanUp() {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
}

export async function scratchFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'rigdeck-test-'));
  cleanups.push(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

// Nothing of the test runner's or the developer's own settings reaches a program.
const cleanEnv = (env: Env) => ({ PATH: process.env.PATH, LANG: 'en_US.UTF-8', ...env });

export function runToEnd(program: string, args: string[], env: Env = {}) {
  return new Promise<{ code: number; stdout: string; stderr: string }>((resolve) => {
    execFile(program, args, { env: cleanEnv(env) }, (error, stdout, stderr) =>
      resolve({ code: error ? Number(error.code) : 0, stdout, stderr }),
    );
  });
}

export function launch(program: string, args: string[], env: Env = {}) {
  const child = spawn(program, args, { env: cleanEnv(env) });
  const exited = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const stop = async (signal: NodeJS.Signals = 'SIGTERM') => {
    child.kill(signal);
    return (await exited)[0] as number | null;
  };
  cleanups.push(() => stop('SIGKILL'));
  return {
    pid: child.pid!,
    output: () => output,
    stop,
    printed: (pattern: RegExp) =>
      until(() => {
        if (child.exitCode !== null && !pattern.test(output)) throw new Error(output);
        return pattern.exec(output);
      }, 120_000),
  };
}

export type Host = Awaited<ReturnType<typeof newHost>>;

/** A data folder and a port, with the commands that a host runs on them. */
export async function newHost(settings: Env = {}, program = builtPrograms.rigdeck) {
  const dataDir = join(await scratchFolder(), 'data');
  const env = { RIGDECK_DATA_DIR: dataDir, RIGDECK_PORT: String(await freePort()), ...settings };
  const url = `https://localhost:${env.RIGDECK_PORT}`;
  const caFile = join(env.RIGDECK_DATA_DIR, 'tls', 'ca.pem');
  const run = (...args: string[]) => runToEnd(program, args, env);
  return {
    env,
    url,
    caFile,
    run,
    client: async () => new ApiClient(url, await readFile(caFile, 'utf8')),
    async serve() {
      const server = launch(program, ['serve'], env);
      await server.printed(/Rigdeck is running/);
      return server;
    },
  };
}

/** Registers as a newcomer does, with the code from `rigdeck mail`. */
export async function register(host: Host, anonymous: ApiClient, email = 'owner@example.com') {
  const body = { email, password: PASSWORD, deviceLabel: 'Test phone' };
  const { challengeId } = await anonymous.call(authApi.register, { body });
  const code = await until(async () => (await host.run('mail', email, '--code')).stdout.trim());
  const tokens = await anonymous.call(authApi.verifyCode, { body: { challengeId, code } });
  const client = anonymous.with({ authorization: `Bearer ${tokens.accessToken}` });
  return Object.assign(client, { email, tokens });
}

export async function startAgent(
  server: { url: string; caFile: string },
  miners: Pick<SimulatedMiner, 'host' | 'ports'>[],
  options: { program?: string; env?: Env; folder?: string } = {},
) {
  const { program = builtPrograms.agent, env, folder = await scratchFolder() } = options;
  const file = join(folder, 'miners.csv');
  await writeFile(file, minersCsv(miners));
  const link = ['--server', server.url, '--ca', server.caFile];
  const args = ['run', ...link, '--page-port', '0', '--miners', file];
  const launchOn = (dataDir: string) => launch(program, [...args, '--data-dir', dataDir], env);
  return { ...launchOn(folder), folder, minersFile: file, launchOn };
}

/** Starts a new agent for these miners, and resolves once it shows its code and a serial. */
export async function launchAgent(...args: Parameters<typeof startAgent>) {
  const agent = await startAgent(...args);
  const [, claimCode, serial] = await agent.printed(/Claim code: (\S+)\n +(\w+)/);
  return { ...agent, claimCode: claimCode!, serial: serial! };
}
