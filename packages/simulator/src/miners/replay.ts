import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { invalidCommand, parseCommand } from './cgminer';
import { notFound, parseRequest, serve, type Protocols, type Served } from './servers';

/** Replies by request, with keys such as `tcp stats`, `tcp-text estats` or `GET /api/v1/info`. */
export type Replies = Record<string, Buffer | string | object>;

const LOGINS = ['POST /api/v1/auth/login', 'POST /api/v1/unlock'];

/** Serves fixed replies on loopback, adding only each protocol's framing. Any login is good. */
export function serveReplies(replies: Replies): Promise<Served> {
  const has = (kind: RegExp): boolean => Object.keys(replies).some((key) => kind.test(key));
  const protocols: Protocols = {
    http({ route }) {
      if (route in replies) return { body: replies[route] };
      return LOGINS.includes(route) ? { body: { token: 'replay', timeout_s: 3600 } } : notFound;
    },
  };
  if (has(/^tcp(-text)? /)) {
    protocols.cgminer = (text) => {
      const { cmd } = parseRequest<{ cmd: string }>(text);
      const { command = cmd, parameter, new_api } = parseCommand(text);
      if (!text.startsWith('{')) {
        return replies[`tcp-text ${command}`] ?? 'STATUS=E,Code=14,Msg=Invalid command|';
      }
      const variant = new_api ? 'new_api' : parameter?.split(',')[1];
      return replies[`tcp ${command} ${variant}`] ?? replies[`tcp ${command}`] ?? invalidCommand();
    };
  }
  if (has(/^tcp4433 /)) {
    protocols.whatsminer = (text) => {
      const { cmd, param } = parseRequest<{ cmd: string; param: string }>(text);
      const recorded = replies[`tcp4433 ${cmd} ${param}`] ?? replies[`tcp4433 ${cmd}`];
      return recorded ?? { code: -2, msg: 'invalid command', desc: cmd };
    };
  }
  return serve(protocols);
}

/** Serves a folder of recorded replies byte for byte. Its routes.json names each request's file. */
export async function replayRecording(caseFolder: string): Promise<Served> {
  const read = (file: string): Promise<Buffer> => readFile(join(caseFolder, file));
  const routes: Record<string, string> = JSON.parse((await read('routes.json')).toString());
  const replies: Replies = {};
  for (const [request, file] of Object.entries(routes)) replies[request] = await read(file);
  return serveReplies(replies);
}
