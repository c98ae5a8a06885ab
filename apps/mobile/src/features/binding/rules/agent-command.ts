import { AGENT_PACKAGE_FILE, type ServerInfo } from '@rigdeck/contract';

function shellUrl({ publicUrl }: ServerInfo, path = ''): string {
  const url = new URL(publicUrl).origin + path;
  // A shell would take the brackets of an IPv6 address for a pattern.
  return url.includes('[') ? `"${url}"` : url;
}

export function installCommand(server: ServerInfo): string[] {
  return [
    server.privateCa ? 'curl -fO --cacert ca.pem' : 'curl -fO',
    shellUrl(server, `/${AGENT_PACKAGE_FILE}`),
    '&& npm install -g',
    `./${AGENT_PACKAGE_FILE}`,
  ];
}

/** Whole lines that write ca.pem. Empty for a server with a public certificate. */
export function saveCaCommand({ caCertificate }: ServerInfo): string {
  return caCertificate ? `cat > ca.pem <<'END'\n${caCertificate.trim()}\nEND\n` : '';
}

/** The program, then each option. It opens the agent's page to the LAN, for a phone to reach. */
export function agentCommand(server: ServerInfo, minerAddress: string): string[] {
  return [
    'rigdeck-agent run',
    `--server ${shellUrl(server)}`,
    ...(server.privateCa ? ['--ca ca.pem'] : []),
    '--page-host 0.0.0.0',
    `--miner ${minerAddress}`,
  ];
}

export function servesOnlyItself({ publicUrl }: ServerInfo): boolean {
  return /^(localhost|127(\.\d+){3}|\[::1\])$/.test(new URL(publicUrl).hostname);
}
