// Imports nothing from React Native, so the tile builder and the Leaflet view can read it too.
import type { Category } from "@date-record/core/records/fields";

export const colors = {
  screen: { top: "#33202D", middle: "#1C151C", bottom: "#151318" },
  surface: {
    card: "#222026",
    raised: "#2B2831",
    field: "#2A2731",
    bar: "rgba(21,19,24,0.97)",
    scrim: "rgba(10,8,10,0.72)",
  },
  line: { hairline: "rgba(255,255,255,0.07)", emphasis: "#8B2942", outline: "#7D7277" },
  text: {
    main: "#F5F0F1",
    secondary: "#A89BA0",
    faint: "#9C9095",
    accent: "#FF6B76",
    gold: "#FFD166",
    success: "#4ADE80",
    onAccent: "#FFFFFF",
    /** For icons and text on a category or gold fill. */
    onBright: "#151318",
  },
  accent: { icon: "#E63946", fill: "#D62F3D", deep: "#9B2333", wash: "rgba(230,57,70,0.14)" },
  person: { me: "#C44B6E", partner: "#4C70C6", both: "#84679F" },
  orange: "#FF8C42",
  gold: "#FFD166",
  green: "#4ADE80",
  teal: "#2DD4BF",
  clear: "transparent",
} as const;

export type Person = keyof typeof colors.person;

export const categoryColors: Record<Category, string> = {
  restaurant: colors.orange,
  cafe: colors.gold,
  attraction: "#C9A7F0",
  travel: colors.teal,
  bar: colors.text.accent,
  park: colors.green,
  other: colors.text.secondary,
};

export const mapColors = {
  land: "#272029",
  water: "#0D1018",
  park: "#24342B",
  square: "#312935",
  path: "#453D4A",
  road: "#524959",
  mainRoad: "#72647A",
  border: "#6F5C66",
  label: "#D2C7CB",
  parkLabel: "#9CCBAC",
  waterLabel: "#93A6CC",
} as const;
