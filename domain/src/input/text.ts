import { normalizeUnicode } from './normalizeUnicode';

/** Bidirectional controls and zero-width characters, which contact apps add to copied text. */
const FORMAT_CHARACTER_PATTERN = /[\u061C\u200B-\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;

/** Converts Arabic-Indic, Persian and full-width digits to ASCII, and removes padding and format characters. */
export function normalizeDigits(text: string): string {
  return normalizeUnicode(text)
    .replace(FORMAT_CHARACTER_PATTERN, '')
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .trim();
}

/** Returns a comparison key that ignores case, diacritics and spacing: `İstanbul` and `ISTANBUL ` are equal. */
export function normalizeSearchText(text: string): string {
  return normalizeDigits(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036F]|[\u064B-\u065F]|\u0640/g, '')
    .toLowerCase()
    .replace(/ı/g, 'i')
    .replace(/\s+/g, ' ');
}

/** True when `text` contains every word of `searchText`. Case, diacritics and word order are ignored. */
export function matchesSearchText(text: string, searchText: string): boolean {
  const normalizedText = normalizeSearchText(text);
  const searchWords = normalizeSearchText(searchText).split(' ');
  return searchWords.every((word) => normalizedText.includes(word));
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** PostgreSQL rejects NUL, and UTF-8 cannot encode a lone surrogate. */
export function isStorableText(text: string): boolean {
  return !text.includes('\0') && !/[\uD800-\uDFFF]/u.test(text);
}
