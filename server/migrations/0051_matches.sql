CREATE TABLE matches (
  id uuid PRIMARY KEY,
  -- Both are NULL in the anonymous record that the center keeps after the card is deleted.
  owner_id uuid REFERENCES users ON DELETE SET NULL,
  card_id uuid REFERENCES family_cards ON DELETE SET NULL,
  center_id uuid NOT NULL REFERENCES centers ON DELETE CASCADE,
  status text NOT NULL DEFAULT 'requested'
    CHECK (status IN ('requested', 'accepted', 'declined', 'cancelled', 'expired')),
  cancelled_by text CHECK (cancelled_by IN ('family', 'center')),
  service_type text NOT NULL,
  preferred_days text[] NOT NULL,
  note text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  responded_at timestamptz(3)
);
CREATE UNIQUE INDEX matches_open ON matches (card_id, center_id)
  WHERE status IN ('requested', 'accepted');
CREATE INDEX matches_owner ON matches (owner_id);
CREATE INDEX matches_card ON matches (card_id);
CREATE INDEX matches_center ON matches (center_id, created_at, id);
CREATE INDEX matches_center_status ON matches (center_id, status, created_at, id);
CREATE INDEX matches_expiry ON matches (expires_at) WHERE status = 'requested';
