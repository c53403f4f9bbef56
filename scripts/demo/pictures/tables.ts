import { disc, glow, oval, placed, rect, scatter, shape, stroke, times, wash } from "./shapes";

const SHADOW = "#1a102838";

const plate = (radius: number): string =>
  disc(10, 16, radius, SHADOW) +
  disc(0, 0, radius, "#fffaf0") +
  disc(0, 0, radius * 0.78, "#f1e8d8");

const cup = (): string =>
  plate(175) +
  rect(90, -22, 95, 44, "#ffffff", 22) +
  disc(5, 8, 124, SHADOW) +
  disc(0, 0, 122, "#ffffff") +
  disc(0, 0, 104, "#8a4a26") +
  disc(0, 0, 92, "#bd7a44") +
  shape("M0 58C-96-6-44-78 0-30C44-78 96-6 0 58Z", "#fdf0dc");

const custardTart = (): string =>
  times(14, (n) => disc(Math.cos(n * 0.449) * 52, Math.sin(n * 0.449) * 52, 16, "#c9843c")) +
  disc(0, 0, 52, "#f8ce5b") +
  times(6, (n) => oval(scatter(n + 3) * 60 - 30, scatter(n + 9) * 60 - 30, 11, 7, "#7a3a1cb0"));

const paintedTile = (): string =>
  rect(2, 2, 196, 196, "#eef2f4") +
  shape(
    "M2 2H56Q56 56 2 56ZM198 2V56Q144 56 144 2ZM2 198V144Q56 144 56 198ZM198 198H144Q144 144 198 144Z",
    "#2c5aa0",
  ) +
  shape(
    "M100 100Q60 60 100 22Q140 60 100 100Q140 60 178 100Q140 140 100 100Q140 140 100 178Q60 140 100 100Q60 140 22 100Q60 60 100 100Z",
    "#5b8ccb",
  ) +
  disc(100, 100, 13, "#f2b84b");

export const coffee = (): string[] => [
  rect(0, 0, 1000, 1000, "#c3cfdc"),
  times(25, (n) => placed((n % 5) * 200, Math.floor(n / 5) * 200, 1, paintedTile())),
  placed(300, 370, 1.1, cup()),
  placed(700, 580, 1.1, cup()),
  placed(
    320,
    790,
    1,
    plate(160),
    placed(-55, -30, 1, custardTart()),
    placed(55, 40, 1, custardTart()),
  ),
];

const sardine = (): string =>
  shape("M-210 0Q-90-70 150-10L215-46L196 0L215 46L150 10Q-90 70-210 0Z", "#b9c9d2") +
  shape("M-210 0Q-90-70 150-10L150 0Q-60-14-210 0Z", "#456883") +
  times(5, (n) => stroke(`M${-95 + n * 44}-22l-14 42`, "#4a2f2490", 7)) +
  disc(-168, 2, 7, "#1d2230");

const lemonSlice = (): string =>
  disc(0, 0, 56, "#f6c928") +
  disc(0, 0, 47, "#fde97f") +
  stroke("M-46 0H46M-23-40L23 40M23-40L-23 40", "#fffbe0", 5);

export const sardines = (): string[] => [
  rect(0, 0, 1000, 1000, "#f8ead6"),
  times(
    8,
    (n) => rect(n * 140, 0, 70, 1000, "#d23c4690") + rect(0, n * 140, 1000, 70, "#d23c4690"),
  ),
  placed(500, 510, 1, plate(360), stroke("M-325 0A325 325 0 1 0-325-1", "#2c5aa0", 10)),
  times(3, (n) => placed(480 + (n % 2) * 40, 380 + n * 110, 1.1, sardine())),
  placed(420, 710, 1, lemonSlice()),
  placed(530, 725, 0.9, lemonSlice()),
  times(26, (n) => oval(310 + scatter(n) * 390, 300 + scatter(n + 50) * 400, 9, 5, "#4d8b45")),
];

const wineGlass = (wine: string): string =>
  shape("M-72-430C-130-270-80-200 0-190C80-200 130-270 72-430Z", "#ffffff30") +
  shape("M-92-320C-98-240-60-206 0-198C60-206 98-240 92-320Z", wine) +
  stroke("M0-190V-8M-66-385Q-82-330-76-285", "#ffffff90", 8) +
  oval(0, 0, 76, 12, "#ffffff70");

export const wine = (): string[] => [
  wash(0, 800, "#1d1230", "#5d1f3f", "#a8443c"),
  times(36, (n) =>
    disc(
      scatter(n) * 1000,
      scatter(n + 60) * 640,
      20 + scatter(n + 7) * 48,
      n % 3 ? "#ffb45e26" : "#ff7d8a26",
    ),
  ),
  stroke("M0 130Q500 330 1000 110", "#140c20", 4),
  times(9, (n) => glow(60 + n * 110, 240 - (n - 3.8) ** 2 * 5, 12, "#ffe2a0")),
  wash(780, 1000, "#4a231f", "#1e0f16"),
  placed(300, 850, 1.1, wineGlass("#c2183c")),
  placed(700, 850, 1.1, wineGlass("#f0a94a")),
  glow(500, 720, 30, "#ffcf7a"),
  rect(466, 760, 68, 110, "#fbead0", 10),
];
