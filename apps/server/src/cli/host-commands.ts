import { RemedyError, say } from '@rigdeck/cli-kit';
import { removeAuthenticatorOf, revokeSessionsOf } from '../auth/recovery/host-remedies';
import { releaseSerial } from '../machines/release-serial';
import { createContext, reachDatabase } from '../open-context';
import { readConfig } from '../platform/config';
import type { Context } from '../platform/context';
import { readWarrantyFile } from '../warranty/csv-file';
import { storeWarranties } from '../warranty/source';
import type { DateOrder } from '../warranty/written-date';
import { createLog } from './log';

async function withContext<T>(work: (ctx: Context) => Promise<T>): Promise<T> {
  const config = readConfig(process.env);
  const log = createLog();
  const database = await reachDatabase(config, log);
  try {
    return await work(await createContext(config, database.db, log));
  } finally {
    await database.close();
  }
}

export async function importWarranties(
  file: string,
  options: { dateOrder?: DateOrder },
): Promise<void> {
  const rows = await readWarrantyFile(file, options.dateOrder);
  console.log(
    say(
      'The file is valid. If the import is interrupted, run it again.',
      'O arquivo é válido. Se a importação for interrompida, execute-a de novo.',
    ),
  );
  await withContext(({ db }) => storeWarranties(db, rows));
  console.log(say(`Records imported: ${rows.length}`, `Registros importados: ${rows.length}`));
}

export async function release(typedSerial: string): Promise<void> {
  const serial = typedSerial.trim().toUpperCase();
  if (!(await withContext((ctx) => releaseSerial(ctx, serial)))) {
    throw new RemedyError(
      `No account has ${serial} bound. Check the serial number.`,
      `Nenhuma conta tem ${serial} vinculada. Confira o número de série.`,
    );
  }
  console.log(say(`${serial} can be bound again.`, `${serial} pode ser vinculada de novo.`));
}

const noSuchAccount = (address: string): RemedyError =>
  new RemedyError(
    `No account has the address ${address}. Check its spelling.`,
    `Nenhuma conta tem o endereço ${address}. Confira a grafia.`,
  );

export async function revokeSessions(address: string): Promise<void> {
  const ended = await withContext((ctx) => revokeSessionsOf(ctx, address));
  if (ended === null) throw noSuchAccount(address);
  console.log(say(`Sessions ended: ${ended}`, `Sessões encerradas: ${ended}`));
}

export async function removeAuthenticator(address: string): Promise<void> {
  const hadOne = await withContext((ctx) => removeAuthenticatorOf(ctx, address));
  if (hadOne === null) throw noSuchAccount(address);
  console.log(
    hadOne
      ? say('The authenticator app was removed.', 'O app autenticador foi removido.')
      : say('That account has no authenticator app.', 'Essa conta não tem app autenticador.'),
  );
}
