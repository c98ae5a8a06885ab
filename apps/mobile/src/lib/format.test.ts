import { expect, test } from '@jest/globals';
import { formats } from './format';
import { defineStrings } from './i18n';

const unbroken = (text) => text.replace(' ', '\u00a0');

test.each([
  [null, '–'],
  [0, '0 TH/s'],
  [0.048, '48 GH/s'],
  [0.6, '0.6 TH/s'],
  [104.26, '104.3 TH/s'],
  [4210.4, '4,210 TH/s'],
  [52_340, '52.34 PH/s'],
  [1_250_000, '1.25 EH/s'],
])('%s TH/s reads %s, on one line', (ths, text) => {
  expect(formats.en.hashrate(ths).text).toBe(unbroken(text));
});

test('figures, spans and days follow the language', () => {
  const pt = formats['pt-BR'];
  expect([pt.power(3250).text, pt.power(32_500).text, pt.power(2.5e6).text]).toEqual(
    ['3.250 W', '32,5 kW', '2,5 MW'].map(unbroken),
  );
  expect([pt.duration(0), pt.duration(900_000), pt.duration(93_600_000)]).toEqual([
    '0 s',
    '15 min',
    '1 d 2 h',
  ]);
  expect([pt.ago(0, 150_000), formats.en.ago(0, 150_000), formats.en.ago(9000, 0)]).toEqual([
    'há 2 min',
    '2 min ago',
    'just now',
  ]);
  expect(formats.en.calendarDay('2026-03-01')).toBe('Mar 1, 2026');
});

test("plurals are chosen by count, and a user's text stays text", () => {
  const strings = defineStrings({
    en: { moved: { one: '%{name}: one machine', other: '%{name}: %{count} machines' } },
    'pt-BR': { moved: { one: '%{name}: uma máquina', other: '%{name}: %{count} máquinas' } },
  });
  expect(strings.en('moved', { count: 1, name: 'Shed' })).toBe('Shed: one machine');
  expect(strings['pt-BR']('moved', { count: 5000, name: '%{count} $&' })).toBe(
    '%{count} $&: 5.000 máquinas',
  );
});
