import { raw, sql, type Queries, type Sql, type Transaction } from '../../db/database';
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

export type Delivery = Spread | CatchUp;

export const rowsAtOnce = 500;
const lowestId = '00000000-0000-0000-0000-000000000000';

/** Takes a FROM clause that has a `reader` and a `share`. */
function addToTimelines(from: Sql): Sql {
  return sql`
    INSERT INTO timelines AS entry (reader_id, post_id, created_at, position, sharer_ids)
    SELECT reader.id, share.post_id, share.created_at, share.position, ARRAY[share.sharer_id] ${from}
    ON CONFLICT (post_id, reader_id) DO UPDATE SET sharer_ids = entry.sharer_ids || excluded.sharer_ids
    WHERE NOT entry.sharer_ids @> excluded.sharer_ids`;
}

async function spread(db: Queries, delivery: Spread): Promise<Spread | undefined> {
  const { sharerId, postId, afterReaderId = lowestId } = delivery;
  const last = await db.first<{ id: string }>(sql`
    WITH batch AS (
      SELECT follower_id AS id FROM follows
      WHERE followee_id = ${sharerId} AND follower_id > ${afterReaderId}
      ORDER BY follower_id LIMIT ${rowsAtOnce}
    ), added AS (${addToTimelines(sql`
      FROM (SELECT id FROM batch UNION SELECT ${sharerId}::uuid) reader, shares share
      WHERE share.post_id = ${postId} AND share.sharer_id = ${sharerId}`)})
    SELECT id FROM batch ORDER BY id OFFSET ${rowsAtOnce - 1}`);
  return last && { ...delivery, afterReaderId: last.id };
}

async function catchUp(db: Queries, delivery: CatchUp): Promise<CatchUp | undefined> {
  const { sharerId, readerId, before } = delivery;
  const last = await db.first<{ place: Place }>(sql`
    WITH batch AS (
      SELECT * FROM shares WHERE sharer_id = ${sharerId} AND ${isBefore('shares', before)}
        AND EXISTS (SELECT FROM follows WHERE follower_id = ${readerId} AND followee_id = ${sharerId})
      ORDER BY created_at DESC, position DESC LIMIT ${rowsAtOnce}
    ), added AS (${addToTimelines(sql`FROM (SELECT ${readerId}::uuid AS id) reader, batch share`)})
    SELECT ${placeOf('batch')} AS place FROM batch
    ORDER BY created_at DESC, position DESC OFFSET ${rowsAtOnce - 1}`);
  return last && { ...delivery, before: last.place };
}

/** Writes one batch, and answers with what is left. */
export function deliverBatch(db: Queries, delivery: Delivery): Promise<Delivery | undefined> {
  return 'postId' in delivery ? spread(db, delivery) : catchUp(db, delivery);
}

/** Without it, a share and a follow that commit together would each miss the other. */
export function lockShares(tx: Transaction, sharerId: string, to: 'add' | 'read'): Promise<void> {
  const lock = raw(to === 'add' ? 'pg_advisory_xact_lock' : 'pg_advisory_xact_lock_shared');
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

/** Reads would pass over these rows anyway. This spares them the work. */
export function dropFromTimeline(db: Queries, readerId: string, sharerId: string): Promise<void> {
  return db.run(sql`
    DELETE FROM timelines
    WHERE post_id = ANY (ARRAY(SELECT post_id FROM shares WHERE sharer_id = ${sharerId}))
      AND reader_id = ${readerId} AND reader_id <> ${sharerId} AND sharer_ids = ARRAY[${sharerId}::uuid]`);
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
