import type { PushTopic } from '@meanwhile/contract';
import { sql, type Queries } from '../../db/database';

export function selectMutedTopics(db: Queries, userId: string): Promise<{ topic: PushTopic }[]> {
  return db.rows(sql`SELECT topic FROM muted_topics WHERE user_id = ${userId} ORDER BY topic`);
}

export function insertMutedTopic(db: Queries, userId: string, topic: PushTopic): Promise<void> {
  return db.run(sql`
    INSERT INTO muted_topics (user_id, topic) VALUES (${userId}, ${topic}) ON CONFLICT DO NOTHING`);
}

export function deleteMutedTopic(db: Queries, userId: string, topic: PushTopic): Promise<void> {
  return db.run(sql`DELETE FROM muted_topics WHERE user_id = ${userId} AND topic = ${topic}`);
}
