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

CREATE TABLE identity_documents (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  traveller_id uuid NOT NULL REFERENCES travellers ON DELETE CASCADE,
  type text NOT NULL CHECK (type IN ('passport', 'id_card')),
  surname text NOT NULL,
  given_names text NOT NULL,
  number text NOT NULL,
  nationality text NOT NULL,
  birth_date date NOT NULL,
  expiry_date date NOT NULL,
  sex text NOT NULL CHECK (sex IN ('F', 'M', 'X')),
  image_key text NOT NULL REFERENCES files,
  status text NOT NULL DEFAULT 'submitted' CHECK (status IN ('submitted', 'approved', 'rejected')),
  review_note text,
  submitted_at timestamptz NOT NULL,
  UNIQUE (traveller_id, type)
);
CREATE INDEX identity_documents_image_key_index ON identity_documents (image_key);

CREATE TABLE shared_files (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  tour_id uuid NOT NULL REFERENCES tours ON DELETE CASCADE,
  -- NULL for a file of the whole group.
  traveller_id uuid REFERENCES travellers ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('visa', 'ticket', 'other')),
  title text NOT NULL,
  file_key text NOT NULL REFERENCES files,
  mime text NOT NULL,
  byte_count integer NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX shared_files_tour_id_index ON shared_files (tour_id, traveller_id);
CREATE INDEX shared_files_traveller_id_index ON shared_files (traveller_id);
CREATE INDEX shared_files_file_key_index ON shared_files (file_key);
