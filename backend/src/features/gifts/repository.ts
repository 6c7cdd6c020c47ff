import type { Gift, GiftType, NewGift } from '@meanwhile/contract';
import { sql, type Queries, type Sql, type Transaction } from '../../db/database';
import { eitherBlocks, storedPerson, type StoredPerson } from '../people/fragments';

export interface StoredGift extends Omit<Gift, 'sender' | 'owner'> {
  sender: StoredPerson;
  owner: StoredPerson;
}

function selectGifts(source: Sql): Sql {
  return sql`
    SELECT gift.id, gift_type_id, sender_id, target_kind, target_id, owner_id, gift.created_at,
      ${storedPerson('sender')} AS sender, ${storedPerson('owner')} AS owner,
      json_build_object(
        'id', gift_types.id, 'name', gift_types.name,
        'animationUrl', animation_url, 'costCredits', cost_credits) AS gift_type
    FROM ${source} gift
    JOIN gift_types ON gift_types.id = gift_type_id
    JOIN users sender ON sender.id = sender_id
    JOIN users owner ON owner.id = owner_id`;
}

export function findGiftTypes(db: Queries): Promise<GiftType[]> {
  return db.rows(sql`
    SELECT id, name, animation_url, cost_credits FROM gift_types ORDER BY cost_credits, id`);
}

export function findGift(
  db: Queries,
  viewerId: string,
  id: string,
): Promise<StoredGift | undefined> {
  return db.first(sql`
    ${selectGifts(sql`gifts`)}
    WHERE gift.id = ${id} AND ${viewerId} IN (sender_id, owner_id)
      AND sender.status = 'active' AND owner.status = 'active'
      AND NOT ${eitherBlocks(sql`sender_id`, sql`owner_id`)}`);
}

/** Holds back any other try with this `clientId`, and answers with the gift of an earlier one. */
export async function findEarlierTry(
  tx: Transaction,
  senderId: string,
  clientId: string,
): Promise<StoredGift | undefined> {
  await tx.run(sql`SELECT pg_advisory_xact_lock(hashtextextended(${senderId + clientId}, 0))`);
  return tx.first(sql`
    ${selectGifts(sql`gifts`)} WHERE sender_id = ${senderId} AND client_id = ${clientId}`);
}

/** Undefined if there is no such gift type. */
export function insertGift(
  db: Queries,
  gift: NewGift & Pick<Gift, 'senderId' | 'ownerId'>,
  now: Date,
): Promise<StoredGift | undefined> {
  return db.first(sql`
    WITH inserted AS (
      INSERT INTO gifts (client_id, gift_type_id, sender_id, target_kind, target_id, owner_id, created_at)
      SELECT ${gift.clientId}, id, ${gift.senderId}, ${gift.targetKind}, ${gift.targetId}, ${gift.ownerId}, ${now}
      FROM gift_types WHERE id = ${gift.giftTypeId}
      RETURNING *)
    ${selectGifts(sql`inserted`)}`);
}

export function countGift(db: Queries, postId: string): Promise<void> {
  return db.run(sql`UPDATE posts SET gift_count = gift_count + 1 WHERE id = ${postId}`);
}
