import { dot, fill, glow, line, oval, picture, place, repeat, rounded, stars } from './drawing';

function rosette(): string {
  const lace = repeat(12, (at) =>
    place(0, 0, 1, line('M0 0Q-17 -18 0 -34Q17 -18 0 0', '#f6dfae', 1.3), at * 30),
  );
  return dot(0, 0, 43, '#7a4020') + dot(0, 0, 40, '#f6dfae') + dot(0, 0, 36, '#2d160f') + lace;
}

function oud(): string {
  const body = 'M0 -170C60 -160 128 -50 128 40C128 190 -128 190 -128 40C-128 -50 -60 -160 0 -170Z';
  const pegs = repeat(
    5,
    (at) =>
      line(`M-27 ${-14 - at * 13}h54`, '#e2b877', 3) +
      oval(-30, -14 - at * 13, 7, 5, '#e2b877') +
      oval(30, -14 - at * 13, 7, 5, '#e2b877'),
  );
  return [
    place(15, 5, 1.02, fill(body, '#54260f')),
    fill(body, '#efbd76'),
    rounded(body),
    line(body, '#6b3416', 6),
    place(0, -282, 1, pegs + fill('M-15 4l3 -84h24l3 84Z', '#6b3416'), 20),
    fill('M-14 -284h28l6 170l-20 20l-20 -20Z', '#341a12'),
    place(0, -32, 1, rosette()),
    place(-66, 34, 0.45, rosette()),
    place(66, 34, 0.45, rosette()),
    oval(0, 68, 42, 19, '#8f4a22'),
    line('M-40 106h80', '#341a12', 12),
    repeat(6, (at) => line(`M${at * 10 - 25} 106L${at * 4 - 10} -284`, '#fff6df', 1, 0.85)),
  ].join('');
}

function lantern(): string {
  const glass = 'M-16 -28h32l12 30l-14 32h-28l-14 -32Z';
  return (
    glow(0, 0, 150) +
    line('M0 -500V-50', '#c28a42', 2) +
    fill(glass, '#ffe09a') +
    line(`${glass}M-6 -28l-5 30l6 32M6 -28l5 30l-6 32`, '#9a5f26', 2.5) +
    fill('M-19 -28Q-14 -46 0 -56Q14 -46 19 -28ZM-15 34h30L0 50Z', '#c28a42')
  );
}

export function drawOud(): string {
  const arch = 'M230 480V230C230 110 350 100 400 36C450 100 570 110 570 230V480Z';
  return picture(
    ['#12184a', '#3a4a9a', '#d98aa0'],
    stars(160, 380),
    fill('M335 140a34 34 0 1 0 32 50a30 30 0 0 1 -32 -50Z', '#fff3cf'),
    `<path d="M0 0H800V600H0Z${arch}" fill-rule="evenodd" fill="#5c2542"/>`,
    line(arch, '#d79a55', 9),
    fill('M0 476H800V600H0Z', '#9c2f3c'),
    line('M0 492H800M0 584H800', '#eab566', 4),
    repeat(14, (at) =>
      place(
        at * 62,
        538,
        1,
        fill('M0 -32L28 0L0 32L-28 0Z', at % 2 ? '#1f4f66' : '#e2a456') + dot(0, 0, 7, '#fbe9c8'),
      ),
    ),
    place(112, 200, 1.2, lantern()),
    place(700, 280, 1, lantern()),
    oval(385, 556, 150, 16, '#2a122066'),
    place(385, 405, 0.98, oud(), 20),
  );
}
