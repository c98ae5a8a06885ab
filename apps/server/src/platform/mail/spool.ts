import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { writeSecretFile } from '@rigdeck/cli-kit';
import type { Mail, Mailer } from './mailer';

/** Where mail goes when no SMTP server is set: files that only the host can read. */
export class MailSpool implements Mailer {
  private lastStamp = 0;

  constructor(private readonly dataDir: string) {}

  async send(mail: Mail): Promise<void> {
    this.lastStamp = Math.max(Date.now(), this.lastStamp + 1);
    const file = join(this.folderOf(mail.to), `${this.lastStamp}.json`);
    await writeSecretFile(file, JSON.stringify(mail));
  }

  /** Newest first. */
  async read(address: string): Promise<Mail[]> {
    const folder = this.folderOf(address);
    const names = existsSync(folder) ? await readdir(folder) : [];
    return Promise.all(
      names
        .filter((name) => name.endsWith('.json'))
        .sort()
        .reverse()
        .map(async (name) => JSON.parse(await readFile(join(folder, name), 'utf8')) as Mail),
    );
  }

  // An address is a stranger's text, so it never becomes part of a path.
  private folderOf(address: string): string {
    const hash = createHash('sha256').update(address.trim().toLowerCase()).digest('hex');
    return join(this.dataDir, 'mail', hash);
  }
}
