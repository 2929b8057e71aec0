-- Formats as JavaScript's toISOString does, for timestamps inside JSON aggregates.
CREATE FUNCTION format_instant(instant timestamptz) RETURNS text LANGUAGE sql STABLE
  RETURN to_char(instant AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- Formats as 2027-01-13T10:00:00+03:00.
CREATE FUNCTION format_offset_date_time(instant timestamptz, offset_minutes integer) RETURNS text LANGUAGE sql STABLE
  RETURN to_char(instant AT TIME ZONE 'UTC' + make_interval(mins => offset_minutes), 'YYYY-MM-DD"T"HH24:MI:SS')
    || CASE WHEN offset_minutes < 0 THEN '-' ELSE '+' END
    || to_char(make_interval(mins => abs(offset_minutes)), 'HH24:MI');

CREATE TABLE programme_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  tour_id uuid NOT NULL REFERENCES tours ON DELETE CASCADE,
  day integer NOT NULL CHECK (day >= 1),
  time time NOT NULL,
  title text NOT NULL,
  place text,
  lat double precision,
  lng double precision
);
CREATE INDEX programme_items_tour_id_index ON programme_items (tour_id, day, time);

CREATE TABLE hotels (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  tour_id uuid NOT NULL REFERENCES tours ON DELETE CASCADE,
  city text NOT NULL,
  name text NOT NULL,
  address text NOT NULL,
  arabic_name text,
  arabic_address text,
  check_in date NOT NULL,
  check_out date NOT NULL,
  lat double precision,
  lng double precision,
  CONSTRAINT hotels_dates_check CHECK (check_out >= check_in)
);
CREATE INDEX hotels_tour_id_index ON hotels (tour_id);

CREATE TABLE transport_legs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  tour_id uuid NOT NULL REFERENCES tours ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('flight', 'bus', 'train')),
  carrier text NOT NULL,
  number text NOT NULL,
  origin text NOT NULL,
  destination text NOT NULL,
  depart_at timestamptz NOT NULL,
  depart_offset_minutes integer NOT NULL,
  arrive_at timestamptz NOT NULL,
  arrive_offset_minutes integer NOT NULL
);
CREATE INDEX transport_legs_tour_id_index ON transport_legs (tour_id);

CREATE TABLE announcements (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  tour_id uuid NOT NULL REFERENCES tours ON DELETE CASCADE,
  author_id uuid REFERENCES users ON DELETE SET NULL,
  title text NOT NULL,
  body text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX announcements_tour_id_index ON announcements (tour_id, created_at);
CREATE INDEX announcements_author_id_index ON announcements (author_id);

CREATE TABLE rituals (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  tour_id uuid NOT NULL REFERENCES tours ON DELETE CASCADE,
  author_id uuid REFERENCES users ON DELETE SET NULL,
  title text NOT NULL,
  arabic text NOT NULL,
  transliteration text NOT NULL,
  translation text NOT NULL,
  sort_order integer NOT NULL
);
CREATE INDEX rituals_tour_id_index ON rituals (tour_id, sort_order);
CREATE INDEX rituals_author_id_index ON rituals (author_id);
