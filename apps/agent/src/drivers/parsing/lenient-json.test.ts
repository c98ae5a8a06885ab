import fc from 'fast-check';
import { expect, it } from 'vitest';
import { parseLeniently } from './lenient-json';

it.each([
  ['[{"a":1}{"b":"}{"}]', [{ a: 1 }, { b: '}{' }]],
  ['[,{"a":1,}]', [{ a: 1 }]],
  ['{"a":"x\ny"}\0', { a: 'xy' }],
  [String.raw`{"a":"it\'s","b":"\\'"}`, { a: "it's", b: "\\'" }],
  ['{"a":nan,"b":-inf,"c":"nan inf"}', { a: null, b: null, c: 'nan inf' }],
  ['{"error_code":["110":"x","111":"y"]}', { error_code: [{ 110: 'x', 111: 'y' }] }],
  ['{"a":[1,2', undefined],
])('reads %j', (text, value) => {
  expect(parseLeniently(text)).toEqual(value);
});

it('leaves the text inside strings alone when it repairs', () => {
  const piece = fc.constantFrom('}{', ',}', '[,', 'nan', '"', '\\', "'", ' ', 'é');
  fc.assert(
    fc.property(fc.string({ unit: piece }), (text) => {
      expect(parseLeniently(`{"a":${JSON.stringify(text)},}`)).toEqual({ a: text });
    }),
    { seed: 4028 },
  );
});
