import { connect, type Socket } from 'node:net';
import { MinerError } from '../driver';

const REPLY_TIMEOUT_MS = 5_000;
/** Time is counted in steps, so that a stall of the relay is not taken for the miners' silence. */
const TIMEOUT_STEPS = 10;
const MAX_REPLY_BYTES = 512 * 1024;

/** The request left, so the miner may have acted on it, and nothing usable came back. */
export class NoReply extends MinerError {
  constructor() {
    super('unreachable');
  }
}

/** Something came back, but cut short or in another protocol. */
export class GarbledReply extends NoReply {}

/** The connection stayed open until time ran out. */
export class ReplyTimeout extends NoReply {}

export interface Bounds {
  /** For the whole exchange, however slowly the reply trickles in. */
  timeoutMs?: number;
  /** Nothing is sent once it has aborted. */
  startBy?: AbortSignal;
}

type Talk<T> = (socket: Socket, done: (reply: T) => void, fail: (error: Error) => void) => void;

/** One request on one connection. An error other than NoReply means that nothing was sent. */
export function converse<T>(host: string, port: number, bounds: Bounds, talk: Talk<T>): Promise<T> {
  const socket = connect({ host, port, noDelay: true });
  let timer: NodeJS.Timeout;
  return new Promise<T>((resolve, reject) => {
    let sent = false;
    const giveUp = (): void => reject(sent ? new ReplyTimeout() : new MinerError('unreachable'));
    const stepMs = (bounds.timeoutMs ?? REPLY_TIMEOUT_MS) / TIMEOUT_STEPS;
    let steps = 0;
    timer = setInterval(() => ++steps === TIMEOUT_STEPS && giveUp(), stepMs);
    // Once connected, `talk` sees the close that follows an error, and keeps what came before it.
    socket.on('error', () => sent || giveUp());
    socket.once('connect', () => {
      if (bounds.startBy?.aborted) return reject(bounds.startBy.reason);
      sent = true;
      socket.on('data', () => socket.bytesRead > MAX_REPLY_BYTES && reject(new GarbledReply()));
      talk(socket, resolve, reject);
    });
  }).finally(() => {
    clearInterval(timer);
    socket.destroy();
  });
}

/** Sends `request` and reads until `isWhole` or until the miner closes. */
export function exchange(
  host: string,
  port: number,
  request: string | Buffer,
  isWhole: (chunks: Buffer[], length: number) => boolean,
  bounds: Bounds,
): Promise<Buffer> {
  return converse(host, port, bounds, (socket, done, fail) => {
    const chunks: Buffer[] = [];
    socket.on('data', (chunk: Buffer) => {
      chunks.push(chunk);
      if (isWhole(chunks, socket.bytesRead)) done(Buffer.concat(chunks));
    });
    socket.on('close', () => (chunks.length ? done(Buffer.concat(chunks)) : fail(new NoReply())));
    socket.write(request);
  });
}

/** For a question whose answer the caller can do without. */
export async function orNothing<T>(asking: Promise<T>): Promise<T | undefined> {
  try {
    return await asking;
  } catch (error) {
    if (error instanceof MinerError) return undefined;
    throw error;
  }
}

/** For a page that may not exist: a reply in another protocol, or wanting another login, is none. */
export function unlessForeign(error: unknown): undefined {
  const isLocked = error instanceof MinerError && error.code === 'wrong_password';
  if (isLocked || error instanceof GarbledReply) return undefined;
  throw error;
}
