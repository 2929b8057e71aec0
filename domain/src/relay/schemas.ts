import { array, type InferType } from 'yup';

import { createObjectSchema, createRule, createStringField, createUuidField } from '../input';
import { RELAY_LIMITS } from './limits';

const { envelopeBytes, uploadBatchSize } = RELAY_LIMITS;

const hexField = createStringField((text) => text.toLowerCase()).test(
  createRule('invalid', (hex: string) => hex.length % 2 === 0 && /^[0-9a-f]+$/.test(hex)),
);

export const signingPublicKeyField = hexField.test(createRule('invalid', (hex: string) => hex.length === 64));

export const envelopeUploadSchema = createObjectSchema({
  tourId: createUuidField(),
  envelopes: array(
    hexField.test(createRule('tooLarge', (hex: string) => hex.length / 2 <= envelopeBytes, envelopeBytes)),
  )
    .typeError('invalid')
    .required('required')
    .test(createRule('tooLarge', (envelopes: unknown[]) => envelopes.length <= uploadBatchSize, uploadBatchSize)),
});
export type EnvelopeUploadInput = InferType<typeof envelopeUploadSchema>;
