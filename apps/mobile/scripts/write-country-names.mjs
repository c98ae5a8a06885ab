// Hermes has no Intl.DisplayNames, so the app ships the names that Node's own gives.
import { writeFileSync } from 'node:fs';
import { URL } from 'node:url';

const letters = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const codes = letters.flatMap((first) => letters.map((second) => first + second));

function namesIn(locale) {
  const names = new Intl.DisplayNames(locale, { type: 'region', fallback: 'none' });
  return Object.fromEntries(codes.map((code) => [code, names.of(code)]));
}

writeFileSync(
  new URL('../assets/country-names.json', import.meta.url),
  JSON.stringify({ en: namesIn('en'), 'pt-BR': namesIn('pt-BR') }, null, 2) + '\n',
);
