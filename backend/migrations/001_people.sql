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

CREATE TABLE follows (
  follower_id uuid NOT NULL REFERENCES users,
  followee_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (follower_id, followee_id)
);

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
