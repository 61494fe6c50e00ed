-- The uploaded file is not stored: only its thumbnail and its pages as they will be faxed.
CREATE TABLE attachments (
  id uuid PRIMARY KEY,
  application_id uuid NOT NULL REFERENCES applications ON DELETE CASCADE,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  kind text NOT NULL CHECK (kind IN ('identityDocument', 'doctorNote', 'supportingDocument')),
  mime_type text NOT NULL,
  page_count integer NOT NULL,
  encrypted_thumbnail bytea NOT NULL
);
CREATE INDEX attachments_application ON attachments (application_id, sequence_number);

CREATE TABLE attachment_pages (
  attachment_id uuid REFERENCES attachments ON DELETE CASCADE,
  page_number integer,
  encrypted_png bytea NOT NULL,
  PRIMARY KEY (attachment_id, page_number)
);

-- The erasure job finds its applications by these.
CREATE INDEX applications_unerased_drafts ON applications (updated_at)
  WHERE erased_at IS NULL AND status = 'draft';
CREATE INDEX applications_unerased_finished ON applications (finished_at)
  WHERE erased_at IS NULL AND status IN ('sent', 'failed');
