-- Up Migration

CREATE TABLE conversations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind text NOT NULL,
  -- Sorted, so that two people have one conversation whoever opens it.
  member_ids uuid[] NOT NULL,
  last_seq integer NOT NULL DEFAULT 0,
  UNIQUE (kind, member_ids)
) WITH (fillfactor = 70);

-- One row for each member: their line in the conversation list.
CREATE TABLE conversation_members (
  conversation_id uuid NOT NULL REFERENCES conversations,
  user_id uuid NOT NULL REFERENCES users,
  peer_id uuid NOT NULL REFERENCES users,
  read_seq integer NOT NULL DEFAULT 0,
  unread_count integer NOT NULL DEFAULT 0 CHECK (unread_count >= 0),
  last_message_at timestamptz,
  -- Only the minute is indexed, so that further messages in that minute rewrite no index.
  last_message_minute timestamptz
    GENERATED ALWAYS AS (date_bin('1 minute', last_message_at, 'epoch')) STORED,
  PRIMARY KEY (conversation_id, user_id)
) WITH (fillfactor = 70);
CREATE INDEX ON conversation_members (user_id, last_message_minute);

CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  client_id uuid NOT NULL,
  conversation_id uuid NOT NULL REFERENCES conversations,
  seq integer NOT NULL,
  sender_id uuid NOT NULL,
  by_agent boolean NOT NULL,
  kind text NOT NULL,
  body text NOT NULL,
  -- A copy of the upload's row, so that a page of messages needs no join.
  media jsonb,
  waveform smallint[],
  -- What was heard in a voice note: null until it is listened to, empty if it held no words.
  transcript text,
  lat double precision,
  lng double precision,
  lang text,
  call jsonb,
  created_at timestamptz NOT NULL,
  -- A deleted message keeps an empty row, marked with the conversation's last number at the time.
  -- That tells a phone that catches up which deletions it may have missed.
  deleted_at_seq integer,
  UNIQUE (conversation_id, seq),
  UNIQUE (client_id, sender_id)
);
CREATE INDEX ON messages (conversation_id, deleted_at_seq) WHERE deleted_at_seq IS NOT NULL;

CREATE TABLE translations (
  message_id uuid NOT NULL REFERENCES messages ON DELETE CASCADE,
  language text NOT NULL,
  text text NOT NULL,
  PRIMARY KEY (message_id, language)
);
