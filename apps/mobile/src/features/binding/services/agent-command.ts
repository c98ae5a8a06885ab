import type { ServerInfo } from '@rigdeck/contract';

/** Opens the relay's page to the LAN, so that a phone can reach it. */
export function agentCommand({ publicUrl, privateCa }: ServerInfo, minerAddress: string): string {
  const { origin } = new URL(publicUrl);
  // A shell would take the brackets of an IPv6 address for a pattern.
  const server = origin.includes('[') ? `"${origin}"` : origin;
  const ca = privateCa ? ' --ca ca.pem' : '';
  return `rigdeck-agent run --server ${server}${ca} --page-host 0.0.0.0 --miner ${minerAddress}`;
}

export function servesOnlyItself({ publicUrl }: ServerInfo): boolean {
  return /^(localhost|127(\.\d+){3}|\[::1\])$/.test(new URL(publicUrl).hostname);
}
