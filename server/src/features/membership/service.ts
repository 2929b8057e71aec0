import { hasTourPermission, type Membership, type TourPermission } from '@qafila/domain';

import type { DatabaseClient } from '../../db/query';
import { ForbiddenError, NotFoundError } from '../../errors';
import type { Actor } from '../auth/Actor';

import { findTourAccess, type TourAccess, type TourAccessKey } from './queries';

type MemberAccess = TourAccess & { membership: Membership };

/** A draft is visible to its members only; any other tour to every signed-in user. */
function assertAccessVisible(access: TourAccess | undefined, tourId: string): asserts access is TourAccess {
  if (!access || (access.storedStatus === 'draft' && !access.membership)) throw new NotFoundError('Tour', tourId);
}

export function assertAccessPermission(
  access: TourAccess | undefined,
  { tourId, userId }: TourAccessKey,
  permission: TourPermission,
): asserts access is MemberAccess {
  assertAccessVisible(access, tourId);
  if (!access.membership || !hasTourPermission(access.membership, permission)) {
    throw new ForbiddenError(`userId=${userId} lacks permission=${permission} on tourId=${tourId}`);
  }
}

export async function assertTourVisible(
  client: DatabaseClient,
  { userId }: Pick<Actor, 'userId'>,
  tourId: string,
): Promise<TourAccess> {
  const access = await findTourAccess(client, tourId, userId);
  assertAccessVisible(access, tourId);
  return access;
}

export async function assertTourPermission(
  client: DatabaseClient,
  { userId }: Pick<Actor, 'userId'>,
  tourId: string,
  permission: TourPermission,
): Promise<MemberAccess> {
  const access = await findTourAccess(client, tourId, userId);
  assertAccessPermission(access, { tourId, userId }, permission);
  return access;
}
