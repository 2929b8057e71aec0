import { executeStatement, type DatabaseClient } from '../../db/query';

export async function deleteIssuedCodes(client: DatabaseClient, issuerId: string): Promise<void> {
  await executeStatement(client, 'DELETE FROM invitations WHERE issuer_id = $1', [issuerId]);
  await executeStatement(client, 'DELETE FROM reset_codes WHERE issuer_id = $1', [issuerId]);
}

export async function deleteExpiredCodes(client: DatabaseClient, now: Date): Promise<void> {
  await executeStatement(client, 'DELETE FROM invitations WHERE expires_at <= $1', [now]);
  await executeStatement(client, 'DELETE FROM reset_codes WHERE expires_at <= $1', [now]);
}
