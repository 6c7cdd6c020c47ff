import type { ColorName } from './palettes';

/** The colours that text and icons may take. */
export const toneColors = {
  default: 'text',
  muted: 'muted',
  accent: 'accentText',
  self: 'self',
  warning: 'warning',
  danger: 'danger',
  onAccent: 'onAccent',
} as const satisfies Record<string, ColorName>;

export type Tone = keyof typeof toneColors;

/** The tinted ground that goes with each tone, in tags, discs, buttons and notices. */
export const toneFills = {
  default: 'raised',
  muted: 'raised',
  accent: 'accentFill',
  self: 'selfFill',
  warning: 'warningFill',
  danger: 'dangerFill',
  onAccent: 'accent',
} as const satisfies Record<Tone, ColorName>;
