-- Up Migration

CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- The spelling of an instant that the API uses, for values nested in JSON.
CREATE FUNCTION iso(instant timestamptz) RETURNS text LANGUAGE sql STABLE
  RETURN to_char(instant AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- Ordered from widest to narrowest: someone may hear what has `audience <= their closeness`.
CREATE TYPE audience AS ENUM ('public', 'followers', 'close_friends');

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  address text UNIQUE,
  handle text NOT NULL UNIQUE,
  display_name text NOT NULL,
  -- The display name without case or accents, for search.
  folded_name text NOT NULL DEFAULT '',
  avatar_key text,
  bio text NOT NULL DEFAULT '',
  birth_date date NOT NULL,
  is_adult_confirmed boolean NOT NULL DEFAULT false,
  language text NOT NULL DEFAULT 'en',
  time_zone text NOT NULL DEFAULT 'UTC',
  role text NOT NULL DEFAULT 'member' CHECK (role IN ('member', 'moderator')),
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'banned', 'deleted')),
  created_at timestamptz NOT NULL
);
CREATE INDEX users_search ON users
  USING gin ((' ' || folded_name || ' ' || handle || ' @' || handle) gin_trgm_ops);
CREATE INDEX ON users (created_at);

CREATE TABLE follows (
  follower_id uuid NOT NULL REFERENCES users,
  followee_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (follower_id, followee_id)
);
CREATE INDEX ON follows (followee_id, created_at, follower_id);
CREATE INDEX ON follows (follower_id, created_at, followee_id);

CREATE TABLE close_friends (
  owner_id uuid NOT NULL REFERENCES users,
  friend_id uuid NOT NULL REFERENCES users,
  PRIMARY KEY (owner_id, friend_id)
);

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users,
  blocked_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX ON blocks (blocked_id, blocker_id);

-- Apart from `users`, so that a new follower neither rewrites nor locks the account.
CREATE TABLE follow_counts (
  user_id uuid PRIMARY KEY REFERENCES users,
  followers integer NOT NULL,
  following integer NOT NULL
);
CREATE INDEX ON follow_counts (followers DESC, user_id);

-- Rows are locked in the order of their ids, so two people can follow each other at once.
CREATE FUNCTION count_follows() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  step integer := CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END;
BEGIN
  INSERT INTO follow_counts AS counts
  SELECT side.user_id, sum(side.followers), sum(side.following)
  FROM changed, LATERAL (VALUES (followee_id, step, 0), (follower_id, 0, step))
    AS side (user_id, followers, following)
  GROUP BY side.user_id ORDER BY side.user_id
  ON CONFLICT (user_id) DO UPDATE SET
    followers = counts.followers + excluded.followers,
    following = counts.following + excluded.following;
  RETURN NULL;
END $$;

CREATE TRIGGER count_new_follows AFTER INSERT ON follows
  REFERENCING NEW TABLE AS changed EXECUTE FUNCTION count_follows();
CREATE TRIGGER count_ended_follows AFTER DELETE ON follows
  REFERENCING OLD TABLE AS changed EXECUTE FUNCTION count_follows();
