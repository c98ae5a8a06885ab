import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { RemedyError, writeSecretFile } from '@rigdeck/cli-kit';
import type { Db } from './db/database';

const IV_BYTES = 12;
const TAG_BYTES = 16;

/** Every secret of the server comes from the master key, one derived key for each purpose. */
export class Keys {
  private readonly derived = new Map<string, Buffer>();

  constructor(private readonly master: Buffer) {}

  derive(purpose: string): Buffer {
    let key = this.derived.get(purpose);
    if (!key) {
      key = Buffer.from(hkdfSync('sha256', this.master, 'rigdeck', purpose, 32));
      this.derived.set(purpose, key);
    }
    return key;
  }

  hmac(purpose: string, text: string): string {
    return createHmac('sha256', this.derive(purpose)).update(text).digest('base64url');
  }

  /** AES-256-GCM. It opens only with the same `owner`, so it is useless in another row. */
  seal(text: string, owner: string): string {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv('aes-256-gcm', this.derive('seal'), iv);
    cipher.setAAD(Buffer.from(owner));
    const body = Buffer.concat([cipher.update(text, 'utf8'), cipher.final()]);
    return Buffer.concat([iv, cipher.getAuthTag(), body]).toString('base64url');
  }

  unseal(sealed: string, owner: string): string {
    const bytes = Buffer.from(sealed, 'base64url');
    const iv = bytes.subarray(0, IV_BYTES);
    const decipher = createDecipheriv('aes-256-gcm', this.derive('seal'), iv, {
      authTagLength: TAG_BYTES,
    });
    decipher.setAAD(Buffer.from(owner)).setAuthTag(bytes.subarray(IV_BYTES, IV_BYTES + TAG_BYTES));
    const body = bytes.subarray(IV_BYTES + TAG_BYTES);
    return Buffer.concat([decipher.update(body), decipher.final()]).toString();
  }
}

async function storedKeyCheck(db: Db): Promise<string | undefined> {
  const row = await db
    .selectFrom('server_values')
    .select('value')
    .where('name', '=', 'key_check')
    .executeTakeFirst();
  return row?.value;
}

/** Makes the key for a new database, and refuses any other key than the one it was written with. */
export async function loadKeys(db: Db, file: string): Promise<Keys> {
  if (!existsSync(file)) {
    if (await storedKeyCheck(db)) {
      throw new RemedyError(
        `The master key ${file} is missing, and the database holds data sealed with it. Put the file back, or point RIGDECK_MASTER_KEY_FILE at it.`,
        `A chave mestra ${file} não existe, e o banco tem dados cifrados com ela. Recoloque o arquivo ou aponte RIGDECK_MASTER_KEY_FILE para ele.`,
      );
    }
    await writeSecretFile(file, `${randomBytes(32).toString('base64url')}\n`);
  }
  const master = Buffer.from((await readFile(file, 'utf8')).trim(), 'base64url');
  if (master.length < 32) {
    throw new RemedyError(
      `${file} is not a master key, which is 32 random bytes in base64.`,
      `${file} não é uma chave mestra, que são 32 bytes aleatórios em base64.`,
    );
  }
  const keys = new Keys(master);
  const check = keys.hmac('key check', '');
  await db
    .insertInto('server_values')
    .values({ name: 'key_check', value: check })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  if ((await storedKeyCheck(db)) === check) return keys;
  throw new RemedyError(
    `${file} is not the master key of this database. Point RIGDECK_MASTER_KEY_FILE at the right one.`,
    `${file} não é a chave mestra deste banco. Aponte RIGDECK_MASTER_KEY_FILE para a chave certa.`,
  );
}
