import { Kysely, PostgresDialect, sql, type PostgresPool, type RawBuilder } from 'kysely';

/** Each feature adds its own tables to this interface, in its `tables.ts`. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Tables {}

/** The database, or a transaction on it. Inside a transaction, never use the outer one. */
export type Db = Kysely<Tables>;

export const EVENT_CHANNEL = 'rigdeck';

export interface Listener {
  onMessage(payload: string): void;
  /** Listening was interrupted and has resumed, so messages may have been missed. */
  onResumed(): void;
}

export interface Database {
  db: Db;
  /** For the few short statements of a tap. They do not queue behind those of `db`. */
  urgentDb: Db;
  /** What `db` runs on. */
  connect(): Promise<Connection>;
  /** Listens on EVENT_CHANNEL, and resolves with the way to stop. */
  listen(listener: Listener): Promise<() => Promise<void>>;
  close(): Promise<void>;
}

export interface SqlResult {
  command: string;
  rowCount: number | null;
  rows: unknown[];
}

export interface Connection {
  query(text: string, values: unknown[]): Promise<SqlResult>;
  release(): void;
}

/** The database is down or full. Nothing is wrong with the request. */
export class DatabaseUnavailable extends Error {
  constructor(cause: unknown) {
    super(`The database is unavailable: ${(cause as Error).message}`, { cause });
  }
}

// SQLSTATE classes: connection, resources, operator intervention, system error.
const OUTAGE_STATE = /^(08|53|57|58)/;

function classify(error: unknown): never {
  const { code = '', severity } = error as { code?: string; severity?: string };
  const isAboutTheStatement = severity === 'ERROR' && !OUTAGE_STATE.test(code);
  throw isAboutTheStatement ? error : new DatabaseUnavailable(error);
}

/** Both engines speak through this one dialect, so they take the same SQL and give the same types. */
export function kyselyOver(connect: () => Promise<Connection>): Db {
  const pool = {
    async connect() {
      const connection = await connect().catch(classify);
      return {
        query: (text: string, values: unknown[]) => connection.query(text, values).catch(classify),
        release: () => connection.release(),
      };
    },
    end: () => Promise.resolve(),
  };
  return new Kysely({ dialect: new PostgresDialect({ pool: pool as unknown as PostgresPool }) });
}

/** The driver would send an array as a PostgreSQL array, so JSON columns are written with this. */
export function jsonb<T>(value: T): RawBuilder<T> {
  return sql`${JSON.stringify(value)}::jsonb`;
}

/** For `.where('id', '=', anyOf(ids))`: one parameter, however long the list. */
export function anyOf(values: readonly string[]): RawBuilder<string> {
  return sql`any(${values})`;
}
