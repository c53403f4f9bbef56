import {
  clouds,
  couple,
  disc,
  glow,
  hill,
  houseRow,
  oval,
  placed,
  rect,
  ripples,
  scatter,
  shape,
  stars,
  stroke,
  times,
  wash,
} from "./shapes";

const WALLS = ["#f2b84b", "#e2705a", "#f6e3c5", "#5f93b8", "#d95763", "#7fb09b"];

const boat = (color: string): string =>
  shape("M-120-34Q-70 0 0-8Q70 0 130-40Q100 26 0 24Q-90 26-120-34Z", color) +
  stroke("M0-8V-170", color, 6) +
  shape("M-52-155H56Q76-90 58-36H-50Q-32-90-52-155Z", "#fbead0");

export const bridge = (): string[] => [
  wash(0, 680, "#3b2a63", "#c2517c", "#ff9a62", "#ffd98a"),
  glow(500, 570, 74, "#fff1c2"),
  clouds(110, "#ffb7a055"),
  hill(600, 680, 640, "#a04a72"),
  wash(680, 1000, "#f08a68", "#7a3a72", "#2c2150"),
  ripples(500, 680, 220, "#ffe6a8c0"),
  stroke("M90 690Q500 60 910 690M130 690Q500 150 870 690", "#2a1a3e", 11),
  times(21, (n) => {
    const share = n / 20;
    const [x, y] = [90 + 820 * share, 690 - 1260 * share * (1 - share)];
    const [innerX, innerY] = [130 + 740 * share, 690 - 1080 * share * (1 - share)];
    return stroke(`M${x} 366V${y}L${innerX} ${innerY}`, "#2a1a3e", 5);
  }),
  rect(0, 352, 1000, 18, "#2a1a3e"),
  rect(0, 676, 1000, 12, "#2a1a3e"),
  shape("M0 420L70 440L140 720L0 760ZM1000 400L930 440L860 720L1000 770Z", "#2a1a3e"),
  placed(560, 354, 0.5, couple("#2a1a3e")),
  placed(260, 850, 0.8, boat("#20152f")),
];

export const riverside = (): string[] => [
  wash(0, 760, "#5aa9d6", "#bfe3ec", "#fdf0d0"),
  clouds(40, "#ffffff90"),
  rect(640, 150, 70, 260, "#e9d8bb"),
  shape("M630 152H720L700 120Q675 40 650 120Z", "#c8b08c"),
  rect(662, 180, 26, 50, "#5b4a55", 13),
  houseRow(500, 1, WALLS, "#fff6dc"),
  houseRow(630, 9, WALLS, "#fff6dc"),
  houseRow(750, 4, WALLS, "#fff6dc"),
  rect(0, 742, 1000, 30, "#8b7767"),
  wash(772, 1000, "#3f8fa8", "#1d4f78"),
  ripples(500, 772, 1000, "#ffffff55"),
  placed(640, 900, 0.95, boat("#3a2420")),
];

export const canal = (): string[] => [
  wash(0, 640, "#121a44", "#3d3f86", "#b06f9b"),
  stars(380),
  glow(760, 200, 48, "#fdf3d3"),
  placed(0, -330, 1.5, houseRow(650, 6, ["#56324a", "#2f3562", "#74403f", "#3c2c50"], "#ffd27d")),
  wash(645, 1000, "#262553", "#0e1230"),
  [140, 420, 780].map((x) => ripples(x, 645, 130, "#ffc86b80")).join(""),
  shape("M0 800Q500 690 1000 800V1000H860Q500 640 140 1000H0Z", "#171229"),
  times(17, (n) => disc(180 + n * 40, 808 + (n - 8) ** 2 * 2.2, 6, "#ffe2a0")),
  placed(500, 748, 1, couple("#0f0b1d")),
];

export const lighthouse = (): string[] => [
  wash(0, 620, "#3f7f9f", "#f3b79b", "#ffe2a9"),
  glow(270, 560, 62, "#fff6d8"),
  clouds(130, "#fff0dc70"),
  wash(620, 1000, "#62a5ae", "#1f5673"),
  ripples(270, 620, 200, "#fff0c8c0"),
  shape("M360 730H1000V830H400Z", "#43394e"),
  shape("M610 730L636 340H724L750 730Z", "#fbf1e2"),
  shape("M630 430H730L735 505H625ZM620 580H740L745 655H615ZM636 270L680 222L724 270Z", "#d8434b"),
  glow(680, 298, 28, "#ffe9a3"),
  stroke("M646 272V330M714 272V330M622 334H738", "#43394e", 10),
  placed(480, 732, 0.9, couple("#2b2438")),
  times(16, (n) => oval(370 + n * 44, 836, 40, 8 + scatter(n) * 16, "#f3fbf8d0")),
  times(4, (n) =>
    stroke(`M${170 + n * 80} ${260 + scatter(n + 2) * 110}q14-14 26 2q12-16 26-2`, "#43394e", 4),
  ),
];

const blossomTree = (seed: number): string =>
  stroke("M0 0Q-10-140 0-260M-4-130L-70-240M-2-170L70-270", "#54343c", 20) +
  times(90, (n) => {
    const [angle, reach] = [n * 2.4, Math.sqrt(1 - n / 90)];
    const color = ["#ee7f9c", "#f8a9bb", "#fdd3d8", "#e0648b"][(n + seed) % 4]!;
    return disc(
      Math.cos(angle) * reach * 190,
      Math.sin(angle) * reach * 125 - 320,
      22 + scatter(n) * 16,
      color,
    );
  });

export const garden = (): string[] => [
  wash(0, 700, "#9ed4dc", "#fdf1d2"),
  glow(520, 330, 56, "#fffbe6"),
  hill(610, 500, 600, "#a5c99a"),
  hill(690, 760, 680, "#6fa877"),
  hill(820, 740, 830, "#3f8161"),
  shape("M490 700Q420 820 250 1000H680Q520 840 530 700Z", "#f4dfb4"),
  placed(830, 740, 1.1, blossomTree(1)),
  placed(170, 860, 1.4, blossomTree(2)),
  placed(490, 850, 1.25, couple("#3b2a45")),
  times(50, (n) => oval(scatter(n) * 1000, 400 + scatter(n + 70) * 600, 7, 4, "#fdd3d8")),
];

export const vineyards = (): string[] => [
  wash(0, 560, "#f08f6b", "#ffe3a3"),
  glow(330, 380, 66, "#fff8dc"),
  hill(470, 340, 440, "#d98b72"),
  hill(500, 620, 500, "#b0655f"),
  ["#c98a3c", "#8f7a35", "#55602f"]
    .map((color, n) => {
      const [left, crest, right] = [600 + n * 140, 470 + n * 190, 620 + n * 120];
      const rows = times(7, (row) => {
        const line = `M0 ${left}C300 ${crest} 620 ${2 * right - crest} 1000 ${right}`;
        return placed(0, 22 + row * 26, 1, stroke(line, "#3a2a1840", 9));
      });
      return hill(left, crest, right, color) + rows;
    })
    .join(""),
  placed(
    640,
    700,
    1,
    rect(0, 0, 120, 70, "#fff4df"),
    shape("M-12 2L20-34H100L132 2Z", "#a8432f"),
    rect(48, 28, 22, 42, "#5b3a35", 4),
  ),
  times(3, (n) => oval(800 + n * 42, 700 + n * 4, 17, 72 - n * 8, "#33452c")),
];

export const tower = (): string[] => [
  wash(0, 1000, "#1c1f52", "#6d4a8f", "#f09a9a", "#ffd9a8"),
  stars(420),
  glow(220, 270, 44, "#fff3d6"),
  clouds(470, "#ffd0c050"),
  shape("M560 130Q572 640 740 900H660Q560 730 460 900H380Q548 640 560 130Z", "#271c40"),
  rect(505, 580, 110, 16, "#271c40"),
  rect(455, 730, 210, 20, "#271c40"),
  times(60, (n) =>
    disc(560 + (scatter(n) - 0.5) * (n / 60) ** 2.2 * 180, 200 + n * 9.5, 3, "#ffdf8e"),
  ),
  times(14, (n) => rect(n * 74, 850 + scatter(n) * 50, 76, 200, "#1b1430", 8)),
  times(40, (n) => rect(12 + n * 25, 915 + (n % 3) * 26, 8, 13, n % 4 ? "#ffd27d90" : "none")),
];

export const tram = (): string[] => [
  wash(0, 800, "#79bfe0", "#fdeccb"),
  clouds(30, "#ffffff90"),
  placed(0, -520, 2, houseRow(650, 2, ["#f0b9b0", "#f8ecd6", "#a9c8d6"], "#ffffff")),
  rect(0, 780, 1000, 220, "#6b6272"),
  stroke("M410 800L330 1000M590 800L670 1000", "#cfc6cf", 10),
  stroke("M0 130L1000 190M500 330L540 164", "#2b2438", 6),
  oval(500, 858, 210, 22, "#00000040"),
  rect(360, 780, 280, 74, "#2b2438", 14),
  rect(335, 322, 330, 330, "#fff6e3", 60),
  rect(325, 600, 350, 210, "#fbbf24", 30),
  rect(440, 346, 120, 40, "#2b2438", 8),
  times(3, (n) => rect(356 + n * 99, 410, 90, 170, "#35506b", 16)),
  rect(325, 630, 350, 10, "#b8472f"),
  glow(500, 716, 26, "#fffbe8"),
];
