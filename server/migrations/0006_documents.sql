-- One row per seat of a request that was approved. Seat 0 is the account holder, whose name is the account's.
CREATE TABLE travellers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  request_id uuid NOT NULL REFERENCES join_requests ON DELETE CASCADE,
  seat_index integer NOT NULL,
  companion_name text,
  UNIQUE (request_id, seat_index)
);

-- The travellers who hold a seat now. Every read joins this view, so a cancellation hides the party's records.
CREATE VIEW tour_travellers AS
  SELECT travellers.id, request_id, tour_id, user_id, seat_index, users.full_name AS account_holder_name,
    CASE WHEN seat_index = 0 THEN users.full_name ELSE companion_name END AS full_name
  FROM travellers
  JOIN join_requests ON join_requests.id = request_id AND join_requests.status = 'approved'
  JOIN users ON users.id = user_id;
