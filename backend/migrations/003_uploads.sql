-- Up Migration

CREATE TABLE uploads (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users,
  -- A StoredMedia. It never changes, so a holder may keep a copy.
  media jsonb NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON uploads (owner_id);

-- An upload that nothing holds is discarded.
CREATE TABLE upload_holds (
  -- A message, a post, a knowledge item, or the user whose avatar it is.
  holder_id uuid NOT NULL,
  upload_id uuid NOT NULL REFERENCES uploads,
  PRIMARY KEY (holder_id, upload_id)
);
CREATE INDEX ON upload_holds (upload_id);
