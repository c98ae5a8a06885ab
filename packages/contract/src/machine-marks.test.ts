import { expect, test } from 'vitest';
import { pairMachines } from './machine-marks';

const [MAC_A, MAC_B] = ['02000000000A', '02000000000B'];
const MADE_UP = 'RD0123456789AB';
const machine = (serial, markedSerial = null, mac = null, others = {}) => ({
  serial,
  marks: { serial: markedSerial, mac },
  address: '127.0.0.2',
  ...others,
});
const identified = machine('SERIAL0001', 'SERIAL0001', MAC_A);
const nameless = (serial) => machine(serial, null, null, { limitation: 'no_identity' });

test.each([
  [
    'a made-up id whose marks were learned later',
    machine(MADE_UP, 'SERIAL0001', MAC_A),
    identified,
  ],
  ['a MAC as its id, and no stored marks', { serial: MAC_A }, identified],
  [
    'a password that was never right',
    machine(MADE_UP, null, null, { limitation: 'wrong_password' }),
    identified,
  ],
  ['no marks, at the same address', nameless(MADE_UP), nameless('RDZZZZZZZZZZZZ')],
])('recognises a machine with %s', (_, bound, found) => {
  expect([...pairMachines([bound], [found])]).toEqual([[bound, found]]);
});

test.each([
  ['other marks', machine(MADE_UP, 'SERIAL0002', MAC_B)],
  ['another serial', { serial: 'SERIAL0002', address: '127.0.0.2', limitation: 'wrong_password' }],
  ['firmware that has no marks', nameless(MADE_UP)],
])('a miner that took the address of one with %s is not that one', (_, bound) => {
  expect(pairMachines([bound], [identified]).size).toBe(0);
});

test('two machines that share a serial are told apart by their MACs', () => {
  const bound = [machine('CLONED0001', 'CLONED0001', MAC_A), machine(MAC_B, 'CLONED0001', MAC_B)];
  const found = [machine('CLONED0001', 'CLONED0001', MAC_B), machine(MAC_A, 'CLONED0001', MAC_A)];
  expect([...pairMachines(bound, found).values()]).toEqual([found[1], found[0]]);
  expect(pairMachines([bound[0]], [found[0]]).size).toBe(0);
});
