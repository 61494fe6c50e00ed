CREATE TABLE applications (
  id uuid PRIMARY KEY,
  -- Both are NULL in the anonymised record that outlives a deleted account.
  owner_id uuid REFERENCES users ON DELETE CASCADE,
  card_id uuid REFERENCES family_cards ON DELETE CASCADE,
  type text NOT NULL CHECK (type IN ('first', 'renewal', 'change')),
  change_type text CHECK (change_type IN ('grade', 'benefit')),
  status text NOT NULL DEFAULT 'draft'
    CHECK (status IN ('draft', 'queued', 'sending', 'sent', 'failed')),
  encrypted_form_data bytea,
  encrypted_signatures bytea,
  -- Incremented when the type, form data, signatures or attachments change.
  content_revision integer NOT NULL DEFAULT 1,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  -- When resident numbers, signatures, attachments and the packet were erased.
  erased_at timestamptz(3)
);
CREATE INDEX applications_owner ON applications (owner_id, created_at DESC, id DESC);
CREATE INDEX applications_card ON applications (card_id);
