import type { AgencyRole } from '@qafila/domain';

import { executeStatement, queryOptionalRow, type DatabaseClient } from '../../db/query';

interface Invitation {
  codeHash: Buffer;
  issuerId: string;
  agencyId: string;
  role: AgencyRole;
  expiresAt: string;
}

export async function insertInvitation(client: DatabaseClient, invitation: Invitation): Promise<void> {
  await executeStatement(
    client,
    'INSERT INTO invitations (code_hash, issuer_id, agency_id, role, expires_at) VALUES ($1, $2, $3, $4, $5)',
    [invitation.codeHash, invitation.issuerId, invitation.agencyId, invitation.role, invitation.expiresAt],
  );
}

/** Deletes and returns an unexpired invitation, so that only one of two concurrent redemptions receives it. */
export function consumeInvitation(
  client: DatabaseClient,
  codeHash: Buffer,
  now: Date,
): Promise<Pick<Invitation, 'agencyId' | 'role'> | undefined> {
  return queryOptionalRow(
    client,
    'DELETE FROM invitations WHERE code_hash = $1 AND expires_at > $2 RETURNING agency_id AS "agencyId", role',
    [codeHash, now],
  );
}
