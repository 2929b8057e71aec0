import type { Locale, TravellerReadiness } from '@qafila/domain';

import type { ServerContext } from '../../context';
import type { Actor } from '../auth/Actor';
import { getVisibleAccountHolderId } from '../documents/access';
import { listDocuments } from '../documents/queries';
import { assertTourPermission } from '../membership/service';

import { formatManifest } from './formatManifest';
import { listReadiness } from './queries';

export async function getReadiness(
  { pool }: ServerContext,
  actor: Actor,
  tourId: string,
): Promise<TravellerReadiness[]> {
  return listReadiness(pool, tourId, await getVisibleAccountHolderId(pool, actor, tourId));
}

export async function getManifest(
  { pool }: ServerContext,
  actor: Actor,
  tourId: string,
  locale: Locale,
): Promise<string> {
  await assertTourPermission(pool, actor, tourId, 'reviewDocuments');
  return formatManifest(await listReadiness(pool, tourId, null), await listDocuments(pool, tourId, null), locale);
}
