import { randomBytes } from 'node:crypto';
import { RemedyError } from '@rigdeck/cli-kit';
import type { DataFolder } from '../platform/data-folder';

const FILE = 'secret';

/** What the server knows this agent by. It is made at the first start. */
export async function loadSecret(folder: DataFolder): Promise<string> {
  const stored = (await folder.read(FILE))?.trim();
  if (stored === undefined) {
    const secret = randomBytes(32).toString('base64url');
    await folder.replace(FILE, secret);
    return secret;
  }
  if (/^[\w-]{43}=?$/.test(stored)) return stored;
  const path = folder.pathOf(FILE);
  throw new RemedyError(
    `${path} is damaged, so the server would not know this relay. Restore it from a backup. Or delete it, start the relay again, and choose Add machine, then Replace a relay, in the app.`,
    `${path} está danificado, e o servidor não reconheceria este relay. Restaure-o de um backup. Ou apague-o, inicie o relay de novo e, no app, escolha Adicionar máquina e Substituir um relay.`,
  );
}
