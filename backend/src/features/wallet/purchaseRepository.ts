import { sql, type Queries, type Transaction } from '../../db/database';

/** How a store names a purchase. */
export interface StoreRef {
  store: string;
  externalRef: string;
}

export interface Purchase extends StoreRef {
  id: string;
  userId: string;
  packId: string;
  credits: number;
  isPaid: boolean;
}

const columns = sql`id, user_id, store, external_ref, pack_id, credits, is_paid`;

/** Makes a receipt and the word of its refund take turns, though neither may have a row yet. */
export function lockStoreRef(tx: Transaction, { externalRef }: StoreRef): Promise<void> {
  return tx.run(sql`SELECT pg_advisory_xact_lock(hashtext('purchase'), hashtext(${externalRef}))`);
}

/** Answers with nothing if it is already there. */
export function insertPurchase(
  db: Queries,
  { userId, store, externalRef, packId, credits, isPaid }: Omit<Purchase, 'id'>,
): Promise<{ id: string } | undefined> {
  return db.first(sql`
    INSERT INTO purchases (user_id, store, external_ref, pack_id, credits, is_paid)
    VALUES (${userId}, ${store}, ${externalRef}, ${packId}, ${credits}, ${isPaid})
    ON CONFLICT DO NOTHING RETURNING id`);
}

export function getPurchase(db: Queries, id: string): Promise<Purchase> {
  return db.one(sql`SELECT ${columns} FROM purchases WHERE id = ${id}`);
}

/** Those of these purchases whose refund is on record. */
export async function findRefunded(
  db: Queries,
  store: string,
  externalRefs: string[],
): Promise<Set<string>> {
  const rows = await db.rows<StoreRef>(sql`
    SELECT store, external_ref FROM store_refunds
    WHERE store = ${store} AND external_ref = ANY (${externalRefs}::text[])`);
  return new Set(rows.map((row) => row.externalRef));
}

/** Answers with the purchase if its credits were added and have yet to be taken back. */
export function recordRefund(
  db: Queries,
  { store, externalRef }: StoreRef,
): Promise<Purchase | undefined> {
  return db.first(sql`
    WITH recorded AS (
      INSERT INTO store_refunds (store, external_ref) VALUES (${store}, ${externalRef})
      ON CONFLICT DO NOTHING
    )
    UPDATE purchases SET state = 'failed'
    WHERE store = ${store} AND external_ref = ${externalRef} AND state = 'done'
    RETURNING ${columns}`);
}
