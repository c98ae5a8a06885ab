// The embedded database has one owner. Host commands borrow its connection over the data folder's
// socket, which only that folder's user can open, and so run the same code as on PostgreSQL.
import type { Server, Socket } from 'node:net';
import { createInterface } from 'node:readline';
import { deserialize, serialize } from 'node:v8';
import { kyselyOver, type Connection, type Database, type SqlResult } from './database';

type Request = { text: string; values: unknown[] } | 'release';
type Answer = { result: SqlResult } | { failure: object };

function write(socket: Socket, message: Request | Answer): void {
  socket.write(`${serialize(message).toString('base64')}\n`);
}

async function* messagesOf<T>(socket: Socket): AsyncGenerator<T, undefined> {
  const lines = createInterface({ input: socket });
  socket.once('close', () => lines.close());
  for await (const line of lines) yield deserialize(Buffer.from(line, 'base64')) as T;
}

async function serveBorrower(socket: Socket, database: Database): Promise<void> {
  let connection: Connection | undefined;
  try {
    for await (const request of messagesOf<Request>(socket)) {
      if (request === 'release') {
        connection?.release();
        connection = undefined;
        continue;
      }
      try {
        connection ??= await database.connect();
        const { command, rowCount, rows } = await connection.query(request.text, request.values);
        write(socket, { result: { command, rowCount, rows } });
      } catch (error) {
        write(socket, { failure: { ...(error as object), message: (error as Error).message } });
      }
    }
  } finally {
    // A borrower that died in a transaction must not leave it open for the server's next query.
    await connection?.query('rollback', []).finally(() => connection?.release());
  }
}

/** Gives the way to stop. */
export function lendDatabase(server: Server, database: Database): () => void {
  const borrowers = new Set<Socket>();
  server.on('connection', (socket) => {
    borrowers.add(socket);
    void serveBorrower(socket, database)
      .catch(() => socket.destroy())
      .finally(() => borrowers.delete(socket));
  });
  return () => borrowers.forEach((socket) => socket.destroy());
}

export function borrowDatabase(socket: Socket): Pick<Database, 'db' | 'close'> {
  const answers = messagesOf<Answer>(socket);
  socket.on('error', () => socket.destroy());
  let released = Promise.resolve();

  async function query(text: string, values: unknown[]): Promise<SqlResult> {
    write(socket, { text, values });
    const { value: answer } = await answers.next();
    if (!answer) throw new Error('the server stopped');
    if ('failure' in answer) throw Object.assign(new Error(), answer.failure);
    return answer.result;
  }

  function connect(): Promise<Connection> {
    return new Promise((grant) => {
      released = released.then(
        () =>
          new Promise((done) => grant({ query, release: () => done(write(socket, 'release')) })),
      );
    });
  }

  return { db: kyselyOver(connect), close: () => released.then(() => void socket.end()) };
}
