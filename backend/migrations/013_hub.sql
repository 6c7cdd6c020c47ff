-- Up Migration

ALTER TABLE agents
  ADD tagline text NOT NULL DEFAULT '',
  -- The name and the tagline without case or accents, for search.
  ADD folded_words text NOT NULL DEFAULT '',
  ADD category text NOT NULL DEFAULT 'creators' CHECK (category IN ('experts', 'creators', 'characters')),
  ADD price_per_message_credits integer NOT NULL DEFAULT 0 CHECK (price_per_message_credits >= 0),
  ADD rating_sum bigint NOT NULL DEFAULT 0,
  ADD rating_count integer NOT NULL DEFAULT 0;

ALTER TABLE agents
  ADD rating_avg numeric GENERATED ALWAYS AS (round(rating_sum::numeric / nullif(rating_count, 0), 2)) STORED,
  -- The average with three ratings of three stars mixed in, so that one friend's five cannot top the Hub.
  ADD standing integer GENERATED ALWAYS AS ((rating_sum + 9) * 1000 / (rating_count + 3)) STORED;

UPDATE agents SET folded_words = lower(unaccent(name));

CREATE INDEX ON agents (standing, id) WHERE state = 'active' AND open_to_chat;
CREATE INDEX ON agents USING gin ((' ' || folded_words) gin_trgm_ops);

CREATE TABLE agent_ratings (
  agent_id uuid NOT NULL REFERENCES agents,
  user_id uuid NOT NULL REFERENCES users,
  stars smallint NOT NULL CHECK (stars BETWEEN 1 AND 5),
  PRIMARY KEY (user_id, agent_id)
);

-- The `member_ids` of an Agent Chat are not sorted: the owner comes first, then the visitor.
ALTER TABLE conversations
  ADD agent_id uuid REFERENCES agents,
  ADD CHECK ((kind = 'agent') = (agent_id IS NOT NULL));

-- What was read in a file sent to a Digital Self.
CREATE TABLE message_documents (
  message_id uuid PRIMARY KEY REFERENCES messages ON DELETE CASCADE,
  name text NOT NULL,
  text text NOT NULL
);

-- Found true by a server that is about to write, it shows that another was cut off.
ALTER TABLE agent_waits ADD is_being_written boolean NOT NULL DEFAULT false;

-- The greeting's copy at the top of the visitor's Agent Chat.
ALTER TABLE greetings ADD message_id uuid UNIQUE REFERENCES messages ON DELETE SET NULL;

CREATE UNIQUE INDEX ON agent_actions (source_id) WHERE trigger = 'hub_chat';
CREATE INDEX ON agent_actions (thread_id) WHERE trigger = 'hub_chat' AND silence IS NULL;
