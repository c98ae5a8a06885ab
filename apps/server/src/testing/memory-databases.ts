import { sql } from 'kysely';
import type { Logger } from 'pino';
import type { Database } from '../platform/db/database';
import { openEmbedded } from '../platform/db/embedded';
import { migratedImage } from './migrated-image';

// Starting one costs several times as much as migrating it again, so they live until the process exits.
const spare: Database[] = [];

export const emptyDatabase = ({ db }: Pick<Database, 'db'>) =>
  sql`drop schema public cascade; create schema public`.execute(db);

export const borrowMemoryDatabase = async (log: Logger) =>
  spare.pop() ?? openEmbedded({ image: await migratedImage() }, log);

export async function returnMemoryDatabase(database: Database) {
  await emptyDatabase(database);
  spare.push(database);
}
