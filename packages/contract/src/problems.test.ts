import { expect, test } from 'vitest';
import { z } from 'zod';
import { poolProfileInputSchema } from './pools';
import { checkInput } from './problems';

test('a pool password that is too long is refused in our own words', () => {
  const pools = [{ url: 'stratum+tcp://localhost:3333', worker: 'a', password: 'x'.repeat(129) }];
  const problems = (locale) =>
    checkInput(poolProfileInputSchema, { label: 'Main', pools }, locale).fields;
  expect(problems('en')).toEqual({ 'pools.0.password': 'Use at most 128 characters.' });
  expect(problems('pt-BR')).toEqual({ 'pools.0.password': 'Use no máximo 128 caracteres.' });
});

test.each([
  [z.string(), undefined, 'Preencha este campo.'],
  [z.string().min(1), '', 'Preencha este campo.'],
  [z.string(), 5, 'Use um texto.'],
  [z.int(), 1.5, 'Use um número inteiro.'],
  [z.number().positive(), 0, 'Use mais de 0.'],
  [z.array(z.string()).min(1), [], 'Use pelo menos 1 item.'],
  [z.uuid(), 'x', 'Use um UUID.'],
  [z.enum(['a', 'b']), 'c', 'Use um destes valores: a, b.'],
  [
    z.discriminatedUnion('type', [z.object({ type: z.literal('a') })]),
    { type: 'c' },
    'Use um destes valores: a.',
  ],
  [z.strictObject({}), { extra: 1 }, 'Remova estes campos desconhecidos: extra.'],
  [z.string().regex(/a/), 'b', 'Este valor não é válido.'],
  [z.string().refine(() => false), 'b', 'Este valor não é válido.'],
])('a check that names no problem is worded too (%#)', (schema, input, message) => {
  expect(Object.values(checkInput(schema, input, 'pt-BR').fields)).toEqual([message]);
});
