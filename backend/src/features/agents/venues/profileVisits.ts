import { sql } from '../../../db/database';
import { hasReported } from '../../moderation/fragments';
import { lockHourlyLimits } from '../replies/locks';
import type { Venue } from './venue';

/** A greeting is a thread of its own, with one turn. */
export const profileVisits: Venue = {
  isSwitchedOn: sql`agent.greeter`,
  isInAudience: () => sql`
    wait.person_id <> wait.owner_id AND NOT ${hasReported(sql`wait.person_id`, sql`agent.id`)}`,
  turns: sql`
    SELECT id, 1 AS seq, owner_id AS sender_id, true AS by_agent, 'text' AS kind, text AS body,
      NULL AS transcript
    FROM greetings WHERE id = wait.thread_id AND text IS NOT NULL`,
  lastSeq: sql`0`,
  setting: sql`json_build_object('kind', 'greeting')`,
  cue: {
    author: 'person',
    text: 'Hello! Whose profile is this, what do they do, and what can I ask you about?',
  },
  hourlyLimit: { replies: 60, per: 'agent', extraInCrisis: 0 },
  triesAgain: false,
  isPublic: true,
  isAnonymous: true,

  lock: lockHourlyLimits,

  async store(_ctx, tx, replies) {
    for (const { wait, text } of replies) {
      tx.enqueue(sql`UPDATE greetings SET text = ${text} WHERE id = ${wait.threadId}`);
    }
    return replies.map(({ wait }) => wait.threadId);
  },
};
