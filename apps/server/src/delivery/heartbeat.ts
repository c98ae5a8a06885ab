import type { Context } from '../platform/context';
import { sendRequest } from './http-request';

/** Tells a watcher outside that this server is well. With its database down, it stays silent. */
export async function sendHeartbeat({ db, log }: Context, url: URL): Promise<void> {
  await db.selectFrom('server_values').select('name').limit(1).execute();
  await sendRequest(url, { method: 'GET' }).catch((error: Error) =>
    log.warn({ cause: error.message }, 'heartbeat failed'),
  );
}
