import { hasTourPermission, SHARED_FILE_MIME_TYPES, type SharedFile, type SharedFileInput } from '@qafila/domain';

import type { ServerContext } from '../../context';
import type { DatabaseClient } from '../../db/query';
import { runInTransaction } from '../../db/runInTransaction';
import { NotFoundError } from '../../errors';
import type { TourItemIds } from '../../plugins/validation';
import { enqueuePush } from '../../push/enqueuePush';
import { getStaffRoom, getUserRoom } from '../../realtime/rooms';
import type { Actor } from '../auth/Actor';
import { attachFile } from '../files/attachFile';
import { deleteUnreferencedFiles } from '../files/fileDeletion';
import { listMemberIds } from '../membership/queries';
import { assertTourPermission } from '../membership/service';
import { emitTourUpdated } from '../tours/emitTourUpdated';
import { lockTour } from '../tours/queries';
import { findTraveller } from '../travellers/queries';

import { SHARED_FILE_PUSH_TEXT } from './pushText';
import { deleteSharedFile, insertSharedFile, listSharedFiles } from './queries';

async function listRecipientIds(client: DatabaseClient, tourId: string, travellerId: string | null): Promise<string[]> {
  if (travellerId === null) return listMemberIds(client, tourId);
  const traveller = await findTraveller(client, travellerId);
  if (traveller?.tourId !== tourId) throw new NotFoundError('Traveller', travellerId);
  return [traveller.userId];
}

async function readByteCount({ fileStorage }: ServerContext, key: string): Promise<number> {
  const content = await fileStorage.openFile(key);
  if (!content) throw new NotFoundError('File', key);
  content.stream.destroy();
  return content.byteCount;
}

export async function getSharedFiles({ pool }: ServerContext, actor: Actor, tourId: string): Promise<SharedFile[]> {
  const { membership } = await assertTourPermission(pool, actor, tourId, 'readContent');
  return listSharedFiles(pool, tourId, hasTourPermission(membership, 'reviewDocuments') ? null : actor.userId);
}

export async function createSharedFile(
  context: ServerContext,
  actor: Actor,
  tourId: string,
  input: SharedFileInput,
): Promise<SharedFile> {
  const { sharedFile, recipientIds } = await runInTransaction(context.pool, async (client) => {
    await assertTourPermission(client, actor, tourId, 'reviewDocuments');
    const tour = await lockTour(client, tourId);
    const recipientIds = await listRecipientIds(client, tourId, input.travellerId);
    const { mimeType } = await attachFile(client, actor, input.fileKey, SHARED_FILE_MIME_TYPES);
    const fields = { ...input, tourId, mime: mimeType, byteCount: await readByteCount(context, input.fileKey) };

    await enqueuePush(client, {
      kind: 'sharedFile',
      userIds: recipientIds.filter((userId) => userId !== actor.userId),
      target: { screen: 'documents', tourId },
      getText: (locale) => ({ title: tour.title, body: SHARED_FILE_PUSH_TEXT[locale][input.kind] }),
    });
    return { sharedFile: await insertSharedFile(client, fields, context.getCurrentTime()), recipientIds };
  });

  emitTourUpdated(context, tourId, [getStaffRoom(tourId), ...recipientIds.map(getUserRoom)]);
  return sharedFile;
}

export async function removeSharedFile(
  context: ServerContext,
  actor: Actor,
  { tourId, itemId }: TourItemIds,
): Promise<void> {
  await assertTourPermission(context.pool, actor, tourId, 'reviewDocuments');
  const sharedFile = await deleteSharedFile(context.pool, tourId, itemId);
  if (!sharedFile) throw new NotFoundError('SharedFile', itemId);

  emitTourUpdated(context, tourId);
  await deleteUnreferencedFiles(context, [sharedFile.fileKey]);
}
