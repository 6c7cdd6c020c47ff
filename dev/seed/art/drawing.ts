export function gradient(id: string, colors: string[]): string {
  const stops = colors.map(
    (color, at) => `<stop offset="${at / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>`;
}

export function repeat(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

/** From 0 to 1. It looks random, and is the same on every run. */
export function scatter(index: number): number {
  return Math.abs(Math.sin(index * 127.1 + 3) * 43_758.5) % 1;
}

export function place(x: number, y: number, scale: number, shape: string, turn = 0): string {
  return `<g transform="translate(${x} ${y}) rotate(${turn}) scale(${scale})">${shape}</g>`;
}

export function fill(path: string, color: string, opacity = 1): string {
  return `<path d="${path}" fill="${color}" opacity="${opacity}"/>`;
}

export function line(path: string, color: string, width: number, opacity = 1): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function dot(x: number, y: number, radius: number, color: string, opacity = 1): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}" fill-opacity="${opacity}"/>`;
}

export function oval(x: number, y: number, across: number, down: number, color: string): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${across}" ry="${down}" fill="${color}"/>`;
}

export const glow = (x: number, y: number, radius: number): string =>
  dot(x, y, radius, 'url(#glow)');
export const shadow = (across: number): string =>
  oval(across / 6, 1, across, across / 9, '#2a122033');
/** Lights a flat shape from the left. */
export const rounded = (path: string): string => fill(path, 'url(#rounded)');

const lighting = `<radialGradient id="glow"><stop stop-color="#ffe9b0" stop-opacity=".85"/><stop offset=".35" stop-color="#ffc477" stop-opacity=".3"/><stop offset="1" stop-color="#ffb066" stop-opacity="0"/></radialGradient>
  <linearGradient id="rounded"><stop stop-color="#fff" stop-opacity=".05"/><stop offset=".22" stop-color="#fff" stop-opacity=".26"/><stop offset=".5" stop-color="#fff" stop-opacity="0"/><stop offset=".5" stop-color="#1b0f2e" stop-opacity="0"/><stop offset="1" stop-color="#1b0f2e" stop-opacity=".34"/></linearGradient>`;

/** Layers are drawn on 800 by 600, over a ground that runs through `ground` from top to bottom. */
export function picture(ground: string[], ...layers: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="720" viewBox="0 0 800 600">
    <defs>${gradient('ground', ground)}${lighting}</defs>
    <rect y="-600" width="800" height="900" fill="${ground[0]}"/>
    <rect y="300" width="800" height="900" fill="${ground.at(-1)}"/>
    <rect width="800" height="600" fill="url(#ground)"/>${layers.join('')}</svg>`;
}

/** Frames a drawing as 9:16, in its own units. Its ground runs on above and below. */
export function upright(svg: string, left: number, width: number, bottom = 600): string {
  const height = (width * 16) / 9;
  return svg.replace(
    /<svg[^>]*>/,
    `<svg xmlns="http://www.w3.org/2000/svg" width="720" height="1280" viewBox="${left} ${bottom - height} ${width} ${height}">`,
  );
}

export function table(top: number, wood: string): string {
  const grain = repeat(16, (at) =>
    line(
      `M${scatter(at) * 800 - 80} ${top + 18 + at * 13}h${120 + scatter(at + 9) * 220}`,
      '#2a1220',
      2,
      0.1,
    ),
  );
  return fill(`M0 ${top}h800v600H0Z`, wood) + line(`M0 ${top}h800`, '#fff', 3, 0.2) + grain;
}

export function steam(): string {
  return repeat(3, (at) =>
    line(`M${at * 22 - 22} ${(at % 2) * -14}q-14 -20 0 -38t0 -38`, '#fff', 6, 0.45),
  );
}

export function stars(count: number, depth: number): string {
  return repeat(count, (at) =>
    dot(
      scatter(at) * 800,
      scatter(at + 400) * depth,
      0.5 + scatter(at + 90) ** 3 * 1.8,
      '#fff',
      0.4 + scatter(at + 7) * 0.6,
    ),
  );
}
