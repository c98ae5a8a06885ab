import type { z } from 'zod';
import { wordIssue } from './issue-wording';
import { limits } from './limits';
import type { Locale, Localized } from './locale';

const { serial, machineName, worker, password } = limits;

const problemWording = {
  control_characters: {
    en: 'Remove the line breaks or hidden characters.',
    'pt-BR': 'Remova as quebras de linha ou os caracteres ocultos.',
  },
  email_invalid: { en: 'Enter a valid email address.', 'pt-BR': 'Digite um e-mail válido.' },
  password_length: {
    en: `Use ${password.min} to ${password.max} characters.`,
    'pt-BR': `Use de ${password.min} a ${password.max} caracteres.`,
  },
  code_invalid: { en: 'Enter the six digits.', 'pt-BR': 'Digite os seis dígitos.' },
  authenticator_code_invalid: {
    en: 'Enter the six digits from the app, or a whole recovery code.',
    'pt-BR': 'Digite os seis dígitos do app ou um código de recuperação completo.',
  },
  reset_code_invalid: {
    en: 'Enter the 16 characters from the email.',
    'pt-BR': 'Digite os 16 caracteres do e-mail.',
  },
  serial_invalid: {
    en: `A serial number has ${serial.min} to ${serial.max} letters or digits.`,
    'pt-BR': `O número de série tem de ${serial.min} a ${serial.max} letras ou dígitos.`,
  },
  claim_code_invalid: {
    en: 'A claim code has 12 characters, like 7K2M-9QXD-4TBH.',
    'pt-BR': 'O código de vínculo tem 12 caracteres, como 7K2M-9QXD-4TBH.',
  },
  name_length: {
    en: `Use ${machineName.min} to ${machineName.max} characters.`,
    'pt-BR': `Use de ${machineName.min} a ${machineName.max} caracteres.`,
  },
  pool_url_invalid: {
    en: 'Use stratum+tcp://host:port or stratum+ssl://host:port, with a port from 1 to 65535.',
    'pt-BR': 'Use stratum+tcp://host:porta ou stratum+ssl://host:porta, com porta de 1 a 65535.',
  },
  worker_length: {
    en: `Use ${worker.min} to ${worker.max} characters.`,
    'pt-BR': `Use de ${worker.min} a ${worker.max} caracteres.`,
  },
  worker_has_braces: {
    en: 'Only {serial} is filled in, and only after the first dot, as in account.{serial}.',
    'pt-BR': 'Só {serial} é preenchido, e só depois do primeiro ponto, como em conta.{serial}.',
  },
  destination_url_invalid: {
    en: 'Enter a whole address that starts with https://.',
    'pt-BR': 'Digite um endereço completo que comece com https://.',
  },
  destination_not_encrypted: {
    en: 'Use https://. Plain http:// is only for the computer that the server runs on.',
    'pt-BR': 'Use https://. O http:// simples só vale para o computador em que o servidor roda.',
  },
  destination_unknown_host: {
    en: 'The server cannot find that host name. Check its spelling.',
    'pt-BR': 'O servidor não encontra esse nome de host. Confira como está escrito.',
  },
  destination_not_allowed: {
    en: 'That is a private address. To allow it, list it in the server’s RIGDECK_PRIVATE_DESTINATIONS.',
    'pt-BR':
      'Esse endereço é privado. Para permiti-lo, inclua-o em RIGDECK_PRIVATE_DESTINATIONS no servidor.',
  },
  ntfy_topic_missing: {
    en: 'End the address with a slash and your topic.',
    'pt-BR': 'Termine o endereço com uma barra e o seu tópico.',
  },
  token_invalid: {
    en: 'Paste the token alone, with no spaces or accents.',
    'pt-BR': 'Cole só o token, sem espaços nem acentos.',
  },
  days_empty: { en: 'Pick at least one day.', 'pt-BR': 'Escolha pelo menos um dia.' },
  time_invalid: { en: 'Use a time like 22:00.', 'pt-BR': 'Use um horário como 22:00.' },
  timezone_invalid: {
    en: 'Use a time zone like America/Sao_Paulo.',
    'pt-BR': 'Use um fuso horário como America/Sao_Paulo.',
  },
  max_temp_range: { en: 'Use a number from 30 to 120.', 'pt-BR': 'Use um número de 30 a 120.' },
  percent_range: { en: 'Use a number from 1 to 100.', 'pt-BR': 'Use um número de 1 a 100.' },
  offline_minutes_range: {
    en: 'Use a whole number from 1 to 1440.',
    'pt-BR': 'Use um número inteiro de 1 a 1440.',
  },
  hold_end_past: { en: 'Pick a time in the future.', 'pt-BR': 'Escolha um horário no futuro.' },
  hold_needs_hibernate: {
    en: 'Only a hibernate can keep machines asleep.',
    'pt-BR': 'Só o comando de hibernar pode manter máquinas em hibernação.',
  },
  repair_has_no_end: {
    en: 'A repair has no end time. It lasts until you end it.',
    'pt-BR': 'Um reparo não tem horário de término. Ele dura até você encerrá-lo.',
  },
  rated_power_range: {
    en: `Use whole watts from ${limits.ratedPowerW.min} to ${limits.ratedPowerW.max}.`,
    'pt-BR': `Use watts inteiros de ${limits.ratedPowerW.min} a ${limits.ratedPowerW.max}.`,
  },
  wave_size_range: {
    en: 'Use a whole number from 1 to 5000.',
    'pt-BR': 'Use um número inteiro de 1 a 5000.',
  },
  wave_interval_range: {
    en: 'Use a whole number from 1 to 600.',
    'pt-BR': 'Use um número inteiro de 1 a 600.',
  },
} satisfies Record<string, Localized>;

type Problem = keyof typeof problemWording;

/** Tags a zod check with a problem that `checkInput` words in the reader's language. */
export function problem(name: Problem): { error: Problem } {
  return { error: name };
}

export const wordProblem = (name: Problem, locale: Locale): string => problemWording[name][locale];

/** Messages by field path, such as `pools.0.url`. */
export type FieldProblems = Record<string, string>;

export type Checked<T> = { ok: true; value: T } | { ok: false; fields: FieldProblems };

/** The one check behind both a form and the route that it posts to. */
export function checkInput<S extends z.ZodType>(
  schema: S,
  input: unknown,
  locale: Locale,
): Checked<z.output<S>> {
  const result = schema.safeParse(input, { error: (issue) => wordIssue(issue)[locale] });
  if (result.success) return { ok: true, value: result.data };
  const fields: FieldProblems = {};
  for (const { path, message } of result.error.issues.slice(0, 50)) {
    fields[path.join('.')] ??=
      message in problemWording ? wordProblem(message as Problem, locale) : message;
  }
  return { ok: false, fields };
}
