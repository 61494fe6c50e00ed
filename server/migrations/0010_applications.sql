CREATE TABLE applications (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  card_id uuid NOT NULL REFERENCES family_cards ON DELETE CASCADE,
  -- Set on a doctor's note that follows the sent application `parent_id`.
  parent_id uuid REFERENCES applications ON DELETE CASCADE,
  type text NOT NULL CHECK (type IN ('first', 'renewal', 'change')),
  change_type text CHECK (change_type IN ('grade', 'benefit')),
  status text NOT NULL DEFAULT 'draft'
    CHECK (status IN ('draft', 'queued', 'sending', 'sent', 'failed')),
  decision text CHECK (decision IN ('granted', 'refused')),
  -- The form step at which a draft resumes.
  step text NOT NULL DEFAULT 'review',
  encrypted_form_data bytea,
  encrypted_signatures bytea,
  -- Keyed hashes of the latest signatures that a change to the form invalidated.
  revoked_signature_hashes text[] NOT NULL DEFAULT '{}',
  -- Incremented when the type, form data, signatures or attachments change.
  content_revision integer NOT NULL DEFAULT 1,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  -- The device's time of the last edit. A device compares it with that of its own copy.
  edited_at timestamptz(3),
  -- When the status became sent or failed.
  finished_at timestamptz(3),
  -- When resident numbers, signatures, attachments and the packet were erased.
  erased_at timestamptz(3)
);
CREATE INDEX applications_owner ON applications (owner_id, created_at DESC, id DESC);
CREATE INDEX applications_card ON applications (card_id);
CREATE INDEX applications_parent ON applications (parent_id) WHERE parent_id IS NOT NULL;
