export const CREATE_LOCATION_TABLES = `
  CREATE TABLE last_pings (
    tour_id TEXT NOT NULL,
    user_id TEXT NOT NULL,
    at_ms INTEGER NOT NULL,
    ping TEXT NOT NULL,
    PRIMARY KEY (tour_id, user_id)
  );

  CREATE TABLE help_events (
    id TEXT PRIMARY KEY,
    tour_id TEXT NOT NULL,
    -- The requester.
    user_id TEXT NOT NULL,
    at_ms INTEGER NOT NULL,
    event TEXT NOT NULL
  );
`;
