import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { readSpreadsheet } from './spreadsheet';

const folder = mkdtempSync(join(tmpdir(), 'rigdeck-sheet-'));
afterAll(() => rmSync(folder, { recursive: true }));

const layout = {
  columns: { serial: ['serial', 'número de série'], model: ['model', 'modelo'] },
  required: ['serial'] as const,
  maxRows: 3,
};

async function read(content, changes = {}) {
  const path = join(folder, 'sheet.csv');
  writeFileSync(path, content);
  const rows = [];
  for await (const { number, cells } of readSpreadsheet(path, { ...layout, ...changes })) {
    rows.push([number, cells.serial, cells.model]);
  }
  return rows;
}

test.each([
  ['commas', 'serial,model\nA1,"S19, Pro"\n', 2],
  ['semicolons and a BOM', '\uFEFFserial;model\r\nA1;S19, Pro\r\n', 2],
  ['tabs and old line ends', 'serial\tmodel\rA1\tS19, Pro', 2],
  ['a sep= line', 'sep=;\nserial;model\nA1;S19, Pro\n', 3],
  ['quotes everywhere', '"serial";"model"\n"A1";"S19, Pro"\n', 2],
  ['titles and empty rows', '"Site A, 2026";\n\n;\nserial;model\n;\nA1;S19, Pro\n\n', 6],
  ['padded cells', ' serial , model \n\u00A0A1 , " S19, Pro " \n', 2],
  ['other headings in another order', 'MODELO;Rack;Numero de Serie\nS19, Pro;4;A1\n', 2],
])('reads %s', async (_, content, number) => {
  expect(await read(content)).toEqual([[number, 'A1', 'S19, Pro']]);
});

test('gives empty cells for missing columns and short rows', async () => {
  expect(await read('serial\nA1\n')).toEqual([[2, 'A1', '']]);
  expect(await read('serial,model\nA1\n')).toEqual([[2, 'A1', '']]);
});

test('keeps an empty cell in its place between tabs', async () => {
  expect(await read('model\tserial\n\tA1\n')).toEqual([[2, 'A1', '']]);
});

test('reads a plain list where the caller allows one', async () => {
  expect(await read('A1\n\nA2\n', { plainListOf: 'serial' })).toEqual([
    [1, 'A1', ''],
    [3, 'A2', ''],
  ]);
});

test('streams a file far longer than the search for its header', async () => {
  const rows = await read(`serial;model\n${'A1;Ação\n'.repeat(20_000)}`, { maxRows: 20_000 });
  expect(rows.filter(([, , model]) => model === 'Ação')).toHaveLength(20_000);
});

test.each([
  ['no header', 'A1,S19\n', /no header.*serial/],
  ['a missing column', 'Site A\nid;model\nA1;S19\n', /row 2: .* no column named "serial"/],
  ['an empty file', '', /no header/],
  ['two columns for one', 'serial,número de série\nA,B\n', /row 1: two columns/],
  ['an unquoted separator', 'serial,model\nA1,S19, Pro\n', /row 2: it has more cells/],
  ['an open quote', 'serial,model\nA1,S19\nA2,"S19\nA3,S21\n', /row 3: a quote/],
  ['too many rows', 'serial\n1\n2\n3\n4\n', /more than 3 rows/],
  ['another encoding', Buffer.from('serial,model\nA1,Ação\n', 'latin1'), /not UTF-8/],
])('names the cause for %s', async (_, content, message) => {
  await expect(read(content)).rejects.toThrow(message);
});

test('names a file that is not there', async () => {
  await expect(readSpreadsheet(join(folder, 'none.csv'), layout).next()).rejects.toThrow(
    /Cannot read .*none\.csv/,
  );
});
