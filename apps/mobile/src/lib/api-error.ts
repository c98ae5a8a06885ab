import {
  SECOND,
  type Challenge,
  type ErrorBody,
  type ErrorCode,
  type FieldProblems,
  type Locale,
} from '@rigdeck/contract';
import { formats } from './format';
import { commonStrings } from './strings';

type Refused = ErrorBody['error'];
/** `network`: no answer came from the server, so the request may or may not have been carried out. */
export type FailureCode = ErrorCode | 'network';

export class ApiError extends Error {
  readonly code: FailureCode;
  readonly fields: FieldProblems;
  readonly retryAfterS: number | undefined;
  readonly receivedAt = Date.now();
  readonly challenge: Challenge | undefined;
  readonly challengeState: Refused['challengeState'];
  readonly resetRequired: Refused['resetRequired'];
  readonly conflict: Refused['conflict'];
  readonly accountDeleted: Refused['accountDeleted'];
  /** With `network`: the phone refused the server's certificate. */
  readonly badCertificate: boolean | undefined;

  constructor(
    readonly status: number | null,
    details: Omit<Refused, 'code'> & { code: FailureCode; badCertificate?: boolean },
  ) {
    super(details.message);
    this.name = 'ApiError';
    this.code = details.code;
    this.fields = details.fields ?? {};
    this.retryAfterS = details.retryAfterS;
    this.challenge = details.challenge;
    this.challengeState = details.challengeState;
    this.resetRequired = details.resetRequired;
    this.conflict = details.conflict;
    this.accountDeleted = details.accountDeleted;
    this.badCertificate = details.badCertificate;
  }
}

export function failedWith(error: unknown, code: FailureCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

export function isUnauthorized(error: unknown): error is ApiError & { status: 401 } {
  return error instanceof ApiError && error.status === 401;
}

/** What to tell the user about any thrown value. */
export function describeError(error: unknown, locale: Locale): string {
  const t = commonStrings[locale];
  if (!(error instanceof ApiError)) return t('unexpected');
  if (error.code === 'network') return t(error.badCertificate ? 'badCertificate' : 'unreachable');
  if (!error.retryAfterS) return error.message;
  const wait = formats[locale].duration(error.retryAfterS * SECOND);
  return `${error.message} ${t('tryAgainIn', { wait })}`;
}
