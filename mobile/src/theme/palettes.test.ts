import { describe, expect, it } from 'vitest';
import { palettes, type ColorName } from './palettes';
import { toneColors, toneFills, type Tone } from './tones';

const WCAG_AA = 4.5;

function luminance(hex: string) {
  const channel = (at: number) => {
    const value = parseInt(hex.slice(at, at + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * channel(1) + 0.7152 * channel(3) + 0.0722 * channel(5);
}

function contrast(one: string, other: string) {
  const ratio = (luminance(one) + 0.05) / (luminance(other) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

function everyPair(inks: ColorName[], grounds: ColorName[]) {
  return inks.flatMap((ink) => grounds.map((ground) => [ink, ground] as const));
}

const pairs = [
  ...everyPair(
    ['text', 'muted', 'accentText', 'self', 'warning', 'danger'],
    ['background', 'card', 'raised', 'floating', 'accentWash', 'selfWash'],
  ),
  ...everyPair(
    ['text', 'muted', 'accentText'],
    ['glow', 'accentFill', 'selfFill', 'warningFill', 'dangerFill'],
  ),
  ...(Object.keys(toneColors) as Tone[]).map(
    (tone) => [toneColors[tone], toneFills[tone]] as const,
  ),
];

it('measures contrast as WCAG does', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#FFFFFF', '#777777')).toBeCloseTo(4.48);
});

describe.each(Object.entries(palettes))('the %s palette', (_scheme, palette) => {
  it.each(pairs)('keeps %s readable on %s', (ink, ground) => {
    expect(contrast(palette[ink], palette[ground])).toBeGreaterThanOrEqual(WCAG_AA);
  });

  it.each(palette.avatarTints)('keeps initials readable on %s', (tint) => {
    expect(contrast(palette.onAvatar, tint)).toBeGreaterThanOrEqual(WCAG_AA);
  });
});
