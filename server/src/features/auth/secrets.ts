import { createHash, randomBytes } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';

/** Argon2id with the library's defaults: 19 MiB, 2 iterations. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

/** Takes the same time without a `passwordHash`, so that timing does not reveal which accounts exist. */
export async function verifyPassword(passwordHash: string | undefined, password: string): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password);
  await hash(password);
  return false;
}

export function generateRefreshToken(): string {
  return randomBytes(32).toString('base64url');
}

/** For random secrets, which need no key stretching. */
export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}
