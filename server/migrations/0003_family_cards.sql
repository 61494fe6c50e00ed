CREATE TABLE family_cards (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  birth_date date NOT NULL,
  sex text NOT NULL,
  relation text NOT NULL,
  address text NOT NULL,
  region_code text NOT NULL,
  neighborhood text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  grade text NOT NULL,
  grade_expiry date,
  created_at timestamptz(3) NOT NULL,
  deleted_at timestamptz(3)
);
CREATE INDEX family_cards_owner ON family_cards (owner_id);
CREATE INDEX family_cards_grade_expiry ON family_cards (grade_expiry) WHERE deleted_at IS NULL;
