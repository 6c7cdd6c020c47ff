-- Up Migration

-- A deleted account's address, kept until the purge so that a pending payout can reach its owner.
ALTER TABLE users ADD former_address text, ADD deletion_asked_at timestamptz;

-- Crisis referrals are reported by the year, so their number outlives the people in them.
CREATE TABLE erased_referrals (
  year integer NOT NULL,
  referral text NOT NULL
);

-- How the purge finds a person's rows.
CREATE INDEX ON close_friends (friend_id);
CREATE INDEX ON calls (conversation_id);
CREATE INDEX ON greetings (owner_id);
CREATE INDEX ON agent_actions (person_id);
CREATE INDEX ON agent_ratings (agent_id);
CREATE INDEX ON knowledge_items (action_id) WHERE action_id IS NOT NULL;
CREATE INDEX ON story_views (user_id);
CREATE INDEX ON posts (author_id) WHERE deleted_at IS NULL;
CREATE INDEX ON posts (addressee_id) WHERE by_agent AND deleted_at IS NULL;
