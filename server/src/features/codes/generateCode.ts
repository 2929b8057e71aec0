import { randomInt } from 'node:crypto';

import { CODE_ALPHABET, CODE_LENGTH, MINUTE_MS, type IssuedCode } from '@qafila/domain';

export function generateCode(now: Date, lifetimeMinutes: number): IssuedCode {
  const characters = Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)));
  return { code: characters.join(''), expiresAt: new Date(now.getTime() + lifetimeMinutes * MINUTE_MS).toISOString() };
}
