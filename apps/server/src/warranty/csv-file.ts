import { readSpreadsheet, RemedyError, rowError } from '@rigdeck/cli-kit';
import { limits, serialSchema } from '@rigdeck/contract';
import type { WarrantyRow } from './source';
import { dateOrders, readWrittenDate, type DateOrder, type DateReadings } from './written-date';

const columns = {
  serial: ['serial', 'serial number', 'serial no', 'sn', 'número de série', 'nº de série', 'série'],
  model: ['model', 'modelo'],
  shipDate: ['ship date', 'shipped', 'shipping date', 'data de envio', 'data de embarque', 'envio'],
  warrantyEnd: [
    'warranty end',
    'warranty ends',
    'warranty ended',
    'warranty end date',
    'warranty until',
    'end date',
    'fim da garantia',
    'término da garantia',
    'vencimento da garantia',
    'garantia até',
    'terminou em',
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
    if (dateOrders.some((order) => date[order])) return date;
    throw rowError(
      path,
      row,
      `"${text}" is not a date. Write it like 2026-03-31.`,
      `"${text}" não é uma data. Escreva como 2026-03-31.`,
    );
  }

  const entries: Entry[] = [];
  const required = ['serial', 'warrantyEnd'] as const;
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

/** One order holds for the whole file. Each date rules out the orders that it does not fit. */
function orderOf(path: string, dates: WrittenDate[], stated?: DateOrder): DateOrder {
  let orders: readonly [DateOrder, ...DateOrder[]] = stated ? [stated] : dateOrders;
  let settledBy = `--date-order ${stated}`;
  for (const date of dates) {
    const [first, ...others] = orders.filter((order) => date[order]);
    if (!first) {
      throw rowError(
        path,
        date.row,
        `"${date.text}" has its day, month and year in another order than ${settledBy}. Use one order in the whole file.`,
        `"${date.text}" tem dia, mês e ano em outra ordem que ${settledBy}. Use uma só ordem em todo o arquivo.`,
      );
    }
    if (others.length + 1 < orders.length) settledBy = `"${date.text}"`;
    orders = [first, ...others];
  }
  const unclear = dates.find((date) => orders.some((order) => date[order] !== date[orders[0]]));
  if (!unclear) return orders[0];
  const choices = orders.map((order) => `--date-order ${order} (${unclear[order]})`);
  throw rowError(
    path,
    unclear.row,
    `"${unclear.text}" could be more than one date, and no other date settles it. Add ${choices.join(' or ')}.`,
    `"${unclear.text}" pode ser mais de uma data, e nenhuma outra resolve a dúvida. Acrescente ${choices.join(' ou ')}.`,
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
    // Every date fits the order that `orderOf` chose.
    const warrantyEnd = written.warrantyEnd[order] as string;
    if (shipDate && warrantyEnd < shipDate) {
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
