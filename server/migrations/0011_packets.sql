-- The PDF that the user reviewed. Sending faxes these bytes, provided that content_revision still
-- equals the application's.
CREATE TABLE packets (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  application_id uuid NOT NULL UNIQUE REFERENCES applications ON DELETE CASCADE,
  content_revision integer NOT NULL,
  region_code text NOT NULL,
  page_count integer NOT NULL,
  encrypted_pdf bytea NOT NULL,
  created_at timestamptz(3) NOT NULL
);
