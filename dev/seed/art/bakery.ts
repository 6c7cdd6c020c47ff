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
  rounded,
  scatter,
  shadow,
  steam,
  table,
} from './drawing';

function loaf(): string {
  const crust = 'M-150 -34C-150 -170 150 -170 150 -34Q148 2 90 2H-90Q-148 2 -150 -34Z';
  const cut =
    fill('M-24 36Q-22 -16 26 -34Q16 14 -24 36Z', '#fbe3b0') +
    line('M-24 36Q-22 -16 26 -34', '#6e3315', 3.5);
  return [
    gradient('crust', ['#9c4a1c', '#cf8438', '#e7b268']),
    shadow(165),
    fill(crust, 'url(#crust)'),
    repeat(160, (at) =>
      dot(
        (scatter(at) - 0.5) * 200,
        -48 - scatter(at + 300) * 62,
        0.5 + scatter(at + 9),
        '#fff',
        0.55,
      ),
    ),
    repeat(4, (at) => place(at * 56 - 84, -88 + Math.abs(at - 1.4) ** 2 * 9, 1, cut)),
    rounded(crust),
  ].join('');
}

function wheat(): string {
  const grain = oval(0, -13, 5.5, 13, '#efc36d') + line('M0 -24v-26', '#efc36d', 1);
  return (
    line('M0 0V-250', '#d7a651', 3) +
    repeat(14, (at) => place(0, -165 - at * 7, 1, grain, at % 2 ? 30 : -30))
  );
}

export function drawLoaves(): string {
  const tile = (at: number): string =>
    `<rect x="${(at % 9) * 104 - (Math.floor(at / 9) % 2) * 52}" y="${Math.floor(at / 9) * 52}" width="99" height="47" rx="5" fill="#4e9a92" fill-opacity="${0.15 + scatter(at) * 0.25}"/>`;
  return picture(
    ['#143a40', '#1f5557'],
    repeat(72, tile),
    glow(380, 210, 400),
    repeat(6, (at) => place(660, 420, 1.05 + scatter(at) * 0.2, wheat(), at * 8 - 22)),
    table(400, '#8a5536'),
    place(650, 432, 0.85, loaf()),
    oval(350, 522, 310, 54, '#a9713f'),
    oval(350, 510, 310, 52, '#e2b67d'),
    place(345, 510, 1.7, loaf()),
    place(345, 255, 1.6, steam()),
  );
}

function bun(): string {
  const twist = 'M-46 14C-52 -44 30 -58 30 -8';
  const strand =
    line(twist, '#8c4519', 27) + line(twist, '#dc9849', 21) + line(twist, '#f5c983', 6, 0.8);
  const sugar = repeat(34, (at) =>
    place(
      0,
      0,
      1,
      dot(scatter(at) * 54, 0, at % 3 ? 2.2 : 1.3, at % 3 ? '#fffaf0' : '#3e2a17'),
      at * 47,
    ),
  );
  return (
    dot(0, 0, 72, '#8c4519', 0.16) +
    dot(0, 0, 54, '#a85c22') +
    repeat(5, (at) => place(0, 0, 1, strand, at * 72)) +
    sugar
  );
}

export function drawBuns(turn = -6): string {
  const tray = `<rect x="-335" y="-230" width="670" height="460" rx="28" fill="#33303f"/>${fill('M-312 -204L306 -212L314 206L-306 212Z', '#f8ead0')}`;
  const buns = repeat(6, (at) =>
    place((at % 3) * 196 - 196, at < 3 ? -98 : 98, 1.28, bun(), at * 50),
  );
  return picture(
    ['#f4ede2', '#e9dfd2'],
    repeat(11, (at) => line(`M${at * 80} -400V1000`, '#3d6fb0', 38, 0.3)),
    repeat(19, (at) => line(`M0 ${at * 80 - 400}H800`, '#3d6fb0', 38, 0.3)),
    place(400, 300, 1, tray + buns, turn),
  );
}
