import {
  createArrayField,
  createDateTimeField,
  createDecimalField,
  createEnumField,
  createObjectSchema,
  createUuidField,
} from '../input';

import { MAX_ACCURACY_M, MAX_PING_BATCH_SIZE } from './positions';
import { HELP_EVENT_TYPES } from './types';

const positionFields = {
  lat: createDecimalField(-90, 90),
  lng: createDecimalField(-180, 180),
  accuracyM: createDecimalField(0, MAX_ACCURACY_M),
  at: createDateTimeField(),
};

export const pingSchema = createObjectSchema({ id: createUuidField(), tourId: createUuidField(), ...positionFields });

export const pingBatchSchema = createObjectSchema({
  pings: createArrayField(createObjectSchema({ id: createUuidField(), ...positionFields }), MAX_PING_BATCH_SIZE),
});

export const helpEventSchema = createObjectSchema({
  id: createUuidField(),
  tourId: createUuidField(),
  requesterId: createUuidField(),
  alertId: createUuidField(),
  type: createEnumField(HELP_EVENT_TYPES),
  at: createDateTimeField(),
  position: createObjectSchema(positionFields).nullable().default(null),
});
