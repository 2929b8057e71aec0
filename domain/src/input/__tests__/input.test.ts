import fc from 'fast-check';
import { expect, it } from 'vitest';

import {
  createIntegerField,
  createObjectSchema,
  createTextField,
  parseCoordinatePair,
  parsePhone,
  validateInput,
} from '..';
import { createTourSchema, hotelSchema, programmeItemSchema, signupSchema, transportLegSchema } from '../..';

const validateField = (field, value) => validateInput(createObjectSchema({ value: field }), { value });

it('reads a phone number that was copied with bidirectional marks', () => {
  expect(parsePhone('\u202A+90\u00A0532 123 45 67\u202C')).toBe('+905321234567');
});

it('rejects a national phone number without a region', () => {
  expect(parsePhone('0532 123 45 67')).toBeNull();
});

it.each(['21.4225, 39.8262', '(21.4225,39.8262)', '21,4225; 39,8262', '21.4225° N, 39.8262° E', '٢١٫٤٢٢٥، ٣٩٫٨٢٦٢'])(
  'reads the coordinate pair %s',
  (text) => {
    expect(parseCoordinatePair(text)).toEqual({ lat: 21.4225, lng: 39.8262 });
  },
);

it('does not read a decimal comma as a coordinate pair', () => {
  expect(parseCoordinatePair('21,4225')).toBeNull();
});

it('reports a latitude without a longitude', () => {
  const result = validateInput(programmeItemSchema, { day: 1, time: '9:30', title: 'Tawaf', lat: 21.4 });

  expect(result.issues).toEqual({ lng: { code: 'incompleteCoordinates' } });
});

it.each(['1.000', '4,5', 1.5, true])('rejects %j as an integer', (value) => {
  expect(validateField(createIntegerField(1, 1000), value).issues).toEqual({ value: { code: 'invalidNumber' } });
});

it('counts an emoji as one character', () => {
  expect(validateField(createTextField(2), '🕋🕋').isValid).toBe(true);
});

it.each(['a\0b', 'a\uD800b'])('rejects the unstorable text %j', (text) => {
  expect(validateField(createTextField(10), text).issues).toEqual({ value: { code: 'invalidCharacters' } });
});

it.each(Object.entries({ signupSchema, hotelSchema, transportLegSchema, tourSchema: createTourSchema('2027-01-08') }))(
  'returns a result from %s for any JSON value',
  (_name, schema) => {
    const key = fc.constantFrom(...Object.keys(schema.fields), 'toString', 'constructor', 'toJSON', '__proto__');
    const jsonValue = fc.anything({ key }).map((value) => JSON.parse(JSON.stringify(value ?? null)));

    fc.assert(
      fc.property(jsonValue, (input) => void expect(validateInput(schema, input).isValid).toBeTypeOf('boolean')),
      { seed: 1, numRuns: 500 },
    );
  },
);
