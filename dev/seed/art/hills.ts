import {
  dot,
  fill,
  glow,
  gradient,
  line,
  oval,
  picture,
  place,
  repeat,
  scatter,
  stars,
} from './drawing';

function range(base: number, rise: number, seed: number, colors: string[]): string {
  const crest = repeat(41, (step) => {
    const peak =
      1 - Math.abs(Math.sin(step / 4.4 + seed)) * 0.7 + Math.sin(step / 7 + seed * 2) * 0.2;
    return `L${step * 20} ${base - rise * peak - scatter(step + seed) * rise * 0.08}`;
  });
  return (
    gradient(`range${seed}`, colors) +
    fill(`M0 ${base + 90}${crest}V${base + 90}Z`, `url(#range${seed})`)
  );
}

function fir(color: string): string {
  return repeat(7, (tier) =>
    fill(
      `M0 ${-150 + tier * 18}q${4 + tier * 2} 26 ${12 + tier * 5} 42h${-24 - tier * 10}q${8 + tier * 3} -16 ${12 + tier * 5} -42Z`,
      color,
    ),
  );
}

const birds = repeat(5, (at) =>
  place(
    at * 34,
    scatter(at) * 50,
    0.6 + scatter(at + 3) * 0.5,
    line('M-12 -3Q-5 -8 0 0Q5 -8 12 -3', '#3a2a63', 2),
  ),
);

export function drawSunrise(): string {
  return picture(
    ['#3b3486', '#e8728c', '#ffd398', '#ffd398'],
    stars(30, 90),
    repeat(7, (at) =>
      line(
        `M${scatter(at + 2) * 700} ${90 + at * 22}h${80 + scatter(at) * 120}`,
        '#ffd9c4',
        9,
        0.22,
      ),
    ),
    glow(470, 270, 300),
    dot(470, 270, 56, '#fff3cf'),
    range(385, 175, 2, ['#84509a', '#e58f9c']),
    range(395, 95, 6, ['#43307c', '#7a4a8c']),
    gradient('lake', ['#f6a596', '#8d5596', '#282a6b']),
    fill('M0 390H800V600H0Z', 'url(#lake)'),
    repeat(11, (at) =>
      line(
        `M${412 + at * 4 + scatter(at) * 20} ${402 + at * 14}h${100 - at * 8}`,
        '#fff0c9',
        4,
        0.85 - at * 0.06,
      ),
    ),
    repeat(30, (at) =>
      line(`M${scatter(at) * 800} ${400 + scatter(at + 60) * 200}h50`, '#fff', 1.5, 0.16),
    ),
    fill('M0 510Q190 510 340 600H0Z', '#191845'),
    repeat(5, (at) => place(18 + at * 48, 525 + at * 8, 1.6 - at * 0.26, fir('#191845'))),
    place(560, 130, 1, birds),
  );
}

export function drawMist(): string {
  const walker =
    dot(2, -66, 7, '#14303c') +
    line('M0 -32l-7 32M1 -32l10 14v18M20 -40l4 40', '#14303c', 4.5) +
    line('M1 -52v18M2 -50l17 10', '#e5507a', 9) +
    oval(-9, -46, 7, 12, '#f2b441');
  return picture(
    ['#8fc3d9', '#ffe6c2', '#ffe6c2'],
    glow(210, 150, 300),
    dot(210, 150, 38, '#fffbea'),
    range(320, 160, 1, ['#8fa9c9', '#fbe6d0']),
    range(410, 150, 5, ['#5c8bab', '#dfe3dc']),
    range(520, 150, 9, ['#346b82', '#a9cbca']),
    repeat(22, (at) => place(at * 22, 610, 0.5 + scatter(at) * 0.4, fir('#235262'))),
    fill('M330 600L470 520L520 455L620 446L700 490L800 470V600Z', '#14303c'),
    place(570, 450, 1.4, walker),
    place(380, 90, 0.9, birds),
  );
}

const tent =
  glow(0, -30, 210) +
  fill('M-20 -100L80 -88L140 0H50Z', '#e9793c') +
  fill('M-95 0L-20 -100L55 0Z', '#ffb95c') +
  fill('M-48 0L-20 -78L8 0Z', '#fff2c4') +
  line('M-20 -100L-135 2M80 -88L175 2', '#ffd9a0', 1, 0.6);

export function drawCamp(): string {
  return picture(
    ['#090d33', '#28367e', '#8a6bb0', '#8a6bb0'],
    place(
      400,
      140,
      1,
      repeat(7, (at) => oval(0, 0, 520, 14 + at * 13, '#b9a8ff09')),
      -22,
    ),
    stars(280, 380),
    line('M590 60l80 34', '#fff', 1.5, 0.7),
    range(430, 190, 4, ['#38408a', '#1b2158']),
    repeat(30, (at) => place(at * 28, 500, 0.5 + scatter(at) * 0.5, fir('#111642'))),
    fill('M0 490Q400 460 800 495V600H0Z', '#0b0f30'),
    place(390, 535, 1.15, tent),
    place(60, 600, 2.5, fir('#060920')),
    place(750, 600, 2.1, fir('#060920')),
  );
}
