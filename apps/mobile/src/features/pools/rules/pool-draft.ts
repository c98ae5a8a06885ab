import {
  checkInput,
  parsePoolUrl,
  poolUrlSchema,
  type Locale,
  type PoolProfile,
  type PoolProfileInput,
} from '@rigdeck/contract';

const PLAIN_SCHEME = 'stratum+tcp://';

export const poolTemplates = Object.entries({
  'Braiins Pool': 'stratum.braiins.com:3333',
  OCEAN: 'mine.ocean.xyz:3334',
  F2Pool: 'btc.f2pool.com:1314',
  ViaBTC: 'btc.viabtc.io:3333',
  AntPool: 'ss.antpool.com:3333',
  Luxor: 'btc.global.luxor.tech:700',
  'Solo CKPool': 'solo.ckpool.org:3333',
}).map(([name, address]) => ({ name, url: PLAIN_SCHEME + address }));

/** One pool as it is being typed. */
export interface PoolDraft {
  url: string;
  worker: string;
  password: string;
  /** The URL for which the server holds a password. */
  passwordSavedFor: string | null;
}

export const emptyDraft: PoolDraft = { url: '', worker: '', password: '', passwordSavedFor: null };

export const draftOf = ({ url, worker, hasPassword }: PoolProfile['pools'][number]): PoolDraft => ({
  url,
  worker,
  password: '',
  passwordSavedFor: hasPassword ? url : null,
});

export const keepsPassword = ({ url, passwordSavedFor }: PoolDraft): boolean =>
  url.trim() === passwordSavedFor;

export function inputOf(draft: PoolDraft): PoolProfileInput['pools'][number] {
  const typed = draft.password.trim();
  const password = !typed && keepsPassword(draft) ? undefined : typed;
  return { url: draft.url.trim(), worker: draft.worker, password };
}

/** Nothing is wrong with a URL that is not typed yet. */
export function urlProblem(typed: string, locale: Locale): string | undefined {
  const checked = checkInput(poolUrlSchema, typed.trim(), locale);
  return checked.ok || !typed.trim() ? undefined : checked.fields[''];
}

/** The whole URL for a bare host:port, which is how many pools publish theirs. */
export function completedUrl(typed: string): string | null {
  const url = PLAIN_SCHEME + typed.trim();
  return parsePoolUrl(url) && url;
}
