import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { scratchFolder } from '../testing/fixtures';
import { parseHosts } from './hosts';
import { readMinersFile } from './miners-file';

async function read(text) {
  const path = join(scratchFolder(), 'miners.csv');
  writeFileSync(path, text);
  return [...(await readMinersFile(path)).byKey.values()];
}

test.each([
  ['127.0.0.5', ['127.0.0.5']],
  [' Rig-1.example.com ', ['rig-1.example.com']],
  ['http://127.0.0.5/', ['127.0.0.5']],
  ['::1', ['::1']],
  ['[::1]:8080', ['::1']],
  ['127.0.0.6/30', ['127.0.0.5', '127.0.0.6']],
  ['127.0.0.5/32', ['127.0.0.5']],
  ['127.0.0.5-6', ['127.0.0.5', '127.0.0.6']],
  ['127.0.0.255 - 127.0.1.0', ['127.0.0.255', '127.0.1.0']],
])('%s names exactly its addresses', (text, hosts) => {
  expect(parseHosts(text).hosts).toEqual(hosts);
});

test.each([
  '',
  '127.0.0',
  '127.0.0.256',
  '127.0.0.010',
  '2130706433',
  '127.0.0.9-5',
  '127.0.0.0/33',
  'a b',
  '127.0.0.1/x',
])('refuses "%s" rather than guess', (text) =>
  expect(() => parseHosts(text)).toThrow(/not an address/),
);

test('reads a sheet as Excel saves it in Brazil', async () => {
  const text =
    '\uFEFFGalpão 2;;;;\r\n\r\nNome;Endereço IP;Usuário;Senha;Porta cgminer\r\nMáquina 1; 127.0.0.5 ;root;"a;b";4.029\r\n;;;;\r\n';
  expect(await read(text)).toEqual([
    {
      name: 'Máquina 1',
      inRange: false,
      address: {
        host: '127.0.0.5',
        username: 'root',
        password: 'a;b',
        ports: { http: 80, cgminer: 4029, whatsminer: 4433 },
      },
    },
  ]);
});

test('reads a plain list of addresses', async () => {
  const entries = await read('# garage, top shelf\n127.0.0.5\n\n127.0.0.6:8080\n127.0.0.5\n');
  expect(entries.map(({ address }) => [address.host, address.ports.http])).toEqual([
    ['127.0.0.5', 80],
    ['127.0.0.6', 8080],
  ]);
});

test('a row of its own wins over a range, in either order', async () => {
  for (const rows of ['127.0.0.5,own\n127.0.0.5-6,shared', '127.0.0.5-6,shared\n127.0.0.5,own']) {
    expect((await read(`host,password\n${rows}`)).map(({ address }) => address.password)).toEqual([
      'own',
      'shared',
    ]);
  }
});

test.each([
  ['host\n127.0.0.5\n\n127.0.0.500\n', /row 4: "127.0.0.500" is not an address/],
  ['host,name\n,Rig\n', /row 2: "" is not an address/],
  ['host,http_port\n127.0.0.5,70000\n', /row 2: A port is a whole number/],
  [`host,name\n127.0.0.5,${'x'.repeat(41)}\n`, /row 2: a name has at most 40/],
  ['host,name\n127.0.0.5,A\n127.0.0.5,B\n', /row 3: .* also in row 2/],
  ['host\n127.0.0.0/8\n', /row 2: .* at most 16,384 addresses/],
  ['host\n127.0.0.0/18\n127.1.0.0/24\n', /row 3: .* at most 16,384 addresses/],
  ['127.0.0.5,Rig,root,secret\n', /row 1: .* header row/],
  ['127.0.0.5;root;secret\n', /row 1: .* header row/],
  ['host,name\n', /lists no miner/],
])('names the row and the cause in %j', async (text, message) => {
  await expect(read(text)).rejects.toThrow(message);
});

test.each([
  '127.0.0.5;root;MARKER',
  '127.0.0.5\troot\tMARKER',
  '127.0.0.5 root MARKER',
  'http://root:MARKER@127.0.0.5/',
  'host,name\n127.0.0.5;Rig;root;MARKER',
  'host,password,port\n127.0.0.5,with,MARKER',
])('does not quote the password in %j', async (text) => {
  await expect(read(text)).rejects.toThrow(/^(?!.*MARKER).*row \d/is);
});
