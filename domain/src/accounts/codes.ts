import { createRule, createStringField, normalizeDigits, type Field } from '../input';

/** Crockford's base32, which omits the letters that resemble a digit. */
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const CODE_LENGTH = 12;

export const INVITATION_LIFETIME_HOURS = 48;
export const RESET_CODE_LIFETIME_MINUTES = 30;

/** An invitation or a password reset code. The server returns it once and stores only its hash. */
export interface IssuedCode {
  code: string;
  expiresAt: string;
}

/** Ignores case, spaces and dashes, and reads O as 0, and I and L as 1. */
function normalizeCode(text: string): string {
  return normalizeDigits(text)
    .replace(/[\s\u2010-\u2015\u2212-]/g, '')
    .toUpperCase()
    .replace(/O/g, '0')
    .replace(/[IİL]/g, '1');
}

export function createCodeField(): Field<string> {
  return createStringField(normalizeCode).test(
    createRule('invalidCode', (code: string) => code.length === CODE_LENGTH, CODE_LENGTH),
  );
}

/** Formats as `7K2M-9QXA-4TBE`. */
export function formatCode(code: string): string {
  return code.replace(/.{4}(?=.)/g, '$&-');
}
