-- Up Migration

CREATE TABLE posts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Orders the posts of one instant.
  position bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  client_id uuid NOT NULL,
  author_id uuid NOT NULL REFERENCES users,
  by_agent boolean NOT NULL DEFAULT false,
  type text NOT NULL DEFAULT 'post' CHECK (type IN ('post', 'moment', 'story')),
  audience audience NOT NULL DEFAULT 'public',
  hidden_from uuid[] NOT NULL DEFAULT '{}',
  age_restricted boolean NOT NULL DEFAULT false,
  -- A reply's post.
  root_id uuid REFERENCES posts,
  -- What a reply is listed under: that post, or a top-level reply to it.
  reply_to_id uuid REFERENCES posts,
  -- Whose words a reply answers.
  addressee_id uuid REFERENCES users,
  -- A post counts the replies of both levels.
  reply_count integer NOT NULL DEFAULT 0 CHECK (reply_count >= 0),
  like_count integer NOT NULL DEFAULT 0 CHECK (like_count >= 0),
  repost_count integer NOT NULL DEFAULT 0 CHECK (repost_count >= 0),
  created_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3),
  is_highlight boolean NOT NULL DEFAULT false,
  -- A deleted post keeps an empty row, so that a late retry cannot post it again.
  deleted_at timestamptz,
  text text NOT NULL,
  -- Copies of the uploads' rows, so that a page needs no join.
  media jsonb NOT NULL DEFAULT '[]',
  music_track_id text,
  -- A Moment's filter, texts and stickers.
  edits jsonb,
  UNIQUE (author_id, client_id),
  CHECK ((type = 'story') = (expires_at IS NOT NULL)),
  CHECK (type = 'story' OR NOT is_highlight),
  CHECK ((root_id IS NULL) = (reply_to_id IS NULL))
) WITH (fillfactor = 90);
CREATE INDEX ON posts (reply_to_id, created_at, position) WHERE reply_to_id IS NOT NULL;
CREATE INDEX ON posts (root_id, author_id) WHERE root_id IS NOT NULL;
CREATE INDEX posts_for_everyone ON posts (created_at, position)
  WHERE type = 'post' AND audience = 'public' AND root_id IS NULL AND deleted_at IS NULL;
CREATE INDEX moments ON posts (created_at, position) WHERE type = 'moment' AND deleted_at IS NULL;
CREATE INDEX ON posts (author_id, created_at, position) WHERE type = 'moment';
CREATE INDEX ON posts (author_id, created_at, position) WHERE is_highlight;
CREATE INDEX ON posts (author_id, expires_at) WHERE type = 'story';

CREATE TABLE story_views (
  story_id uuid NOT NULL REFERENCES posts,
  user_id uuid NOT NULL REFERENCES users,
  position bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (story_id, user_id)
);

CREATE TABLE reactions (
  user_id uuid NOT NULL REFERENCES users,
  post_id uuid NOT NULL REFERENCES posts,
  kind text NOT NULL CHECK (kind IN ('like', 'save', 'repost')),
  created_at timestamptz(3) NOT NULL,
  position bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (user_id, post_id, kind)
);
CREATE INDEX ON reactions (user_id, created_at, position) WHERE kind = 'save';

CREATE TABLE hidden_posts (
  user_id uuid NOT NULL REFERENCES users,
  post_id uuid NOT NULL REFERENCES posts,
  PRIMARY KEY (user_id, post_id)
);

-- What each person has posted or reposted: their profile, and the source of timelines.
CREATE TABLE shares (
  sharer_id uuid NOT NULL REFERENCES users,
  post_id uuid NOT NULL REFERENCES posts,
  created_at timestamptz(3) NOT NULL,
  position bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (post_id, sharer_id)
);
CREATE INDEX ON shares (sharer_id, created_at, position);

-- A post's one place in a reader's Following: that of the first share to reach them. It never moves.
-- It has no foreign keys, because checking them would cost more than writing the rows.
CREATE TABLE timelines (
  reader_id uuid NOT NULL,
  post_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  position bigint NOT NULL,
  -- All who brought it here. A read checks that one of them is still followed and still shares it.
  sharer_ids uuid[] NOT NULL,
  PRIMARY KEY (post_id, reader_id)
);
CREATE INDEX ON timelines (reader_id, created_at, position);
CREATE INDEX ON follows (followee_id, follower_id);

-- Timeline rows that are still to be written. Its timer has this id as its subject.
CREATE TABLE timeline_deliveries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  delivery jsonb NOT NULL
);
