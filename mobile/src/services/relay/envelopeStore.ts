import {
  ENVELOPE_KINDS,
  getEnvelopeId,
  RELAY_LIMITS,
  type Envelope,
  type EnvelopeKind,
  type SignedEnvelope,
} from '@qafila/domain';

import type { AccountDatabase } from '../../db/accountDatabase';

export const ENVELOPES_TOPIC = 'relay_envelopes';
/** These bound received envelopes. The per-device limit keeps one sender from displacing the others. */
export const STORE_LIMITS = { envelopeCount: 500, envelopeCountPerDevice: 50 };

const PRIORITY_ORDER = 'priority, created_at_ms, rowid';
const ENVELOPE_COLUMNS = 'id, hop_count AS hopCount, signature, signed_bytes AS signedBytes';

export interface StoredEnvelope extends SignedEnvelope {
  id: string;
}

function getExpiryThresholdMs(): number {
  return Date.now() - RELAY_LIMITS.envelopeAgeMs;
}

/** Also true for a ping that is no newer than its sender's stored ping. */
export function isEnvelopeKnown(database: AccountDatabase, envelope: Envelope): boolean {
  const { kind, tourId, senderDeviceId, createdAtMs } = envelope.header;
  const rows = database.queryRows(
    `SELECT 1 FROM relay_envelopes
     WHERE id = ? OR (? = 'ping' AND kind = 'ping' AND tour_id = ? AND sender_device_id = ? AND created_at_ms >= ?)`,
    [getEnvelopeId(envelope), kind, tourId, senderDeviceId, createdAtMs],
  );
  return rows.length > 0;
}

/** A copy that arrived by a shorter path may travel further than the stored one. */
export function lowerHopCount(database: AccountDatabase, envelope: Envelope): void {
  const rowCount = database.executeStatement(
    'UPDATE relay_envelopes SET hop_count = ? WHERE id = ? AND signed_bytes = ? AND hop_count > ?',
    [envelope.hopCount, getEnvelopeId(envelope), envelope.signedBytes, envelope.hopCount],
  );
  if (rowCount > 0) database.notifyChange(ENVELOPES_TOPIC);
}

/** Evicts the lowest priority first, and within it the oldest. */
function enforceStoreLimits(database: AccountDatabase, senderDeviceId: string): void {
  database.executeStatement('DELETE FROM relay_envelopes WHERE created_at_ms < ?', [getExpiryThresholdMs()]);
  database.executeStatement(
    `DELETE FROM relay_envelopes WHERE id IN (
       SELECT id FROM relay_envelopes WHERE outbox_id IS NULL AND sender_device_id = ?
       ORDER BY priority, created_at_ms DESC LIMIT -1 OFFSET ?)`,
    [senderDeviceId, STORE_LIMITS.envelopeCountPerDevice],
  );
  database.executeStatement(
    `DELETE FROM relay_envelopes WHERE id IN (
       SELECT id FROM relay_envelopes WHERE outbox_id IS NULL
       ORDER BY priority, created_at_ms DESC LIMIT -1 OFFSET ?)`,
    [STORE_LIMITS.envelopeCount],
  );
}

/** Stores a verified envelope, or with `outboxId` one that this phone sealed for that outbox record. */
export function insertEnvelope(database: AccountDatabase, envelope: Envelope, outboxId: string | null = null): void {
  const { tourId, senderDeviceId, kind, createdAtMs } = envelope.header;
  database.runInTransaction(() => {
    if (kind === 'ping') {
      database.executeStatement(
        `DELETE FROM relay_envelopes WHERE kind = 'ping' AND tour_id = ? AND sender_device_id = ?`,
        [tourId, senderDeviceId],
      );
    }
    database.executeStatement(
      `INSERT INTO relay_envelopes
         (id, tour_id, sender_device_id, kind, priority, created_at_ms, hop_count, signature, signed_bytes, outbox_id)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      [
        getEnvelopeId(envelope),
        tourId,
        senderDeviceId,
        kind,
        ENVELOPE_KINDS.indexOf(kind),
        createdAtMs,
        envelope.hopCount,
        envelope.signature,
        envelope.signedBytes,
        outboxId,
      ],
    );
    enforceStoreLimits(database, senderDeviceId);
  });
  database.notifyChange(ENVELOPES_TOPIC);
}

export function listForwardableEnvelopes(database: AccountDatabase, tourId: string): StoredEnvelope[] {
  return database.queryRows(
    `SELECT ${ENVELOPE_COLUMNS} FROM relay_envelopes
     WHERE tour_id = ? AND created_at_ms >= ? AND hop_count < ? ORDER BY ${PRIORITY_ORDER}`,
    [tourId, getExpiryThresholdMs(), RELAY_LIMITS.hopCount],
  );
}

/** Omits this phone's own envelopes, whose records the outbox sends. */
export function listNextUploadBatch(database: AccountDatabase, tourId: string): StoredEnvelope[] {
  return database.queryRows(
    `SELECT ${ENVELOPE_COLUMNS} FROM relay_envelopes
     WHERE tour_id = ? AND created_at_ms >= ? AND outbox_id IS NULL AND upload_at_ms <= ?
     ORDER BY ${PRIORITY_ORDER} LIMIT ?`,
    [tourId, getExpiryThresholdMs(), Date.now(), RELAY_LIMITS.uploadBatchSize],
  );
}

/** A null `uploadAtMs` means that the envelope needs no further upload. */
export function setUploadTime(database: AccountDatabase, id: string, uploadAtMs: number | null): void {
  database.executeStatement('UPDATE relay_envelopes SET upload_at_ms = ? WHERE id = ?', [uploadAtMs, id]);
}

export function listOwnEnvelopes(
  database: AccountDatabase,
  tourId: string,
): { outboxId: string; kind: EnvelopeKind }[] {
  return database.queryRows(
    'SELECT outbox_id AS outboxId, kind FROM relay_envelopes WHERE tour_id = ? AND outbox_id IS NOT NULL',
    [tourId],
  );
}

export function deleteOwnEnvelope(database: AccountDatabase, outboxId: string): void {
  database.executeStatement('DELETE FROM relay_envelopes WHERE outbox_id = ?', [outboxId]);
}

export function deleteInactiveTourEnvelopes(database: AccountDatabase, activeTourIds: string[]): void {
  const sql = 'DELETE FROM relay_envelopes WHERE tour_id NOT IN (SELECT value FROM json_each(?))';
  database.executeStatement(sql, [JSON.stringify(activeTourIds)]);
}
