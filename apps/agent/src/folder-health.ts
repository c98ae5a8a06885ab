import { say } from '@rigdeck/cli-kit';
import { coalesce, HOUR, SECOND, type OwnTrouble } from '@rigdeck/contract';
import type { Roster } from './fleet/roster';
import { every, type Clock } from './platform/clock';
import type { DataFolder } from './platform/data-folder';
import type { Journal } from './switching/journal';
import { JOURNAL_FILE } from './switching/journal-file';

const CHECK_EVERY_MS = 15 * SECOND;
const DAMAGE_TOLD_FOR_MS = HOUR;

interface FolderHealthOptions {
  clock: Clock;
  folder: DataFolder;
  journal: Journal;
  roster: Roster;
  onChange(): void;
  log(message: string): void;
}

/** Knows what is wrong with the data folder, and brings its files up to date once it is mended. */
export class FolderHealth {
  readonly check = coalesce(() => this.tryWriting());
  private isWritable = true;
  private tellsOfDamage: boolean;

  constructor(private readonly options: FolderHealthOptions) {
    const { clock, folder, journal, log, onChange } = options;
    folder.onWriteFailed = ({ message }) => {
      if (!this.isWritable) return;
      this.isWritable = false;
      const effect = say(
        'Until then the relay watches the machines, but cannot switch them.',
        'Até lá, o relay acompanha as máquinas, mas não consegue comandá-las.',
      );
      log(`${message} ${effect}`);
      onChange();
    };
    every(clock, CHECK_EVERY_MS, () => void this.check());

    this.tellsOfDamage = journal.wasDamaged;
    if (!journal.wasDamaged) return;
    log(
      say(
        'The journal was damaged, perhaps by a power cut. Commands that were under way end as unconfirmed.',
        'O registro de comandos estava danificado, talvez por uma queda de energia. Os comandos em andamento ficam sem confirmação.',
      ),
    );
    clock.after(DAMAGE_TOLD_FOR_MS, () => {
      this.tellsOfDamage = false;
      onChange();
    });
  }

  get trouble(): OwnTrouble | undefined {
    if (!this.isWritable) return 'folder_unwritable';
    return this.tellsOfDamage ? 'journal_damaged' : undefined;
  }

  private async tryWriting(): Promise<void> {
    const { folder, journal, roster, log, onChange } = this.options;
    try {
      await folder.tryWriting(JOURNAL_FILE);
      await journal.settled();
      if (this.isWritable) return;
      await roster.save();
    } catch {
      // `onWriteFailed` has told of it.
      return;
    }
    this.isWritable = true;
    log(say(`${folder.path} can be written again.`, `Já é possível gravar em ${folder.path}.`));
    onChange();
  }
}
