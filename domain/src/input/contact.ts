import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';

import { LIMITS } from './limits';
import { isStorableText, normalizeDigits } from './text';

/** Returns the lower-case address, or null when `text` is not an e-mail address. */
export function parseEmail(text: string): string | null {
  // A Turkish keyboard produces İ and ı, whose Unicode lower case is not the ASCII i.
  const email = normalizeDigits(text).replace(/[İı]/g, 'i').toLowerCase();
  if (email.length > LIMITS.emailLength || !isStorableText(email)) return null;
  return /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(email) ? email : null;
}

/** Returns the E.164 number, or null. A national number needs `region`, an ISO 3166-1 alpha-2 code. */
export function parsePhone(text: string, region?: string | null): string | null {
  const regionCode = region?.toUpperCase();
  const defaultCountry = regionCode && isSupportedCountry(regionCode) ? regionCode : undefined;
  const internationalText = normalizeDigits(text).replace(/^\(?(00|\+)/, '+');
  const phoneNumber = parsePhoneNumberFromString(internationalText, { defaultCountry, extract: false });
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

export function isEmailIdentifier(identifier: string): boolean {
  return identifier.includes('@');
}

/** Returns the normalised e-mail address or phone number, or null. */
export function parseIdentifier(text: string, region?: string | null): string | null {
  return isEmailIdentifier(text) ? parseEmail(text) : parsePhone(text, region);
}

/** Groups the digits of an E.164 number for display. */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
