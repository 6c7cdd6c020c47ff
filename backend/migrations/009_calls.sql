-- Up Migration

CREATE TABLE calls (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  conversation_id uuid NOT NULL REFERENCES conversations,
  caller_id uuid NOT NULL REFERENCES users,
  callee_id uuid NOT NULL REFERENCES users,
  mode text NOT NULL CHECK (mode IN ('voice', 'video')),
  state text NOT NULL CHECK (state IN ('ringing', 'active', 'ended', 'missed', 'declined')),
  started_at timestamptz NOT NULL,
  answered_at timestamptz,
  ended_at timestamptz,
  -- When every phone in the call was last known to be connected.
  seen_at timestamptz NOT NULL,
  CHECK ((ended_at IS NULL) = (state IN ('ringing', 'active')))
);
CREATE UNIQUE INDEX ON calls (caller_id) WHERE ended_at IS NULL;
CREATE UNIQUE INDEX ON calls (callee_id) WHERE ended_at IS NULL;

-- Of a person's phones, the one that placed or answered a call.
CREATE TABLE call_phones (
  call_id uuid NOT NULL REFERENCES calls ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  session_id uuid NOT NULL,
  socket_id text NOT NULL,
  PRIMARY KEY (call_id, user_id)
);
