import { createCipheriv, createDecipheriv, createHash } from 'node:crypto';
import md5Crypt from 'apache-md5';

const BLOCK_BYTES = 16;

const sha256 = (text: string): Buffer => createHash('sha256').update(text).digest();

// The library takes one character for each byte.
const crypt = (text: string, salt: string): string =>
  md5Crypt(Buffer.from(text).toString('latin1'), `$1$${salt.slice(0, 8)}$`).slice(-22);

function encrypt(key: Buffer, plain: Buffer, pad: boolean): string {
  const cipher = createCipheriv('aes-256-ecb', key, null).setAutoPadding(pad);
  return Buffer.concat([cipher.update(plain), cipher.final()]).toString('base64');
}

export interface V2Token {
  seal(command: object): string;
  open(sealed: string): string;
}

/** From the three values that `get_token` gives. */
export function v2Token(password: string, salt: string, newSalt: string, time: string): V2Token {
  const secret = crypt(password, salt);
  const token = crypt(secret + time.slice(-4), newSalt);
  const key = sha256(secret);
  return {
    seal(command) {
      const json = Buffer.from(JSON.stringify({ ...command, token }));
      const padded = Buffer.concat([json], Math.ceil(json.length / BLOCK_BYTES) * BLOCK_BYTES);
      return encrypt(key, padded, false);
    },
    open(sealed) {
      const decipher = createDecipheriv('aes-256-ecb', key, null).setAutoPadding(false);
      const text = decipher.update(sealed, 'base64').toString();
      return text.slice(0, text.lastIndexOf('}') + 1);
    },
  };
}

/** Good for one command at one second. */
export function v3Token(
  cmd: string,
  password: string,
  salt: string,
  ts: number,
): { token: string; seal(param: unknown): string } {
  const digest = sha256(`${cmd}${password}${salt}${ts}`);
  return {
    token: digest.toString('base64').slice(0, 8),
    seal: (param) => encrypt(digest, Buffer.from(JSON.stringify(param)), true),
  };
}
