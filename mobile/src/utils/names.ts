import { getTextScript } from './getTextScript';

/** These words begin or end a two-word Arabic given name, of which neither half can stand alone. */
const COMPOUND_NAME_PREFIX = /^(عبد|[أا]بو|[أا]م|abd|abd[eu]l|abu|umm)$/i;
const COMPOUND_NAME_SUFFIX = /^(الله|الدين)$/;

function splitName(fullName: string): string[] {
  return fullName.trim().split(/\s+/);
}

export function getFirstName(fullName: string): string {
  const [firstWord = '', secondWord = ''] = splitName(fullName);
  const isCompound = COMPOUND_NAME_PREFIX.test(firstWord) || COMPOUND_NAME_SUFFIX.test(secondWord);
  return isCompound ? `${firstWord} ${secondWord}`.trim() : firstWord;
}

/** Returns the first and last initial. An Arabic name gets one, because two letters would join into a word. */
export function getInitials(fullName: string): string {
  const [firstInitial = '', ...otherInitials] = splitName(fullName).map((word) => Array.from(word)[0]);
  if (getTextScript(firstInitial) === 'arabic') return firstInitial;
  return `${firstInitial}${otherInitials.at(-1) ?? ''}`.toUpperCase();
}
