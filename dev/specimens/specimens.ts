import { addCalendarDays, getSaudiDate, type DocumentFields } from '@qafila/domain';

import { formatMrz } from './formatMrz';

export const SPECIMEN_NAMES = [
  'Valid passport',
  'Wrong check digit',
  'Expiring passport',
  'Valid ID card',
  'Cropped passport',
] as const;

export type SpecimenName = (typeof SPECIMEN_NAMES)[number];

/** An invented document. `mrz` is empty when the photo misses the zone. */
export interface Specimen {
  fields: DocumentFields;
  mrz: string;
}

export function getSpecimenFields(overrides: Partial<DocumentFields> = {}): DocumentFields {
  return {
    type: 'passport',
    surname: 'SAHIN',
    givenNames: 'ZEHRA',
    number: 'U12345678',
    nationality: 'TUR',
    birthDate: '1958-03-14',
    expiryDate: `${new Date().getUTCFullYear() + 5}-09-02`,
    sex: 'F',
    ...overrides,
  };
}

export function createSpecimen(overrides?: Partial<DocumentFields>): Specimen {
  const fields = getSpecimenFields(overrides);
  return { fields, mrz: formatMrz(fields) };
}

export function getSpecimens(): Record<SpecimenName, Specimen> {
  const validPassport = createSpecimen();
  const { fields, mrz } = validPassport;
  const checkDigit = Number(mrz.split(fields.number)[1]?.[0]);
  return {
    'Valid passport': validPassport,
    'Wrong check digit': {
      fields,
      mrz: mrz.replace(fields.number + checkDigit, fields.number + ((checkDigit + 1) % 10)),
    },
    'Expiring passport': createSpecimen({ expiryDate: addCalendarDays(getSaudiDate(new Date()), 120) }),
    'Valid ID card': createSpecimen({ type: 'id_card', number: 'A12Y34567' }),
    'Cropped passport': { fields, mrz: '' },
  };
}
