// Pieces of SVG for the sample pictures, which are drawn on a square of 1000 units.

export const rect = (x: number, y: number, w: number, h: number, fill: string, r = 0): string =>
  `<rect x="${x}" y="${y}" width="${w}" height="${h}" rx="${r}" fill="${fill}"/>`;

export const oval = (x: number, y: number, rx: number, ry: number, fill: string): string =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;

export const disc = (x: number, y: number, r: number, fill: string): string =>
  oval(x, y, r, r, fill);

export const shape = (path: string, fill: string): string => `<path d="${path}" fill="${fill}"/>`;

export const stroke = (path: string, color: string, width: number): string =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round"/>`;

export const placed = (x: number, y: number, scale: number, ...parts: string[]): string =>
  `<g transform="translate(${x} ${y}) scale(${scale})">${parts.join("")}</g>`;

export const times = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join("");

/** Looks random, from 0 to 1, and is the same on every run. */
export const scatter = (seed: number): number => Math.abs(Math.sin(seed * 12.9898) * 43758.5) % 1;

/** A band across the picture that fades from its first colour down to its last. */
export function wash(top: number, bottom: number, ...colors: string[]): string {
  const stops = colors.map(
    (color, at) => `<stop offset="${at / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  const gradient = `<linearGradient id="w${top}" x2="0" y2="1">${stops.join("")}</linearGradient>`;
  return gradient + rect(0, top, 1000, bottom - top, `url(#w${top})`);
}

export const glow = (x: number, y: number, r: number, color: string): string =>
  times(4, (ring) => disc(x, y, r * (1.35 + ring * 0.5), `${color}1c`)) + disc(x, y, r, color);

export const stars = (depth: number): string =>
  times(70, (n) => disc(scatter(n) * 1000, scatter(n + 99) * depth, 1 + (n % 3), "#ffffffa0"));

export const clouds = (top: number, color: string): string =>
  times(7, (n) => rect(n * 160 - 90, top + scatter(n + 5) * 220, 170 + n * 15, 22, color, 11));

export const ripples = (x: number, top: number, spread: number, color: string): string =>
  times(26, (n) => {
    const width = 30 + scatter(n + x) * 110;
    const left = x + (scatter(n + 40) - 0.5) * spread - width / 2;
    return rect(left, top + 10 + (n * (1000 - top)) / 26, width, 5, color, 3);
  });

export const hill = (left: number, crest: number, right: number, fill: string): string =>
  shape(`M0 ${left}C300 ${crest} 620 ${2 * right - crest} 1000 ${right}V1000H0Z`, fill);

/** Two people side by side, their feet at the origin. */
export const couple = (color: string): string =>
  disc(-17, -112, 14, color) +
  disc(14, -101, 13, color) +
  shape("M-38-82Q-36-96-17-96Q2-96 2-80L-5 0H-15L-18-42L-22 0H-32Z", color) +
  shape("M0-76Q2-87 15-87Q30-86 31-72L40-26H27L25 0H9L7-26H-5Z", color);

export function houseRow(base: number, seed: number, walls: string[], glass: string): string {
  return times(11, (n) => {
    const floors = 3 + Math.floor(scatter(n + seed) * 2.6);
    const height = floors * 44 + 16;
    return placed(
      n * 98 - scatter(seed) * 70,
      base - height,
      1,
      rect(0, 0, 98, height, walls[(n + seed) % walls.length]!),
      rect(88, 0, 10, height, "#00000022"),
      shape("M-4 2L22-26H76L102 2Z", "#a8432f"),
      times(floors * 3, (pane) => {
        const color = scatter(pane + n * 31 + seed) > 0.55 ? glass : "#2b2342b0";
        return rect(13 + (pane % 3) * 26, 18 + Math.floor(pane / 3) * 44, 15, 26, color, 3);
      }),
    );
  });
}
