-- Up Migration

ALTER TABLE users ADD ban_reason text NOT NULL DEFAULT '';

-- A banned person's follows wait here, out of every count, in case the ban is lifted.
CREATE TABLE shelved_follows (LIKE follows, PRIMARY KEY (follower_id, followee_id));
CREATE INDEX ON shelved_follows (followee_id);

CREATE TABLE moderation_cases (
  id uuid PRIMARY KEY,
  position bigint GENERATED ALWAYS AS IDENTITY,
  target_kind text NOT NULL CHECK (target_kind IN ('post', 'message', 'user', 'agent')),
  target_id uuid NOT NULL,
  author_id uuid NOT NULL REFERENCES users,
  -- The target as it was first reported. The case holds its uploads for as long as it keeps this.
  snapshot jsonb,
  state text NOT NULL DEFAULT 'open' CHECK (state IN ('open', 'dismissed', 'actioned')),
  created_at timestamptz NOT NULL,
  CHECK ((state = 'open') = (snapshot IS NOT NULL))
);
CREATE UNIQUE INDEX ON moderation_cases (target_id) WHERE state = 'open';
CREATE INDEX ON moderation_cases (position) WHERE state = 'open';
CREATE INDEX ON moderation_cases (author_id);

-- A row also hides its target from its reporter.
CREATE TABLE reports (
  reporter_id uuid NOT NULL REFERENCES users,
  target_id uuid NOT NULL,
  case_id uuid NOT NULL REFERENCES moderation_cases ON DELETE CASCADE,
  position bigint GENERATED ALWAYS AS IDENTITY,
  category text NOT NULL,
  reason text NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (reporter_id, target_id)
);
CREATE INDEX ON reports (case_id, position);

CREATE TABLE moderation_decisions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  position bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  moderator_id uuid NOT NULL REFERENCES users,
  subject_id uuid NOT NULL REFERENCES users,
  action text NOT NULL,
  -- The kind of thing that had been reported.
  about text,
  reason text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON moderation_decisions (subject_id, action, position);
