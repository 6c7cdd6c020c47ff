import type { Trigger } from '@meanwhile/contract';
import { sql, type Sql } from '../../../db/database';
import { eitherBlocks } from '../../people/fragments';
import { venues } from '../venues';
import { isTakenOver } from './threadState';

const owner = sql`wait.owner_id`;
const person = sql`wait.person_id`;

/**
 * Why the agent may not answer the row aliased `wait`, as a `Silence`, or null if it may.
 * This one test starts a wait, cancels one, and lets a reply be stored.
 */
export function reasonNotToAnswer(trigger: Trigger, now: Date): Sql {
  const { isSwitchedOn, isInAudience } = venues[trigger];
  return sql`(
    SELECT CASE
      WHEN EXISTS (SELECT FROM users WHERE id IN (${owner}, ${person}) AND status <> 'active')
        THEN 'account_closed'
      WHEN agent.state = 'suspended' THEN 'suspended'
      WHEN agent.state <> 'active' THEN 'paused'
      WHEN NOT (${isSwitchedOn}) THEN 'switched_off'
      WHEN ${eitherBlocks(owner, person)} THEN 'blocked'
      WHEN ${isTakenOver(owner, sql`wait.thread_id`)} THEN 'taken_over'
      WHEN NOT (${isInAudience(now)}) THEN 'not_in_audience'
    END
    FROM agents agent WHERE agent.owner_id = ${owner})`;
}
