import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';

const tsx = new URL('../../../../scripts/register-tsx.js', import.meta.url).href;
const main = fileURLToPath(new URL('../cli/main.ts', import.meta.url));

/** The real command, from source. It is killed when the test ends. */
export function spawnAgent(args: string[], env: NodeJS.ProcessEnv = {}) {
  const child = spawn(process.execPath, ['--import', tsx, main, ...args], {
    env: { ...process.env, LC_ALL: 'en_US.UTF-8', ...env },
  });
  const exited = once(child, 'close').then(([code]) => code as number | null);
  const agent = { child, exited, output: '' };
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (agent.output += text));
  }
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exited;
  });
  return agent;
}
