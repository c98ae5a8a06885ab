import { mkdtempSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DAY, HOUR, warrantyApi } from '@rigdeck/contract';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { newUser, startTestServer } from '../testing';
import { readWarrantyFile } from './csv-file';
import { storeWarranties } from './source';
import { readWrittenDate } from './written-date';

const server = await startTestServer();
const folder = mkdtempSync(join(server.config.dataDir, 'csv-'));
const HEADER = 'serial,model,ship date,warranty end';

function read(lines: string[], order?) {
  const path = join(folder, 'warranty.csv');
  writeFileSync(path, lines.join('\r\n'));
  return readWarrantyFile(path, order);
}

describe('lookup', () => {
  const record = { model: 'Antminer S19', shipDate: '2029-03-01', warrantyEnd: '2030-03-01' };
  const lookUp = async (serial) =>
    (await newUser(server)).attempt(warrantyApi.lookUp, { params: { serial } });

  test('a warranty holds through its last day, and lapses also in the cache', async () => {
    server.clock.jumpTo('2030-03-01T23:00:00Z');
    await storeWarranties(server.ctx.db, [{ serial: 'LASTDAY01', ...record }]);
    const { body } = await lookUp('lastday01');
    expect(body).toMatchObject({ serial: 'LASTDAY01', ...record, status: 'active', stale: false });
    server.clock.jump(2 * HOUR);
    expect((await lookUp('LASTDAY01')).body).toEqual({ ...body, status: 'expired' });
  });

  test('an unknown serial is unknown until an import, which clears the cache', async () => {
    expect((await lookUp('LATECOMER')).body).toMatchObject({ status: 'unknown', model: null });
    await storeWarranties(server.ctx.db, [{ serial: 'LATECOMER', ...record }]);
    expect((await lookUp('LATECOMER')).body.model).toBe('Antminer S19');
  });

  test('an import of end dates alone keeps the models and ship dates', async () => {
    const serials = Array.from({ length: 1001 }, (_, index) => `EXTENDED${index}`);
    await storeWarranties(
      server.ctx.db,
      serials.map((serial) => ({ serial, ...record })),
    );
    const extended = { serial: 'EXTENDED1000', warrantyEnd: '2031-03-01' };
    await storeWarranties(server.ctx.db, [{ ...extended, model: null, shipDate: null }]);
    expect((await lookUp(extended.serial)).body).toMatchObject({ ...record, ...extended });
  });

  test('an invalid serial is refused', async () => {
    const { status, error } = await lookUp('short');
    expect([status, Object.keys(error.fields)]).toEqual([400, ['serial']]);
  });

  test('with the source down, a cached result keeps its date and another serial is 503', async () => {
    await storeWarranties(server.ctx.db, [{ serial: 'CACHED001', ...record }]);
    const { body } = await lookUp('CACHED001');
    await sql`alter table warranty_records rename to away`.execute(server.ctx.db);
    server.clock.jump(DAY - HOUR);
    expect((await lookUp('CACHED001')).body).toEqual(body);
    server.clock.jump(HOUR);
    expect((await lookUp('CACHED001')).body).toEqual({ ...body, stale: true });
    const { status, error } = await lookUp('NEVERSEEN');
    expect([status, error.message]).toEqual([503, 'Unavailable, try later']);
    await sql`alter table away rename to warranty_records`.execute(server.ctx.db);
    expect((await lookUp('CACHED001')).body.fetchedAt).not.toBe(body.fetchedAt);
  });
});

describe('the file', () => {
  test.each([
    '2026-03-05',
    '2026/3/5',
    '20260305',
    '2026-03-05T00:00:00Z',
    '2026-03-05 12:00 AM',
    '5 Mar 2026',
    '05-mar-26',
    'March 5th, 2026',
    '5 de março de 2026',
  ])('%s is 5 March under any order', (text) => {
    expect(readWrittenDate(text)).toEqual({
      dmy: '2026-03-05',
      mdy: '2026-03-05',
      ymd: '2026-03-05',
    });
  });

  test.each(['', '46086', '2026-02-30', '31/31/2026', 'soon', '5 ma 2026', '03/2026'])(
    '"%s" is no date',
    (text) => expect(readWrittenDate(text)).toEqual({ dmy: null, mdy: null, ymd: null }),
  );

  test('a Brazilian spreadsheet reads like a clean file', async () => {
    const clean = await read([
      HEADER,
      'AAAA1111,S19,2025-02-01,2026-02-01',
      'BBBB2222,,,2026-12-25',
    ]);
    const saved = await read([
      '\uFEFFGarantias 2026;;;',
      '',
      'Modelo;Nº de Série;Data de Envio;Fim da Garantia',
      'S19; aaaa1111 ;01/02/2025;01/02/2026',
      ';;;',
      ';BBBB2222;;25/12/2026',
      'S19;AAAA1111;01/02/2025;01/02/2026',
    ]);
    expect(saved).toEqual(clean);
    expect(clean).toHaveLength(2);
  });

  test.each([
    'Serial number,Warranty ends',
    'serial,Warranty ended',
    'Número de série,Garantia até',
    'serial,Terminou em',
    'serial,end date',
  ])('the header %s is enough', async (header) => {
    expect(await read([header, 'AAAA1111,2026-03-14'])).toEqual([
      { serial: 'AAAA1111', model: null, shipDate: null, warrantyEnd: '2026-03-14' },
    ]);
  });

  test('a missing column is named', async () => {
    await expect(read(['serial,model,ship date', 'AAAA1111,S19,2026-03-14'])).rejects.toThrow(
      'row 1: the header has no column named "warranty end"',
    );
  });

  test('a year of two digits is never guessed', async () => {
    const lines = [HEADER, 'AAAA1111,S19,26-03-14,27-03-14'];
    await expect(read(lines)).rejects.toThrow(
      'Add --date-order dmy (2014-03-26) or --date-order ymd (2026-03-14).',
    );
    expect(await read(lines, 'ymd')).toMatchObject([
      { shipDate: '2026-03-14', warrantyEnd: '2027-03-14' },
    ]);
    expect((await read([...lines, 'BBBB2222,S19,,25-12-2014']))[0].warrantyEnd).toBe('2014-03-27');
    expect((await read([HEADER, 'AAAA1111,S19,,3/14/26']))[0].warrantyEnd).toBe('2026-03-14');
  });

  test('day and month are never guessed', async () => {
    const lines = [HEADER, 'AAAA1111,S19,01/02/2025,03/04/2026'];
    await expect(read(lines)).rejects.toThrow(/row 2: "01\/02\/2025" could be .* --date-order/);
    expect((await read(lines, 'dmy'))[0].warrantyEnd).toBe('2026-04-03');
    expect((await read(lines, 'mdy'))[0].warrantyEnd).toBe('2026-03-04');
    const settled = await read([...lines, 'BBBB2222,S19,,12/25/2026']);
    expect(settled[0].warrantyEnd).toBe('2026-03-04');
  });

  test.each([
    [['AAAA1111,S19,,25/12/2026', 'BBBB2222,S19,,12/25/2026'], /row 3: .* another order/],
    [['1.23457E+11,S19,,2026-01-01'], /row 2: .* not a serial/],
    [['AAAA1111,S19,2026-01-02,2026-01-01'], /row 2: the warranty ends/],
    [['AAAA1111,S19,,2026-01-01', '', 'AAAA1111,S19,,2027-01-01'], /row 4: .* also in row 2/],
    [[], /no records/],
  ])('%j is refused with its row', async (rows, message) => {
    await expect(read([HEADER, ...rows])).rejects.toThrow(message);
  });
});
