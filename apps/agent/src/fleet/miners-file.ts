import { unwatchFile, watchFile } from 'node:fs';
import { readSpreadsheet, RemedyError, rowError, type SpreadsheetRow } from '@rigdeck/cli-kit';
import { coalesce, limits, machineNameSchema } from '@rigdeck/contract';
import { MAX_ADDRESSES, parsePort } from './hosts';
import { addressKey, AddressList, entriesOf, type AddressEntry } from './address-list';

const CHECK_EVERY_MS = 1000;

const columns = {
  host: ['host', 'ip', 'ip address', 'address', 'range', 'endereço', 'endereço ip', 'faixa'],
  name: ['name', 'machine name', 'miner name', 'nome', 'nome da máquina'],
  username: ['username', 'user', 'login', 'usuário', 'nome de usuário'],
  password: ['password', 'pass', 'senha'],
  httpPort: ['http_port', 'port', 'web port', 'porta http', 'porta'],
  cgminerPort: ['cgminer_port', 'api port', 'porta cgminer'],
  whatsminerPort: ['whatsminer_port', 'porta whatsminer'],
};
type Cells = SpreadsheetRow<keyof typeof columns>['cells'];

/** The entries of the file, laid over those of the command line. */
export async function readMinersFile(
  path: string,
  others: AddressEntry[] = [],
): Promise<AddressList> {
  const entries = new AddressList().add(others);
  const rowByAddress = new Map<string, { number: number; text: string }>();
  const layout = {
    columns,
    required: ['host'],
    plainListOf: 'host',
    maxRows: MAX_ADDRESSES,
  } as const;
  for await (const { number, cells } of readSpreadsheet(path, layout)) {
    if (cells.host.startsWith('#')) continue;
    try {
      const found = entriesOfRow(cells);
      entries.add(found);
      const [single] = found;
      if (!single || single.inRange) continue;
      const text = JSON.stringify(single);
      const earlier = rowByAddress.get(addressKey(single.address));
      if (earlier && earlier.text !== text) throw listedTwice(cells.host, earlier.number);
      rowByAddress.set(addressKey(single.address), { number, text });
    } catch (error) {
      const { message } = error as Error;
      throw rowError(path, number, message, message);
    }
  }
  if (entries.byKey.size > 0) return entries;
  throw new RemedyError(
    `${path} lists no miner. Add a row with a miner's address.`,
    `${path} não lista nenhuma máquina. Inclua uma linha com o endereço de uma delas.`,
  );
}

function entriesOfRow(cells: Cells): AddressEntry[] {
  // A spreadsheet may format a port as 4028.0, 4,028 or 4.028.
  const port = (text: string): number | undefined =>
    text ? parsePort(text.replace(/[.,]0{1,2}$|[.,\s](?=\d{3})/g, '')) : undefined;
  const name = cells.name.replace(/\s+/g, ' ');
  if (name && !machineNameSchema.safeParse(name).success) {
    throw new RemedyError(
      `a name has at most ${limits.machineName.max} characters, and no hidden ones.`,
      `o nome tem no máximo ${limits.machineName.max} caracteres, e nenhum oculto.`,
    );
  }
  return entriesOf(cells.host, {
    name: name || undefined,
    username: cells.username || undefined,
    password: cells.password || undefined,
    httpPort: port(cells.httpPort),
    cgminerPort: port(cells.cgminerPort),
    whatsminerPort: port(cells.whatsminerPort),
  });
}

function listedTwice(host: string, row: number): RemedyError {
  return new RemedyError(
    `${host} is also in row ${row}, with other details. Keep one of them.`,
    `${host} também está na linha ${row}, com outros dados. Mantenha só uma delas.`,
  );
}

/** Polls the file's status, which also sees an editor replace it. `reload` must not throw. */
export function watchMinersFile(path: string, reload: () => Promise<void>): () => void {
  const reloadInTurn = coalesce(reload);
  const listener = (): void => void reloadInTurn();
  watchFile(path, { interval: CHECK_EVERY_MS }, listener);
  return () => unwatchFile(path, listener);
}
