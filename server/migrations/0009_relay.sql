-- A login's Ed25519 public key. Envelopes carry `id`, so that the session id stays private.
CREATE TABLE device_keys (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
  public_key text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);

-- Audience keys are derived from `secret` and a version. The id arrays are the tour's members and staff when keys
-- were last served; `key_version` is incremented when one of those users has since left either set.
CREATE TABLE relay_secrets (
  tour_id uuid PRIMARY KEY REFERENCES tours ON DELETE CASCADE,
  secret bytea NOT NULL,
  key_version integer NOT NULL DEFAULT 1,
  member_ids uuid[] NOT NULL DEFAULT '{}',
  staff_ids uuid[] NOT NULL DEFAULT '{}'
);
