import { statSync, truncateSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { scratchDataFolder, someFigures } from '../testing/fixtures';
import { readPage } from '../testing/read-page';
import { startPage } from './page-server';

const row = (number, changes = {}) => ({
  machine: { bound: false, listed: { serial: `SERIAL${1000 + number}`, model: 'Antminer S21' } },
  name: `Máquina ${number}`,
  address: `127.0.0.1:${1000 + number}`,
  figures: someFigures,
  ...changes,
});

async function serve(rows, folder?) {
  folder ??= await scratchDataFolder();
  const facts = () => ({ linkState: 'connected', claimCode: '7K2M9QXD4TBH', rows });
  const page = await startPage({ host: '127.0.0.1', port: 0, folder, facts });
  onTestFinished(page.close);
  return {
    page,
    folder,
    get: (path = '', options = {}) => readPage(page.urls[0] + path, folder.path, options),
  };
}

test('shows the claim code, each miner with its QR code, and remedies, in both languages', async () => {
  const { get } = await serve([row(1), { address: '127.0.0.2', problem: 'wrong_password' }]);
  const { body, headers } = await get();
  expect(body).toMatch(/7K2M-9QXD-4TBH.*Wrong password\. Put.*198 TH\/s.*QR code for SERIAL1001/s);
  expect(headers['content-security-policy']).toContain("default-src 'none'");
  const portuguese = await get('', { headers: { 'accept-language': 'pt-BR,pt;q=0.9' } });
  expect(portuguese.body).toMatch(/Código de vínculo.*Senha incorreta.*Minerando/s);
});

test('keeps markup as text', async () => {
  const markup = '"><script>alert(1)</script>';
  const { get } = await serve([
    row(1, { name: markup, figures: { ...someFigures, errorCodes: [markup] } }),
  ]);
  const { body } = await get(`?q=${encodeURIComponent(markup)}`);
  expect(body).toContain('SERIAL1001');
  expect(body).not.toContain('<script');
});

test('pages and searches 5,000 miners, with trouble first', async () => {
  const rows = Array.from({ length: 5000 }, (_, number) => row(number));
  rows[4000] = row(4000, { figures: undefined, problem: 'unreachable' });
  const { get } = await serve(rows);
  const names = async (path) =>
    [...(await get(path)).body.matchAll(/<h3>(.*?)</g)].map(([, name]) => name);
  expect((await names('?page=x')).slice(0, 2)).toEqual(['Máquina 4000', 'Máquina 0']);
  expect(await names('?page=9999')).toHaveLength(20);
  expect(await names('?q=MAQUINA+4321')).toEqual(['Máquina 4321']);
});

test('answers only reads, only under its own names, and only with strong TLS', async () => {
  const { get } = await serve([]);
  expect(await get('', { headers: { host: 'rebound.example.com' } })).toMatchObject({
    status: 421,
    body: 'Misdirected Request',
  });
  expect((await get('', { headers: { host: 'localhost:1' } })).status).toBe(200);
  expect((await get('', { method: 'POST' })).status).toBe(405);
  expect((await get('secret')).status).toBe(404);
  await expect(
    get('', { maxVersion: 'TLSv1.2', ciphers: 'ECDHE-ECDSA-AES128-SHA256' }),
  ).rejects.toThrow();
});

test('keeps its certificate across restarts', async () => {
  const first = await serve([]);
  expect((await serve([], first.folder)).page.fingerprint).toBe(first.page.fingerprint);
});

test.each([0, 0.3, 0.9])('makes a new certificate when %f of its file is left', async (share) => {
  const { folder } = await serve([]);
  const file = folder.pathOf('page.pem');
  truncateSync(file, Math.floor(statSync(file).size * share));
  expect((await (await serve([], folder)).get()).status).toBe(200);
});
