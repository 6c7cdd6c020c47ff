import { Refusal, type Gift, type GiftType, type NewGift, type Page } from '@meanwhile/contract';
import type { Transaction } from '../../db/database';
import type { Context } from '../../server/context';
import { showGiftInChat } from '../hub/chat';
import { getAgentDetails } from '../hub/service';
import { notify } from '../notifications/notify';
import { presentPerson } from '../people/fragments';
import { lockPost } from '../posts/service';
import { pay } from '../wallet/ledger';
import {
  countGift,
  findEarlierTry,
  findGift,
  findGiftTypes,
  insertGift,
  type StoredGift,
} from './repository';

function present(ctx: Context, gift: StoredGift): Gift {
  return {
    ...gift,
    sender: presentPerson(ctx, gift.sender),
    owner: presentPerson(ctx, gift.owner),
  };
}

/** Refuses what the sender cannot see, which covers a block. */
async function requireTarget(
  ctx: Context,
  tx: Transaction,
  senderId: string,
  { targetKind, targetId }: NewGift,
): Promise<{ ownerId: string; hasChat?: boolean }> {
  if (targetKind === 'agent') {
    const agent = await getAgentDetails(ctx, senderId, targetId, tx);
    return { ownerId: agent.owner.id, hasChat: agent.isAvailable || agent.conversationId !== null };
  }
  const post = await lockPost(tx, senderId, targetId, ctx.clock.now());
  if (!post?.isVisible || post.type !== targetKind) throw new Refusal('not_found');
  return { ownerId: post.authorId };
}

export async function listGiftTypes(ctx: Context): Promise<Page<GiftType>> {
  return { items: await findGiftTypes(ctx.db), nextCursor: null };
}

export async function getGift(ctx: Context, viewerId: string, id: string): Promise<Gift> {
  const gift = await findGift(ctx.db, viewerId, id);
  if (!gift) throw new Refusal('not_found');
  return present(ctx, gift);
}

export function sendGift(ctx: Context, senderId: string, wanted: NewGift): Promise<Gift> {
  return ctx.db.transaction(async (tx) => {
    const earlier = await findEarlierTry(tx, senderId, wanted.clientId);
    if (earlier) return present(ctx, earlier);

    const { ownerId, hasChat } = await requireTarget(ctx, tx, senderId, wanted);
    if (ownerId === senderId) throw new Refusal('not_yourself');
    const stored = await insertGift(tx, { ...wanted, senderId, ownerId }, ctx.clock.now());
    if (!stored) throw new Refusal('not_found', { field: 'giftTypeId' });

    const gift = present(ctx, stored);
    const { id, giftTypeId, targetKind } = gift;
    const credits = gift.giftType.costCredits;
    if (targetKind !== 'agent') await countGift(tx, gift.targetId);
    // A conversation is locked before any wallet.
    if (hasChat) await showGiftInChat(ctx, tx, gift);
    await pay(ctx, tx, {
      id,
      payerId: senderId,
      payeeId: ownerId,
      credits,
      giftTypeId,
      targetKind,
    });
    await notify(ctx, tx, [{ userId: ownerId, kind: 'gift', actorId: senderId, subjectId: id }]);
    tx.afterCommit(() => ctx.live.tell([ownerId], 'gift:received', gift));
    return gift;
  });
}
