-- Up Migration

-- Under each post, whose replies may be hidden even from a reader who has no block and no report:
-- those who narrowed a reply's reach, and those whose account was shut.
CREATE TABLE screened_repliers (
  root_id uuid NOT NULL REFERENCES posts,
  author_id uuid NOT NULL REFERENCES users,
  PRIMARY KEY (root_id, author_id)
);
CREATE INDEX ON screened_repliers (author_id);

INSERT INTO screened_repliers
SELECT DISTINCT root_id, author_id FROM posts JOIN users ON users.id = author_id
WHERE root_id IS NOT NULL AND deleted_at IS NULL
  AND (audience <> 'public' OR hidden_from <> '{}' OR age_restricted OR users.status <> 'active');
