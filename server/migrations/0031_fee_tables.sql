CREATE TABLE fee_tables (
  year integer PRIMARY KEY,
  status text NOT NULL CHECK (status IN ('announced', 'promulgated')),
  fees jsonb NOT NULL,
  -- NULL until an operator edits the table. Until then, each server start installs the bundled one.
  edited_at timestamptz(3)
);
