import { storable } from '@meanwhile/contract';
import { sql, type Queries, type Sql } from '../../db/database';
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

/** A `DocumentText` as JSON, or null. */
export function latestDocument(conversationId: Sql, upToSeq: Sql): Sql {
  return sql`(
    SELECT json_build_object('name', name, 'text', text) FROM message_documents JOIN (
      SELECT id, seq ${fromMessagesOf(conversationId)} AND kind = 'file' AND seq <= ${upToSeq}
    ) sent ON sent.id = message_id ORDER BY sent.seq DESC LIMIT 1)`;
}
