/*
 * Building blocks of every input schema. They extend Yup's mixed() because string() and number() coerce
 * arbitrary values (true becomes "true") and throw a TypeError for objects such as { toString: 1 }.
 */
import { mixed, object, type AnyObject, type MixedSchema, type ObjectShape, type TestConfig } from 'yup';

import { isCalendarDate, isOffsetDateTime } from '../dates';

import { parseDecimal } from './coordinates';
import { countCodePoints, isStorableText, normalizeDigits } from './text';
import type { IssueCode } from './validateInput';

export type Field<Value> = MixedSchema<Value>;
export type DefaultedField<Value> = MixedSchema<Value, AnyObject, Value, 'd'>;

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export function isUuid(text: string): boolean {
  return UUID_PATTERN.test(text);
}

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns a Yup test that reports `code` and `limit`. Null and undefined pass. */
export function createRule<Value>(
  code: IssueCode,
  isValid: (value: Value) => boolean,
  limit?: number,
): TestConfig<Value | null | undefined> {
  return {
    name: code,
    message: code,
    params: { limit },
    test: (value) => value === null || value === undefined || isValid(value),
  };
}

/** A required string. A value that is empty after `normalize` counts as missing. */
export function createStringField(normalize: (text: string) => string): Field<string> {
  return mixed((value): value is string => typeof value === 'string')
    .typeError('invalid')
    .transform((value: unknown) => (typeof value === 'string' ? normalize(value) || undefined : value))
    .required('required');
}

export function createTextField(maxLength: number): Field<string> {
  return createStringField((text) => text.trim())
    .test(createRule('invalidCharacters', isStorableText))
    .test(createRule('tooLong', (text: string) => countCodePoints(text) <= maxLength, maxLength));
}

/** Missing, null or blank text becomes the empty string. */
export function createOptionalTextField(maxLength: number): DefaultedField<string> {
  return createTextField(maxLength)
    .transform((value: unknown) => value ?? undefined)
    .default('');
}

/** A missing or blank value becomes null. */
export function allowNull<Value extends NonNullable<unknown>>(field: Field<Value>) {
  return field.nullable().default(null);
}

function createNumberField(parseText: (text: string) => number | null, min: number, max: number): Field<number> {
  return mixed((value): value is number => Number.isFinite(value))
    .typeError('invalidNumber')
    .transform((value: unknown) => {
      if (typeof value !== 'string') return value;
      return value.trim() === '' ? undefined : (parseText(value) ?? value);
    })
    .required('required')
    .test(createRule('tooSmall', (value: number) => value >= min, min))
    .test(createRule('tooLarge', (value: number) => value <= max, max));
}

/** Rejects separators, because `1.000` is 1 or 1000 depending on the locale. */
function parseInteger(text: string): number | null {
  const digits = normalizeDigits(text);
  return /^-?\d+$/.test(digits) ? Number(digits) : null;
}

export function createIntegerField(min: number, max: number): Field<number> {
  return createNumberField(parseInteger, min, max).test(createRule('invalidNumber', Number.isInteger));
}

export function createDecimalField(min: number, max: number): Field<number> {
  return createNumberField(parseDecimal, min, max);
}

export function createBooleanField(): Field<boolean> {
  return mixed((value): value is boolean => typeof value === 'boolean')
    .typeError('invalid')
    .required('required');
}

export function createEnumField<Value extends string>(values: readonly Value[]): Field<Value> {
  return mixed((value): value is Value => values.includes(value))
    .typeError('invalid')
    .transform((value: unknown) => (value === '' ? undefined : value))
    .required('required');
}

export function createUuidField(): Field<string> {
  return createStringField((text) => text.toLowerCase()).test(createRule('invalid', isUuid));
}

export function createDateField(): Field<string> {
  return createStringField(normalizeDigits).test(createRule('invalidDate', isCalendarDate));
}

/** Normalises `9:30` and `09.30` to `09:30`. */
export function createTimeField(): Field<string> {
  return createStringField((text) => normalizeDigits(text).replace('.', ':').replace(/^\d:/, '0$&')).test(
    createRule('invalidTime', (time: string) => /^([01]\d|2[0-3]):[0-5]\d$/.test(time)),
  );
}

/** An ISO 8601 date and time with `Z` or a UTC offset. */
export function createDateTimeField(): Field<string> {
  return createStringField((text) => text.trim()).test(createRule('invalidDate', isOffsetDateTime));
}

/** Drops unknown keys before Yup reads them, because Yup treats a key such as `constructor` as a field. */
export function createObjectSchema<Shape extends ObjectShape>(shape: Shape) {
  const fieldNames = Object.keys(shape);
  return object(shape)
    .typeError('invalid')
    .transform((value: unknown) =>
      isRecord(value)
        ? Object.fromEntries(fieldNames.filter((name) => name in value).map((name) => [name, value[name]]))
        : value,
    )
    .required('required');
}
