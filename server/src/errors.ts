import type { ErrorCode, FieldIssues } from '@qafila/domain';

/** An error whose code and message are returned to the client. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: ErrorCode,
    message: string,
    readonly fields?: FieldIssues,
  ) {
    super(message);
  }
}

function describeIssues(fields: FieldIssues): string {
  return Object.entries(fields)
    .map(([name, { code, limit }]) => (limit === undefined ? `${name}: ${code}` : `${name}: ${code} (limit=${limit})`))
    .join(', ');
}

export class InvalidInputError extends ApiError {
  constructor(fields: FieldIssues) {
    super(400, 'VALIDATION_FAILED', `Invalid input. ${describeIssues(fields)}`, fields);
  }
}

export class UnauthenticatedError extends ApiError {
  constructor(message: string) {
    super(401, 'UNAUTHENTICATED', message);
  }
}

export class ForbiddenError extends ApiError {
  constructor(message: string) {
    super(403, 'FORBIDDEN', message);
  }
}

/** Also thrown for a record that exists but is not visible to the caller. */
export class NotFoundError extends ApiError {
  constructor(recordType: string, id: string) {
    super(404, 'NOT_FOUND', `${recordType} id=${id} was not found`);
  }
}

export class ConflictError extends ApiError {
  constructor(code: ErrorCode, message: string, fields?: FieldIssues) {
    super(409, code, message, fields);
  }
}
