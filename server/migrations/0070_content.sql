-- published_at is NULL while a record is visible to operators only.
CREATE TABLE articles (
  id uuid PRIMARY KEY,
  category text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  published_at timestamptz(3)
);
CREATE INDEX articles_published ON articles (published_at DESC, id DESC);
CREATE INDEX articles_created ON articles (created_at DESC, id DESC);

CREATE TABLE events (
  id uuid PRIMARY KEY,
  title text NOT NULL,
  body text NOT NULL,
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) NOT NULL CHECK (ends_at > starts_at),
  max_entries integer NOT NULL,
  entry_count integer NOT NULL DEFAULT 0 CHECK (entry_count BETWEEN 0 AND max_entries),
  created_at timestamptz(3) NOT NULL,
  published_at timestamptz(3)
);
CREATE INDEX events_created ON events (created_at DESC, id DESC);

CREATE TABLE event_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (user_id, event_id)
);
CREATE INDEX event_entries_event ON event_entries (event_id, created_at DESC, id DESC);
