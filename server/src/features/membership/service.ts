import { hasTourPermission, type Membership, type TourPermission } from '@qafila/domain';

import { findTourAccess, type TourAccess } from './queries';
import type { DatabaseClient } from '../../db/query';
import { ForbiddenError, NotFoundError } from '../../errors';
import type { Actor } from '../auth/Actor';

/** A draft is visible to its members only; any other tour to every signed-in user. */
export async function assertTourVisible(
  client: DatabaseClient,
  actor: Pick<Actor, 'userId'>,
  tourId: string,
): Promise<TourAccess> {
  const access = await findTourAccess(client, tourId, actor.userId);
  if (!access || (access.storedStatus === 'draft' && !access.membership)) throw new NotFoundError('Tour', tourId);
  return access;
}

export async function assertTourPermission(
  client: DatabaseClient,
  actor: Pick<Actor, 'userId'>,
  tourId: string,
  permission: TourPermission,
): Promise<TourAccess & { membership: Membership }> {
  const access = await assertTourVisible(client, actor, tourId);
  const { membership } = access;
  if (!membership || !hasTourPermission(membership, permission)) {
    throw new ForbiddenError(`userId=${actor.userId} lacks permission=${permission} on tourId=${tourId}`);
  }
  return { ...access, membership };
}
