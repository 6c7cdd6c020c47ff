-- Up Migration

-- One row for each thing that one person did to one subject. A repeat reuses it.
CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  position bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  actor_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL,
  -- The row that it is about. Its table depends on the kind.
  subject_id uuid NOT NULL,
  -- In the recipient's time zone.
  day date NOT NULL,
  times integer NOT NULL DEFAULT 1,
  is_read boolean NOT NULL DEFAULT false,
  -- A withdrawn row stays, so that undoing and redoing something tells nobody twice.
  is_withdrawn boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  UNIQUE (subject_id, kind, user_id, actor_id)
);
CREATE INDEX ON notifications (user_id, position);
CREATE INDEX ON notifications (user_id, position) WHERE NOT is_read;
CREATE INDEX ON notifications (user_id, kind, subject_id, day, position);
CREATE INDEX ON notifications (actor_id);

CREATE TABLE push_tokens (
  token text PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX ON push_tokens (session_id);

-- The last message that a push has told this member of.
ALTER TABLE conversation_members ADD COLUMN pushed_seq integer NOT NULL DEFAULT 0;
