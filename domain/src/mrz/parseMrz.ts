import type { CalendarDate } from '../dates';
import type { DocumentType, Sex } from '../documents';

import { findMrzZones, type MrzZone } from './findMrzZones';
import { parseBirthDate, parseExpiryDate, parseName, parseNationality, parseNumber, parseSex } from './parseFields';

const CHECKED_FIELD_NAMES = ['number', 'birthDate', 'expiryDate'] as const;

export type CheckedFieldName = (typeof CHECKED_FIELD_NAMES)[number];

/** A value that is unknown or unreadable is null; an absent part of the name is empty. */
export interface ParsedMrz {
  type: DocumentType;
  surname: string;
  givenNames: string;
  number: string;
  nationality: string;
  birthDate: CalendarDate | null;
  expiryDate: CalendarDate | null;
  sex: Sex | null;
  /** The fields that failed their check digit. They keep their value as read. */
  failedFields: CheckedFieldName[];
}

function parseZone(zone: MrzZone, referenceDate: CalendarDate): ParsedMrz {
  const checkedFields = {
    number: parseNumber(zone.number),
    birthDate: parseBirthDate(zone.birthDate, referenceDate),
    expiryDate: parseExpiryDate(zone.expiryDate),
  };
  return {
    type: zone.documentCode === 'P' ? 'passport' : 'id_card',
    ...parseName(zone.name),
    number: checkedFields.number.value,
    nationality: parseNationality(zone.nationality),
    birthDate: checkedFields.birthDate.value,
    expiryDate: checkedFields.expiryDate.value,
    sex: parseSex(zone.sex),
    failedFields: CHECKED_FIELD_NAMES.filter((name) => !checkedFields[name].isValid),
  };
}

/**
 * Parses the TD1, TD2 or TD3 machine-readable zone in `ocrText`, or returns null when it has none. The birth date
 * is the latest one that is not after `referenceDate`.
 */
export function parseMrz(ocrText: string, referenceDate: CalendarDate): ParsedMrz | null {
  const results = findMrzZones(ocrText).map((zone) => parseZone(zone, referenceDate));
  return results.sort((first, second) => first.failedFields.length - second.failedFields.length)[0] ?? null;
}
