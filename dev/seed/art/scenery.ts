import { gradient, repeat, scatter } from './drawing';

const width = 1600;
const height = 1200;

function ridge(horizon: number, rise: number, phase: number, color: string): string {
  const points = repeat(81, (step) => {
    const peaks = Math.abs(Math.sin(step / 9 + phase)) * 0.35 + Math.sin(step / 2.3 + phase) * 0.04;
    const valley = 0.3 + Math.abs(step - 46) / 50;
    return `${step * 20},${horizon - rise * valley * (1 - peaks) - scatter(step + phase) * 7} `;
  });
  return `<polygon points="0,${horizon} ${points}${width},${horizon}" fill="${color}"/>`;
}

function pine(x: number, ground: number, size: number): string {
  return repeat(6, (tier) => {
    const spread = (size * (tier + 1.5)) / 30;
    return `<path d="M${x} ${ground - size + (tier * size) / 7}l${spread} ${size / 3.4}h${-2 * spread}Z" fill="#12262f"/>`;
  });
}

/** The land, and its reflection in rippling water. */
function waterside(
  horizon: number,
  sky: string[],
  water: string[],
  land: string,
  front: string,
): string {
  const ripples = repeat(90, (index) => {
    const depth = scatter(index) ** 1.6;
    return `<rect x="${scatter(index + 200) * width}" y="${horizon + depth * (height - horizon)}" width="${40 + depth * 170}" height="${2 + depth * 4}" rx="3" fill="#fff" opacity=".2"/>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <defs>${gradient('sky', sky)}${gradient('water', water)}</defs>
    <rect y="${-height}" width="${width}" height="${height + horizon}" fill="${sky[0]}"/>
    <rect width="${width}" height="${horizon}" fill="url(#sky)"/>${land}
    <rect y="${horizon}" width="${width}" height="${height - horizon}" fill="url(#water)"/>
    <g transform="translate(0 ${horizon * 2}) scale(1 -1)" opacity=".3">${land}</g>
    ${ripples}${front}</svg>`;
}

export function drawLake(): string {
  const horizon = 720;
  const land = [
    repeat(
      9,
      (ring) => `<circle cx="930" cy="500" r="${80 + ring * 17}" fill="#fff3cf" opacity=".07"/>`,
    ),
    '<circle cx="930" cy="500" r="68" fill="#fff8e2"/>',
    ridge(horizon, 470, 1, '#a48fb0'),
    ridge(horizon, 340, 3, '#6b6f9c'),
    ridge(horizon, 190, 5, '#354a70'),
  ];
  const shore = [
    '<path d="M0 1040Q380 1050 720 1200H0Z" fill="#12262f"/>',
    repeat(6, (index) =>
      pine(30 + index * 88, 1075 + index * 12, 470 - index * 52 - scatter(index) * 70),
    ),
  ];
  const sky = ['#4d6fa8', '#c79fb6', '#ffc08c', '#ffe3a8'];
  return waterside(horizon, sky, ['#f0c49f', '#4f86b3', '#1d4e7d'], land.join(''), shore.join(''));
}

function house(index: number, quay: number): string {
  const walls = ['#e4674a', '#f2c14e', '#f6efe2', '#5f9e94', '#e99b8b'];
  const [x, top] = [index * 135, quay - 200 - scatter(index) * 110];
  const windows = repeat(
    6,
    (pane) =>
      `<rect x="${x + 28 + (pane % 2) * 52}" y="${top + 22 + Math.floor(pane / 2) * 58}" width="26" height="36" rx="3" fill="#2c4660"/>`,
  );
  return `<rect x="${x}" y="${top}" width="135" height="${quay - top}" fill="${walls[index % walls.length]}"/>
    <path d="M${x - 4} ${top}l71 -62l72 62Z" fill="#8c4234"/>${windows}`;
}

function boat(x: number, y: number, scale: number, hull: string): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">
    <ellipse cy="48" rx="130" ry="12" fill="#0d3557" opacity=".4"/>
    <path d="M4 -310Q110 -150 128 -22H4ZM-8 -260L-118 -22H-8Z" fill="#fffaf0"/>
    <path d="M-2 -320V0" stroke="#4a3a30" stroke-width="6"/>
    <path d="M-145 0H150Q128 48 90 48H-95Q-130 48 -145 0Z" fill="${hull}"/></g>`;
}

export function drawHarbour(): string {
  const horizon = 660;
  const land = [
    ridge(horizon, 470, 2, '#93b7a8'),
    repeat(8, (index) => house(index, horizon - 30)),
    `<rect y="${horizon - 30}" width="1420" height="30" fill="#b3a590"/>`,
    '<path d="M1310 630l14 -230h44l14 230Z" fill="#fffaf0"/>',
    '<path d="M1316 540l3 -55h54l3 55ZM1316 400v-34l30 -30l30 30v34Z" fill="#d4503c"/>',
  ];
  const boats = boat(420, 860, 0.7, '#f2c14e') + boat(1120, 1010, 1.15, '#d4503c');
  return waterside(horizon, ['#6db1e4', '#e2f1f5'], ['#3f8cbd', '#134878'], land.join(''), boats);
}
