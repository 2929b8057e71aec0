export const CREATE_OUTBOX_TABLE = `
  CREATE TABLE outbox (
    position INTEGER PRIMARY KEY,
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    tour_id TEXT NOT NULL,
    payload TEXT NOT NULL,
    error_code TEXT,
    UNIQUE (id, kind)
  );
  CREATE INDEX outbox_kind_index ON outbox (kind, position);
`;
