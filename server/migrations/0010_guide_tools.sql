-- Keyed by the request, so that a party that is cancelled and approved again starts without a room.
CREATE TABLE room_assignments (
  request_id uuid NOT NULL REFERENCES join_requests ON DELETE CASCADE,
  hotel_id uuid NOT NULL REFERENCES hotels ON DELETE CASCADE,
  room_number text NOT NULL,
  PRIMARY KEY (request_id, hotel_id)
);
CREATE INDEX room_assignments_hotel_id_index ON room_assignments (hotel_id);

CREATE TABLE announcement_receipts (
  announcement_id uuid NOT NULL REFERENCES announcements ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (announcement_id, user_id)
);
CREATE INDEX announcement_receipts_user_id_index ON announcement_receipts (user_id);
