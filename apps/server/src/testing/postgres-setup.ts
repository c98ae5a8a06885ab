import type { TestProject } from 'vitest/node';
import { startThrowawayPostgres } from './throwaway-postgres';

declare module 'vitest' {
  interface ProvidedContext {
    /** Set in the `postgres` project only. */
    postgresUrl?: string;
  }
}

export default async function setup(project: TestProject) {
  const postgres = await startThrowawayPostgres({ fsync: 'off', max_connections: '300' });
  project.provide('postgresUrl', postgres.url);
  return postgres.remove;
}
