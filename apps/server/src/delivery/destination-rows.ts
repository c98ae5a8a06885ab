import type { Destination, DestinationInput } from '@rigdeck/contract';
import type { Selectable } from 'kysely';
import type { Db, Tables } from '../platform/db/database';
import type { Keys } from '../platform/keys';

export type DestinationRow = Selectable<Tables['destinations']>;
type Secrets = Pick<DestinationInput, 'url' | 'token'>;

export function sealSecrets(keys: Keys, id: string, { url, token }: Secrets): string {
  return keys.seal(JSON.stringify({ url, token }), id);
}

export function unsealSecrets(keys: Keys, { id, sealed }: DestinationRow): Secrets {
  return JSON.parse(keys.unseal(sealed, id)) as Secrets;
}

export function findDestination(db: Db, id: string): Promise<DestinationRow | undefined> {
  return db.selectFrom('destinations').selectAll().where('id', '=', id).executeTakeFirst();
}

export function viewDestination(row: DestinationRow): Destination {
  return {
    id: row.id,
    host: row.host,
    format: row.format,
    minSeverity: row.min_severity,
    createdAt: row.created_at.toISOString(),
    lastDeliveredAt: row.delivered_at?.toISOString() ?? null,
    lastFailure: row.last_failure,
  };
}

export async function listDestinations(db: Db, userId: string): Promise<Destination[]> {
  const rows = await db
    .selectFrom('destinations')
    .selectAll()
    .where('user_id', '=', userId)
    .orderBy('created_at')
    .orderBy('id')
    .execute();
  return rows.map(viewDestination);
}
