import {
  checkInput,
  type ErrorBody,
  errorCatalog,
  type ErrorCode,
  type Locale,
} from '@rigdeck/contract';
import type { z } from 'zod';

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

/** The input as its schema reads it, or a 400 that says what is wrong with each field. */
export function requireValid<S extends z.ZodType>(
  schema: S,
  input: unknown,
  locale: Locale,
): z.output<S> {
  const checked = checkInput(schema, input, locale);
  if (!checked.ok) throw new ApiError('bad_request', { fields: checked.fields });
  return checked.value;
}

const UNIQUE_VIOLATION = '23505';

/** For an id that the caller picked, and that a row out of its sight already has. */
export function refuseTakenId(error: unknown): never {
  throw (error as { code?: string }).code === UNIQUE_VIOLATION ? new ApiError('id_taken') : error;
}
