CREATE TABLE voice_results (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- NULL when the owner took the check.
  card_id uuid REFERENCES family_cards ON DELETE CASCADE,
  language text NOT NULL,
  speech_factors text[] NOT NULL,
  estimate text NOT NULL CHECK (estimate IN ('low', 'moderate', 'elevated')),
  measurements json NOT NULL,
  timeline json NOT NULL,
  method_version integer NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX voice_results_owner ON voice_results (owner_id, created_at DESC, id DESC);
CREATE INDEX voice_results_card ON voice_results (card_id);
