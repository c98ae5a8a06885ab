import { existsSync } from 'node:fs';
import { RemedyError, say } from '@rigdeck/cli-kit';
import { SECOND } from '@rigdeck/contract';
import { distrustRestoredData } from '../backup/after-restore';
import { inspect } from '../backup/format';
import { restoreBackup } from '../backup/restore';
import { writeBackup } from '../backup/write';
import { contextOver, holdDatabase, reachDatabase } from '../open-context';
import { readConfig } from '../platform/config';
import { createLog } from './log';

function progressLines(total?: number): (rows: number) => void {
  let shownAt = Date.now();
  return (rows) => {
    if (Date.now() - shownAt < 2 * SECOND) return;
    shownAt = Date.now();
    const count = [rows, total].flatMap((each) => each?.toLocaleString() ?? []).join(' / ');
    console.error(say(`${count} rows`, `${count} linhas`));
  };
}

export async function backUp(file: string): Promise<void> {
  const config = readConfig(process.env);
  if (!existsSync(config.masterKeyFile)) {
    throw new RemedyError(
      `There is no server's key at ${config.masterKeyFile}. Use the same RIGDECK_ settings as the server.`,
      `Não há chave de servidor em ${config.masterKeyFile}. Use as mesmas variáveis RIGDECK_ do servidor.`,
    );
  }
  const database = await reachDatabase(config, createLog());
  const rows = await writeBackup(database.db, config, file, progressLines()).finally(
    database.close,
  );
  console.log(
    say(
      `Wrote ${rows} rows to ${file}. It holds the server's keys, so keep it as private as the server.`,
      `${rows} linhas gravadas em ${file}. Ele contém as chaves do servidor, então guarde-o com o mesmo cuidado.`,
    ),
  );
}

export async function restore(path: string, { move }: { move?: boolean }): Promise<void> {
  const config = readConfig(process.env);
  const backup = { path, ...(await inspect(path)) };
  const log = createLog();
  const database = await holdDatabase(config, log);
  await restoreBackup(database.db, config, backup, progressLines(backup.rowCount), async (trx) => {
    if (!move) await distrustRestoredData(await contextOver(config, trx, log), trx);
  }).finally(database.close);
  console.log(say(`Restored ${backup.rowCount} rows.`, `${backup.rowCount} linhas restauradas.`));
  if (move) return;
  console.log(
    say(
      'Everybody is signed out, no pending command will run, and sleeping machines stay asleep until their owners run them.',
      'Todos foram desconectados, nenhum comando pendente será executado e as máquinas em hibernação continuam assim até que seus donos as coloquem para minerar.',
    ),
  );
}
