import type { Locale, Localized } from '@rigdeck/contract';
import { ZxcvbnFactory, type ZxcvbnResult } from '@zxcvbn-ts/core';
import { ApiError } from '../../platform/http/api-error';
import { passwordMatches } from './hashing';
import type { UserRow } from '../users/tables';

/** On zxcvbn's scale of 0 to 4: at least a hundred million guesses. */
const LEAST_SCORE = 3;
const PRODUCT_WORDS = ['rigdeck', 'bitcoin', 'antminer', 'whatsminer', 'hashrate', 'mineradora'];

const reasons = {
  common: {
    en: 'This is a common password, or close to one. Try a few unrelated words.',
    'pt-BR': 'Essa senha é comum ou parecida com uma. Tente algumas palavras sem relação entre si.',
  },
  personal: {
    en: 'It leans on your email address or on a word about mining, which is easy to guess.',
    'pt-BR': 'Ela se baseia no seu e-mail ou em um termo de mineração, o que é fácil de adivinhar.',
  },
  pattern: {
    en: 'Repeats, sequences, dates and keyboard rows are easy to guess.',
    'pt-BR': 'Repetições, sequências, datas e fileiras do teclado são fáceis de adivinhar.',
  },
  old: {
    en: 'This account has had that password. Choose a new one.',
    'pt-BR': 'Esta conta já teve essa senha. Escolha uma nova.',
  },
} satisfies Record<string, Localized>;

let estimator: Promise<ZxcvbnFactory> | undefined;

/** The word lists are large and seldom needed, so they are loaded at the first new password. */
async function loadEstimator(): Promise<ZxcvbnFactory> {
  const common = await import('@zxcvbn-ts/language-common');
  const portuguese = await import('@zxcvbn-ts/language-pt-br');
  return new ZxcvbnFactory({
    dictionary: { ...common.dictionary, ...portuguese.dictionary },
    graphs: common.adjacencyGraphs,
    // It runs on the event loop, so its worst case is bounded.
    maxLength: 64,
    l33tMaxSubstitutions: 8,
  });
}

async function estimate(password: string, email: string): Promise<ZxcvbnResult> {
  estimator ??= loadEstimator();
  const ownWords = [email, ...email.split('@'), ...email.split(/[^a-z]+/)].filter(Boolean);
  return (await estimator).check(password, [...ownWords, ...PRODUCT_WORDS]);
}

function weaknessOf({ sequence }: ZxcvbnResult): Localized {
  if (sequence.some((part) => part.dictionaryName === 'userInputs')) return reasons.personal;
  return sequence.some((part) => part.pattern === 'dictionary') ? reasons.common : reasons.pattern;
}

const refusal = (reason: string): ApiError =>
  new ApiError('weak_password', { fields: { password: reason } });

export async function refuseWeakPassword(
  password: string,
  email: string,
  locale: Locale,
): Promise<void> {
  const result = await estimate(password, email);
  if (result.score < LEAST_SCORE) throw refusal(weaknessOf(result)[locale]);
}

/** Only for a caller who has proved to own the account, since the refusal reveals its password. */
export async function refuseOldPassword(
  password: string,
  user: UserRow,
  locale: Locale,
): Promise<void> {
  for (const oldHash of new Set([user.password_hash, ...user.disowned_hashes])) {
    if (await passwordMatches(oldHash, password)) throw refusal(reasons.old[locale]);
  }
}
