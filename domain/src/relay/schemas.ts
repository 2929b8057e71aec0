import type { InferType } from 'yup';

import { createArrayField, createObjectSchema, createRule, createStringField, createUuidField } from '../input';

import { RELAY_LIMITS } from './limits';

const { envelopeBytes, uploadBatchSize } = RELAY_LIMITS;

const hexField = createStringField((text) => text.toLowerCase()).test(
  createRule('invalid', (hex: string) => hex.length % 2 === 0 && /^[0-9a-f]+$/.test(hex)),
);

export const signingPublicKeyField = hexField.test(createRule('invalid', (hex: string) => hex.length === 64));

export const envelopeUploadSchema = createObjectSchema({
  tourId: createUuidField(),
  envelopes: createArrayField(
    hexField.test(createRule('tooLarge', (hex: string) => hex.length / 2 <= envelopeBytes, envelopeBytes)),
    uploadBatchSize,
  ),
});
export type EnvelopeUploadInput = InferType<typeof envelopeUploadSchema>;
