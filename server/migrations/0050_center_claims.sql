-- An account acts for a center while its claim is approved.
CREATE TABLE center_claims (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
  center_id uuid NOT NULL REFERENCES centers ON DELETE CASCADE,
  status text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected', 'revoked')),
  created_at timestamptz(3) NOT NULL
);
CREATE UNIQUE INDEX center_claims_approved ON center_claims (center_id) WHERE status = 'approved';
