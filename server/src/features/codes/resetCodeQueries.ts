import { executeStatement, queryOptionalRow, type DatabaseClient } from '../../db/query';

/** Both are null for the operator. */
export interface ResetCodeIssuer {
  issuerId: string | null;
  agencyId: string | null;
}

interface ResetCode extends ResetCodeIssuer {
  userId: string;
  codeHash: Buffer;
  expiresAt: string;
}

export interface AgencyRelation {
  isAdmin: boolean;
  /** Works for the agency, or has an approved request with it. */
  belongsToAgency: boolean;
  /** Works for another agency, or has a request of any status with one. */
  hasOtherAgency: boolean;
}

export function findAgencyRelation(
  client: DatabaseClient,
  userId: string,
  agencyId: string,
): Promise<AgencyRelation | undefined> {
  return queryOptionalRow(
    client,
    `WITH requests AS (
       SELECT tours.agency_id, join_requests.status FROM join_requests JOIN tours ON tours.id = tour_id WHERE user_id = $1
     )
     SELECT role = 'admin' AS "isAdmin",
       (agency_id = $2) IS TRUE
         OR EXISTS (SELECT FROM requests WHERE agency_id = $2 AND status = 'approved') AS "belongsToAgency",
       (agency_id <> $2) IS TRUE OR EXISTS (SELECT FROM requests WHERE agency_id <> $2) AS "hasOtherAgency"
     FROM users WHERE id = $1`,
    [userId, agencyId],
  );
}

export async function upsertResetCode(client: DatabaseClient, resetCode: ResetCode): Promise<void> {
  await executeStatement(
    client,
    `INSERT INTO reset_codes (user_id, code_hash, issuer_id, agency_id, expires_at) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (user_id) DO UPDATE SET (code_hash, issuer_id, agency_id, expires_at) = ($2, $3, $4, $5)`,
    [resetCode.userId, resetCode.codeHash, resetCode.issuerId, resetCode.agencyId, resetCode.expiresAt],
  );
}

/** Deletes an unexpired code and returns its issuer, so that only one of two concurrent redemptions succeeds. */
export function consumeResetCode(
  client: DatabaseClient,
  { userId, codeHash }: Pick<ResetCode, 'userId' | 'codeHash'>,
  now: Date,
): Promise<ResetCodeIssuer | undefined> {
  return queryOptionalRow(
    client,
    `DELETE FROM reset_codes WHERE user_id = $1 AND code_hash = $2 AND expires_at > $3
     RETURNING issuer_id AS "issuerId", agency_id AS "agencyId"`,
    [userId, codeHash, now],
  );
}

export async function deleteResetCode(client: DatabaseClient, userId: string): Promise<void> {
  await executeStatement(client, 'DELETE FROM reset_codes WHERE user_id = $1', [userId]);
}
