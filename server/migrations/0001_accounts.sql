CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  phone text NOT NULL UNIQUE,
  -- NULL until sign-up is complete.
  role text CHECK (role IN ('family', 'center', 'worker', 'operator')),
  language text NOT NULL DEFAULT 'ko',
  notify_on boolean NOT NULL DEFAULT true,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX users_operators ON users (id) WHERE role = 'operator';

CREATE TABLE consents (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL,
  version integer NOT NULL,
  -- The record that the consent covers; NULL if it covers the account.
  subject_id uuid,
  granted_at timestamptz(3) NOT NULL,
  UNIQUE NULLS NOT DISTINCT (user_id, kind, version, subject_id)
);

CREATE TABLE sign_in_codes (
  phone_hash bytea PRIMARY KEY,
  code_hash bytea NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz(3) NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX sessions_user ON sessions (user_id);

CREATE TABLE rate_limit_counters (
  key_hash bytea PRIMARY KEY,
  request_count integer NOT NULL,
  expires_at timestamptz(3) NOT NULL
);

CREATE TABLE operator_actions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  -- NULL for a server command or a deleted account.
  operator_id uuid REFERENCES users ON DELETE SET NULL,
  action text NOT NULL,
  target_id text NOT NULL,
  details jsonb NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX operator_actions_operator ON operator_actions (operator_id);
