CREATE TABLE test_results (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- NULL for a test that was taken without a card.
  card_id uuid REFERENCES family_cards ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('quick', 'detailed')),
  answers json NOT NULL,
  -- NULL for a quick test.
  has_dementia boolean,
  area_scores json NOT NULL,
  total double precision NOT NULL,
  estimate text NOT NULL,
  requires_dementia_diagnosis boolean NOT NULL,
  criteria_version text NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX test_results_owner ON test_results (owner_id, created_at DESC, id DESC);
CREATE INDEX test_results_card ON test_results (card_id);
