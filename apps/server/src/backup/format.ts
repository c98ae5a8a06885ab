// A backup is gzipped lines of JSON: a header, each table followed by its rows, and an end mark.
// Rows are PostgreSQL's own text for them, which every version of either engine reads back exactly.
import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { RemedyError } from '@rigdeck/cli-kit';
import { z } from 'zod';

export const FORMAT = 'rigdeck-backup/1';

const BOUND = String.raw`\(('[\d :.+-]+'|\d+)\)`;

const headerSchema = z.object({
  format: z.literal(FORMAT),
  migrations: z.array(z.string()),
  masterKey: z.string(),
  /** Agents and phones trust it, so it moves with the data. */
  ca: z.object({ cert: z.string(), key: z.string() }).nullable(),
});
export type Header = z.infer<typeof headerSchema>;

const entrySchema = z.union([
  headerSchema,
  z.object({
    name: z.string(),
    partition: z
      .object({
        of: z.string(),
        bounds: z.string().regex(new RegExp(`^(DEFAULT|FOR VALUES FROM ${BOUND} TO ${BOUND})$`)),
      })
      .nullable(),
  }),
  z.object({ rows: z.array(z.string()) }),
  z.object({ rowCount: z.int() }),
]);
export type Entry = z.infer<typeof entrySchema>;

export async function* readEntries(path: string): AsyncGenerator<Entry> {
  const input = pipeline(createReadStream(path), createGunzip(), () => undefined);
  for await (const line of createInterface({ input })) yield entrySchema.parse(JSON.parse(line));
}

/** Reads the whole file, so that a cut-off one is refused before anything is written. */
export async function inspect(path: string): Promise<Header & { rowCount: number }> {
  let header: Header | undefined;
  let seen = 0;
  let last: Entry | undefined;
  let cause = '';
  try {
    for await (last of readEntries(path)) {
      if ('format' in last) header = last;
      if ('rows' in last) seen += last.rows.length;
    }
    if (header && last && 'rowCount' in last && last.rowCount === seen) {
      return { ...header, rowCount: seen };
    }
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    cause = code ? ` (${code})` : '';
  }
  throw new RemedyError(
    `${path} is not a whole backup that this Rigdeck can read${cause}. Check the name, or copy it again. Nothing was changed.`,
    `${path} não é um backup completo que este Rigdeck consiga ler${cause}. Confira o nome ou copie-o de novo. Nada foi alterado.`,
  );
}
