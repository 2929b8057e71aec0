import { createHmac } from 'node:crypto';

export function deriveAudienceKey(secret: Buffer, keyVersion: number, audience: string): string {
  return createHmac('sha256', secret).update(`${keyVersion}:${audience}`).digest('hex');
}
