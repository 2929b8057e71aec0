CREATE TABLE conversations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  tour_id uuid NOT NULL REFERENCES tours ON UPDATE CASCADE ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('group', 'direct')),
  -- The two users of a direct chat. Null for the group, and for a deleted account.
  first_user_id uuid REFERENCES users ON DELETE SET NULL,
  second_user_id uuid REFERENCES users ON DELETE SET NULL,
  -- Incremented by each change to a message. The row lock makes changes commit in the order of their numbers.
  last_sequence integer NOT NULL DEFAULT 0,
  CONSTRAINT conversations_user_order_check CHECK (first_user_id < second_user_id),
  UNIQUE (tour_id, first_user_id, second_user_id)
);
CREATE UNIQUE INDEX conversations_group_index ON conversations (tour_id) WHERE kind = 'group';
CREATE INDEX conversations_first_user_id_index ON conversations (first_user_id);
CREATE INDEX conversations_second_user_id_index ON conversations (second_user_id);

-- A deleted message keeps its row, so that a resend cannot restore it and an offline phone learns of the deletion.
CREATE TABLE messages (
  id uuid PRIMARY KEY,
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  sender_id uuid REFERENCES users ON DELETE SET NULL,
  sender_role text CHECK (sender_role IN ('pilgrim', 'guide', 'leader', 'admin')),
  text text NOT NULL,
  image_key text REFERENCES files,
  sent_at timestamptz NOT NULL,
  via text NOT NULL CHECK (via IN ('internet', 'bluetooth')),
  is_deleted boolean NOT NULL DEFAULT false,
  created_sequence integer NOT NULL,
  sequence integer NOT NULL,
  UNIQUE (conversation_id, created_sequence),
  UNIQUE (conversation_id, sequence)
);
CREATE INDEX messages_sender_id_index ON messages (sender_id);
CREATE INDEX messages_image_key_index ON messages (image_key) WHERE image_key IS NOT NULL;

-- Group notifications are off by default, so each group message looks up the few users who turned them on.
CREATE INDEX users_group_message_index ON users (id) WHERE notification_preferences -> 'groupMessage' = 'true';

CREATE TABLE read_markers (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  sequence integer NOT NULL,
  PRIMARY KEY (user_id, conversation_id)
);

-- Conversations exist before their first message, so that a phone can write that message offline.
CREATE FUNCTION create_group_conversation() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO conversations (tour_id, kind) VALUES (NEW.id, 'group');
  RETURN NULL;
END $$;

CREATE TRIGGER tours_conversation_trigger AFTER INSERT ON tours
  FOR EACH ROW EXECUTE FUNCTION create_group_conversation();

-- Approval and assignment both hold the tour's row lock, so neither misses the other's new member.
CREATE FUNCTION create_direct_conversations() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO conversations (tour_id, kind, first_user_id, second_user_id)
  SELECT tour_id, 'direct', least(staff.user_id, request.user_id), greatest(staff.user_id, request.user_id)
  FROM tour_staff staff JOIN join_requests request USING (tour_id)
  WHERE tour_id = NEW.tour_id AND request.status = 'approved'
    AND staff.user_id <> request.user_id AND NEW.user_id IN (staff.user_id, request.user_id)
  ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;

CREATE TRIGGER tour_staff_conversations_trigger AFTER INSERT ON tour_staff
  FOR EACH ROW EXECUTE FUNCTION create_direct_conversations();

CREATE TRIGGER join_requests_conversations_trigger AFTER INSERT OR UPDATE OF status ON join_requests
  FOR EACH ROW WHEN (NEW.status = 'approved') EXECUTE FUNCTION create_direct_conversations();
