-- Rows as the server wrote them under migrations 001 to 018. Each id is made from a name.
CREATE FUNCTION id(name text) RETURNS uuid LANGUAGE sql
  RETURN overlay(overlay(md5(name) PLACING '4' FROM 13) PLACING '8' FROM 17)::uuid;
CREATE FUNCTION earlier() RETURNS timestamptz LANGUAGE sql RETURN '2030-06-12T08:59Z'::timestamptz;

INSERT INTO users (id, handle, display_name, role, status, birth_date, created_at)
SELECT id(name), name, name, role, status, '1990-01-01', earlier() FROM (VALUES
  ('owner', 'member', 'active'), ('visitor', 'member', 'active'), ('suspended', 'member', 'active'),
  ('banned', 'member', 'banned'), ('moderator', 'moderator', 'active')
) person (name, role, status);

INSERT INTO agents (owner_id, name, persona, state, created_at)
SELECT id, handle, 'A potter.',
  CASE handle WHEN 'owner' THEN 'active' WHEN 'suspended' THEN 'suspended' ELSE 'draft' END, earlier()
FROM users;

-- A message whose reply is due in a minute.
INSERT INTO conversations (id, kind, member_ids, last_seq)
VALUES (id('chat'), 'dm', ARRAY(SELECT id FROM users WHERE handle IN ('owner', 'visitor') ORDER BY id), 1);
INSERT INTO conversation_members (conversation_id, user_id, peer_id, unread_count, last_message_at)
VALUES (id('chat'), id('owner'), id('visitor'), 1, earlier()), (id('chat'), id('visitor'), id('owner'), 0, earlier());
INSERT INTO messages (id, client_id, conversation_id, seq, sender_id, by_agent, kind, body, created_at)
VALUES (id('question'), id('question'), id('chat'), 1, id('visitor'), false, 'text', 'Open today?', earlier());
INSERT INTO agent_waits (id, owner_id, person_id, trigger, thread_id, source_id, first_seq, due_at)
VALUES (id('wait'), id('owner'), id('visitor'), 'dm', id('chat'), id('question'), 1, earlier() + '2 minutes');
INSERT INTO timers (kind, subject_id, due_at) SELECT 'agent_reply', id, due_at FROM agent_waits;

-- A post with a reply of each kind that may be hidden.
INSERT INTO posts (id, client_id, author_id, text, reply_count, created_at)
VALUES (id('post'), id('post'), id('owner'), 'New mugs', 7, earlier());
INSERT INTO posts (id, client_id, author_id, text, audience, hidden_from, age_restricted,
  root_id, reply_to_id, addressee_id, created_at)
SELECT id(text), id(text), id(author), text, audience::audience, hidden_from, age_restricted,
  id('post'), id('post'), id('owner'), earlier()
FROM (VALUES
  ('plain', 'visitor', 'public', '{}', false),
  ('for followers', 'suspended', 'followers', '{}', false),
  ('hidden from one', 'moderator', 'public', ARRAY[id('visitor')], false),
  ('for adults', 'visitor', 'public', '{}', true),
  ('by the banned', 'banned', 'public', '{}', false),
  ('reported', 'owner', 'public', '{}', false),
  ('unreported', 'owner', 'public', '{}', false)
) reply (text, author, audience, hidden_from, age_restricted);

-- An open case with two reports, and a suspension whose note was meant for moderators.
INSERT INTO moderation_cases (id, target_kind, target_id, author_id, created_at, snapshot)
VALUES (id('case'), 'post', id('reported'), id('owner'), earlier(), jsonb_build_object(
  'kind', 'reply', 'title', NULL, 'text', 'reported', 'media', '[]'::jsonb, 'byAgent', false,
  'createdAt', iso(earlier())));
INSERT INTO reports (reporter_id, target_id, case_id, category, reason, created_at)
SELECT id(name), id('reported'), id('case'), 'spam', 'An advert', earlier()
FROM unnest(ARRAY['visitor', 'suspended']) name;
INSERT INTO moderation_decisions (moderator_id, subject_id, action, about, reason, created_at)
VALUES (id('moderator'), id('suspended'), 'suspend_agent', 'agent', 'Between us', earlier());
