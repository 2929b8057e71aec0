export const CREATE_RELAY_TABLE = `
  CREATE TABLE relay_envelopes (
    id TEXT PRIMARY KEY,
    tour_id TEXT NOT NULL,
    sender_device_id TEXT NOT NULL,
    kind TEXT NOT NULL,
    -- A lower value is sent first and evicted last.
    priority INTEGER NOT NULL,
    created_at_ms INTEGER NOT NULL,
    hop_count INTEGER NOT NULL,
    signature BLOB NOT NULL,
    signed_bytes BLOB NOT NULL,
    -- The outbox record of an envelope that this phone sealed. Null for a received envelope.
    outbox_id TEXT UNIQUE,
    -- Earliest time of the next upload. Null once the server has stored or rejected the envelope.
    upload_at_ms INTEGER DEFAULT 0
  );
`;
