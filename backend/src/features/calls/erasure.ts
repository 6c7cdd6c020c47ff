import { sql } from '../../db/database';
import { deletingWhere, type Erasure } from '../../jobs/erasure';
import { conversationIdsOf } from '../messages/erasure';

export const callErasures: Erasure[] = [
  deletingWhere('calls', (userId) => sql`conversation_id IN (${conversationIdsOf(userId)})`),
];
