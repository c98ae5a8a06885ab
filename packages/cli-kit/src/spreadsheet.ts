import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { foldText } from '@rigdeck/contract';
import { CsvError, parse } from 'csv-parse';
import { RemedyError } from './terminal';

const SEPARATORS = [',', ';', '\t', '|'];
const HEADER_WITHIN_ROWS = 50;
const MAX_ROW_BYTES = 64 * 1024;

export interface SpreadsheetLayout<Column extends string> {
  /** Each column's headings, the usual one first. Case, accents and punctuation do not matter. */
  columns: Record<Column, readonly string[]>;
  /** A file whose header lacks one of these is refused. */
  required: readonly NoInfer<Column>[];
  maxRows: number;
  /** Lets a file with no header be a plain list of this column, in which `#` starts a remark. */
  plainListOf?: NoInfer<Column>;
}

export interface SpreadsheetRow<Column extends string> {
  /** Counted from 1 at the top of the file, with titles and empty rows. */
  number: number;
  /** Trimmed. A column that the file lacks is an empty string. */
  cells: Record<Column, string>;
}

interface Header<Column> {
  separator: string | string[];
  /** 0 for a plain list. */
  rowNumber: number;
  /** What stands at each position. Undefined for a column that nobody asked for. */
  columns: (Column | undefined)[];
}

/** Streams the rows of a CSV file as spreadsheets save it. A bad file throws a RemedyError. */
export async function* readSpreadsheet<Column extends string>(
  path: string,
  layout: SpreadsheetLayout<Column>,
): AsyncGenerator<SpreadsheetRow<Column>> {
  try {
    const header = await findHeader(path, layout);
    const blank = Object.fromEntries(Object.keys(layout.columns).map((column) => [column, '']));
    let number = 0;
    let count = 0;
    for await (const record of recordsOf(path, header.separator)) {
      number += 1;
      if (number <= header.rowNumber || !record.some(Boolean)) continue;
      if (header.rowNumber === 0 && record[0]?.startsWith('#')) continue;
      if (++count > layout.maxRows) throw tooManyRows(path, layout.maxRows);
      if (record.slice(header.columns.length).some(Boolean)) throw tooManyCells(path, number);
      const cells = { ...blank } as Record<Column, string>;
      header.columns.forEach((column, position) => {
        if (column) cells[column] = record[position] ?? '';
      });
      yield { number, cells };
    }
  } catch (error) {
    throw explain(error, path);
  }
}

/** An error that points at one row of a file. */
export function rowError(path: string, number: number, en: string, pt: string): RemedyError {
  return new RemedyError(`${path}, row ${number}: ${en}`, `${path}, linha ${number}: ${pt}`);
}

async function* decode(chunks: AsyncIterable<Buffer>): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  for await (const chunk of chunks) yield decoder.decode(chunk, { stream: true });
  yield decoder.decode();
}

function recordsOf(
  path: string,
  separator: string | string[],
  to?: number,
): AsyncIterable<string[]> {
  const parser = parse({
    delimiter: separator,
    record_delimiter: ['\r\n', '\n', '\r'],
    max_record_size: MAX_ROW_BYTES,
    relax_column_count: true,
    relax_quotes: true,
    trim: true,
    on_record: (record: string[]) => record.map((cell) => cell.trim()),
    // The search for the header also tries wrong separators, which misplace the quotes.
    skip_records_with_error: to !== undefined,
    to,
  });
  // A failure at any stage destroys the parser, and so reaches whoever iterates it.
  return pipeline(createReadStream(path), decode, parser, () => {});
}

const simplify = (heading: string): string => foldText(heading).replace(/[^a-z0-9]/g, '');

/** Tries each separator. The best row lacks the fewest required headings, and has the most known ones. */
async function findHeader<Column extends string>(
  path: string,
  { columns, required, plainListOf }: SpreadsheetLayout<Column>,
): Promise<Header<Column>> {
  const columnByHeading = new Map(
    (Object.keys(columns) as Column[]).flatMap((column) =>
      columns[column].map((heading) => [simplify(heading), column] as const),
    ),
  );
  const candidates: Header<Column>[] = [];
  for (const separator of SEPARATORS) {
    let rowNumber = 0;
    for await (const record of recordsOf(path, separator, HEADER_WITHIN_ROWS)) {
      rowNumber += 1;
      const found = record.map((heading) => columnByHeading.get(simplify(heading)));
      const isRemark = plainListOf && record[0]?.startsWith('#') && !found.includes(plainListOf);
      if (found.some(Boolean) && !isRemark)
        candidates.push({ separator, rowNumber, columns: found });
    }
  }
  const knownIn = (header: Header<Column>): Column[] =>
    header.columns.filter((column) => column !== undefined);
  const missingFrom = (header: Header<Column>): Column[] =>
    required.filter((column) => !header.columns.includes(column));
  const namesOf = (some: readonly Column[]): string =>
    some.map((column) => `"${columns[column][0]}"`).join(', ');
  const [best] = candidates.sort(
    (a, b) =>
      missingFrom(a).length - missingFrom(b).length || knownIn(b).length - knownIn(a).length,
  );
  if (!best) {
    if (plainListOf) return { separator: SEPARATORS, rowNumber: 0, columns: [plainListOf] };
    throw noHeader(path, namesOf(required));
  }
  if (missingFrom(best).length > 0)
    throw missingColumn(path, best.rowNumber, namesOf(missingFrom(best)));
  const bestKnown = knownIn(best);
  const repeated = bestKnown.find((column, position) => bestKnown.indexOf(column) !== position);
  if (!repeated) return best;
  throw rowError(
    path,
    best.rowNumber,
    `two columns could be "${columns[repeated][0]}". Rename or remove one.`,
    `duas colunas podem ser "${columns[repeated][0]}". Renomeie ou remova uma delas.`,
  );
}

function noHeader(path: string, names: string): RemedyError {
  return new RemedyError(
    `${path} has no header in its first ${HEADER_WITHIN_ROWS} rows. Add a row that names these columns: ${names}.`,
    `${path} não tem cabeçalho nas primeiras ${HEADER_WITHIN_ROWS} linhas. Inclua uma linha com o nome destas colunas: ${names}.`,
  );
}

function missingColumn(path: string, number: number, names: string): RemedyError {
  return rowError(
    path,
    number,
    `the header has no column named ${names}. Add it, or rename the column that holds it.`,
    `o cabeçalho não tem a coluna ${names}. Inclua-a ou renomeie a coluna que tem esse dado.`,
  );
}

function tooManyRows(path: string, maxRows: number): RemedyError {
  return new RemedyError(
    `${path} has more than ${maxRows.toLocaleString('en')} rows. Split it.`,
    `${path} tem mais de ${maxRows.toLocaleString('pt-BR')} linhas. Divida o arquivo.`,
  );
}

function tooManyCells(path: string, number: number): RemedyError {
  return rowError(
    path,
    number,
    'it has more cells than the header names. Name every column in a header row, and put quotes around a value that contains the separator.',
    'há mais células do que colunas no cabeçalho. Dê nome a todas as colunas em uma linha de cabeçalho e ponha entre aspas o valor que contém o separador.',
  );
}

function explain(error: unknown, path: string): unknown {
  // The parser's own message quotes the cell, which may hold a password.
  if (error instanceof CsvError) {
    return rowError(
      path,
      Number(error.records) + 1,
      'a quote is left open or out of place, or the row is too long. Save the file again as CSV.',
      'há aspas abertas ou fora de lugar, ou a linha é longa demais. Salve o arquivo de novo como CSV.',
    );
  }
  const { code, syscall } = error as NodeJS.ErrnoException;
  if (code === 'ERR_ENCODING_INVALID_ENCODED_DATA') {
    return new RemedyError(
      `${path} is not UTF-8 text. Save it as "CSV UTF-8".`,
      `${path} não é texto UTF-8. Salve-o como "CSV UTF-8".`,
    );
  }
  if (!syscall) return error;
  return new RemedyError(
    `Cannot read ${path} (${code}). Check its name and permissions.`,
    `Não foi possível ler ${path} (${code}). Confira o nome e as permissões.`,
  );
}
