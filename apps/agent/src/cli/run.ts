import { once } from 'node:events';
import { RemedyError, say, shutdownSignal } from '@rigdeck/cli-kit';
import { openAgent } from '../agent';
import { startSystemClock } from '../platform/clock';
import { AddressList, entriesOf } from '../fleet/address-list';
import { readMinersFile, watchMinersFile } from '../fleet/miners-file';
import { agentSocketUrl, readCaFile } from '../link/server-address';
import { startPage } from '../page/page-server';
import { DataFolder } from '../platform/data-folder';
import { announcer } from './announcer';

export interface RunOptions {
  server: string;
  ca?: string;
  dataDir: string;
  pageHost: string;
  pagePort: number;
  miner?: string[];
  miners?: string;
}

export async function run(options: RunOptions): Promise<void> {
  const { miners: minersPath } = options;
  const serverUrl = agentSocketUrl(options.server);
  const ca = options.ca === undefined ? undefined : await readCaFile(options.ca);
  const named = (options.miner ?? []).flatMap((host) => entriesOf(host));
  if (named.length === 0 && !minersPath) {
    throw new RemedyError(
      'No miner is listed. Add --miner with an address or a range, or --miners with a CSV file.',
      'Nenhuma máquina foi listada. Use --miner com um endereço ou uma faixa, ou --miners com um arquivo CSV.',
    );
  }
  const addresses = minersPath
    ? await readMinersFile(minersPath, named)
    : new AddressList().add(named);

  // `disconnect`: the server that started this agent has stopped, or died.
  const stopRequested = Promise.race([shutdownSignal(), once(process, 'disconnect')]);
  const folder = await DataFolder.open(options.dataDir);
  const announce = announcer();
  const agent = await openAgent({
    serverUrl,
    ca,
    folder,
    addresses,
    clock: startSystemClock(),
    onChange: () => announce(agent.link, agent.fleet.list()),
    log: console.error,
  });
  const { fleet, link } = agent;
  let minersFileProblem: string | undefined;
  const page = await startPage({
    host: options.pageHost,
    port: options.pagePort,
    folder,
    facts: () => ({
      linkState: link.state,
      claimCode: link.claimCode,
      isFolderUnwritable: agent.health.trouble === 'folder_unwritable',
      minersFileProblem,
      rows: fleet.rows(),
    }),
  });
  console.log(`${say('Local page', 'Página local')}: ${page.urls.join('  ')}`);
  console.log(`${say('Its certificate', 'Certificado dela')} (SHA-256): ${page.fingerprint}`);
  agent.start();

  async function reload(path: string): Promise<void> {
    try {
      fleet.watch(await readMinersFile(path, named));
      minersFileProblem = undefined;
      console.log(say(`Reloaded ${path}.`, `${path} foi recarregado.`));
    } catch (error) {
      minersFileProblem = (error as Error).message;
      const kept = say(
        'The last good list stays in use.',
        'A última lista válida continua em uso.',
      );
      console.error(`${minersFileProblem} ${kept}`);
    }
  }
  const stopWatching = minersPath
    ? watchMinersFile(minersPath, () => reload(minersPath))
    : undefined;

  await stopRequested;
  stopWatching?.();
  page.close();
  await agent.stop();
  // Sockets to dead miners would hold the process until they time out.
  process.exit(0);
}
