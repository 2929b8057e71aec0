import { hasTourPermission } from '@qafila/domain';

import { type DatabaseClient } from '../../db/query';
import { ForbiddenError } from '../../errors';
import type { Actor } from '../auth/Actor';
import { findTourAccess } from '../membership/queries';
import { assertTourPermission } from '../membership/service';

/** The owner of a document or file. `userId` is the account holder, or null for the whole group. */
export interface RecordOwner {
  tourId: string;
  userId: string | null;
}

/** Returns the account holder whose party `actor` may see, or null for a reviewer, who sees every party. */
export async function getVisibleAccountHolderId(
  client: DatabaseClient,
  actor: Actor,
  tourId: string,
): Promise<string | null> {
  const { membership } = await assertTourPermission(client, actor, tourId, 'readContent');
  if (hasTourPermission(membership, 'reviewDocuments')) return null;
  if (membership.role === 'pilgrim') return actor.userId;
  throw new ForbiddenError(`role=${membership.role} needs canReviewDocs on tourId=${tourId}`);
}

export async function canReadAnyRecord(
  client: DatabaseClient,
  actor: Pick<Actor, 'userId'>,
  owners: RecordOwner[],
): Promise<boolean> {
  for (const { tourId, userId } of owners) {
    const membership = (await findTourAccess(client, tourId, actor.userId))?.membership;
    if (!membership) continue;
    if (userId === null || userId === actor.userId || hasTourPermission(membership, 'reviewDocuments')) return true;
  }
  return false;
}
