export { categoryColors, colors, mapColors, type Person } from "./colors";

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, gutter: 20 } as const;

export const radius = { field: 10, photo: 12, card: 20, pill: 999 } as const;

export const size = {
  target: 44,
  button: 52,
  plus: 56,
  /** Without the home bar's inset. */
  tabBar: 62,
  /** The app's widest, in a desktop browser or on a tablet. */
  column: 480,
} as const;

// Each weight is its own family: Android does not pick a loaded font by `fontWeight`.
export const fonts = {
  regular: "DMSans_400Regular",
  semibold: "DMSans_600SemiBold",
  bold: "DMSans_700Bold",
  serif: "Fraunces_400Regular",
  serifBold: "Fraunces_700Bold",
} as const;

export const typeScale = {
  hero: { fontFamily: fonts.serifBold, fontSize: 56, lineHeight: 64 },
  figure: { fontFamily: fonts.serifBold, fontSize: 28, lineHeight: 34 },
  letter: { fontFamily: fonts.serif, fontSize: 16, lineHeight: 26 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
  cardTitle: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  eyebrow: {
    fontFamily: fonts.semibold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1,
    textTransform: "uppercase",
  },
} as const;

export const shadows = {
  card: "0 2px 12px rgba(0,0,0,0.18)",
  floating: "0 6px 18px rgba(0,0,0,0.45)",
} as const;

export const motion = {
  pressedScale: 0.96,
  pressedOpacity: 0.82,
  spring: { damping: 18, stiffness: 260, mass: 0.6 },
  /** A browser's stand-in for the spring back. */
  releaseMs: 120,
  entranceMs: 280,
  staggerMs: 55,
} as const;
