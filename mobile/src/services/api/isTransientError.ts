import { hasErrorCode } from './ApiError';

/** True when repeating the same request later can succeed. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(
    error,
    'OFFLINE',
    'SERVER_UNREACHABLE',
    'UNAUTHENTICATED',
    'RATE_LIMITED',
    'SERVICE_UNAVAILABLE',
    'INTERNAL_ERROR',
  );
}
