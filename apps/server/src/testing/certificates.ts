import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import { readConfig } from '../platform/config';
import { caFileOf, loadTls } from '../platform/tls';

const root = await mkdtemp(join(tmpdir(), 'rigdeck-certificates-'));
afterAll(() => rm(root, { recursive: true, force: true }));

/** A new CA in a throwaway folder, and its certificate for localhost. */
export async function newCertificate() {
  const folder = await mkdtemp(join(root, 'ca-'));
  const config = readConfig({ RIGDECK_DATA_DIR: folder });
  const { cert, key } = await loadTls(config);
  return { folder, caFile: caFileOf(config), cert: String(cert), key: String(key) };
}
