import type { FieldIssues } from '../input';

export type ErrorCode =
  | 'VALIDATION_FAILED'
  | 'UNAUTHENTICATED'
  | 'FORBIDDEN'
  | 'NOT_FOUND'
  | 'PAYLOAD_TOO_LARGE'
  | 'UNSUPPORTED_MEDIA_TYPE'
  | 'FILE_TOO_LARGE'
  | 'FILE_EMPTY'
  | 'IMAGE_UNREADABLE'
  | 'RATE_LIMITED'
  | 'SERVICE_UNAVAILABLE'
  | 'INTERNAL_ERROR'
  | 'INVALID_CREDENTIALS'
  | 'INCORRECT_PASSWORD'
  | 'INVALID_CODE'
  | 'ALREADY_IN_AGENCY'
  | 'LAST_ADMIN'
  | 'RESET_NOT_ALLOWED'
  | 'TOUR_NOT_DRAFT'
  | 'IDENTIFIER_TAKEN'
  | 'QUOTA_EXCEEDED'
  | 'QUOTA_BELOW_APPROVED_COUNT'
  | 'REQUEST_ALREADY_EXISTS'
  | 'REQUEST_STATUS_CONFLICT'
  | 'TOUR_NOT_PUBLISHED'
  | 'TOUR_FINISHED'
  | 'OUTSIDE_ACTIVE_WINDOW'
  | 'PROGRAMME_OUTSIDE_TOUR'
  | 'ITEM_LIMIT_EXCEEDED'
  | 'STAFF_PHONE_REQUIRED'
  | 'STAFF_HAS_REQUEST';

export interface ErrorBody {
  code: ErrorCode;
  /** Technical English for developers. The app shows its own translation of `code`. */
  message: string;
  fields?: FieldIssues;
}
