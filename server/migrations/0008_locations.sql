CREATE TABLE location_pings (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- No foreign key: it would make every ping wait for the tour's row lock. The insert checks membership instead.
  tour_id uuid NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  accuracy_m double precision NOT NULL,
  at timestamptz NOT NULL,
  via text NOT NULL CHECK (via IN ('internet', 'bluetooth'))
);
-- A member's last position is the first entry of this index, however long the history is.
CREATE INDEX location_pings_last_index ON location_pings (user_id, tour_id, at DESC);

-- An alert is the set of its events, which can arrive in any order.
CREATE TABLE help_events (
  id uuid PRIMARY KEY,
  tour_id uuid NOT NULL REFERENCES tours ON DELETE CASCADE,
  requester_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  alert_id uuid NOT NULL,
  type text NOT NULL CHECK (type IN ('raise', 'answer', 'close')),
  sender_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  position jsonb,
  at timestamptz NOT NULL,
  via text NOT NULL CHECK (via IN ('internet', 'bluetooth')),
  UNIQUE (tour_id, requester_id, alert_id, type, sender_id)
);
