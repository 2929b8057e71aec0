CREATE TABLE agencies (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  contact_phone text NOT NULL
);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  full_name text NOT NULL,
  email text UNIQUE,
  phone text UNIQUE,
  password_hash text NOT NULL,
  role text NOT NULL CHECK (role IN ('pilgrim', 'staff', 'admin')),
  agency_id uuid REFERENCES agencies,
  locale text NOT NULL,
  -- The user's choices by notification kind; a missing kind has its default.
  notification_preferences jsonb NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL DEFAULT now(),
  CONSTRAINT users_identifier_check CHECK (email IS NOT NULL OR phone IS NOT NULL),
  CONSTRAINT users_agency_check CHECK ((role = 'pilgrim') = (agency_id IS NULL))
);
CREATE INDEX users_agency_id_index ON users (agency_id, role) WHERE agency_id IS NOT NULL;

-- One row per login. Deleting the row revokes its access tokens, refresh token and push token.
CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  refresh_token_hash bytea NOT NULL UNIQUE,
  refreshed_at timestamptz NOT NULL,
  platform text CHECK (platform IN ('ios', 'android')),
  push_token text UNIQUE
);
CREATE INDEX sessions_user_id_index ON sessions (user_id);
