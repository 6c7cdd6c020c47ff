-- Up Migration

-- A copy of the gift's type, on the line that a gift to a Digital Self leaves in its Agent Chat.
ALTER TABLE messages ADD gift jsonb;
