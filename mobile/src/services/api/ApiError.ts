import type { ErrorBody, ErrorCode, FieldIssues } from '@qafila/domain';
import { isAxiosError } from 'axios';

export type ApiErrorCode = ErrorCode | 'OFFLINE' | 'SERVER_UNREACHABLE';

/** Replaces axios errors, which carry the request's headers and body, before they reach a cache or a report. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly fields?: FieldIssues;

  constructor({ code, message, fields }: Omit<ErrorBody, 'code'> & { code: ApiErrorCode }) {
    super(message);
    this.code = code;
    this.fields = fields;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** A response without the API's error body, such as a proxy's 502 page, counts as an unreachable server. */
export function convertAxiosError(error: unknown): unknown {
  if (!isAxiosError<Partial<ErrorBody> | null>(error)) return error;
  const { code, message = error.message, fields } = error.response?.data ?? {};
  return new ApiError({ code: code ?? 'SERVER_UNREACHABLE', message, fields });
}

/** True when the server refuses the user access to the resource, or hides it. */
export function isAccessError(error: unknown): boolean {
  return hasErrorCode(error, 'FORBIDDEN', 'NOT_FOUND');
}
