import { z } from 'zod';
import { because, typedText } from './inputs';
import { limits } from './limits';

export const musicTrackId = z.enum(['daybreak', 'kiln', 'harbour', 'market', 'lanterns', 'drift']);
export type MusicTrackId = z.infer<typeof musicTrackId>;

export const stickerId = z.enum([
  'heart',
  'star',
  'sun',
  'moon',
  'sparkles',
  'flame',
  'leaf',
  'wave',
  'mug',
  'music',
  'rainbow',
  'smile',
]);
export type StickerId = z.infer<typeof stickerId>;

export const filterId = z.enum(['golden', 'dusk', 'frost', 'faded', 'rose', 'midnight']);
export type FilterId = z.infer<typeof filterId>;

export const overlayColor = z.enum(['white', 'black', 'indigo', 'amber', 'rose', 'sky']);
export type OverlayColor = z.infer<typeof overlayColor>;

const fraction = z.number().min(0).max(1);

const placement = z.object({
  /** Its centre, as fractions of a 9:16 stage. */
  x: fraction,
  y: fraction,
  scale: z.number().min(limits.overlayScale.min).max(limits.overlayScale.max),
  /** In degrees, clockwise. */
  rotation: z.number().min(-360).max(360),
});

export const overlay = z.discriminatedUnion('kind', [
  placement.extend({
    kind: z.literal('text'),
    text: typedText(limits.overlayTextLength).min(1, because('text_missing')),
    color: overlayColor,
    hasBackdrop: z.boolean(),
  }),
  placement.extend({ kind: z.literal('sticker'), stickerId }),
]);
export type Overlay = z.infer<typeof overlay>;

/** What the player draws over a clip. Later overlays lie on top. */
export const edits = z.object({
  filter: filterId.nullable(),
  overlays: z.array(overlay).max(limits.overlays, because('overlays_too_many')),
});
export type Edits = z.infer<typeof edits>;
