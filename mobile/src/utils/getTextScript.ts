const ARABIC_PATTERN = /[\u0600-\u06FF\u0750-\u077F\uFB50-\uFDFF\uFE70-\uFEFC]/;
const LETTER_PATTERN = /\p{L}/u;

/**
 * Returns the script whose font can draw `text`, or undefined for text without letters. Mixed text counts as Arabic,
 * because only the Arabic font has both scripts.
 */
export function getTextScript(text: string): 'arabic' | 'latin' | undefined {
  if (ARABIC_PATTERN.test(text)) return 'arabic';
  return LETTER_PATTERN.test(text) ? 'latin' : undefined;
}
