import { raw, sql, type Queries, type Sql, type Transaction } from '../../db/database';
import { follows } from '../people/profileRepository';
import { isBefore, placeOf, type Place } from '../posts/place';

/** One share, to the sharer's followers. */
interface Spread {
  sharerId: string;
  postId: string;
  afterReaderId?: string;
}

/** All of a person's shares, to one new follower. */
interface CatchUp {
  sharerId: string;
  readerId: string;
  before?: Place;
}

/** All of a person's shares, out of the timeline of a former follower. */
interface Clearing {
  sharerId: string;
  formerReaderId: string;
  before?: Place;
}

export type Delivery = Spread | CatchUp | Clearing;

const lowestId = '00000000-0000-0000-0000-000000000000';

/** Takes a FROM clause that has a `reader` and a `share`. */
function addToTimelines(from: Sql): Sql {
  return sql`
    INSERT INTO timelines AS entry (reader_id, post_id, created_at, position, sharer_ids)
    SELECT reader.id, share.post_id, share.created_at, share.position, ARRAY[share.sharer_id] ${from}
    ON CONFLICT (post_id, reader_id) DO UPDATE SET sharer_ids = entry.sharer_ids || excluded.sharer_ids
    WHERE NOT entry.sharer_ids @> excluded.sharer_ids`;
}

async function spread(db: Queries, delivery: Spread, size: number): Promise<Spread | undefined> {
  const { sharerId, postId, afterReaderId = lowestId } = delivery;
  const last = await db.first<{ id: string }>(sql`
    WITH batch AS (
      SELECT follower_id AS id FROM follows
      WHERE followee_id = ${sharerId} AND follower_id > ${afterReaderId}
      ORDER BY follower_id LIMIT ${size}
    ), added AS (${addToTimelines(sql`
      FROM (SELECT id FROM batch UNION SELECT ${sharerId}::uuid) reader, shares share
      WHERE share.post_id = ${postId} AND share.sharer_id = ${sharerId}`)})
    SELECT id FROM batch ORDER BY id OFFSET ${size - 1}`);
  return last && { ...delivery, afterReaderId: last.id };
}

/** Runs `write` on the next `batch` of a person's shares, for as long as `isWanted` holds. */
async function walkShares<Walk extends CatchUp | Clearing>(
  db: Queries,
  walk: Walk,
  size: number,
  isWanted: Sql,
  write: Sql,
): Promise<Walk | undefined> {
  const last = await db.first<{ place: Place }>(sql`
    WITH batch AS (
      SELECT * FROM shares
      WHERE sharer_id = ${walk.sharerId} AND ${isBefore('shares', walk.before)} AND ${isWanted}
      ORDER BY created_at DESC, position DESC LIMIT ${size}
    ), written AS (${write})
    SELECT ${placeOf('batch')} AS place FROM batch
    ORDER BY created_at DESC, position DESC OFFSET ${size - 1}`);
  return last && { ...walk, before: last.place };
}

function catchUp(db: Queries, walk: CatchUp, size: number): Promise<CatchUp | undefined> {
  const write = addToTimelines(sql`FROM (SELECT ${walk.readerId}::uuid AS id) reader, batch share`);
  return walkShares(db, walk, size, follows(walk.readerId, walk.sharerId), write);
}

function clear(db: Queries, walk: Clearing, size: number): Promise<Clearing | undefined> {
  const { formerReaderId, sharerId } = walk;
  const write = sql`
    DELETE FROM timelines
    WHERE ctid = ANY (ARRAY(
        SELECT (SELECT ctid FROM timelines WHERE post_id = batch.post_id AND reader_id = ${formerReaderId})
        FROM batch))
      AND reader_id <> ${sharerId} AND sharer_ids = ARRAY[${sharerId}::uuid]`;
  return walkShares(db, walk, size, sql`NOT ${follows(formerReaderId, sharerId)}`, write);
}

/** Writes one batch, and answers with what is left. */
export function deliverBatch(
  db: Queries,
  delivery: Delivery,
  size: number,
): Promise<Delivery | undefined> {
  if ('postId' in delivery) return spread(db, delivery, size);
  return 'readerId' in delivery ? catchUp(db, delivery, size) : clear(db, delivery, size);
}

/** Without it, a follow and a share or a clearing that commit together would each miss the other. */
export function lockShares(
  tx: Transaction,
  sharerId: string,
  to: 'change' | 'read',
): Promise<void> {
  const lock = raw(to === 'change' ? 'pg_advisory_xact_lock' : 'pg_advisory_xact_lock_shared');
  return tx.run(sql`SELECT ${lock}(hashtextextended(${`shares of ${sharerId}`}, 0))`);
}

export function insertShare(
  db: Queries,
  sharerId: string,
  postId: string,
  now: Date,
): Promise<void> {
  return db.run(sql`
    INSERT INTO shares (sharer_id, post_id, created_at) VALUES (${sharerId}, ${postId}, ${now})`);
}

export function unshare(db: Queries, sharerId: string, postId: string): Promise<void> {
  return db.run(sql`DELETE FROM shares WHERE post_id = ${postId} AND sharer_id = ${sharerId}`);
}

export function endShares(db: Queries, postId: string): Promise<void> {
  return db.run(sql`DELETE FROM shares WHERE post_id = ${postId}`);
}

export function insertDelivery(db: Queries, delivery: Delivery): Promise<{ id: string }> {
  return db.one(sql`
    INSERT INTO timeline_deliveries (delivery) VALUES (${JSON.stringify(delivery)}) RETURNING id`);
}

export function takeDelivery(
  tx: Transaction,
  id: string,
): Promise<{ delivery: Delivery } | undefined> {
  return tx.first(sql`DELETE FROM timeline_deliveries WHERE id = ${id} RETURNING delivery`);
}
