import type { ServerInfo } from '@rigdeck/contract';

export const INSTALL_COMMAND = ['npm install -g', './rigdeck-agent-*.tgz'];

/** The program, then each option. It opens the agent's page to the LAN, for a phone to reach. */
export function agentCommand({ publicUrl, privateCa }: ServerInfo, minerAddress: string): string[] {
  const { origin } = new URL(publicUrl);
  // A shell would take the brackets of an IPv6 address for a pattern.
  const server = origin.includes('[') ? `"${origin}"` : origin;
  return [
    'rigdeck-agent run',
    `--server ${server}`,
    ...(privateCa ? ['--ca ca.pem'] : []),
    '--page-host 0.0.0.0',
    `--miner ${minerAddress}`,
  ];
}

export function servesOnlyItself({ publicUrl }: ServerInfo): boolean {
  return /^(localhost|127(\.\d+){3}|\[::1\])$/.test(new URL(publicUrl).hostname);
}
