import { createHash } from 'node:crypto';
import { readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { writeSecretFile } from '@rigdeck/cli-kit';
import { DAY } from '@rigdeck/contract';
import pLimit from 'p-limit';
import type { Mail, Mailer } from './mailer';

const KEPT_PER_ADDRESS = 100;
const KEPT_FOR_MS = 7 * DAY;

/** An address is a stranger's text, so it never becomes part of a path. */
export const mailboxOf = (address: string): string =>
  createHash('sha256').update(address.trim().toLowerCase()).digest('hex');

function unlessMissing(error: NodeJS.ErrnoException): [] {
  if (error.code === 'ENOENT') return [];
  throw error;
}

const newestFirst = async (folder: string): Promise<string[]> =>
  (await readdir(folder).catch(unlessMissing)).sort().reverse();

/** Where mail goes when no SMTP server is set: files that only the host can read. */
export class MailSpool implements Mailer {
  private readonly root: string;
  // Changes take turns, so that a mail under way cannot bring an erased mailbox back.
  private readonly inTurn = pLimit(1);
  private lastStamp = 0;

  constructor(dataDir: string) {
    this.root = join(dataDir, 'mail');
  }

  send(mail: Mail): Promise<void> {
    return this.inTurn(async () => {
      const folder = join(this.root, mailboxOf(mail.to));
      this.lastStamp = Math.max(Date.now(), this.lastStamp + 1);
      await writeSecretFile(join(folder, `${this.lastStamp}.json`), JSON.stringify(mail));
      await this.trim(folder);
    });
  }

  /** Newest first. */
  async read(address: string): Promise<Mail[]> {
    const folder = join(this.root, mailboxOf(address));
    const names = (await newestFirst(folder)).filter((name) => name.endsWith('.json'));
    const texts = await Promise.all(
      names.map((name) => readFile(join(folder, name), 'utf8').catch(unlessMissing)),
    );
    return texts.flat().map((text) => JSON.parse(text) as Mail);
  }

  erase(mailbox: string): Promise<void> {
    return this.inTurn(() => rm(join(this.root, mailbox), { recursive: true, force: true }));
  }

  async dropOld(): Promise<void> {
    for (const mailbox of await newestFirst(this.root)) {
      await this.inTurn(() => this.trim(join(this.root, mailbox)));
    }
  }

  private async trim(folder: string): Promise<void> {
    const names = await newestFirst(folder);
    const surplus = names.filter(
      (name, index) => index >= KEPT_PER_ADDRESS || parseInt(name) < Date.now() - KEPT_FOR_MS,
    );
    if (surplus.length === names.length) return rm(folder, { recursive: true, force: true });
    for (const name of surplus) await rm(join(folder, name));
  }
}
