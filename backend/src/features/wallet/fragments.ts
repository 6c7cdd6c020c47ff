import { sql, type Sql } from '../../db/database';
import type { UserRef } from '../people/fragments';

export function hasPendingPayout(user: UserRef): Sql {
  return sql`EXISTS (SELECT FROM payouts WHERE payouts.user_id = ${user} AND payouts.state = 'pending')`;
}
