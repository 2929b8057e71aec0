import type { InferType, TestConfig } from 'yup';

import {
  allowNull,
  createBooleanField,
  createDateField,
  createDateRangeRule,
  createDateTimeField,
  createDecimalField,
  createEnumField,
  createIntegerField,
  createObjectSchema,
  createOptionalTextField,
  createTextField,
  createTimeField,
  createUuidField,
  isRecord,
  LIMITS,
  parseCoordinatePair,
} from '../input';

import { STAFF_ROLES, TRANSPORT_KINDS } from './types';

function createCoordinatePairRule(otherFieldName: 'lat' | 'lng'): TestConfig<number | null> {
  return {
    name: 'incompleteCoordinates',
    message: 'incompleteCoordinates',
    test: (value, { parent }) => value !== null || parent[otherFieldName] === null,
  };
}

const coordinateFields = {
  lat: allowNull(createDecimalField(-90, 90)).test(createCoordinatePairRule('lng')),
  lng: allowNull(createDecimalField(-180, 180)).test(createCoordinatePairRule('lat')),
};

/** Fills `lat` and `lng` from a pair that was pasted into either field. */
function splitPastedCoordinates(input: unknown): unknown {
  if (!isRecord(input)) return input;
  const pair = [input.lat, input.lng]
    .map((value) => (typeof value === 'string' ? parseCoordinatePair(value) : null))
    .find((coordinates) => coordinates !== null);
  return { ...input, ...pair };
}

export const programmeItemSchema = createObjectSchema({
  day: createIntegerField(1, LIMITS.tourDayCount),
  time: createTimeField(),
  title: createTextField(LIMITS.nameLength),
  place: allowNull(createTextField(LIMITS.nameLength)),
  ...coordinateFields,
}).transform(splitPastedCoordinates);
export type ProgrammeItemInput = InferType<typeof programmeItemSchema>;

export const hotelSchema = createObjectSchema({
  name: createTextField(LIMITS.nameLength),
  city: createTextField(LIMITS.nameLength),
  address: createTextField(LIMITS.addressLength),
  arabicName: allowNull(createTextField(LIMITS.nameLength)),
  arabicAddress: allowNull(createTextField(LIMITS.addressLength)),
  checkIn: createDateField(),
  checkOut: createDateField().test(
    createDateRangeRule('endBeforeStart', 'checkIn', (checkIn, checkOut) => checkOut >= checkIn),
  ),
  ...coordinateFields,
}).transform(splitPastedCoordinates);
export type HotelInput = InferType<typeof hotelSchema>;

export const transportLegSchema = createObjectSchema({
  kind: createEnumField(TRANSPORT_KINDS),
  carrier: createTextField(LIMITS.nameLength),
  number: createOptionalTextField(LIMITS.nameLength),
  from: createTextField(LIMITS.nameLength),
  to: createTextField(LIMITS.nameLength),
  departAt: createDateTimeField(),
  arriveAt: createDateTimeField().test(
    createDateRangeRule(
      'endBeforeStart',
      'departAt',
      (departAt, arriveAt) => Date.parse(arriveAt) >= Date.parse(departAt),
    ),
  ),
});
export type TransportLegInput = InferType<typeof transportLegSchema>;

export const announcementSchema = createObjectSchema({
  /** The client's id for a new announcement, which makes a repeated request harmless. */
  id: allowNull(createUuidField()),
  title: createTextField(LIMITS.nameLength),
  body: createTextField(LIMITS.bodyLength),
});
export type AnnouncementInput = InferType<typeof announcementSchema>;

export const staffAssignmentSchema = createObjectSchema({
  staffRole: createEnumField(STAFF_ROLES),
  canReviewDocs: createBooleanField().default(false),
});
export type StaffAssignmentInput = InferType<typeof staffAssignmentSchema>;
