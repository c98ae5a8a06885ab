import {
  accountOfWorker,
  checkInput,
  type Locale,
  parsePoolUrl,
  type PoolProfile,
  type PoolProfileInput,
  poolUrlSchema,
  type ReportedPool,
} from '@rigdeck/contract';

const PLAIN_SCHEME = 'stratum+tcp://';

const BITCOIN_ADDRESS =
  /^(bc1[02-9ac-hj-np-z]{39,59}|BC1[02-9AC-HJ-NP-Z]{39,59}|[13][1-9A-HJ-NP-Za-km-z]{25,33})$/;

export const poolTemplates = [
  { name: 'Braiins Pool', hostAndPort: 'stratum.braiins.com:3333' },
  { name: 'OCEAN', hostAndPort: 'mine.ocean.xyz:3334', paysToAddress: true },
  { name: 'F2Pool', hostAndPort: 'btc.f2pool.com:1314' },
  { name: 'ViaBTC', hostAndPort: 'btc.viabtc.io:3333' },
  { name: 'AntPool', hostAndPort: 'ss.antpool.com:3333' },
  { name: 'Luxor', hostAndPort: 'btc.global.luxor.tech:700' },
  { name: 'Solo CKPool', hostAndPort: 'solo.ckpool.org:3333', paysToAddress: true },
].map(({ hostAndPort, ...template }) => ({ ...template, url: PLAIN_SCHEME + hostAndPort }));

/** The name of the known pool at this URL, if it has no accounts and pays the worker's address. */
export function addressPoolName(typedUrl: string): string | undefined {
  const host = parsePoolUrl(typedUrl.trim())?.host.toLowerCase();
  return poolTemplates.find(
    ({ url, paysToAddress }) => paysToAddress && parsePoolUrl(url)?.host === host,
  )?.name;
}

/** By its form alone: the checksum is the pool's to verify. */
export const beginsWithAddress = (worker: string): boolean =>
  BITCOIN_ADDRESS.test(accountOfWorker(worker.trim()));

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

/** Firmware may report a URL without its scheme, or with a slash or an option after the port. */
export function draftOfReported({ url, worker }: ReportedPool): PoolDraft {
  const bare = url.replace(/(:\d+)[/#].*/, '$1');
  return { ...emptyDraft, url: completedUrl(bare) ?? bare, worker };
}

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
