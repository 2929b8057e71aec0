import { getPassportState, type IdentityDocument, type Locale, type TravellerReadiness } from '@qafila/domain';
import { stringify } from 'csv-stringify/sync';

import { MANIFEST_TEXT } from './manifestText';

/** Excel drops a leading zero, abbreviates 12 digits or more, and reads `12E3` as an exponent. */
const LOSSY_NUMBER_PATTERN = /^(0\d+|\d{12,}|\d+E\d+)$/;

function escapeDocumentNumber(number: string): string {
  return LOSSY_NUMBER_PATTERN.test(number) ? `'${number}` : number;
}

function getManifestRow(
  traveller: TravellerReadiness,
  passport: IdentityDocument | undefined,
  locale: Locale,
): (string | null | undefined)[] {
  const { passportStates, yes, no } = MANIFEST_TEXT[locale];
  return [
    traveller.fullName,
    traveller.accountHolderName,
    passport?.surname,
    passport?.givenNames,
    passport && escapeDocumentNumber(passport.number),
    passport?.nationality,
    passport?.sex,
    passport?.birthDate,
    passport?.expiryDate,
    passportStates[getPassportState(traveller)],
    traveller.hasVisa ? yes : no,
    traveller.hasTicket ? yes : no,
  ];
}

/** Returns CSV with one row per traveller. The byte order mark makes Excel read it as UTF-8. */
export function formatManifest(
  travellers: TravellerReadiness[],
  documents: IdentityDocument[],
  locale: Locale,
): string {
  const { headers, delimiter } = MANIFEST_TEXT[locale];
  const passports = documents.filter(({ type, status }) => type === 'passport' && status !== 'rejected');
  const passportsByTravellerId = new Map(passports.map((passport) => [passport.travellerId, passport]));
  const rows = travellers.map((traveller) =>
    getManifestRow(traveller, passportsByTravellerId.get(traveller.id), locale),
  );

  return stringify([headers, ...rows], {
    bom: true,
    delimiter,
    record_delimiter: 'windows',
    escape_formulas: true,
    // A reader may split on any of these, whichever delimiter the file uses.
    quoted_match: /[,;\t\r\n]/,
  });
}
