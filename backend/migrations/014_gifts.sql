-- Up Migration

CREATE TABLE gift_types (
  id text PRIMARY KEY,
  name text NOT NULL,
  -- Names an animation that ships in the app.
  animation_url text NOT NULL,
  cost_credits integer NOT NULL CHECK (cost_credits > 0)
);

INSERT INTO gift_types VALUES
  ('heart', 'Heart', 'bundled:heart', 5),
  ('coffee', 'Coffee', 'bundled:coffee', 10),
  ('sunflower', 'Sunflower', 'bundled:sunflower', 20),
  ('balloons', 'Balloons', 'bundled:balloons', 50),
  ('cake', 'Cake', 'bundled:cake', 100),
  ('lantern', 'Lantern', 'bundled:lantern', 200),
  ('trophy', 'Trophy', 'bundled:trophy', 300),
  ('rocket', 'Rocket', 'bundled:rocket', 500),
  ('crown', 'Crown', 'bundled:crown', 1000);

CREATE TABLE gifts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  client_id uuid NOT NULL,
  gift_type_id text NOT NULL REFERENCES gift_types,
  sender_id uuid NOT NULL REFERENCES users,
  target_kind text NOT NULL CHECK (target_kind IN ('post', 'moment', 'story', 'agent')),
  -- A row of `agents` or of `posts`.
  target_id uuid NOT NULL,
  owner_id uuid NOT NULL REFERENCES users CHECK (owner_id <> sender_id),
  created_at timestamptz NOT NULL,
  UNIQUE (sender_id, client_id)
);
CREATE INDEX ON gifts (owner_id);

ALTER TABLE posts ADD COLUMN gift_count integer NOT NULL DEFAULT 0 CHECK (gift_count >= 0);
