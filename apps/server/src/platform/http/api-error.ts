import { errorCatalog, type ErrorBody, type ErrorCode } from '@rigdeck/contract';

type Details = Omit<ErrorBody['error'], 'code' | 'message'>;

/** A refusal. Its status and its wording in each language come from the contract. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: Details = {},
  ) {
    super(errorCatalog[code].en);
  }
}

/** For `executeTakeFirstOrThrow`. Another account's row is as absent as one that never was. */
export const notFound = (): ApiError => new ApiError('not_found');

const UNIQUE_VIOLATION = '23505';

/** For an id that the caller picked, and that a row out of its sight already has. */
export function refuseTakenId(error: unknown): never {
  throw (error as { code?: string }).code === UNIQUE_VIOLATION ? new ApiError('id_taken') : error;
}
