import { sql, type Queries } from '../../db/database';
import { hasReported } from '../moderation/fragments';

export interface Translatable {
  conversationId: string;
  body: string;
  /** The viewer's. */
  language: string;
  cached: string | null;
}

export function findTranslatable(
  db: Queries,
  viewerId: string,
  messageId: string,
): Promise<Translatable | undefined> {
  return db.first(sql`
    SELECT conversation_id, body, viewer.language, (
      SELECT text FROM translations WHERE message_id = message.id AND language = lower(viewer.language)
    ) AS cached
    FROM messages message, users viewer
    WHERE message.id = ${messageId} AND deleted_at_seq IS NULL AND viewer.id = ${viewerId}
      AND NOT ${hasReported(viewerId, sql`message.id`)}`);
}

/** Answers with the text that is kept, or with nothing if the message has been deleted meanwhile. */
export function saveTranslation(
  db: Queries,
  messageId: string,
  language: string,
  text: string,
): Promise<{ text: string } | undefined> {
  // The idle update makes the statement answer with what another process stored first.
  return db.first(sql`
    INSERT INTO translations (message_id, language, text)
    SELECT id, lower(${language}), ${text} FROM messages
    WHERE id = ${messageId} AND deleted_at_seq IS NULL FOR SHARE
    ON CONFLICT (message_id, language) DO UPDATE SET text = translations.text
    RETURNING text`);
}

/** Call it once the message is erased: from then on, no translation of it can be saved. */
export function deleteTranslations(db: Queries, messageId: string): Promise<void> {
  return db.run(sql`DELETE FROM translations WHERE message_id = ${messageId}`);
}
