import { convertToDigits } from './lookalikes';

const WEIGHTS = '731';

/** The check digit of ICAO Doc 9303: digits count as themselves, A to Z as 10 to 35, and the filler `<` as 0. */
export function computeCheckDigit(field: string): string {
  const sum = Array.from(field.replaceAll('<', '0')).reduce(
    (total, character, index) => total + parseInt(character, 36) * Number(WEIGHTS[index % WEIGHTS.length]),
    0,
  );
  return String(sum % 10);
}

/** A field as recognised, with the character that follows it. */
export interface CheckedField {
  text: string;
  checkDigit: string;
}

export function hasValidCheckDigit({ text, checkDigit }: CheckedField): boolean {
  return computeCheckDigit(text) === convertToDigits(checkDigit);
}
