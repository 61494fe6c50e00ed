-- An account acts for a center while its claim is approved.
CREATE TABLE center_claims (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
  center_id uuid NOT NULL REFERENCES centers ON DELETE CASCADE,
  status text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected', 'revoked')),
  contact_name text NOT NULL,
  -- Becomes the center's public number on approval.
  center_phone text NOT NULL,
  -- The center's values before the claim. They are restored when the partnership ends.
  listed_phone text,
  listed_hours text,
  -- The typed 장기요양기관기호 of a center that this claim registered; NULL for a listed center.
  registration_code text,
  -- Why the claim was rejected or revoked.
  reason text,
  created_at timestamptz(3) NOT NULL
);
CREATE UNIQUE INDEX center_claims_approved ON center_claims (center_id) WHERE status = 'approved';
CREATE INDEX center_claims_center ON center_claims (center_id);
CREATE INDEX center_claims_status ON center_claims (status, created_at DESC, id DESC);
