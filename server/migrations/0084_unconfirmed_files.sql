-- The identity documents that were attached before the filer changed, until the user confirms them.
-- Not foreign keys, because a file can still be queued on the phone.
ALTER TABLE applications ADD unconfirmed_file_ids uuid[] NOT NULL DEFAULT '{}';
