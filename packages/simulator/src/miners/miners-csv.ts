import type { SimulatedMiner } from './simulated-miner';

/** The agent's miners file for these. A name must hold no comma or quote. */
export function minersCsv(
  miners: (Pick<SimulatedMiner, 'host' | 'ports'> & { name?: string })[],
): string {
  const rows = miners.map(({ host, name, ports }) =>
    [host, name, ports.http, ports.cgminer, ports.whatsminer].join(),
  );
  return ['host,name,http_port,cgminer_port,whatsminer_port', ...rows].join('\n');
}
