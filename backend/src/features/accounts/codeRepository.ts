import { sql, type Queries } from '../../db/database';

export interface HashedCode {
  addressHash: Buffer;
  codeHash: Buffer;
}

export function replaceCode(db: Queries, code: HashedCode, expiresAt: Date): Promise<void> {
  return db.run(sql`
    INSERT INTO sign_in_codes (address_hash, code_hash, expires_at)
    VALUES (${code.addressHash}, ${code.codeHash}, ${expiresAt})
    ON CONFLICT (address_hash) DO UPDATE
    SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, tries = 0`);
}

/** Counts and compares in one statement, so guesses sent together get no extra tries. */
export function countTry(
  db: Queries,
  guess: HashedCode,
  maxTries: number,
  now: Date,
): Promise<{ isRight: boolean } | undefined> {
  return db.first(sql`
    UPDATE sign_in_codes SET tries = tries + 1
    WHERE address_hash = ${guess.addressHash} AND tries < ${maxTries} AND expires_at > ${now}
    RETURNING code_hash = ${guess.codeHash} AS is_right`);
}

/** False if another request got there first. */
export async function deleteCode(db: Queries, code: HashedCode): Promise<boolean> {
  const deleted = await db.rows(sql`
    DELETE FROM sign_in_codes
    WHERE address_hash = ${code.addressHash} AND code_hash = ${code.codeHash}
    RETURNING tries`);
  return deleted.length > 0;
}

export function sweepCodes(db: Queries, now: Date): Promise<void> {
  return db.run(sql`
    DELETE FROM sign_in_codes WHERE address_hash = ANY (ARRAY(
      SELECT address_hash FROM sign_in_codes WHERE expires_at <= ${now}
      ORDER BY expires_at LIMIT 100 FOR UPDATE SKIP LOCKED))`);
}
