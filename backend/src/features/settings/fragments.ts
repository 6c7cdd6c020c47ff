import type { PushTopic } from '@meanwhile/contract';
import { sql, type Sql } from '../../db/database';

export function hasMuted(userId: string, topic: PushTopic): Sql {
  return sql`EXISTS (SELECT FROM muted_topics WHERE user_id = ${userId} AND topic = ${topic})`;
}
