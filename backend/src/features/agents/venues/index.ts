import { trigger as triggers, type Trigger } from '@meanwhile/contract';
import { join, sql, type Sql } from '../../../db/database';
import { agentChats } from './agentChats';
import { comments } from './comments';
import { directMessages } from './directMessages';
import { profileVisits } from './profileVisits';
import type { Venue } from './venue';

export const venues: Record<Trigger, Venue> = {
  dm: directMessages,
  comment: comments,
  profile_visit: profileVisits,
  hub_chat: agentChats,
};

/** For a query over rows of several triggers: the expression that fits the one aliased `wait`. */
export function byTrigger(expression: (trigger: Trigger) => Sql): Sql {
  const cases = triggers.options.map((trigger) => sql`WHEN ${trigger} THEN ${expression(trigger)}`);
  return sql`CASE wait.trigger ${join(cases, ' ')} END`;
}

/** `FROM` for the turns in the thread of the row aliased `wait`, each aliased `message`. */
export function fromTurns(trigger: Trigger): Sql {
  return sql`FROM (${venues[trigger].turns}) message`;
}

/** `FROM` and `WHERE` for those of them that it is to answer. */
export function fromUnanswered(trigger: Trigger): Sql {
  return sql`
    ${fromTurns(trigger)} WHERE message.sender_id = wait.person_id AND NOT message.by_agent
    AND message.seq BETWEEN wait.first_seq AND coalesce(wait.last_seq, ${venues[trigger].lastSeq})`;
}
