CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  type text NOT NULL,
  -- The record that the notification opens.
  target_id text NOT NULL,
  params jsonb NOT NULL,
  deduplication_key text,
  created_at timestamptz(3) NOT NULL,
  read_at timestamptz(3),
  UNIQUE (user_id, deduplication_key)
);
CREATE INDEX notifications_inbox ON notifications (user_id, created_at DESC, id DESC);
