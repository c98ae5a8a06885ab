import { request } from 'node:http';
import { MinerError, type MinerAddress, type WriteOutcome } from '../driver';
import { parseLeniently } from '../parsing/lenient-json';
import { converse, GarbledReply, NoReply, type Bounds } from './connection';

export interface HttpRequest extends Bounds {
  method?: 'POST' | 'PUT' | 'PATCH';
  path: string;
  json?: unknown;
  /** Already encoded, since firmware differs in what it decodes. */
  form?: string;
  authorization?: string;
}

export interface HttpReply {
  status: number;
  /** The WWW-Authenticate header. */
  challenge: string;
  body: string;
}

export type HttpClient = (request: HttpRequest) => Promise<HttpReply>;

function encode({ json, form }: HttpRequest): { body: string; type?: string } {
  if (json !== undefined) return { body: JSON.stringify(json), type: 'application/json' };
  if (!form) return { body: '' };
  return { body: form, type: 'application/x-www-form-urlencoded' };
}

/** Follows no redirect, and keeps no connection: control boards have few to spare. */
export function httpClient({ host, ports: { http: port } }: MinerAddress): HttpClient {
  return async (asked) => {
    const { method = 'GET', path, authorization } = asked;
    // It holds text from the miner, on which Node would throw.
    if (authorization && /[^ -~]/.test(authorization)) throw new MinerError('wrong_password');
    const { body, type } = encode(asked);
    const headers = {
      ...(type && { 'Content-Type': type }),
      ...(authorization && { Authorization: authorization }),
    };
    return converse<HttpReply>(host, port, asked, (socket, done, fail) => {
      const broken = (): void => fail(socket.bytesRead ? new GarbledReply() : new NoReply());
      request({ host, port, method, path, headers, createConnection: () => socket }, (reply) => {
        const chunks: Buffer[] = [];
        reply.on('data', (chunk: Buffer) => chunks.push(chunk));
        reply.on('error', broken);
        reply.on('end', () =>
          done({
            status: reply.statusCode ?? 0,
            challenge: reply.headers['www-authenticate'] ?? '',
            body: Buffer.concat(chunks).toString(),
          }),
        );
      })
        .on('error', broken)
        .end(body);
    });
  };
}

/** Undefined when this firmware has no such page, which some say with a redirect or their UI. */
export function jsonOf({ status, body }: HttpReply): unknown {
  if (status === 401) throw new MinerError('wrong_password');
  if (status >= 500) throw new MinerError('not_ready');
  if (status !== 200 || body.trimStart().startsWith('<')) return undefined;
  const json = parseLeniently(body);
  if (json === undefined) throw new GarbledReply();
  return json;
}

export async function getJson(client: HttpClient, path: string): Promise<unknown> {
  return jsonOf(await client({ path }));
}

/** A server error may have come after the write took effect, so it decides nothing. */
export function judgeStatus({ status }: HttpReply): WriteOutcome {
  if (status === 401) throw new MinerError('wrong_password');
  if (status >= 400 && status < 500) throw new MinerError('refused');
  return status < 300 ? 'accepted' : 'silent';
}
