import { storable } from '@meanwhile/contract';
import { sql, type Queries } from '../../db/database';
import type { DocumentText } from '../documents/service';
import { fromMessagesOf } from './fragments';

/** Of a longer file the middle is left out, as it is when a file is fitted to a prompt. */
const keptAtEachEnd = 100_000;

function bounded(text: string): string {
  if (text.length <= 2 * keptAtEachEnd) return text;
  return `${text.slice(0, keptAtEachEnd)} … ${text.slice(-keptAtEachEnd)}`;
}

export function saveDocument(
  db: Queries,
  messageId: string,
  { name, text }: DocumentText,
): Promise<void> {
  return db.run(sql`
    INSERT INTO message_documents (message_id, name, text)
    VALUES (${messageId}, ${name}, ${storable(bounded(text))})`);
}

export function findLatestDocument(
  db: Queries,
  conversationId: string,
  upToSeq: number,
): Promise<DocumentText | undefined> {
  return db.first(sql`
    SELECT name, text FROM message_documents JOIN (
      SELECT id, seq ${fromMessagesOf(conversationId)} AND kind = 'file' AND seq <= ${upToSeq}
    ) sent ON sent.id = message_id ORDER BY sent.seq DESC LIMIT 1`);
}
