import countryCodes from 'i18n-iso-countries/codes.json' with { type: 'json' };

/** The ICAO code for an unspecified nationality, which stateless travellers and refugees choose. */
export const UNSPECIFIED_NATIONALITY = 'XXX';

/** ISO 3166-1 codes. A document's nationality is the `alpha3` code. */
export const COUNTRY_CODES = countryCodes.map(([alpha2 = '', alpha3 = '']) => ({ alpha2, alpha3 }));

export function isNationalityCode(code: string): boolean {
  return code === UNSPECIFIED_NATIONALITY || COUNTRY_CODES.some(({ alpha3 }) => alpha3 === code);
}
