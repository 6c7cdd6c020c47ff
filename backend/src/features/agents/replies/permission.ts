import { sql } from '../../../db/database';
import { closeness, eitherBlocks } from '../../people/fragments';
import { isTakenOver } from './threadState';

const owner = sql`wait.owner_id`;
const person = sql`wait.person_id`;

/**
 * Why the agent may not answer the row aliased `wait`, as a `Silence`, or null if it may.
 * This one test starts a wait, cancels one, and lets a reply be stored.
 */
export const reasonNotToAnswer = sql`(
  SELECT CASE
    WHEN EXISTS (SELECT FROM users WHERE id IN (${owner}, ${person}) AND status <> 'active')
      THEN 'account_closed'
    WHEN agent.state = 'suspended' THEN 'suspended'
    WHEN agent.state <> 'active' THEN 'paused'
    WHEN NOT agent.auto_dm THEN 'switched_off'
    WHEN ${eitherBlocks(owner, person)} THEN 'blocked'
    WHEN ${isTakenOver(owner, sql`wait.thread_id`)} THEN 'taken_over'
    WHEN agent.answers <> 'public' AND agent.answers > ${closeness(owner, person)}
      THEN 'not_in_audience'
  END
  FROM agents agent WHERE agent.owner_id = ${owner})`;
