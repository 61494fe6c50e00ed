-- Set when the fax failed and the family filed the application another way on this date. The status
-- is then sent, and finished_at stays the time of the failure, so that the erasure date holds.
ALTER TABLE applications ADD filed_elsewhere_date date,
  ADD CHECK (filed_elsewhere_date IS NULL OR status = 'sent');
CREATE INDEX applications_filed_elsewhere ON applications (filed_elsewhere_date)
  WHERE filed_elsewhere_date IS NOT NULL;
