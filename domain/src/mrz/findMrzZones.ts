import type { CheckedField } from './checkDigit';
import { DIGIT_LOOKALIKES } from './lookalikes';

/** The fields of a machine-readable zone as recognised, before any correction. */
export interface MrzZone {
  documentCode: string;
  name: string;
  number: CheckedField;
  nationality: string;
  birthDate: CheckedField;
  sex: string;
  expiryDate: CheckedField;
}

/** Birth date, check digit, sex, expiry date, check digit: the one sequence that every format has. */
const DATES_SOURCE = `[\\d${DIGIT_LOOKALIKES}<X]{7}[A-Z<][\\d${DIGIT_LOOKALIKES}]{7}`;
const TWO_LINE_DATA_PATTERN = new RegExp(`^.{13}${DATES_SOURCE}`);
const THREE_LINE_DATA_PATTERN = new RegExp(`^${DATES_SOURCE}.{3}`);

/** A first line starts with the document code; `1` and `4` are misread `I` and `A`. */
const TWO_LINE_HEADER_PATTERN = /^[PIAC14].*</;
const THREE_LINE_HEADER_PATTERN = /^[IAC14].{14}/;

function normalizeLines(ocrText: string): string[] {
  return ocrText
    .normalize('NFKD')
    .toUpperCase()
    .replaceAll('«', '<<')
    .replaceAll('‹', '<')
    .split(/[\r\n]/)
    .map((line) => line.replace(/[^A-Z\d<]/g, ''))
    .filter((line) => line !== '');
}

function splitCheckDigit(field: string): CheckedField {
  return { text: field.slice(0, -1), checkDigit: field.slice(-1) };
}

function readDatesAndSex(text: string): Pick<MrzZone, 'birthDate' | 'sex' | 'expiryDate'> {
  return {
    birthDate: splitCheckDigit(text.slice(0, 7)),
    sex: text.charAt(7),
    expiryDate: splitCheckDigit(text.slice(8, 15)),
  };
}

/** TD2 and TD3 differ only in the length of the name and of the optional data. */
function readTwoLineZone(headerLine: string, dataLine: string): MrzZone | null {
  if (!TWO_LINE_DATA_PATTERN.test(dataLine) || !TWO_LINE_HEADER_PATTERN.test(headerLine)) return null;
  return {
    documentCode: headerLine.charAt(0),
    name: headerLine.slice(5, 44),
    number: splitCheckDigit(dataLine.slice(0, 10)),
    nationality: dataLine.slice(10, 13),
    ...readDatesAndSex(dataLine.slice(13)),
  };
}

/** TD1. A filler in place of the number's check digit means that the number continues in the optional data. */
function readThreeLineZone(headerLine: string, dataLine: string, nameLine: string): MrzZone | null {
  if (!THREE_LINE_DATA_PATTERN.test(dataLine) || !THREE_LINE_HEADER_PATTERN.test(headerLine)) return null;
  const longNumber = /^.{9}<[^<]{2,15}/.exec(headerLine.slice(5))?.[0];
  return {
    documentCode: headerLine.charAt(0),
    name: nameLine.slice(0, 30),
    // A check digit is never K, so a trailing K is a misread filler.
    number: splitCheckDigit(longNumber?.replace(/K+$/, '') ?? headerLine.slice(5, 15)),
    nationality: dataLine.slice(15, 18),
    ...readDatesAndSex(dataLine),
  };
}

/** Returns each sequence of lines that has the shape of a zone. Line lengths are ignored, as fillers get lost. */
export function findMrzZones(ocrText: string): MrzZone[] {
  const lines = normalizeLines(ocrText);
  return lines
    .flatMap((headerLine, index) => {
      const [dataLine = '', nameLine = ''] = lines.slice(index + 1, index + 3);
      return [readTwoLineZone(headerLine, dataLine), readThreeLineZone(headerLine, dataLine, nameLine)];
    })
    .filter((zone) => zone !== null);
}
