-- What the family records after an application is sent. The decision itself is in applications.
CREATE TABLE follow_ups (
  application_id uuid PRIMARY KEY REFERENCES applications ON DELETE CASCADE,
  is_receipt_confirmed boolean NOT NULL,
  visit_date date,
  is_doctor_note_filed_elsewhere boolean NOT NULL,
  decision_date date,
  grade text,
  grade_expiry date,
  -- The card's values before the grant, which a corrected decision restores.
  previous_grade text,
  previous_grade_expiry date
);
CREATE INDEX follow_ups_visit_date ON follow_ups (visit_date);

CREATE INDEX applications_undecided ON applications (finished_at)
  WHERE status = 'sent' AND decision IS NULL AND parent_id IS NULL;
CREATE UNIQUE INDEX applications_one_open_doctor_note ON applications (parent_id)
  WHERE parent_id IS NOT NULL AND status <> 'sent';
