import { inject } from 'vitest';
import { startStandIn, type StandIn, type StandInOptions } from './stand-in';
import { createDatabase } from './throwaway-postgres';

export { newAgent, newFleet } from './fleets';
export { until } from './until';
export { newUser } from './users';

/** True in the `postgres` project. The embedded database has one connection, so it shows no race. */
export const onPostgres = inject('postgresUrl') !== undefined;

const started: StandIn[] = [];

export const stopTestServers = () => Promise.all(started.splice(0).map((server) => server.stop()));

/** The setting for a new, empty database of this project's kind. */
export async function databaseEnv(): Promise<Record<string, string>> {
  const postgresUrl = inject('postgresUrl');
  return postgresUrl ? { RIGDECK_DATABASE_URL: await createDatabase(postgresUrl) } : {};
}

/** It takes seconds to start, so a file shares one and each test makes its own users. */
export async function startTestServer(options: StandInOptions = {}) {
  const env = { ...(await databaseEnv()), ...options.env };
  const server = await startStandIn({ ...options, env });
  started.push(server);
  return server;
}

/** Another server on the same PostgreSQL database, key and clock. */
export async function startSecondServer({ config, clock }: StandIn) {
  const env = {
    RIGDECK_DATABASE_URL: String(config.databaseUrl),
    RIGDECK_MASTER_KEY_FILE: config.masterKeyFile,
  };
  const server = await startStandIn({ env, clock });
  started.push(server);
  return server;
}
