import { getTextDirection } from '../utils/getTextDirection';

const DIRECTION_MARKS = { ltr: '\u200E', rtl: '\u200F' };

/**
 * Wraps `text` in a bidirectional isolate if it runs against `sentenceDirection`. Without the isolate and its leading
 * mark, an Arabic name at the start of an English sentence would lay the whole sentence out from right to left.
 */
export function isolateOppositeText(text: string, sentenceDirection: 'ltr' | 'rtl'): string {
  const direction = getTextDirection(text) ?? sentenceDirection;
  return direction === sentenceDirection ? text : `${DIRECTION_MARKS[sentenceDirection]}\u2068${text}\u2069`;
}
