CREATE TABLE push_devices (
  token text PRIMARY KEY,
  platform text NOT NULL CHECK (platform IN ('android', 'ios')),
  -- Sign-out, session expiry and account deletion all remove the device through this reference.
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX push_devices_session ON push_devices (session_id);
