import { expect, test } from 'vitest';
import { isSamePoolUrl } from './pools';

test.each([
  ['stratum+tcp://Pool.Example:3333/', true],
  ['stratum+tcp://pool.example:3333#xnsub', true],
  ['pool.example:3333', true],
  ['stratum+ssl://pool.example:3333', false],
  ['stratum+tcp://pool.example:3334', false],
  ['stratum+tcp://other.example:3333/pool.example:3333', false],
])('%s is the same pool: %s', (reported, isSame) => {
  expect(isSamePoolUrl(reported, 'stratum+tcp://pool.example:3333')).toBe(isSame);
  expect(isSamePoolUrl('stratum+tcp://pool.example:3333', reported)).toBe(isSame);
});
