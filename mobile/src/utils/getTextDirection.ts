/** Hebrew, Arabic and their presentation forms. */
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** Returns the direction of the first letter, or undefined for text without letters. */
export function getTextDirection(text: string): 'ltr' | 'rtl' | undefined {
  const firstLetter = /\p{L}/u.exec(text)?.[0];
  if (!firstLetter) return undefined;
  return RIGHT_TO_LEFT_PATTERN.test(firstLetter) ? 'rtl' : 'ltr';
}
