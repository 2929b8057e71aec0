import { getTextScript } from './getTextScript';

function splitName(fullName: string): string[] {
  return fullName.trim().split(/\s+/);
}

export function getFirstName(fullName: string): string {
  return splitName(fullName)[0] ?? fullName;
}

/** Returns the first and last initial. An Arabic name gets one, because two letters would join into a word. */
export function getInitials(fullName: string): string {
  const [firstInitial = '', ...otherInitials] = splitName(fullName).map((word) => Array.from(word)[0]);
  if (getTextScript(firstInitial) === 'arabic') return firstInitial;
  return `${firstInitial}${otherInitials.at(-1) ?? ''}`.toUpperCase();
}
