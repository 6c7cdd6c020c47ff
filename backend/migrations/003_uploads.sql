-- Up Migration

CREATE TABLE uploads (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL,
  key text NOT NULL,
  -- A document's file name, and the format that it is read as.
  name text,
  format text,
  -- How many things hold a document. One that nothing holds is discarded.
  uses integer NOT NULL DEFAULT 0 CHECK (uses >= 0),
  -- A small square picture, for the kinds that have one.
  thumbnail_key text,
  width integer,
  height integer,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON uploads (owner_id);
