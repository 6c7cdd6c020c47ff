-- Up Migration

-- The address is hashed too, so asking for a code leaves no record of who asked.
CREATE TABLE sign_in_codes (
  address_hash bytea PRIMARY KEY,
  code_hash bytea NOT NULL,
  tries integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sign_in_codes (expires_at);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  -- Moves forward with each refresh.
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (expires_at);

-- A replaced pair is kept for a while, to recognise a stolen refresh token when it comes back.
CREATE TABLE session_tokens (
  access_hash bytea PRIMARY KEY,
  refresh_hash bytea NOT NULL UNIQUE,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  access_expires_at timestamptz NOT NULL,
  replaced_at timestamptz
);
CREATE INDEX ON session_tokens (session_id, replaced_at);
