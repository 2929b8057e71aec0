export const CREATE_CORE_TABLES = `
  CREATE TABLE key_values (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL
  );

  CREATE TABLE announcement_receipts (
    announcement_id TEXT PRIMARY KEY,
    tour_id TEXT NOT NULL
  );
`;
