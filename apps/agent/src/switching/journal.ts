import { coalesce, commandErrors, modeSchema } from '@rigdeck/contract';
import { z } from 'zod';

/** Ten for each machine of the largest fleet: far more than end within one result deadline. */
const KEPT_ENTRIES = 50_000;

// No shape has room for a pool, so no pool password can reach the disk.
const entrySchema = z.discriminatedUnion('stage', [
  z.object({ stage: z.literal('acked'), id: z.string() }),
  z.object({
    stage: z.literal('started'),
    id: z.string(),
    serial: z.string(),
    mode: modeSchema.optional(),
  }),
  z.object({ stage: z.literal('ended'), id: z.string(), error: z.enum(commandErrors).optional() }),
  // A light that the agent has to switch off, at `offAt` by the wall clock.
  z.object({ stage: z.literal('lit'), id: z.string(), serial: z.string(), offAt: z.number() }),
]);
export type JournalEntry = z.infer<typeof entrySchema>;

/** Both resolve only once the text is durable. A crash in `replace` leaves the old or the new. */
export interface JournalStorage {
  append(text: string): Promise<void>;
  replace(text: string): Promise<void>;
}

export function parseJournalLine(line: string): JournalEntry | undefined {
  try {
    return entrySchema.parse(JSON.parse(line));
  } catch {
    return undefined;
  }
}

// The newline comes first, so that a torn line cannot swallow the next one.
const linesOf = (entries: JournalEntry[]): string =>
  entries.map((entry) => `\n${JSON.stringify(entry)}`).join('');

/** The latest stage of each recent command, kept across crashes. */
export class Journal {
  /** Whether it was opened with a line that cannot be read. */
  readonly wasDamaged: boolean = false;
  private readonly entries = new Map<string, JournalEntry>();
  private unsaved: JournalEntry[] = [];
  private storedLines: number;
  /** The stored text is damaged or lacks entries. */
  private mustRewrite: boolean;
  private readonly commit = coalesce(() => this.save());

  constructor(
    private readonly storage: JournalStorage,
    storedText: string,
    private readonly keptEntries = KEPT_ENTRIES,
  ) {
    const lines = storedText.split('\n');
    this.storedLines = lines.length;
    for (const line of lines) {
      const entry = parseJournalLine(line);
      if (entry) this.remember(entry);
      else if (line) this.wasDamaged = true;
    }
    this.mustRewrite = this.wasDamaged;
  }

  get(id: string): JournalEntry | undefined {
    return this.entries.get(id);
  }

  all(): JournalEntry[] {
    return [...this.entries.values()];
  }

  /** `get` sees it at once. Resolves when it is durable. */
  record(entry: JournalEntry): Promise<void> {
    this.remember(entry);
    this.unsaved.push(entry);
    return this.commit();
  }

  /** Resolves when everything recorded so far is durable. */
  settled(): Promise<void> {
    return this.commit();
  }

  private remember(entry: JournalEntry): void {
    this.entries.delete(entry.id);
    this.entries.set(entry.id, entry);
  }

  private async save(): Promise<void> {
    const batch = this.unsaved;
    this.unsaved = [];
    this.storedLines += batch.length;
    try {
      if (this.mustRewrite || this.storedLines > 2 * this.keptEntries) await this.rewrite();
      else if (batch.length > 0) await this.storage.append(linesOf(batch));
      this.mustRewrite = false;
    } catch (error) {
      this.mustRewrite = true;
      throw error;
    }
  }

  private rewrite(): Promise<void> {
    for (const { id, stage } of this.entries.values()) {
      if (this.entries.size <= this.keptEntries) break;
      if (stage === 'ended' || stage === 'acked') this.entries.delete(id);
    }
    this.storedLines = this.entries.size;
    return this.storage.replace(linesOf(this.all()));
  }
}
