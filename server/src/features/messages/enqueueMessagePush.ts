import type { Locale } from '@qafila/domain';

import { queryRow, type DatabaseClient } from '../../db/query';
import { enqueuePush } from '../../push/enqueuePush';

import type { SendAccess } from './findSendAccesses';
import type { NewMessage } from './queries';

const PHOTO_TEXT: Record<Locale, string> = { en: 'Photo', ar: 'صورة', tr: 'Fotoğraf', id: 'Foto' };

export async function enqueueMessagePush(
  client: DatabaseClient,
  access: SendAccess,
  message: NewMessage,
): Promise<void> {
  const isGroup = access.kind === 'group';
  const { senderName, tourTitle } = await queryRow<{ senderName: string; tourTitle: string }>(
    client,
    'SELECT full_name AS "senderName", title AS "tourTitle" FROM users, tours WHERE users.id = $1 AND tours.id = $2',
    [message.senderId, access.tourId],
  );

  await enqueuePush(client, {
    kind: isGroup ? 'groupMessage' : 'directMessage',
    userIds: access.pushUserIds,
    target: { screen: 'chat', tourId: access.tourId, recordId: access.conversationId },
    getText(locale) {
      const text = message.text || PHOTO_TEXT[locale];
      return isGroup ? { title: tourTitle, body: `${senderName}: ${text}` } : { title: senderName, body: text };
    },
  });
}
