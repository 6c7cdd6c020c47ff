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
  stars,
  table,
} from './drawing';
import { sprig } from './garden';
import { glazes, mug } from './pottery';

const swallow =
  'M0 0Q-22 -30 -58 -24Q-30 -14 -18 8L-44 34L-16 20L-22 46L0 16Q20 12 26 -4l9 -4l-11 -3Q22 -40 44 -58Q6 -44 0 0Z';

function festoon(y: number, sag: number): string {
  const bulbs = repeat(11, (at) => {
    const along = (at + 0.5) / 11;
    return place(
      along * 800,
      y + 4 * sag * along * (1 - along) + 8,
      1,
      glow(0, 0, 40) + dot(0, 0, 6.5, '#fff3c9'),
    );
  });
  return line(`M0 ${y}q400 ${sag * 2} 800 0`, '#241a35', 2) + bulbs;
}

function planter(): string {
  const pot = 'M-36 -62h72l-10 62h-52Z';
  return (
    repeat(5, (at) => place(0, -50, 0.75, sprig(at % 2 ? '#4f9468' : '#2f6b52'), at * 14 - 28)) +
    fill(pot, glazes.rust) +
    rounded(pot)
  );
}

export function drawCafe(): string {
  const azulejo = repeat(4, (at) => place(0, 0, 1, oval(0, -10, 4, 8, '#3a6db5'), at * 90 + 45));
  const lamp =
    line('M0 -60V0', '#5a3526', 2) + glow(0, 16, 70) + fill('M-20 16a20 20 0 0 1 40 0Z', '#b9482f');
  const blossom = (at: number): string =>
    dot(
      scatter(at) ** 1.5 * 250,
      scatter(at + 500) * (290 - scatter(at) * 270),
      6 + scatter(at + 8) * 8,
      ['#d6336f', '#ee5c93', '#3f7a58', '#f78fb3'][at % 4] ?? '',
    );
  return picture(
    ['#f9d98f', '#f3b877'],
    fill('M0 420H800V540H0Z', '#f7f3ea'),
    repeat(60, (at) => place((at % 20) * 40 + 20, 440 + Math.floor(at / 20) * 40, 1, azulejo)),
    fill('M130 60H670V540H130Z', '#17555a'),
    fill('M158 220H480V450H158ZM520 220H642V450H520Z', '#f8c575'),
    repeat(3, (at) => place(215 + at * 104, 295, 1, lamp)),
    Object.values(glazes)
      .map((glaze, at) => place(200 + at * 58, 420, 0.36, mug(glaze)))
      .join(''),
    fill('M158 420H480V450H158Z', '#8f5a3a'),
    line('M160 472H478V520H160ZM522 472H640V520H522ZM581 220V450M520 340H642', '#0f4045', 5),
    place(405, 112, 0.7, fill(swallow, '#ffe6a8')),
    line('M190 108H335M470 108H610', '#ffe6a8', 2),
    repeat(12, (at) =>
      fill(
        `M${130 + at * 45} 156h45L${150 + at * 50} 232a25 22 0 0 1 -50 0Z`,
        at % 2 ? '#fff6e6' : '#dd5746',
      ),
    ),
    fill('M0 540H800V600H0Z', '#b99f92'),
    repeat(54, (at) =>
      oval(
        (at % 18) * 46 + (Math.floor(at / 18) % 2) * 23,
        552 + Math.floor(at / 18) * 19,
        20,
        7,
        '#dcc8b8',
      ),
    ),
    place(70, 565, 1.05, planter()),
    place(730, 565, 1.25, planter()),
    repeat(230, blossom),
  );
}

function tart(): string {
  const scorches = repeat(7, (at) =>
    dot(
      scatter(at + 4) * 50 - 25,
      scatter(at + 31) * 50 - 25,
      5 + scatter(at) * 8,
      '#7a3410',
      0.55,
    ),
  );
  return (
    repeat(16, (at) => place(0, 0, 1, dot(48, 0, 13, '#c9853d'), at * 22.5)) +
    dot(0, 0, 52, '#e9b56b') +
    dot(0, 0, 44, '#fcd04f') +
    scorches
  );
}

const plate = (radius: number): string =>
  dot(8, 12, radius, '#06222a', 0.35) +
  dot(0, 0, radius, glazes.cream) +
  repeat(36, (at) => place(0, 0, 1, oval(radius - 14, 0, 7, 3, glazes.blue), at * 10));

export function drawCoffee(): string {
  const fern = repeat(5, (at) =>
    place(
      0,
      44 - at * 22,
      1 - at * 0.16,
      fill('M0 14C-50 14 -62 -14 -48 -26Q-26 2 0 -4Q26 2 48 -26C62 -14 50 14 0 14Z', '#fff4df'),
    ),
  );
  const cup =
    line('M90 0h52', glazes.blue, 28) +
    dot(0, 0, 106, glazes.blue) +
    dot(0, 0, 93, '#7d4020') +
    dot(0, 0, 84, '#b9733a') +
    fern +
    line('M0 -58V66', '#fff4df', 3);
  return picture(
    ['#23706f', '#154c55'],
    place(-10, 150, 1.5, sprig('#63a888'), 70),
    place(830, 560, 1.5, sprig('#63a888'), -85),
    place(
      575,
      215,
      1,
      plate(180) + repeat(3, (at) => place(0, 0, 1, place(0, -80, 1.1, tart()), at * 120 + 20)),
    ),
    place(225, 385, 1.1, plate(150) + cup, 24),
  );
}

function wineGlass(wine: string): string {
  const bowl = 'M-30 -170H30C52 -110 36 -80 0 -76C-36 -80 -52 -110 -30 -170Z';
  return (
    shadow(34) +
    fill(bowl, '#fff', 0.2) +
    fill('M-38 -126H38Q38 -84 0 -80Q-38 -84 -38 -126Z', wine) +
    line(`${bowl}M0 -76V-3M-28 -1H28`, '#fff', 2.5, 0.75)
  );
}

function rooftop(...things: string[]): string {
  const house = (at: number): string =>
    place(
      at * 68,
      330 + scatter(at) * 70,
      1,
      fill('M0 0l35 -24l35 24v200H0Z', at % 2 ? '#4a2f63' : '#3a2757') +
        repeat(6, (pane) =>
          fill(
            `M${15 + (pane % 2) * 28} ${14 + Math.floor(pane / 2) * 34}h11v17h-11Z`,
            '#ffd68a',
            scatter(at * 6 + pane) > 0.5 ? 0.9 : 0.1,
          ),
        ),
    );
  return picture(
    ['#1f1f57', '#8a4486', '#ff9d72', '#ffd08a'],
    stars(50, 200),
    repeat(12, house),
    festoon(20, 90),
    table(480, '#6b3d35'),
    ...things,
  );
}

export function drawWine(): string {
  const bottle = 'M-13 -260h26v66c0 24 28 26 28 62V0h-82V-132c0 -36 28 -38 28 -62Z';
  const label =
    fill('M-41 -116h82v80h-82Z', glazes.cream) +
    place(4, -73, 0.5, fill(swallow, '#8d1f3d')) +
    fill('M-14 -262h28v44h-28Z', '#b52d4d');
  return rooftop(
    place(190, 545, 1.4, shadow(52) + fill(bottle, '#173a30') + label + rounded(bottle)),
    ...['#f3dc82', '#f58f8a', '#8d1f3d'].map((wine, at) =>
      place(355 + at * 145, 550, 1.35, wineGlass(wine)),
    ),
  );
}

export function drawRoofSupper(): string {
  const candle =
    glow(0, -72, 60) +
    line('M0 0V-54', '#fff3dc', 7) +
    fill('M0 -86q13 22 0 25q-13 -3 0 -25Z', '#ffd15c');
  const cake =
    oval(0, 0, 140, 14, glazes.cream) +
    fill('M-105 -96h210V-2h-210Z', '#e9829a') +
    line('M-102 -36H102', '#fff3dc', 6) +
    repeat(7, (at) => fill(`M${at * 30 - 105} -100h30v22a15 15 0 0 1 -30 0Z`, '#fff3dc')) +
    rounded('M-105 -100h210V-2h-210Z');
  return rooftop(
    place(400, 545, 1.25, repeat(5, (at) => place(at * 38 - 76, -98, 0.85, candle)) + cake),
    place(115, 550, 0.9, mug(glazes.honey)),
    place(680, 550, 0.9, mug(glazes.blue)),
  );
}
