/** Longer than any valid value of a field that is normalised. */
const MAX_NORMALIZED_LENGTH = 1024;

/**
 * Returns the NFKC form of `text`. Oversized text is returned unchanged, for its field to refuse: reordering
 * combining marks takes quadratic time, which is several seconds for a 256 KB body.
 */
export function normalizeUnicode(text: string): string {
  return text.length > MAX_NORMALIZED_LENGTH ? text : text.normalize('NFKC');
}
