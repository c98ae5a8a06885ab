import { errorCatalog, localeOf, type ErrorBody } from '@rigdeck/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { DatabaseUnavailable } from '../db/database';
import { ApiError } from './api-error';

function asApiError(error: unknown, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500, code = '' } = error as { statusCode?: number; code?: string };
  if (statusCode === 413) return new ApiError('body_too_large');
  if (statusCode === 403 || statusCode === 404) return new ApiError('not_found');
  if (statusCode < 500) {
    return new ApiError(code.startsWith('FST_ERR_CTP') ? 'malformed_body' : 'bad_request');
  }
  request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  return new ApiError(error instanceof DatabaseUnavailable ? 'unavailable' : 'internal');
}

export function replyWithError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { code, details } = asApiError(error, request);
  const { status, [localeOf(request.headers['accept-language'])]: message } = errorCatalog[code];
  if (details.retryAfterS !== undefined) reply.header('retry-after', details.retryAfterS);
  reply.code(status).send({ error: { code, message, ...details } } satisfies ErrorBody);
}
