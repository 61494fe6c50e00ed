-- One row, which identifies the ENCRYPTION_KEY that this database was written with.
CREATE TABLE encryption_key (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  fingerprint bytea NOT NULL
);
