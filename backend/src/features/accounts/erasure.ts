import { sql, type Queries } from '../../db/database';

/** Lets the address sign up afresh. False if the account had been deleted before. */
export async function releaseAddress(db: Queries, userId: string, now: Date): Promise<boolean> {
  const released = await db.first(sql`
    UPDATE users SET former_address = address, address = NULL, deletion_asked_at = ${now}
    WHERE id = ${userId} AND deletion_asked_at IS NULL RETURNING id`);
  return Boolean(released);
}

export function getDeletion(db: Queries, userId: string): Promise<{ askedAt: string }> {
  return db.one(sql`
    SELECT deletion_asked_at AS asked_at FROM users
    WHERE id = ${userId} AND deletion_asked_at IS NOT NULL`);
}

export function eraseProfile(db: Queries, userId: string): Promise<void> {
  return db.run(sql`
    UPDATE users SET display_name = '', folded_name = '', avatar_key = NULL, bio = '',
      is_adult_confirmed = DEFAULT, language = DEFAULT, role = DEFAULT
    WHERE id = ${userId}`);
}

/** What the operator needs to make a payout. Nobody can take the new handle: it has hyphens. */
export function eraseIdentity(db: Queries, userId: string): Promise<void> {
  return db.run(sql`
    UPDATE users SET former_address = NULL, handle = id::text, birth_date = 'epoch', time_zone = DEFAULT
    WHERE id = ${userId}`);
}
