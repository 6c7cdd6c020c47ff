import { z } from 'zod';
import { id, instant } from './inputs';
import { person } from './people';
import { postType } from './posts';
import { byId, pageOf, type Routes } from './route';

const giftTypeId = z.string().regex(/^[\w-]{1,40}$/);

export const giftType = z.object({
  id: giftTypeId,
  name: z.string(),
  /** Names an animation that ships in the app, such as `bundled:heart`. */
  animationUrl: z.string(),
  costCredits: z.int(),
});
export type GiftType = z.infer<typeof giftType>;

export const giftTargetKind = z.enum([...postType.options, 'agent']);
export type GiftTargetKind = z.infer<typeof giftTargetKind>;

export const newGift = z.object({
  clientId: id,
  giftTypeId,
  targetKind: giftTargetKind,
  targetId: id,
});
export type NewGift = z.infer<typeof newGift>;

export const gift = newGift.omit({ clientId: true }).extend({
  id,
  giftType,
  senderId: id,
  sender: person,
  /** Whose post or Digital Self it went to. */
  ownerId: id,
  owner: person,
  createdAt: instant,
});
export type Gift = z.infer<typeof gift>;

export const giftRoutes = {
  listGiftTypes: {
    method: 'GET',
    path: '/gift-types',
    summary: 'The gifts in the shop, cheapest first.',
    answer: pageOf(giftType),
  },
  sendGift: {
    method: 'POST',
    path: '/gifts',
    summary: 'Sends a gift and pays for it. Repeating a `clientId` answers with the first gift.',
    body: newGift,
    answer: gift,
  },
  getGift: {
    method: 'GET',
    path: '/gifts/:id',
    summary: 'A gift that you sent or received.',
    params: byId,
    answer: gift,
  },
} as const satisfies Routes;
