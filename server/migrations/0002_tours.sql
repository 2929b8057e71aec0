CREATE TABLE tours (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  agency_id uuid NOT NULL REFERENCES agencies,
  title text NOT NULL,
  description text NOT NULL,
  start_date date NOT NULL,
  end_date date NOT NULL,
  departure_city text NOT NULL,
  -- normalizeSearchText(departure_city)
  departure_city_key text NOT NULL,
  quota integer NOT NULL,
  approved_count integer NOT NULL DEFAULT 0,
  price_text text NOT NULL,
  status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'published', 'closed')),
  -- ETag of the tour's content.
  revision integer NOT NULL DEFAULT 1,
  CONSTRAINT tours_dates_check CHECK (end_date >= start_date),
  CONSTRAINT tours_quota_check CHECK (approved_count BETWEEN 0 AND quota)
);
CREATE INDEX tours_agency_id_index ON tours (agency_id);
CREATE INDEX tours_published_index ON tours (start_date, id) WHERE status = 'published';

CREATE TABLE tour_staff (
  tour_id uuid NOT NULL REFERENCES tours ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  staff_role text NOT NULL CHECK (staff_role IN ('leader', 'guide')),
  can_review_docs boolean NOT NULL,
  PRIMARY KEY (tour_id, user_id)
);
CREATE INDEX tour_staff_user_id_index ON tour_staff (user_id);

CREATE TABLE join_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  tour_id uuid NOT NULL REFERENCES tours ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  companions integer NOT NULL CHECK (companions BETWEEN 0 AND 5),
  note text NOT NULL,
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'waitlisted', 'approved', 'rejected', 'cancelled')),
  reason text,
  created_at timestamptz NOT NULL,
  decided_at timestamptz
);
CREATE UNIQUE INDEX join_requests_blocking_index ON join_requests (tour_id, user_id)
  WHERE status IN ('pending', 'waitlisted', 'approved');
CREATE INDEX join_requests_tour_id_index ON join_requests (tour_id, status);
CREATE INDEX join_requests_user_id_index ON join_requests (user_id);

-- The definition of membership: at most one row per tour and user. An admin stays an admin when assigned,
-- and staff_role is set for assigned staff only. Assignment is refused while the user has a blocking request.
CREATE VIEW tour_members AS
  SELECT tours.id AS tour_id, users.id AS user_id, 'admin' AS role, true AS can_review_docs, tour_staff.staff_role
  FROM tours
  JOIN users ON users.agency_id = tours.agency_id AND users.role = 'admin'
  LEFT JOIN tour_staff ON tour_staff.tour_id = tours.id AND tour_staff.user_id = users.id
UNION ALL
  SELECT tour_id, user_id, staff_role, can_review_docs, staff_role
  FROM tour_staff
  JOIN users ON users.id = tour_staff.user_id AND users.role = 'staff'
UNION ALL
  SELECT tour_id, user_id, 'pilgrim', false, NULL
  FROM join_requests
  WHERE status = 'approved' AND NOT EXISTS (
    SELECT FROM users JOIN tours USING (agency_id)
    WHERE users.id = join_requests.user_id AND users.role = 'admin' AND tours.id = join_requests.tour_id
  );
