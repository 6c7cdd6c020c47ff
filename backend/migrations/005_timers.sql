-- Up Migration

CREATE TABLE timers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind text NOT NULL,
  -- The row that the work is about. Its table depends on the kind.
  subject_id uuid NOT NULL,
  -- Follows the server's clock.
  due_at timestamptz NOT NULL,
  lease_token uuid,
  -- Follows the database's clock, the one clock that all processes share.
  leased_until timestamptz NOT NULL DEFAULT '-infinity',
  UNIQUE (subject_id, kind)
);
CREATE INDEX ON timers (kind, due_at);
