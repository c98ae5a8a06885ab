#!/usr/bin/env node
import { homedir } from 'node:os';
import { join } from 'node:path';
import { runProgram, say } from '@rigdeck/cli-kit';
import { Command, Option } from 'commander';
import manifest from '../../package.json' with { type: 'json' };
import { usualPorts } from '../drivers/driver';
import { parsePort } from '../fleet/hosts';
import { probe } from './probe';
import { run } from './run';

const DEFAULT_PAGE_PORT = 8444;

const program = new Command('rigdeck-agent')
  .description(
    say('The Rigdeck relay for mining machines.', 'O relay do Rigdeck para máquinas de mineração.'),
  )
  .version(manifest.version);

program
  .command('run')
  .description(
    say(
      'Report the listed miners to a server, and carry out its commands.',
      'Informa as máquinas listadas a um servidor e executa os comandos dele.',
    ),
  )
  .requiredOption('--server <URL>', say('the server’s https address', 'endereço https do servidor'))
  .option(
    '--ca <FILE>',
    say(
      'the server’s CA certificate, if it is a private one',
      'certificado da CA do servidor, se ela for privada',
    ),
  )
  .option(
    '--data-dir <DIR>',
    say(
      'where the relay keeps its secret and journal',
      'onde o relay guarda seu segredo e seu registro de comandos',
    ),
    join(homedir(), '.rigdeck-agent'),
  )
  .option(
    '--page-host <HOST>',
    say(
      'where the local page listens; 0.0.0.0 opens it to the LAN',
      'endereço da página local; 0.0.0.0 a abre para a rede local',
    ),
    '127.0.0.1',
  )
  .option(
    '--page-port <PORT>',
    say('the local page’s port; 0 picks a free one', 'porta da página local; 0 escolhe uma livre'),
    (text) => (text === '0' ? 0 : parsePort(text)),
    DEFAULT_PAGE_PORT,
  )
  .option(
    '--miner <HOST>',
    say(
      'an address, a name or a range; may be repeated',
      'um endereço, um nome ou uma faixa; pode ser repetido',
    ),
    (host, earlier: string[] = []) => [...earlier, host],
  )
  .option(
    '--miners <FILE>',
    say(
      'a CSV file of miners, reloaded when it changes',
      'arquivo CSV de máquinas, recarregado quando muda',
    ),
  )
  .action(run);

const probeCommand = program
  .command('probe')
  .description(
    say(
      'Read one miner, and print its report as JSON.',
      'Lê uma máquina e mostra o relatório dela em JSON.',
    ),
  )
  .argument(
    '<HOST>',
    say(
      'an address or a name, with any :port for HTTP',
      'um endereço ou um nome, com :porta opcional para HTTP',
    ),
  )
  .option('--username <NAME>', say('by default the factory one', 'por padrão, o de fábrica'))
  .addOption(
    new Option(
      '--password <PASSWORD>',
      say('by default the factory one', 'por padrão, a de fábrica'),
    ).env('RIGDECK_MINER_PASSWORD'),
  )
  .action(probe);
for (const [api, port] of Object.entries(usualPorts)) {
  probeCommand.option(
    `--${api}-port <PORT>`,
    say(`its ${api} port`, `porta ${api} da máquina`),
    parsePort,
    port,
  );
}

await runProgram(program);
