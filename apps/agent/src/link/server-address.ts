import { X509Certificate } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { RemedyError } from '@rigdeck/cli-kit';

/** The agent's socket at the server that people know by its https address. */
export function agentSocketUrl(serverUrl: string): URL {
  const url = URL.canParse(serverUrl) ? new URL(serverUrl) : undefined;
  if (url?.protocol !== 'https:' && url?.protocol !== 'wss:') {
    throw new RemedyError(
      `The server's address must start with https:// or wss://, because the relay sends nothing unencrypted. It was "${serverUrl}".`,
      `O endereço do servidor deve começar com https:// ou wss://, pois o relay não envia nada sem criptografia. Foi informado "${serverUrl}".`,
    );
  }
  return new URL(`wss://${url.host}${url.pathname.replace(/(\/agent|\/app)?\/*$/, '')}/agent`);
}

export async function readCaFile(path: string): Promise<string> {
  try {
    const pem = await readFile(path, 'utf8');
    new X509Certificate(pem);
    return pem;
  } catch {
    throw new RemedyError(
      `Cannot read a PEM certificate from ${path}. Copy tls/ca.pem from the server's data folder.`,
      `Não foi possível ler um certificado PEM em ${path}. Copie tls/ca.pem da pasta de dados do servidor.`,
    );
  }
}
