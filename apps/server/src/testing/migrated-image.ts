import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { migrations } from '../migrations';
import { kyselyOver } from '../platform/db/database';
import { migrate } from '../platform/db/migrate';

// An install empties this folder, so an image never outlives its PGlite version.
const folder = fileURLToPath(new URL('../../../../node_modules/.cache/rigdeck', import.meta.url));
const digest = createHash('sha256').update(JSON.stringify(migrations)).digest('hex');
const file = `${folder}/${digest.slice(0, 16)}.tar`;

async function writeImage() {
  const { PGlite } = await import('@electric-sql/pglite');
  const { createPgConfig } = await import('@electric-sql/pglite/node-postgres');
  const { Client } = await import('pg');
  const pglite = await PGlite.create();
  const client = new Client(createPgConfig(pglite));
  await client.connect();
  const connection = { query: client.query.bind(client), release() {} };
  await migrate(
    kyselyOver(async () => connection),
    migrations,
  );
  await pglite.exec('checkpoint');
  const image = await pglite.dumpDataDir('none');
  await pglite.close();
  const draft = `${file}.${randomUUID()}`;
  await mkdir(folder, { recursive: true });
  await writeFile(draft, image.stream());
  await rename(draft, file);
}

/** An empty embedded database at today's schema. Making one costs five times as much as loading it. */
export async function migratedImage() {
  if (!existsSync(file)) await writeImage();
  return new Blob([await readFile(file)]);
}
