CREATE TABLE invitations (
  code_hash bytea PRIMARY KEY,
  issuer_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  agency_id uuid NOT NULL REFERENCES agencies,
  role text NOT NULL CHECK (role IN ('staff', 'admin')),
  expires_at timestamptz NOT NULL
);

-- One row per user, so a new code replaces the previous one.
CREATE TABLE reset_codes (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  code_hash bytea NOT NULL,
  -- Both are null for a code from the operator command.
  issuer_id uuid REFERENCES users ON DELETE CASCADE,
  agency_id uuid REFERENCES agencies,
  expires_at timestamptz NOT NULL,
  CONSTRAINT reset_codes_issuer_check CHECK ((issuer_id IS NULL) = (agency_id IS NULL))
);
