-- Up Migration

CREATE TABLE agents (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL UNIQUE REFERENCES users,
  name text NOT NULL,
  persona text NOT NULL DEFAULT '',
  tone_samples text[] NOT NULL DEFAULT '{}',
  avoid_topics text[] NOT NULL DEFAULT '{}',
  auto_dm boolean NOT NULL DEFAULT true,
  answers audience NOT NULL DEFAULT 'public',
  auto_comment boolean NOT NULL DEFAULT false,
  greeter boolean NOT NULL DEFAULT false,
  open_to_chat boolean NOT NULL DEFAULT true,
  state text NOT NULL DEFAULT 'draft' CHECK (state IN ('draft', 'active', 'paused', 'suspended')),
  -- Grows with each edit of the agent or its knowledge. A reply written before one is written again.
  revision integer NOT NULL DEFAULT 0,
  -- The last entry in Activity that the owner has seen.
  seen_position bigint NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL
);

-- A reply that is owed. Its timer has the wait's id as its subject.
CREATE TABLE agent_waits (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL,
  person_id uuid NOT NULL,
  trigger text NOT NULL,
  thread_id uuid NOT NULL,
  source_id uuid NOT NULL,
  first_seq bigint NOT NULL,
  -- Null until writing begins. Till then, each new message from this person joins this wait.
  last_seq bigint,
  due_at timestamptz NOT NULL,
  owner_types_until timestamptz,
  failing_since timestamptz,
  rewrites integer NOT NULL DEFAULT 0
);
CREATE UNIQUE INDEX ON agent_waits (owner_id, thread_id, person_id) WHERE last_seq IS NULL;
CREATE INDEX ON agent_waits (owner_id, thread_id, first_seq);
CREATE INDEX ON agent_waits (person_id);

CREATE TABLE takeovers (
  owner_id uuid NOT NULL REFERENCES users,
  thread_id uuid NOT NULL,
  PRIMARY KEY (owner_id, thread_id)
);

CREATE TABLE greetings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users,
  -- Null once another greeting has taken its place.
  visitor_id uuid REFERENCES users,
  -- Null until it is written, and once it is deleted.
  text text,
  is_deleted boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  UNIQUE (visitor_id, owner_id)
);

-- How each wait ended. It points at messages and copies none, so a deletion reaches Activity too.
CREATE TABLE agent_actions (
  id uuid PRIMARY KEY,
  position bigint GENERATED ALWAYS AS IDENTITY,
  owner_id uuid NOT NULL REFERENCES users,
  person_id uuid NOT NULL REFERENCES users,
  trigger text NOT NULL,
  thread_id uuid NOT NULL,
  source_id uuid NOT NULL,
  first_seq bigint NOT NULL,
  last_seq bigint NOT NULL,
  output_message_id uuid,
  silence text,
  knowledge_ids uuid[] NOT NULL DEFAULT '{}',
  -- The id and digest of each item in the reply's prompt, whether or not the model cited it.
  shown_knowledge jsonb,
  -- Set when the reply gave crisis resources: what noticed the need.
  referral text CHECK (referral IN ('phrase', 'model')),
  needs_you boolean NOT NULL,
  created_at timestamptz NOT NULL,
  CHECK ((output_message_id IS NULL) <> (silence IS NULL))
);
CREATE INDEX ON agent_actions (owner_id, position);
CREATE INDEX ON agent_actions (output_message_id) WHERE output_message_id IS NOT NULL;
CREATE INDEX ON agent_actions (owner_id, created_at) INCLUDE (thread_id, trigger) WHERE silence IS NULL;
CREATE INDEX ON agent_actions (owner_id, thread_id, position) WHERE needs_you;
