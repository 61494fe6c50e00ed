CREATE TABLE job_posts (
  id uuid PRIMARY KEY,
  center_id uuid NOT NULL REFERENCES centers ON DELETE CASCADE,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'closed')),
  title text NOT NULL,
  service_type text NOT NULL,
  -- A region code.
  area text NOT NULL,
  -- In won.
  pay integer NOT NULL,
  pay_unit text NOT NULL CHECK (pay_unit IN ('hourly', 'monthly')),
  hours_per_week integer NOT NULL,
  weekdays text[] NOT NULL,
  -- HH:mm in Asia/Seoul.
  start_time text NOT NULL,
  end_time text NOT NULL,
  description text NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX job_posts_center ON job_posts (center_id, status, created_at DESC, id DESC);
-- The search indexes hold every filtered column, so a search reads only one page of rows.
CREATE INDEX job_posts_open ON job_posts (created_at DESC, id DESC) INCLUDE (area, service_type)
  WHERE status = 'open';
CREATE INDEX job_posts_open_area ON job_posts (area, service_type) INCLUDE (created_at, id)
  WHERE status = 'open';

CREATE TABLE resumes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  worker_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  licence_no text NOT NULL,
  years integer NOT NULL,
  -- Region codes.
  areas text[] NOT NULL,
  service_types text[] NOT NULL,
  visible boolean NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX resumes_visible ON resumes (created_at DESC, id DESC)
  INCLUDE (years, areas, service_types) WHERE visible;
-- Every search would scan the pending list that fastupdate keeps.
CREATE INDEX resumes_visible_areas ON resumes USING gin (areas, service_types)
  WITH (fastupdate = off) WHERE visible;

CREATE TABLE offers (
  id uuid PRIMARY KEY,
  job_post_id uuid NOT NULL REFERENCES job_posts ON DELETE CASCADE,
  center_id uuid NOT NULL REFERENCES centers ON DELETE CASCADE,
  -- NULL in the anonymous record that the center keeps after the account is deleted.
  worker_id uuid REFERENCES users ON DELETE SET NULL,
  status text NOT NULL DEFAULT 'sent'
    CHECK (status IN ('sent', 'accepted', 'declined', 'withdrawn')),
  created_at timestamptz(3) NOT NULL
);
CREATE UNIQUE INDEX offers_open ON offers (job_post_id, worker_id)
  WHERE status IN ('sent', 'accepted');
CREATE INDEX offers_job_post ON offers (job_post_id, created_at DESC, id DESC);
CREATE INDEX offers_center ON offers (center_id, created_at DESC, id DESC);
CREATE INDEX offers_worker ON offers (worker_id, created_at DESC, id DESC);
