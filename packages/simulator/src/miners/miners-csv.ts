import type { SimulatedMiner } from './simulated-miner';

/** The agent's miners file for these. A name or password must hold no comma or quote. */
export function minersCsv(
  miners: (Pick<SimulatedMiner, 'host' | 'ports'> & { name?: string; password?: string })[],
): string {
  const rows = miners.map(({ host, name, password, ports }) =>
    [host, name, password, ports.http, ports.cgminer, ports.whatsminer].join(),
  );
  return ['host,name,password,http_port,cgminer_port,whatsminer_port', ...rows].join('\n');
}
