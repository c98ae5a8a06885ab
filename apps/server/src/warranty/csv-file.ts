import { readSpreadsheet, RemedyError, rowError } from '@rigdeck/cli-kit';
import { limits, serialSchema } from '@rigdeck/contract';
import type { WarrantyRow } from './source';
import { readWrittenDate, type DateOrder, type DateReadings } from './written-date';

const columns = {
  serial: ['serial', 'serial number', 'serial no', 'sn', 'número de série', 'nº de série', 'série'],
  model: ['model', 'modelo'],
  shipDate: ['ship date', 'shipped', 'shipping date', 'data de envio', 'data de embarque', 'envio'],
  warrantyEnd: [
    'warranty end',
    'warranty end date',
    'warranty until',
    'end date',
    'fim da garantia',
    'término da garantia',
    'vencimento da garantia',
    'garantia até',
  ],
} as const;

/** One spelling of a date, and the first row that has it. */
interface WrittenDate extends DateReadings {
  text: string;
  row: number;
}

interface Entry {
  row: number;
  serial: string;
  model: string | null;
  shipDate: WrittenDate | null;
  warrantyEnd: WrittenDate;
}

async function readEntries(path: string): Promise<{ entries: Entry[]; dates: WrittenDate[] }> {
  const dates = new Map<string, WrittenDate>();
  function dateAt(row: number, text: string): WrittenDate {
    const date = dates.get(text) ?? { ...readWrittenDate(text), text, row };
    dates.set(text, date);
    if (date.dmy ?? date.mdy) return date;
    throw rowError(
      path,
      row,
      `"${text}" is not a date. Write it like 2026-03-31.`,
      `"${text}" não é uma data. Escreva como 2026-03-31.`,
    );
  }

  const entries: Entry[] = [];
  const required = ['serial', 'model', 'shipDate', 'warrantyEnd'] as const;
  const rows = readSpreadsheet(path, { columns, required, maxRows: limits.importRows });
  for await (const { number: row, cells } of rows) {
    const serial = serialSchema.safeParse(cells.serial).data;
    if (!serial) {
      const { min, max } = limits.serial;
      throw rowError(
        path,
        row,
        `"${cells.serial}" is not a serial number, which has ${min} to ${max} letters or digits.`,
        `"${cells.serial}" não é um número de série, que tem de ${min} a ${max} letras ou dígitos.`,
      );
    }
    entries.push({
      row,
      serial,
      model: cells.model.replace(/[\s\p{Cc}]+/gu, ' ').trim() || null,
      shipDate: cells.shipDate ? dateAt(row, cells.shipDate) : null,
      warrantyEnd: dateAt(row, cells.warrantyEnd),
    });
  }
  return { entries, dates: [...dates.values()] };
}

/** One order holds for the whole file. A date that fits only one order settles it. */
function orderOf(path: string, dates: WrittenDate[], stated?: DateOrder): DateOrder {
  const dayFirst = dates.find((date) => !date.mdy);
  const monthFirst = dates.find((date) => !date.dmy);
  const order = stated ?? (dayFirst ? 'dmy' : 'mdy');
  const misfit = order === 'dmy' ? monthFirst : dayFirst;
  if (misfit) {
    const settledBy = stated ? `--date-order ${stated}` : `"${dayFirst?.text}"`;
    throw rowError(
      path,
      misfit.row,
      `"${misfit.text}" has its day and month in another order than ${settledBy}. Use one order in the whole file.`,
      `"${misfit.text}" tem dia e mês em outra ordem que ${settledBy}. Use uma só ordem em todo o arquivo.`,
    );
  }
  const unclear = dates.find((date) => date.dmy !== date.mdy);
  if (!unclear || (stated ?? dayFirst ?? monthFirst)) return order;
  throw rowError(
    path,
    unclear.row,
    `"${unclear.text}" could be day first or month first, and no other date settles it. Add --date-order dmy or --date-order mdy.`,
    `"${unclear.text}" pode ser dia/mês ou mês/dia, e nenhuma outra data resolve a dúvida. Acrescente --date-order dmy ou --date-order mdy.`,
  );
}

/** Every record of a warranty file, or an error that names the first row to mend. */
export async function readWarrantyFile(path: string, stated?: DateOrder): Promise<WarrantyRow[]> {
  const { entries, dates } = await readEntries(path);
  if (entries.length === 0) {
    throw new RemedyError(`${path} has no records.`, `${path} não tem registros.`);
  }
  const order = orderOf(path, dates, stated);
  const bySerial = new Map<string, WarrantyRow>();
  for (const { row, serial, model, ...written } of entries) {
    const shipDate = written.shipDate?.[order] ?? null;
    const warrantyEnd = written.warrantyEnd[order];
    if (shipDate && warrantyEnd && warrantyEnd < shipDate) {
      throw rowError(
        path,
        row,
        `the warranty ends (${warrantyEnd}) before the ship date (${shipDate}).`,
        `a garantia termina (${warrantyEnd}) antes da data de envio (${shipDate}).`,
      );
    }
    const record = { serial, model, shipDate, warrantyEnd };
    const earlier = bySerial.get(serial);
    if (earlier && JSON.stringify(earlier) !== JSON.stringify(record)) {
      const earlierRow = entries.find((entry) => entry.serial === serial)?.row;
      throw rowError(
        path,
        row,
        `${serial} is also in row ${earlierRow}, with other values. Keep one of them.`,
        `${serial} também está na linha ${earlierRow}, com outros valores. Mantenha só uma.`,
      );
    }
    bySerial.set(serial, record);
  }
  return [...bySerial.values()];
}
