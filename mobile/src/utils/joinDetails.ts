import { getTextScript } from './getTextScript';

/**
 * Joins the non-empty parts of a detail line with a middle dot. In a line with Arabic text, the first part sets the
 * direction and each later one is a bidirectional isolate; otherwise its leading number would join the previous part.
 */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  const texts = parts.flatMap((part) => part || []);
  const hasArabicText = texts.some((text) => getTextScript(text) === 'arabic');
  return texts.map((text, index) => (hasArabicText && index > 0 ? `\u2068${text}\u2069` : text)).join(' · ');
}
