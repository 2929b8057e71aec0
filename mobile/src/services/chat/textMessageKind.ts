import type { Message } from '@qafila/domain';

import { emitClientEvent } from '../api/emitClientEvent';
import { storeServerMessages } from '../local/messageStore';
import { OUTBOX_PRIORITIES, type OutboxKind } from '../outbox/OutboxKind';

export type TextMessagePayload = Pick<Message, 'id' | 'conversationId' | 'text' | 'sentAt'>;

export const TEXT_MESSAGE_KIND: OutboxKind<TextMessagePayload> = {
  name: 'textMessage',
  channel: 'default',
  priority: OUTBOX_PRIORITIES.message,
  batchSize: 1,
  keepsFailedRecords: true,
  async sendBatch(context, [{ payload }]) {
    storeServerMessages(context, [await emitClientEvent<Message>(context.realtime, 'message:send', payload)]);
  },
};
