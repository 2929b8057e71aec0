import { LIMITS, type ErrorBody } from '@qafila/domain';
import type { FastifyBaseLogger, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { isConnectionError } from '../db/isConnectionError';
import { ApiError } from '../errors';

/** Converts the 4xx errors of Fastify and its plugins. */
function convertFrameworkError(error: unknown): ApiError | undefined {
  if (!(error instanceof Error && 'statusCode' in error && typeof error.statusCode === 'number')) return undefined;
  if (error.statusCode === 413)
    return new ApiError(413, 'PAYLOAD_TOO_LARGE', `body exceeds limit=${LIMITS.jsonBytes} bytes`);
  if (error.statusCode === 415) return new ApiError(415, 'UNSUPPORTED_MEDIA_TYPE', error.message);
  return error.statusCode < 500 ? new ApiError(400, 'VALIDATION_FAILED', error.message) : undefined;
}

function isStorageFullError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && (error.code === 'ENOSPC' || error.code === 'EDQUOT');
}

/** Returns the error for the client. An unexpected error is logged, and its details are withheld. */
export function convertToApiError(error: unknown, logger: FastifyBaseLogger): ApiError {
  const clientError = error instanceof ApiError ? error : convertFrameworkError(error);
  if (clientError) return clientError;

  logger.error({ err: error }, 'Operation failed');
  if (isStorageFullError(error)) return new ApiError(503, 'SERVICE_UNAVAILABLE', 'The file storage is full');
  return isConnectionError(error)
    ? new ApiError(503, 'SERVICE_UNAVAILABLE', 'The database is unavailable')
    : new ApiError(500, 'INTERNAL_ERROR', 'Internal server error');
}

export function getErrorBody({ code, message, fields }: ApiError): ErrorBody {
  return { code, message, fields };
}

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const apiError = convertToApiError(error, request.log);
  void reply.code(apiError.statusCode).send(getErrorBody(apiError));
}

export function registerErrorHandler(app: FastifyInstance): void {
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request) => {
    throw new ApiError(404, 'NOT_FOUND', `No route matches method=${request.method} url=${request.url}`);
  });
}
