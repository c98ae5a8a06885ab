import type { z } from 'zod';
import type { Localized } from './locale';

const REQUIRED: Localized = { en: 'Fill this in.', 'pt-BR': 'Preencha este campo.' };

const kinds: Record<string, Localized | undefined> = {
  string: { en: 'text', 'pt-BR': 'um texto' },
  number: { en: 'a number', 'pt-BR': 'um número' },
  int: { en: 'a whole number', 'pt-BR': 'um número inteiro' },
  boolean: { en: 'true or false', 'pt-BR': 'true ou false' },
  array: { en: 'a list', 'pt-BR': 'uma lista' },
  object: { en: 'an object', 'pt-BR': 'um objeto' },
  record: { en: 'an object', 'pt-BR': 'um objeto' },
  uuid: { en: 'a UUID', 'pt-BR': 'um UUID' },
  datetime: {
    en: 'a time like 2027-01-31T22:00:00Z',
    'pt-BR': 'um horário como 2027-01-31T22:00:00Z',
  },
};

const askFor = (what: Localized | undefined): Localized =>
  what
    ? { en: `Use ${what.en}.`, 'pt-BR': `Use ${what['pt-BR']}.` }
    : { en: 'This value is not valid.', 'pt-BR': 'Este valor não é válido.' };

function amount(origin: string, count: number | bigint): Localized {
  const one = count === 1;
  if (origin === 'string')
    return {
      en: `${count} character${one ? '' : 's'}`,
      'pt-BR': `${count} caractere${one ? '' : 's'}`,
    };
  if (origin === 'array')
    return { en: `${count} item${one ? '' : 's'}`, 'pt-BR': `${count} ${one ? 'item' : 'itens'}` };
  return { en: `${count}`, 'pt-BR': `${count}` };
}

function oneOf(values: readonly unknown[]): Localized {
  const list = values.join(', ');
  return askFor({ en: `one of these: ${list}`, 'pt-BR': `um destes valores: ${list}` });
}

/** Our words for a failed check that names no problem of its own. zod's are never shown. */
export function wordIssue(issue: z.core.$ZodRawIssue): Localized {
  if (issue.input === undefined || issue.input === '') return REQUIRED;
  switch (issue.code) {
    case 'too_big': {
      const most = amount(issue.origin, issue.maximum);
      const [en, pt] =
        issue.inclusive === false ? ['less than', 'menos de'] : ['at most', 'no máximo'];
      return askFor({ en: `${en} ${most.en}`, 'pt-BR': `${pt} ${most['pt-BR']}` });
    }
    case 'too_small': {
      const least = amount(issue.origin, issue.minimum);
      const [en, pt] =
        issue.inclusive === false ? ['more than', 'mais de'] : ['at least', 'pelo menos'];
      return askFor({ en: `${en} ${least.en}`, 'pt-BR': `${pt} ${least['pt-BR']}` });
    }
    case 'invalid_type':
      return askFor(kinds[issue.expected]);
    case 'invalid_format':
      return askFor(kinds[issue.format]);
    case 'invalid_value':
      return oneOf(issue.values);
    case 'invalid_union':
      return Array.isArray(issue.options) ? oneOf(issue.options) : askFor(undefined);
    case 'unrecognized_keys': {
      const keys = issue.keys.join(', ');
      return {
        en: `Remove these unknown fields: ${keys}.`,
        'pt-BR': `Remova estes campos desconhecidos: ${keys}.`,
      };
    }
    default:
      return askFor(undefined);
  }
}
