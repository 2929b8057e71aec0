import type { InferType } from 'yup';

import { allowNull, createObjectSchema, createTextField, LIMITS, normalizeDigits } from '../input';

const MAX_ROOM_NUMBER_LENGTH = 30;

const roomNumberField = createTextField(MAX_ROOM_NUMBER_LENGTH).transform((value: unknown) =>
  typeof value === 'string' ? normalizeDigits(value) || undefined : value,
);

/** A blank or null `roomNumber` removes the assignment. */
export const roomSchema = createObjectSchema({ roomNumber: allowNull(roomNumberField) });
export type RoomInput = InferType<typeof roomSchema>;

export const rollCallSchema = createObjectSchema({ title: createTextField(LIMITS.nameLength) });
