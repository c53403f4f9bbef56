// SVG paths on a 24 grid, drawn as 1.8 strokes. Each place category is also an icon's name.

const ring = (x: number, y: number, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

const box = (x: number, y: number, width: number, height: number): string =>
  `M${x + 2.5} ${y}h${width - 5}q2.5 0 2.5 2.5v${height - 5}q0 2.5-2.5 2.5h${5 - width}q-2.5 0-2.5-2.5v${5 - height}q0-2.5 2.5-2.5z`;

const pin = `M12 21c-4.5-4.2-7-7.7-7-11a7 7 0 0 1 14 0c0 3.3-2.5 6.8-7 11z${ring(12, 10, 2.5)}`;
const envelope = `${box(3, 5, 18, 14)}M3.5 7.5l8.5 6 8.5-6`;

export const iconPaths = {
  map: "M3 6.5l6-2.5 6 2.5 6-2.5v13.5l-6 2.5-6-2.5-6 2.5zM9 4v13.5M15 6.5v13.5",
  album: `${box(7, 3, 14, 14)}M3 8v10q0 3 3 3h10M7.5 14.5l4-4 5.5 6${ring(16.5, 7.5, 0.8)}`,
  calendar: `${box(3.5, 5, 17, 16)}M3.5 10h17M8 3v4M16 3v4`,
  notes: envelope,
  settings: `M4 7h8.5M17.5 7h2.5M4 17h2.5M11.5 17h8.5${ring(15, 7, 2.5)}${ring(9, 17, 2.5)}`,

  restaurant: "M5 3v5a3 3 0 0 0 6 0v-5M8 3v18M19 21v-18c-3 1.5-4 5-4 10h4",
  cafe: "M4 9h13v6a5 5 0 0 1-5 5h-3a5 5 0 0 1-5-5zM17 10.5h1.5a2.75 2.75 0 0 1 0 5.5h-1.7M8 3.5v2.5M13 3.5v2.5",
  attraction: "M3.5 9l8.5-5.5 8.5 5.5zM6.5 12v5.5M12 12v5.5M17.5 12v5.5M3.5 20.5h17",
  travel: `${box(3, 7, 18, 13)}M9 7v-3h6v3M7.5 7v13M16.5 7v13`,
  bar: "M4 4h16l-8 9zM12 13v7.5M8 20.5h8",
  park: "M12 3l5 6.5h-2.5l4.5 7h-14l4.5-7h-2.5zM12 16.5v4.5",
  other: pin,

  plus: "M12 5v14M5 12h14",
  minus: "M5 12h14",
  frame: "M4 9v-5h5M15 4h5v5M20 15v5h-5M9 20h-5v-5",
  close: "M6 6l12 12M18 6l-12 12",
  chevronLeft: "M15 5l-7 7 7 7",
  chevronRight: "M9 5l7 7-7 7",
  chevronDown: "M5 9l7 7 7-7",
  chevronUp: "M5 15l7-7 7 7",
  check: "M5 12.5l4.5 4.5 9.5-10",
  copy: `${box(8.5, 8.5, 12, 12)}M4.5 15.5q-1-.7-1-2v-7.5q0-2.5 2.5-2.5h7.5q1.3 0 2 1`,
  share:
    "M12 15v-12M8 6.5l4-3.5 4 3.5M8 10.5h-1q-2.5 0-2.5 2.5v5.5q0 2.5 2.5 2.5h10q2.5 0 2.5-2.5v-5.5q0-2.5-2.5-2.5h-1",
  camera: `M3 9.5q0-2.5 2.5-2.5h2l1.5-2.5h6l1.5 2.5h2q2.5 0 2.5 2.5v7.5q0 2.5-2.5 2.5h-13q-2.5 0-2.5-2.5z${ring(12, 13, 3.3)}`,
  photo: `${box(3, 4, 18, 16)}M3.5 17l5.5-6 7.5 9M14 16.5l3-3 4 4${ring(16, 9, 1)}`,
  search: `${ring(10.5, 10.5, 6.5)}M15.5 15.5l5 5`,
  pin,
  locate: `${ring(12, 12, 7)}${ring(12, 12, 2)}M12 2v3M12 19v3M2 12h3M19 12h3`,
  lock: `${box(5, 10.5, 14, 10)}M8 10.5v-3a4 4 0 0 1 8 0v3M12 14.5v2`,
  envelope,
  envelopeOpen: "M3 10l9-6.5 9 6.5v8q0 2.5-2.5 2.5h-13q-2.5 0-2.5-2.5zM3 10l9 6 9-6",
  clock: `${ring(12, 12, 9)}M12 7v5l3.5 2`,
  trash: "M4 7h16M9 7v-3h6v3M6 7l1 13.5h10l1-13.5M10 11v5.5M14 11v5.5",
  edit: "M4 20l1-4.5 11-11a2.47 2.47 0 0 1 3.5 3.5l-11 11zM14 6.5l3.5 3.5",
  refresh: "M20 12a8 8 0 1 1-2.5-5.8l2.5 2.3M20 3.5v5h-5",
  warning: "M12 3.5l9.5 16.5h-19zM12 10v4.5M12 17.2v.1",
  info: `${ring(12, 12, 9)}M12 11v5.5M12 7.7v.1`,
  cloudOff: "M17 18.5h-10a4.5 4.5 0 0 1-.7-8.95M10 5.4a6 6 0 0 1 8 5.1 4 4 0 0 1 3 6.3M3.5 4l17 17",
  pointer: "M12 3l7 17.5-7-4-7 4z",
  send: "M20.5 3.5l-6 17-4-7-7-4zM20.5 3.5l-10 10",
  comment:
    "M6 4.5h12q2.5 0 2.5 2.5v7.5q0 2.5-2.5 2.5h-6.5l-4.5 4v-4h-1q-2.5 0-2.5-2.5v-7.5q0-2.5 2.5-2.5z",
  bell: "M4.5 17l1.5-3v-4.5a6 6 0 0 1 12 0v4.5l1.5 3zM10 20.5h4",
  gift: "M3.5 8h17v4h-17zM5 12v8.5h14v-8.5M12 8v12.5M12 8c-6 0-5.5-5-2.8-4.5 1.8.3 2.8 2.5 2.8 4.5 0-2 1-4.2 2.8-4.5 2.7-.5 3.2 4.5-2.8 4.5",
  star: "M12 3l2.8 5.8 6.3.9-4.6 4.4 1.1 6.3-5.6-3-5.6 3 1.1-6.3-4.6-4.4 6.3-.9z",
  heart:
    "M12 20c-5.5-3.8-8.5-7-8.5-10.7a4.6 4.6 0 0 1 8.5-2.5 4.6 4.6 0 0 1 8.5 2.5c0 3.7-3 6.9-8.5 10.7z",
  eye: `M2.5 12c2.2-4.3 5.4-6.5 9.5-6.5s7.3 2.2 9.5 6.5c-2.2 4.3-5.4 6.5-9.5 6.5s-7.3-2.2-9.5-6.5z${ring(12, 12, 2.7)}`,
  signOut: "M10 4h-3.5q-2.5 0-2.5 2.5v11q0 2.5 2.5 2.5h3.5M10 12h10.5M16.5 8l4 4-4 4",
} as const;

export type IconName = keyof typeof iconPaths;
