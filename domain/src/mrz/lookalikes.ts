/** Characters that text recognition confuses. Each group has its digit first, then its most likely letter. */
const LOOKALIKE_GROUPS = ['0ODQ', '1IL', '2Z', '4A', '5S', '6G', '7T', '8B'];

export const DIGIT_LOOKALIKES = LOOKALIKE_GROUPS.join('');

export function findLookalikeGroup(character: string): string | undefined {
  return LOOKALIKE_GROUPS.find((group) => group.includes(character));
}

export function convertToDigits(text: string): string {
  return text.replace(/[A-Z]/g, (letter) => findLookalikeGroup(letter)?.[0] ?? letter);
}

export function convertToLetters(text: string): string {
  return text.replace(/\d/g, (digit) => findLookalikeGroup(digit)?.[1] ?? digit);
}

/** Returns every string that has, at each index of `text`, one of the characters from `getAlternatives`. */
export function listVariants(text: string, getAlternatives: (character: string) => string): string[] {
  let variants = [''];
  for (const character of text) {
    const alternatives = [...new Set(getAlternatives(character))];
    variants = variants.flatMap((prefix) => alternatives.map((alternative) => prefix + alternative));
  }
  return variants;
}
