import { ACCOUNT_OPERATIONS } from './accountOperations';
import { AGENCY_OPERATIONS } from './agencyOperations';
import { CHAT_OPERATIONS } from './chatOperations';
import { CONTENT_OPERATIONS } from './contentOperations';
import { DOCUMENT_OPERATIONS } from './documentOperations';
import { FILE_OPERATIONS } from './fileOperations';
import { GUIDE_OPERATIONS } from './guideOperations';
import { LOCATION_OPERATIONS } from './locationOperations';
import type { Operation } from './Operation';
import { RELAY_OPERATIONS } from './relayOperations';
import { REQUEST_OPERATIONS } from './requestOperations';
import { TOUR_OPERATIONS } from './tourOperations';

/** Every route and client event. The authorisation, privacy, malformed-input and log tests all read this table. */
export const OPERATIONS: Operation[] = [
  ...ACCOUNT_OPERATIONS,
  ...AGENCY_OPERATIONS,
  ...TOUR_OPERATIONS,
  ...REQUEST_OPERATIONS,
  ...CONTENT_OPERATIONS,
  ...FILE_OPERATIONS,
  ...DOCUMENT_OPERATIONS,
  ...CHAT_OPERATIONS,
  ...LOCATION_OPERATIONS,
  ...GUIDE_OPERATIONS,
  ...RELAY_OPERATIONS,
];

/** Returns `[title, operation]` rows for `it.each`. */
export function getTestCases(operations: Operation[]): [string, Operation][] {
  return operations.map((operation) => [[operation.route, operation.variant].filter(Boolean).join(', '), operation]);
}
