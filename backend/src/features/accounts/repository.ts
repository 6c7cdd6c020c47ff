import { Refusal, type User } from '@meanwhile/contract';
import { sql, violates, type Queries } from '../../db/database';
import { folded, type StoredPerson } from '../people/fragments';

export type StoredUser = Omit<User, 'avatarUrl'> & StoredPerson;

type Details = Pick<User, 'handle' | 'displayName' | 'language' | 'timeZone'>;
export type NewAccount = Details & { address: string; birthDate: string };
type UserChanges = Partial<Details & Pick<StoredUser, 'bio' | 'isAdultConfirmed' | 'avatarKey'>>;

const userColumns = sql`
  id, handle, display_name, avatar_key, bio, birth_date, is_adult_confirmed,
  language, time_zone, role, status, created_at`;

function refuseTakenHandle(error: unknown): never {
  throw violates(error, 'users_handle_key')
    ? new Refusal('handle_taken', { field: 'handle' })
    : error;
}

export function getUser(db: Queries, id: string): Promise<StoredUser> {
  return db.one(sql`SELECT ${userColumns} FROM users WHERE id = ${id}`);
}

export function findUserByAddress(db: Queries, address: string): Promise<StoredUser | undefined> {
  return db.first(sql`SELECT ${userColumns} FROM users WHERE address = ${address}`);
}

export function findUserByHandle(db: Queries, handle: string): Promise<StoredUser | undefined> {
  return db.first(sql`SELECT ${userColumns} FROM users WHERE handle = ${handle}`);
}

export function findModerators(db: Queries): Promise<StoredUser[]> {
  return db.rows(sql`
    SELECT ${userColumns} FROM users WHERE role = 'moderator' AND status <> 'deleted' ORDER BY handle`);
}

export function saveRole(db: Queries, id: string, role: User['role']): Promise<void> {
  return db.run(sql`UPDATE users SET role = ${role} WHERE id = ${id}`);
}

/** Undefined if the address already has an account. */
export function insertUser(
  db: Queries,
  account: NewAccount,
  now: Date,
): Promise<StoredUser | undefined> {
  const insert = sql`
    INSERT INTO users
      (address, handle, display_name, folded_name, birth_date, language, time_zone, created_at)
    VALUES (
      ${account.address}, ${account.handle}, ${account.displayName}, ${folded(account.displayName)},
      ${account.birthDate}, ${account.language}, ${account.timeZone}, ${now})
    ON CONFLICT (address) DO NOTHING
    RETURNING ${userColumns}`;
  return db.first<StoredUser>(insert).catch(refuseTakenHandle);
}

export function updateUser(db: Queries, id: string, changes: UserChanges): Promise<StoredUser> {
  const { handle, displayName, bio, language, timeZone, isAdultConfirmed, avatarKey } = changes;
  const update = sql`
    UPDATE users SET
      handle = coalesce(${handle}, handle),
      display_name = coalesce(${displayName}, display_name),
      folded_name = coalesce(${displayName && folded(displayName)}, folded_name),
      bio = coalesce(${bio}, bio),
      language = coalesce(${language}, language),
      time_zone = coalesce(${timeZone}, time_zone),
      is_adult_confirmed = coalesce(${isAdultConfirmed}, is_adult_confirmed),
      avatar_key = CASE WHEN ${avatarKey === undefined} THEN avatar_key ELSE ${avatarKey} END
    WHERE id = ${id}
    RETURNING ${userColumns}`;
  return db.one<StoredUser>(update).catch(refuseTakenHandle);
}

/** Leaves out names such as CET, which `AT TIME ZONE` takes for a fixed offset. */
export async function listTimeZones(db: Queries): Promise<string[]> {
  const zones = await db.rows<{ name: string }>(
    sql`SELECT name FROM pg_timezone_names WHERE name LIKE '%/%' ORDER BY name`,
  );
  return zones.map((zone) => zone.name);
}
