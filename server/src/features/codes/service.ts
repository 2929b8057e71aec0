import type { ServerContext } from '../../context';
import type { DatabaseClient } from '../../db/query';
import { ApiError } from '../../errors';
import { lockUser } from '../account/queries';
import { assertAgencyAdmin } from '../agencies/service';

import { deleteExpiredCodes } from './queries';

/** One error for every cause, so that it reveals neither accounts nor codes. */
export class InvalidCodeError extends ApiError {
  constructor() {
    super(400, 'INVALID_CODE', 'code is unknown, used, expired or revoked');
  }
}

/** Returns the admin's agency id. The lock makes a concurrent removal wait, and then delete the new code too. */
export async function lockIssuer(client: DatabaseClient, issuerId: string): Promise<string> {
  return assertAgencyAdmin(await lockUser(client, issuerId));
}

export function purgeExpiredCodes({ pool, getCurrentTime }: ServerContext): Promise<void> {
  return deleteExpiredCodes(pool, getCurrentTime());
}
