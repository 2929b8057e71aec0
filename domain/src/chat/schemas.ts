import type { InferType } from 'yup';

import { createFileKeyField } from '../files';
import {
  allowNull,
  createDateTimeField,
  createEnumField,
  createIntegerField,
  createObjectSchema,
  createOptionalTextField,
  createUuidField,
  LIMITS,
} from '../input';

const MAX_SEQUENCE = 2 ** 31 - 1;

const sequenceField = createIntegerField(0, MAX_SEQUENCE);

export const messageSchema = createObjectSchema({
  id: createUuidField(),
  conversationId: createUuidField(),
  text: createOptionalTextField(LIMITS.bodyLength).test(
    'textOrImage',
    'required',
    (text, { parent }) => text !== '' || Boolean(parent.imageKey),
  ),
  imageKey: allowNull(createFileKeyField()),
  /** Null means the time of receipt. */
  sentAt: allowNull(createDateTimeField()),
});
export type MessageInput = InferType<typeof messageSchema>;

export const messagePageSchema = createObjectSchema({
  afterSequence: allowNull(sequenceField),
  cursor: allowNull(sequenceField),
});
export type MessagePageInput = InferType<typeof messagePageSchema>;

/** `all` adds the conversations that isConversationListed hides. */
export const conversationListSchema = createObjectSchema({
  scope: createEnumField(['listed', 'all']).default('listed'),
});

export const directConversationSchema = createObjectSchema({ userId: createUuidField() });

export const readMarkerSchema = createObjectSchema({ sequence: sequenceField });
