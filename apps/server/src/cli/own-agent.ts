import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { RemedyError, say } from '@rigdeck/cli-kit';
import { SECOND } from '@rigdeck/contract';
import type { Config } from '../platform/config';
import { caFileOf } from '../platform/tls';
import { agentProgram } from './built-files';

const RESTART_AFTER_MS = 5 * SECOND;

/** As `rigdeck-agent run` takes them. */
export interface MinerOptions {
  miner?: string[];
  miners?: string;
}

/** By what the server listens on, a name of this computer that its own certificate covers. */
const loopbackNames: Record<string, string> = {
  '127.0.0.1': '127.0.0.1',
  '0.0.0.0': '127.0.0.1',
  '::': 'localhost',
  '::1': 'localhost',
  localhost: 'localhost',
};

function argumentsOf(config: Config, { miner = [], miners }: MinerOptions): string[] {
  const loopback = !config.ownCertificate && loopbackNames[config.host];
  return [
    'run',
    `--server=${loopback ? `https://${loopback}:${config.port}` : config.publicUrl.origin}`,
    ...(config.ownCertificate ? [] : [`--ca=${caFileOf(config)}`]),
    `--data-dir=${join(config.dataDir, 'relay')}`,
    '--page-port=0',
    ...miner.map((host) => `--miner=${host}`),
    ...(miners ? [`--miners=${miners}`] : []),
  ];
}

/** Runs an agent for this server, and starts it again if it dies. Resolves with the way to stop it. */
export async function startOwnAgent(
  config: Config,
  miners: MinerOptions,
  print: (text: Buffer) => void,
): Promise<() => Promise<void>> {
  const start = (): ChildProcess => {
    const started = fork(agentProgram, argumentsOf(config, miners), {
      execArgv: [],
      stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
    });
    started.stdout?.on('data', print);
    return started;
  };
  let child = start();
  // It prints nothing until it has accepted its options and its folder.
  await new Promise((resolve, reject) => {
    child.stdout?.once('data', resolve);
    child.once('exit', () =>
      reject(
        new RemedyError(
          'The relay did not start, for the reason above.',
          'O relay não iniciou, pelo motivo acima.',
        ),
      ),
    );
  });

  let restart: NodeJS.Timeout | undefined;
  const restartSoon = (): void => {
    console.error(say('The relay has stopped.', 'O relay parou.'));
    restart = setTimeout(() => (child = start().once('exit', restartSoon)), RESTART_AFTER_MS);
  };
  child.once('exit', restartSoon);
  return async () => {
    clearTimeout(restart);
    child.off('exit', restartSoon);
    if (child.exitCode !== null || child.signalCode !== null) return;
    // Not a signal: Ctrl+C has sent it one already, and a second would cut its commands short.
    if (child.connected) child.disconnect();
    await once(child, 'exit');
  };
}
