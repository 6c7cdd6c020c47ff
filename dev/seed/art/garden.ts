import { dot, fill, glow, line, picture, place, repeat, rounded, scatter } from './drawing';

export function sprig(color: string): string {
  const leaf = fill('M0 0Q-19 -26 0 -54Q19 -26 0 0Z', color);
  const leaves = repeat(8, (at) => place(0, -44 - at * 18, 1 - at * 0.05, leaf, at % 2 ? 48 : -48));
  return line('M0 0V-180', color, 3) + leaves + place(0, -176, 0.7, leaf);
}

export const blooms = {
  coral: ['#d9455f', '#ee6a6f', '#fb9582', '#ffc2a0'],
  gold: ['#e58a25', '#f4a933', '#fdc957', '#ffe59a'],
  plum: ['#70286b', '#9a3a86', '#c65ea3', '#eb9cc6'],
};

export function dahlia(shades: string[]): string {
  const rings = shades.map((shade, ring) => {
    const petal =
      fill('M0 0Q-27 -52 0 -84Q27 -52 0 0Z', shade) + line('M0 -40V-70', '#fff', 1.5, 0.25);
    return repeat(14, (at) => place(0, 0, 1 - ring * 0.22, petal, (at + ring / 2) * (360 / 14)));
  });
  return rings.join('') + dot(0, 0, 10, '#ffe08a');
}

function stemmed(shades: string[]): string {
  return line('M0 0q16 180 0 420', '#27594a', 8) + dahlia(shades);
}

function greenhouse(): string {
  const walls = 'M-120 0V-110L0 -190L120 -110V0Z';
  const plants = repeat(7, (at) =>
    place(at * 32 - 96, 0, 0.3 + scatter(at) * 0.2, sprig('#4f9472')),
  );
  const frame = `${walls}M-120 -110H120M-75 0V-140M-28 0V-171M28 0V-171M75 0V-140M-120 -55H-28M28 -55H120`;
  return fill(walls, '#d9f1e4', 0.85) + plants + line(frame, '#fffaf0', 5);
}

export function drawGarden(): string {
  const beds = Object.values(blooms).map((shades, kind) =>
    repeat(6, (at) => {
      const nearness = scatter(at * 3 + kind + 20);
      const x = (at < 3 ? 20 : 245) + at * 98 + kind * 33;
      return place(x, 405 + nearness * 160, 0.26 + nearness * 0.34, stemmed(shades));
    }),
  );
  return picture(
    ['#8ec9e6', '#ffe9c4', '#ffd9a0'],
    glow(160, 150, 260),
    dot(160, 150, 44, '#fffbe8'),
    repeat(11, (at) => dot(at * 82, 300 - scatter(at) * 45, 74, '#9cc5a1')),
    repeat(13, (at) => dot(at * 68, 350 - scatter(at + 30) * 35, 56, '#68a582')),
    fill('M0 365H800V600H0Z', '#4a8b66'),
    fill('M372 372C400 450 320 500 310 600H510C470 500 470 450 428 372Z', '#f0d9ac'),
    place(400, 374, 1.1, greenhouse()),
    repeat(24, (at) =>
      place(
        (at < 12 ? 0 : 240) + at * 24,
        620,
        0.7 + scatter(at) * 0.45,
        sprig(at % 2 ? '#2f6b52' : '#20503f'),
        scatter(at + 5) * 30 - 15,
      ),
    ),
    ...beds,
  );
}

export function drawDahlias(): string {
  return picture(
    ['#1d4a45', '#0e2a2e'],
    glow(620, 40, 420),
    repeat(11, (at) =>
      place(
        at * 80,
        660,
        1.7 + scatter(at) * 1.1,
        sprig(at % 2 ? '#2c6655' : '#21544a'),
        scatter(at + 3) * 40 - 20,
      ),
    ),
    place(630, 220, 1.4, stemmed(blooms.gold), 8),
    place(130, 400, 1.25, stemmed(blooms.plum), -8),
    place(360, 270, 2.05, stemmed(blooms.coral)),
    place(610, 490, 0.95, stemmed(blooms.plum)),
  );
}

export function lemon(): string {
  const peel = 'M-46 -26Q-34 -56 0 -56T46 -30l8 4l-8 5Q34 0 0 0T-46 -20l-6 -3Z';
  return fill(peel, '#f9cf3e') + rounded(peel);
}
