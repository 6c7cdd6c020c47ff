-- A topic is pushed unless it has a row here.
CREATE TABLE muted_topics (
  user_id uuid NOT NULL REFERENCES users,
  topic text NOT NULL,
  PRIMARY KEY (user_id, topic)
);
