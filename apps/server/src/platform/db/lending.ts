// The embedded database has one owner. Host commands borrow its connection over the data folder's
// socket, which only that folder's user can open, and so run the same code as on PostgreSQL.
import type { Server, Socket } from 'node:net';
import { createInterface } from 'node:readline';
import { deserialize, serialize } from 'node:v8';
import { SECOND } from '@rigdeck/contract';
import { sql } from 'kysely';
import { kyselyOver, type Connection, type Database, type SqlResult } from './database';

type Request = { text: string; values: unknown[] };
type Answer = { result: SqlResult } | { failure: object };

/** A borrower that is silent for this long in a transaction is dropped, since the server waits. */
const STALL_LIMIT_MS = 3 * SECOND;

function write(socket: Socket, message: Request | Answer): void {
  socket.write(`${serialize(message).toString('base64')}\n`);
}

async function* messagesOf<T>(socket: Socket): AsyncGenerator<T, undefined> {
  const lines = createInterface({ input: socket });
  socket.once('close', () => lines.close());
  for await (const line of lines) yield deserialize(Buffer.from(line, 'base64')) as T;
}

/** Outside a transaction the connection goes back at once, whatever the borrower does next. */
async function serveBorrower(socket: Socket, database: Database): Promise<void> {
  let connection: Connection | undefined;
  let isInTransaction = false;
  let stall: NodeJS.Timeout | undefined;
  try {
    for await (const request of messagesOf<Request>(socket)) {
      clearTimeout(stall);
      connection ??= await database.connect();
      try {
        const { command, rowCount, rows } = await connection.query(request.text, request.values);
        if (command === 'BEGIN' || command === 'START') isInTransaction = true;
        if (command === 'COMMIT' || command === 'ROLLBACK') isInTransaction = false;
        write(socket, { result: { command, rowCount, rows } });
      } catch (error) {
        write(socket, { failure: { ...(error as object), message: (error as Error).message } });
      }
      if (isInTransaction) {
        stall = setTimeout(() => socket.destroy(), STALL_LIMIT_MS);
      } else {
        connection.release();
        connection = undefined;
      }
    }
  } finally {
    clearTimeout(stall);
    // A borrower that died in a transaction must not leave it open for the server's next query.
    await connection?.query('rollback', []).finally(() => connection?.release());
  }
}

/** Gives the way to stop. */
export function lendDatabase(server: Server, database: Database): () => void {
  const borrowers = new Set<Socket>();
  async function lendTo(socket: Socket): Promise<void> {
    borrowers.add(socket);
    await serveBorrower(socket, database).catch(() => socket.destroy());
    borrowers.delete(socket);
    // A backup that died has left its cursors.
    if (borrowers.size === 0) await sql`close all`.execute(database.db);
  }
  server.on('connection', (socket) => void lendTo(socket).catch(() => undefined));
  return () => borrowers.forEach((socket) => socket.destroy());
}

export function borrowDatabase(socket: Socket): Pick<Database, 'db' | 'close'> {
  const answers = messagesOf<Answer>(socket);
  socket.on('error', () => socket.destroy());
  let released = Promise.resolve();

  async function query(text: string, values: unknown[]): Promise<SqlResult> {
    write(socket, { text, values });
    const { value: answer } = await answers.next();
    if (!answer) throw new Error('the server stopped, or this command kept it waiting');
    if ('failure' in answer) throw Object.assign(new Error(), answer.failure);
    return answer.result;
  }

  function connect(): Promise<Connection> {
    return new Promise((grant) => {
      released = released.then(() => new Promise((done) => grant({ query, release: done })));
    });
  }

  return { db: kyselyOver(connect), close: () => released.then(() => void socket.end()) };
}
