export const CREATE_COUNTER_TABLE = `
  CREATE TABLE tawaf_sessions (
    id INTEGER PRIMARY KEY,
    kind TEXT NOT NULL CHECK (kind IN ('tawaf', 'sai')),
    count INTEGER NOT NULL CHECK (count BETWEEN 0 AND 7),
    started_at TEXT NOT NULL,
    finished_at TEXT,
    -- 1 for the session that its kind's counter shows.
    is_current INTEGER NOT NULL DEFAULT 1
  );

  CREATE UNIQUE INDEX tawaf_sessions_current_index ON tawaf_sessions (kind) WHERE is_current;
`;
