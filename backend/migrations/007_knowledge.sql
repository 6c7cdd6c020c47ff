-- Up Migration

CREATE TABLE knowledge_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  position bigint GENERATED ALWAYS AS IDENTITY,
  agent_id uuid NOT NULL REFERENCES agents,
  client_id uuid,
  kind text NOT NULL,
  title text NOT NULL,
  -- Such a title follows each edit of the text, or it would keep words that the owner took out.
  is_title_from_text boolean NOT NULL,
  text text NOT NULL,
  audience audience NOT NULL,
  tokens integer NOT NULL,
  bytes integer GENERATED ALWAYS AS (octet_length(text)) STORED,
  created_at timestamptz NOT NULL,
  UNIQUE (agent_id, client_id)
);
CREATE INDEX ON knowledge_items (agent_id, position);
