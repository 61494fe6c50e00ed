-- data/districts.csv and data/branches.csv suggest each district's branch. A district is dialed
-- only when it has a row here, which an operator creates by confirming or correcting the suggestion.
CREATE TABLE branch_confirmations (
  region_code text PRIMARY KEY,
  branch_name text NOT NULL,
  fax_number text NOT NULL,
  confirmed_at timestamptz(3) NOT NULL
);
