import { existsSync } from 'node:fs';
import { RemedyError, say } from '@rigdeck/cli-kit';
import { SECOND } from '@rigdeck/contract';
import { inspect } from '../backup/format';
import { restoreBackup } from '../backup/restore';
import { writeBackup } from '../backup/write';
import { holdDatabase, reachDatabase } from '../open-context';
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

export async function restore(path: string): Promise<void> {
  const config = readConfig(process.env);
  const backup = { path, ...(await inspect(path)) };
  const database = await holdDatabase(config, createLog());
  const progress = progressLines(backup.rowCount);
  await restoreBackup(database.db, config, backup, progress).finally(database.close);
  console.log(say(`Restored ${backup.rowCount} rows.`, `${backup.rowCount} linhas restauradas.`));
}
