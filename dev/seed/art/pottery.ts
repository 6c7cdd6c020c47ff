import {
  dot,
  fill,
  glow,
  line,
  oval,
  picture,
  place,
  repeat,
  rounded,
  scatter,
  shadow,
  steam,
  table,
} from './drawing';
import { blooms, dahlia, lemon, sprig } from './garden';

export const glazes = {
  blue: '#2563a0',
  green: '#4f9483',
  rust: '#cf6846',
  cream: '#fbf1de',
  honey: '#e6a93f',
};
const clay = '#dfb78e';

/** A body with a bare foot, speckled glaze and an open rim. */
function glazed(body: string, glaze: string, rim: { y: number; across: number }): string {
  const specks = repeat(22, (at) =>
    dot(scatter(at) * 76 - 38, -16 - scatter(at + 50) * 50, 1, '#3a2418', 0.35),
  );
  return [
    shadow(66),
    fill('M-38 -14h76l-4 14h-68Z', clay),
    fill(body, glaze),
    specks,
    rounded(body),
    oval(0, rim.y, rim.across, rim.across / 8, '#f6e7cf'),
    oval(0, rim.y, rim.across - 4, rim.across / 8 - 2, '#43302f'),
  ].join('');
}

export function mug(glaze: string): string {
  const drips = 'M-46 -100h92l1 26q-7 14 -14 0t-15 4t-16 -2t-16 8t-15 -8t-18 -2Z';
  return (
    line('M44 -80c46 -8 46 54 2 48', glaze, 12) +
    glazed('M-46 -100H46L50 -32Q50 -10 32 -10H-32Q-50 -10 -50 -32Z', glaze, {
      y: -100,
      across: 46,
    }) +
    fill(drips, '#fff', 0.22)
  );
}

const bowlBody = 'M-92 -78H92Q86 -18 36 -9H-36Q-86 -18 -92 -78Z';
const bowl = (glaze: string): string => glazed(bowlBody, glaze, { y: -78, across: 92 });

function vase(glaze: string): string {
  const body =
    'M-24 -170H24C8 -126 66 -122 66 -70Q64 -28 38 -10H-38Q-64 -28 -66 -70C-66 -122 -8 -126 -24 -170Z';
  return (
    glazed(body, glaze, { y: -170, across: 24 }) +
    repeat(3, (at) =>
      line(
        `M${-56 - at * 4} ${-100 + at * 11}q${56 + at * 4} 14 ${112 + at * 8} 0`,
        '#fff',
        2,
        0.45,
      ),
    )
  );
}

function teapot(glaze: string): string {
  return [
    line('M66 -96c66 -20 66 70 4 58', glaze, 13),
    fill('M-66 -30C-116 -36 -104 -90 -134 -112l20 -4C-90 -100 -96 -78 -68 -78Z', glaze),
    glazed('M-42 -122H42C92 -104 94 -30 44 -10H-44C-94 -30 -92 -104 -42 -122Z', glaze, {
      y: -122,
      across: 44,
    }),
    fill('M-41 -121Q0 -156 41 -121Q0 -115 -41 -121Z', glaze),
    dot(0, -145, 10, clay),
  ].join('');
}

const sunlight = repeat(4, (at) =>
  place(
    330 + (at % 2) * 170 - Math.floor(at / 2) * 64,
    10 + Math.floor(at / 2) * 215,
    1,
    fill('M0 0h152l-60 198h-152Z', '#fff6dc', 0.3),
  ),
);

function shelf(y: number): string {
  return fill(`M46 ${y}h720l14 40H66Z`, '#5a2a20', 0.16) + fill(`M36 ${y}h728v17H36Z`, '#8f5a3a');
}

export function drawShelves(): string {
  return picture(
    ['#f4d5bb', '#e5a98c'],
    sunlight,
    shelf(275),
    shelf(520),
    repeat(3, (at) => place(140, 140, 0.6, sprig('#4b7d5f'), at * 32 - 32)),
    place(140, 275, 0.88, vase(glazes.cream)),
    place(300, 275, 0.95, mug(glazes.blue)),
    place(455, 275, 0.95, mug(glazes.honey)),
    place(645, 275, 1, bowl(glazes.rust)),
    place(160, 520, 1.1, bowl(glazes.blue)),
    place(425, 520, 1.1, teapot(glazes.green)),
    place(665, 520, 1.08, vase(glazes.blue)),
  );
}

export function drawMugs(): string {
  return picture(
    ['#20365e', '#3b6491'],
    glow(400, 270, 420),
    table(440, '#c48c5c'),
    place(140, 475, 1.5, mug(glazes.cream)),
    place(640, 475, 1.5, mug(glazes.rust)),
    place(375, 535, 2.2, mug(glazes.blue)),
    place(375, 275, 1.8, steam()),
  );
}

export function drawLemonBowl(): string {
  return picture(
    ['#fbe6cf', '#f0bfa2'],
    sunlight,
    table(430, '#a9694a'),
    place(440, 350, 1.25, sprig('#3f7a58'), 42),
    place(400, 520, 2.5, bowl(glazes.blue)),
    place(390, 295, 1.6, lemon(), 8),
    place(305, 356, 1.7, lemon(), -12),
    place(480, 358, 1.7, lemon(), 10),
    place(
      400,
      525,
      2.5,
      fill(bowlBody, glazes.blue) + rounded(bowlBody) + line('M-91 -78H91', '#f6e7cf', 3),
    ),
    place(670, 550, 1.4, shadow(46) + lemon()),
  );
}

export function drawTeapot(): string {
  return picture(
    ['#f3d9d6', '#dba7b0'],
    sunlight,
    table(440, '#7d4f40'),
    line('M650 290L590 150M650 290L715 175M650 290V95', '#3f7a58', 5),
    place(650, 95, 0.62, dahlia(blooms.gold)),
    place(585, 160, 0.7, dahlia(blooms.coral)),
    place(715, 175, 0.6, dahlia(blooms.plum)),
    place(650, 470, 1.2, vase(glazes.cream)),
    place(320, 525, 1.9, teapot(glazes.green)),
    place(85, 285, 1.1, steam()),
  );
}
