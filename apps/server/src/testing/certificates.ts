import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readConfig } from '../platform/config';
import { caFileOf, loadTls } from '../platform/tls';

const folders: string[] = [];

export const removeCertificates = () =>
  Promise.all(folders.splice(0).map((folder) => rm(folder, { recursive: true, force: true })));

/** A new CA in a throwaway folder, and its certificate for localhost. */
export async function newCertificate() {
  const folder = await mkdtemp(join(tmpdir(), 'rigdeck-ca-'));
  folders.push(folder);
  const config = readConfig({ RIGDECK_DATA_DIR: folder });
  const { cert, key } = await loadTls(config);
  return { folder, caFile: caFileOf(config), cert: String(cert), key: String(key) };
}
