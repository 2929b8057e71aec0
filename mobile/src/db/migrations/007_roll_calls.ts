export const CREATE_ROLL_CALL_TABLE = `
  CREATE TABLE roll_calls (
    id TEXT PRIMARY KEY,
    tour_id TEXT NOT NULL,
    title TEXT NOT NULL,
    started_at TEXT NOT NULL,
    -- A JSON array of traveller ids.
    present_ids TEXT NOT NULL DEFAULT '[]'
  );
`;
