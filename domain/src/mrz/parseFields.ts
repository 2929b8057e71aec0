import { isCalendarDate, type CalendarDate } from '../dates';
import { isNationalityCode, type Sex } from '../documents';

import { hasValidCheckDigit, type CheckedField } from './checkDigit';
import { convertToDigits, convertToLetters, findLookalikeGroup, listVariants } from './lookalikes';

/** Each letter doubles the number of repairs to try. */
const MAX_REPAIRABLE_LETTER_COUNT = 9;

/** Three fillers, or a run of fillers that was read as K. A single K may be a letter of the name. */
const NAME_END_PATTERN = /<{3}|K{3}|<KK(?:<|$)/;

const SEX_BY_CHARACTER: Record<string, Sex> = { M: 'M', F: 'F', X: 'X', '<': 'X', K: 'X' };

interface ParsedField<Value> {
  value: Value;
  isValid: boolean;
}

export function parseName(field: string): { surname: string; givenNames: string } {
  const [name = ''] = convertToLetters(field).split(NAME_END_PATTERN);
  const [surname = '', givenNames = ''] = name.split('<<').map((part) => part.replaceAll('<', ' ').trim());
  return { surname, givenNames };
}

/** Issuers differ on whether the filler inside a long TD1 number counts in its check digit. */
function isValidNumber({ text, checkDigit }: CheckedField): boolean {
  return hasValidCheckDigit({ text, checkDigit }) || hasValidCheckDigit({ text: text.replace('<', ''), checkDigit });
}

/** Changes letters to digits only: with the reverse too, about a third of wrong numbers would pass. */
function findUniqueRepair({ text, checkDigit }: CheckedField): string | undefined {
  const repairableLetters = Array.from(text).filter((character) => convertToDigits(character) !== character);
  if (repairableLetters.length > MAX_REPAIRABLE_LETTER_COUNT) return undefined;

  const repairs = listVariants(text, (character) => character + convertToDigits(character)).filter((variant) =>
    isValidNumber({ text: variant, checkDigit }),
  );
  return repairs.length === 1 ? repairs[0] : undefined;
}

export function parseNumber(field: CheckedField): ParsedField<string> {
  const validText = isValidNumber(field) ? field.text : findUniqueRepair(field);
  return { value: (validText ?? field.text).replaceAll('<', ''), isValid: validText !== undefined };
}

export function parseNationality(field: string): string {
  // The two states whose code in a zone is not their ISO 3166 code.
  if (/^[D0][<K]{2}$/.test(field)) return 'DEU';
  if (field === 'RKS') return 'XKK';

  const variants = listVariants(field, (character) =>
    /\d/.test(character) ? (findLookalikeGroup(character) ?? character) : character,
  );
  return variants.find(isNationalityCode) ?? convertToLetters(field).replaceAll('<', '');
}

export function parseSex(character: string): Sex | null {
  return SEX_BY_CHARACTER[character] ?? null;
}

/** `digits` is `YYMMDD`. */
function formatDate(century: number, digits: string): string {
  return `${century}${digits.slice(0, 2)}-${digits.slice(2, 4)}-${digits.slice(4)}`;
}

export function parseBirthDate(field: CheckedField, referenceDate: CalendarDate): ParsedField<CalendarDate | null> {
  const text = convertToDigits(field.text);
  const isUnknown = /[<X]/.test(text);
  if (isUnknown) return { value: null, isValid: true };

  const date = [formatDate(20, text), formatDate(19, text)].find(
    (candidate) => isCalendarDate(candidate) && candidate <= referenceDate,
  );
  return { value: date ?? null, isValid: hasValidCheckDigit({ ...field, text }) };
}

export function parseExpiryDate(field: CheckedField): ParsedField<CalendarDate | null> {
  const text = convertToDigits(field.text);
  const date = formatDate(20, text);
  return { value: isCalendarDate(date) ? date : null, isValid: hasValidCheckDigit({ ...field, text }) };
}
