-- Names one wording of an item. Whatever is made from that wording is kept under it.
ALTER TABLE knowledge_items
  ADD COLUMN digest text GENERATED ALWAYS AS (md5(title || md5(text))) STORED;

-- Each row holds the embeddings of a run of an item's passages.
CREATE TABLE knowledge_vectors (
  item_id uuid NOT NULL REFERENCES knowledge_items ON DELETE CASCADE,
  digest text NOT NULL,
  model text NOT NULL,
  -- How many of the item's passages are embedded, up to and including this run.
  reaches integer NOT NULL,
  is_last boolean NOT NULL,
  dimensions integer NOT NULL,
  -- A signed byte for each dimension of each passage.
  vectors bytea NOT NULL,
  PRIMARY KEY (item_id, digest, model, reaches)
);
