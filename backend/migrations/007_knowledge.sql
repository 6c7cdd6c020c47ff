-- Up Migration

CREATE TABLE knowledge_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  position bigint GENERATED ALWAYS AS IDENTITY,
  agent_id uuid NOT NULL REFERENCES agents,
  client_id uuid,
  kind text NOT NULL,
  -- The document that a file's text was read from.
  upload_id uuid REFERENCES uploads,
  -- The entry in Activity that a note was taught from.
  action_id uuid,
  title text NOT NULL,
  -- Such a title follows each edit of the text, or it would keep words that the owner took out.
  is_title_from_text boolean NOT NULL,
  text text NOT NULL,
  audience audience NOT NULL,
  -- The last day on which it may be used.
  ends_on date,
  -- The title and the text without case or accents, for the owner's search.
  search_title text NOT NULL DEFAULT '',
  search_text text NOT NULL DEFAULT '',
  tokens integer NOT NULL,
  bytes integer GENERATED ALWAYS AS (octet_length(text)) STORED,
  created_at timestamptz NOT NULL,
  UNIQUE (agent_id, client_id)
);
CREATE INDEX ON knowledge_items (agent_id, position);
CREATE INDEX ON knowledge_items (upload_id);
-- A search reads all of an owner's text, and unpacking it would take most of the time.
ALTER TABLE knowledge_items ALTER search_text SET STORAGE EXTERNAL;
