-- An application has a delivery from Send until it returns to a draft.
CREATE TABLE deliveries (
  application_id uuid PRIMARY KEY REFERENCES applications ON DELETE CASCADE,
  -- Not a foreign key, because the delivery outlives the erased packet.
  packet_id uuid NOT NULL,
  page_count integer NOT NULL,
  has_doctor_note boolean NOT NULL,
  region_code text NOT NULL,
  branch_name text NOT NULL,
  fax_number text NOT NULL,
  -- A manual retry resets these three.
  queued_at timestamptz(3) NOT NULL,
  failed_attempt_count integer NOT NULL,
  failure_reason text
    CHECK (failure_reason IN ('attemptsExhausted', 'branchUnconfirmed', 'outcomeUnknown')),
  -- When the next dial or the event timeout is due. NULL once the status is sent or failed.
  due_at timestamptz(3)
);
CREATE INDEX deliveries_due ON deliveries (due_at) WHERE due_at IS NOT NULL;

CREATE TABLE fax_attempts (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  application_id uuid NOT NULL REFERENCES deliveries ON DELETE CASCADE,
  fax_number text NOT NULL,
  -- NULL until the FaxSender accepts the job.
  fax_id text UNIQUE,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN (
    'pending', 'delivered', 'failed', 'rejected', 'timedOut', 'interrupted', 'cancelled')),
  started_at timestamptz(3) NOT NULL
);
CREATE INDEX fax_attempts_application ON fax_attempts (application_id, id);
CREATE UNIQUE INDEX fax_attempts_one_pending ON fax_attempts (application_id)
  WHERE status = 'pending';

CREATE INDEX applications_submitted ON applications (updated_at DESC, id DESC)
  WHERE status <> 'draft';
CREATE INDEX applications_submitted_by_status ON applications (status, updated_at DESC, id DESC)
  WHERE status <> 'draft';

-- All that remains of a sent application after its account is deleted.
CREATE TABLE anonymized_applications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  type text NOT NULL,
  branch_name text NOT NULL,
  status text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  sent_at timestamptz(3) NOT NULL,
  anonymized_at timestamptz(3) NOT NULL
);
CREATE INDEX anonymized_applications_age ON anonymized_applications (anonymized_at);
