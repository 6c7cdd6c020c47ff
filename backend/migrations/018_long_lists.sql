-- Up Migration

-- Keeps these reads short, however long one person's lists grow.

ALTER TABLE blocks ADD position bigint GENERATED ALWAYS AS IDENTITY;
CREATE INDEX ON blocks (blocker_id, position);

ALTER TABLE close_friends ADD position bigint GENERATED ALWAYS AS IDENTITY;
CREATE INDEX ON close_friends (owner_id, position);

-- Set when the target is a message.
ALTER TABLE reports ADD conversation_id uuid;
CREATE INDEX ON reports (conversation_id, reporter_id) WHERE conversation_id IS NOT NULL;

CREATE INDEX ON notifications (user_id, kind, subject_id, day) WHERE NOT is_read;
CREATE INDEX ON agent_actions (owner_id) WHERE needs_you AND trigger = 'comment';
