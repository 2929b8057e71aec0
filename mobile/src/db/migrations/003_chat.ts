export const CREATE_CHAT_TABLES = `
  CREATE TABLE conversations (
    id TEXT PRIMARY KEY,
    tour_id TEXT NOT NULL,
    body TEXT NOT NULL,
    read_sequence INTEGER NOT NULL,
    server_read_sequence INTEGER NOT NULL,
    -- The latest change that the server is known to have.
    last_sequence INTEGER NOT NULL,
    -- Every change up to this number is applied. Null before the first page is stored.
    synced_sequence INTEGER,
    -- Messages created before this number are still on the server only. 0 when the history is complete.
    history_cursor INTEGER NOT NULL DEFAULT 0,
    draft_text TEXT NOT NULL DEFAULT ''
  );

  CREATE TABLE messages (
    id TEXT PRIMARY KEY,
    conversation_id TEXT NOT NULL,
    -- Null for a message that has arrived by Bluetooth only.
    sequence INTEGER,
    -- The createdSequence. Without one, 0.5 past that of the newest message at the time of arrival.
    position REAL NOT NULL,
    sent_at TEXT NOT NULL,
    is_unread INTEGER NOT NULL,
    body TEXT NOT NULL
  );
  CREATE INDEX messages_position_index ON messages (conversation_id, position, sent_at);
  CREATE INDEX messages_unread_index ON messages (conversation_id) WHERE is_unread;
`;
