import { expect, test } from 'vitest';
import { isAllowedAddress } from './address-guard';

const allowedAmong = (addresses: string[], listed: string[] = []) =>
  addresses.filter((address) => isAllowedAddress(address, listed));

test('public addresses are allowed', () => {
  const addresses = ['200.147.67.142', '172.32.0.1', '2001:12ff::1', '::ffff:200.147.67.142'];
  expect(allowedAmong(addresses)).toEqual(addresses);
});

test('loopback, private and link-local addresses are not, however they are written', () => {
  const ipv4 = [
    '127.0.0.1',
    '0.0.0.0',
    '10.1.2.3',
    '172.16.0.1',
    '192.168.1.1',
    '100.64.0.1',
    '169.254.1.1',
    '224.0.0.1',
  ];
  const ipv6 = ['::1', '::', 'fe80::1', 'fd00::1', 'fec0::1'];
  const wrapped = ['::ffff:10.0.0.1', '::7f00:1', '64:ff9b::a00:1', '2002:a00:1::1'];
  expect(allowedAmong([...ipv4, ...ipv6, ...wrapped])).toEqual([]);
});

test("the host's list allows its addresses and ranges, and no others", () => {
  const listed = ['127.0.0.1', '192.168.1.0/24', 'fd00::/8', '0:0:0:0:0:0:0:1'];
  const inside = ['127.0.0.1', '192.168.1.9', '::ffff:192.168.1.9', 'fd12::1', '::1'];
  expect(allowedAmong([...inside, '127.0.0.2', '192.168.2.9', 'fe80::1'], listed)).toEqual(inside);
});
