#!/usr/bin/env node
import { runProgram, say } from '@rigdeck/cli-kit';
import { Command, Option } from 'commander';
import { version } from '../version';
import { dateOrders } from '../warranty/written-date';

const program = new Command('rigdeck')
  .description(
    say('The Rigdeck server and its host commands.', 'O servidor Rigdeck e seus comandos.'),
  )
  .version(version);

// Each command loads only its own code, so the small ones answer at once.
program
  .command('serve')
  .description(
    say('serve the API, the sockets and the web app', 'serve a API, os sockets e o app web'),
  )
  .option(
    '--miner <HOST>',
    say(
      'also run a relay for this address, name or range; may be repeated',
      'executa também um relay para este endereço, nome ou faixa; pode ser repetido',
    ),
    (host, earlier: string[] = []) => [...earlier, host],
  )
  .option(
    '--miners <FILE>',
    say(
      'also run a relay for the miners in this CSV file',
      'executa também um relay para as máquinas deste arquivo CSV',
    ),
  )
  .action(async (options) => (await import('./serve')).serve(options));

program
  .command('demo')
  .description(
    say('serve a throwaway fleet of simulated miners', 'serve uma frota simulada e descartável'),
  )
  .option('--machines <count>', say('how many miners', 'quantas máquinas'), '12')
  .action(async (options) => (await import('./demo/demo')).demo(options));

program
  .command('mail <address>')
  .description(say('show the newest spooled mail', 'mostra o e-mail guardado mais recente'))
  .option('--code', say('show only the newest code', 'mostra só o código mais recente'))
  .action(async (address, options) => (await import('./mail')).showMail(address, options));

program
  .command('warranty')
  .description(say('manage warranty records', 'gerencia os registros de garantia'))
  .command('import <file>')
  .description(
    say(
      'import a CSV file with serial, model, ship date and warranty end',
      'importa um CSV com número de série, modelo, data de envio e fim da garantia',
    ),
  )
  .addOption(
    new Option(
      '--date-order <order>',
      say('day, month or year first', 'dia, mês ou ano primeiro'),
    ).choices(dateOrders),
  )
  .action(async (file, options) =>
    (await import('./host-commands')).importWarranties(file, options),
  );

program
  .command('release-serial <serial>')
  .description(
    say('unbind a machine from whoever has it', 'desvincula uma máquina de quem a tiver'),
  )
  .action(async (serial) => (await import('./host-commands')).release(serial));

program
  .command('revoke-sessions <address>')
  .description(say('sign an account out everywhere', 'encerra todas as sessões de uma conta'))
  .action(async (address) => (await import('./host-commands')).revokeSessions(address));

program
  .command('remove-authenticator <address>')
  .description(
    say("remove an account's authenticator app", 'remove o app autenticador de uma conta'),
  )
  .action(async (address) => (await import('./host-commands')).removeAuthenticator(address));

program
  .command('backup <file>')
  .description(
    say('write all data and keys to one file', 'grava todos os dados e chaves em um arquivo'),
  )
  .action(async (file) => (await import('./backup')).backUp(file));

program
  .command('restore <file>')
  .description(say('load a backup into an empty database', 'carrega um backup em um banco vazio'))
  .option(
    '--move',
    say(
      'keep sessions and pending commands too, for a backup of a stopped server',
      'mantém também sessões e comandos pendentes, para o backup de um servidor parado',
    ),
  )
  .action(async (file, options) => (await import('./backup')).restore(file, options));

await runProgram(program);
