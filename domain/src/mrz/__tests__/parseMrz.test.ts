import { formatMrz } from '@qafila/dev/specimens/formatMrz';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { addCalendarDays } from '../../dates';
import { computeCheckDigit } from '../checkDigit';
import { parseMrz } from '../parseMrz';

import mrzCases from './mrzCases.json';

const REFERENCE_DATE = '2027-01-08';
const PROPERTY_OPTIONS = { seed: 9303, numRuns: 1000 };
const DATA_LINE = 'U369930374TUR7907256M2911098<<<<<<<<<<<<<<02';

describe('computeCheckDigit', () => {
  it.each([
    ['520727', '3'],
    ['AB2134<<<', '5'],
  ])('weights %s by 7, 3 and 1', (field, expectedDigit) => {
    expect(computeCheckDigit(field)).toBe(expectedDigit);
  });
});

describe('parseMrz', () => {
  it.each(mrzCases)('parses $name', ({ ocrText, referenceDate, expected }) => {
    expect(parseMrz(ocrText, referenceDate)).toEqual(expected);
  });

  it('ends the name at a run of fillers that was read as K', () => {
    expect(parseMrz(`P<TURHIMIT<<YEHAR<KKKKKKKKK\n${DATA_LINE}`, REFERENCE_DATE).givenNames).toBe('YEHAR');
  });

  it('resolves a digit in the nationality to an existing country', () => {
    const ocrText = `P<IDNHIMIT<<YEHAR<<<\n${DATA_LINE.replace('TUR', 'I0N')}`;

    expect(parseMrz(ocrText, REFERENCE_DATE).nationality).toBe('IDN');
  });

  it('keeps a number as read when two repairs pass', () => {
    const ocrText = `P<TURHIMIT<<YEHAR<<<\nUO12O3456${computeCheckDigit('U012O3456')}${DATA_LINE.slice(10)}`;

    expect(parseMrz(ocrText, REFERENCE_DATE)).toMatchObject({ number: 'UO12O3456', failedFields: ['number'] });
  });

  it('does not take page text for a missing name line', () => {
    expect(parseMrz(`PLACE OF BIRTH AND ISSUING AUTHORITY\n${DATA_LINE}`, REFERENCE_DATE)).toBeNull();
  });
});

describe('parseMrz properties', () => {
  const createDateArbitrary = (min, max) =>
    fc.integer({ min, max }).map((dayOffset) => addCalendarDays(REFERENCE_DATE, dayOffset));
  const nameArbitrary = fc.stringMatching(/^[A-Z]{1,6}( [A-Z]{1,6})?$/).filter((name) => !name.includes('KK'));
  const createDocumentArbitrary = (type, numberPattern) =>
    fc.record({
      type: fc.constant(type),
      surname: nameArbitrary,
      givenNames: fc.oneof(nameArbitrary, fc.constant('')),
      number: fc.stringMatching(numberPattern),
      nationality: fc.constantFrom('TUR', 'IDN', 'PAK', 'ITA', 'DZA'),
      birthDate: createDateArbitrary(-36_000, 0),
      expiryDate: createDateArbitrary(-3000, 4000),
      sex: fc.constantFrom('M', 'F', 'X'),
    });
  const documentArbitrary = fc.oneof(
    createDocumentArbitrary('passport', /^[A-Z0-9]{6,9}$/),
    createDocumentArbitrary('id_card', /^[A-Z0-9]{6,20}$/),
  );

  it('round-trips a generated document', () => {
    const property = fc.property(documentArbitrary, (fields) => {
      expect(parseMrz(formatMrz(fields), REFERENCE_DATE)).toEqual({ ...fields, failedFields: [] });
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('does not throw for any string', () => {
    const property = fc.property(fc.string({ unit: 'binary', maxLength: 200 }), (ocrText) => {
      expect(() => parseMrz(ocrText, REFERENCE_DATE)).not.toThrow();
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('does not throw for a corrupted zone', () => {
    const property = fc.property(documentArbitrary, fc.nat(90), fc.string(), (fields, index, noise) => {
      const mrz = formatMrz(fields);
      const ocrText = mrz.slice(0, index) + noise + mrz.slice(index + 1);
      expect(() => parseMrz(ocrText, REFERENCE_DATE)).not.toThrow();
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it.each(['<', 'P', 'O', 'P<\n'])('terminates for %j repeated 200,000 times', (text) => {
    expect(parseMrz(text.repeat(200_000), REFERENCE_DATE)).toBeNull();
  });

  it('terminates for a long number of look-alike letters', () => {
    const ocrText = `I<BEL${'O'.repeat(9)}<${'O'.repeat(14)}1\n7408177M3312290BEL<<<<<<<<<<<2\nBOBUN<<NIMUR`;

    expect(parseMrz(ocrText, REFERENCE_DATE).failedFields).toEqual(['number']);
  });
});
